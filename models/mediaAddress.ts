const PREFIX = '/photos/';

export function toMediaAddress(mediaId: string): string {
  return PREFIX + mediaId;
}

export function toMediaId(address: string): string {
  return address.slice(PREFIX.length);
}

/** Also escapes parentheses, which a `geo:` link reads as a label. */
function encodeAddress(address: string): string {
  return encodeURIComponent(address.trim().replace(/\s+/g, ' '))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}

/** Returns the links that route to `address` on `platform`, in the order in which to try them. */
export function createMapsUrls(address: string, platform: string): string[] {
  const destination = encodeAddress(address);
  const googleMapsUrl = `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
  if (platform === 'ios') return [`https://maps.apple.com/?daddr=${destination}`];
  return platform === 'android' ? [`geo:0,0?q=${destination}`, googleMapsUrl] : [googleMapsUrl];
}

/**
 * Links to the first number in `phone`. An extension is dialled after a pause, and the optional
 * trunk prefix of "+44 (0)20…" is dropped.
 */
export function createPhoneUrl(phone: string): string {
  // A slash separates two numbers only after a complete one: "030/901820" is a single number.
  const [firstEntry = ''] = phone.split(/(?<=(?:\d\D*){7})\//);
  const number = /\(?\+?[\s(]*\d[\d\s()./\u2010-\u2015-]*/.exec(firstEntry)?.[0] ?? '';
  const dialledNumber = number.replace(/(\+[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
  const extension = /[\d\s,](?:ext(?:ension)?\.?|x|#)\s*(\d+)/i.exec(firstEntry)?.[1];
  return `tel:${dialledNumber}${extension ? `,${extension}` : ''}`;
}

export function createMailUrl(email: string, subject?: string): string {
  const recipient = encodeURIComponent(email.trim()).replace('%40', '@');
  return `mailto:${recipient}${subject ? `?subject=${encodeURIComponent(subject)}` : ''}`;
}

import { File } from 'expo-file-system';

import type { DownloadRequest } from './FileStore';

/**
 * Returns the descriptor from which React Native's FormData streams a file. It is cast because
 * the DOM typings accept only a Blob. Android rejects a part without `type`.
 */
export function createUploadPart(uri: string, name: string, type: string): Blob {
  return { uri, name, type } as unknown as Blob;
}

/** Streams the response to `destination`. On Android a failure can leave a partial file. */
export async function downloadToFile(request: DownloadRequest, destination: File): Promise<void> {
  await File.downloadFileAsync(request.url, destination, {
    headers: { Authorization: `Bearer ${request.accessToken}` },
  });
}

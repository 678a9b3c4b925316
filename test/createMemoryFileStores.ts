import type { FileStore, OpenFileStore } from '@/services/media/FileStore';

/** A valid 1×1 PNG, which the real server accepts. */
export const PNG_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

async function downloadDataUri({ url, accessToken }) {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } });
  if (!response.ok) throw new Error(`${url} responded with status ${response.status}`);
  const base64 = Buffer.from(await response.arrayBuffer()).toString('base64');
  return `data:${response.headers.get('content-type')};base64,${base64}`;
}

function convertToBlob(dataUri: string): Blob {
  const [, type, base64] = dataUri.split(/^data:|;base64,/);
  return new Blob([Buffer.from(base64, 'base64')], { type });
}

/**
 * Returns one device's file system, in which files are data URIs that outlive a simulated restart.
 * `download` replaces the HTTP request and resolves to a data URI.
 */
export function createMemoryFileStores(download = downloadDataUri): OpenFileStore {
  const filesByScope = new Map<string, Map<string, string>>();

  return (scope): FileStore => {
    const files = filesByScope.get(scope) ?? new Map<string, string>();
    filesByScope.set(scope, files);
    return {
      storeFile: async (mediaId, sourceUri) => void files.set(mediaId, sourceUri),
      hasFile: async (mediaId) => files.has(mediaId),
      getDisplayUri: async (mediaId) => files.get(mediaId) ?? null,
      readDataUri: async (mediaId) => files.get(mediaId) ?? null,
      getUploadPart: async (mediaId) =>
        files.has(mediaId) ? convertToBlob(files.get(mediaId)) : null,
      downloadFile: async (mediaId, request) => void files.set(mediaId, await download(request)),
      deleteFile: async (mediaId) => void files.delete(mediaId),
      eraseAll: async () => files.clear(),
    };
  };
}

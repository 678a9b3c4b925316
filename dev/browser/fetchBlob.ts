import type { DownloadRequest } from '@/services/media/FileStore';

/** Reads a blob URI, a data URI or an authenticated download. */
export async function fetchBlob(source: string | DownloadRequest): Promise<Blob> {
  const response = await (typeof source === 'string'
    ? fetch(source)
    : fetch(source.url, { headers: { Authorization: `Bearer ${source.accessToken}` } }));
  if (!response.ok) throw new Error(`${response.url} responded with status ${response.status}`);
  return response.blob();
}

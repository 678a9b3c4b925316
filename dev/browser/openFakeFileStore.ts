import { clear, createStore, del, get, set } from 'idb-keyval';

import type { FileStore } from '@/services/media/FileStore';

import { fetchBlob } from './fetchBlob';

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps files in one IndexedDB database per scope, so that they survive a reload. */
export function openFakeFileStore(scope: string): FileStore {
  const store = createStore(`jobslip-media-${scope}`, 'files');
  const objectUrls = new Map<string, string>();
  const readBlob = (mediaId: string) => get<Blob>(mediaId, store);

  return {
    storeFile: async (mediaId, sourceUri) => set(mediaId, await fetchBlob(sourceUri), store),
    hasFile: async (mediaId) => (await readBlob(mediaId)) !== undefined,
    async getDisplayUri(mediaId) {
      const blob = await readBlob(mediaId);
      if (!blob) return null;
      const objectUrl = objectUrls.get(mediaId) ?? URL.createObjectURL(blob);
      objectUrls.set(mediaId, objectUrl);
      return objectUrl;
    },
    async readDataUri(mediaId) {
      const blob = await readBlob(mediaId);
      return blob ? readAsDataUri(blob) : null;
    },
    getUploadPart: async (mediaId) => (await readBlob(mediaId)) ?? null,
    downloadFile: async (mediaId, request) => set(mediaId, await fetchBlob(request), store),
    deleteFile: (mediaId) => del(mediaId, store),
    eraseAll: () => clear(store),
  };
}

import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** IndexedDB, because AsyncStorage uses localStorage in a browser and that holds only 5 MB. */
export function createFakeStorage(): KeyValueStorage {
  const store = createStore('jobslip-storage', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
    getAllKeys: () => keys<string>(store),
  };
}

import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import { lapelDev } from '../lapelDev';

// AsyncStorage would use localStorage here, which holds only about 5 MB.
const store = createStore('lapel-storage', 'entries');

export const storage = {
  getAllKeys: () => keys(store),
  async multiGet(wanted) {
    const values = await getMany(wanted, store);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  async multiSet(entries) {
    if (lapelDev.storageFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    await setMany(entries, store);
  },
  multiRemove: (unwanted) => delMany(unwanted, store),
};

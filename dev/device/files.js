import { clear, createStore, del, get, set } from 'idb-keyval';
import { pickDocument } from '../../src/device/pickDocument';
import { blobUrl } from './blobUrl';

const store = createStore('lapel-files', 'files');

export const files = {
  pick: (options) =>
    pickDocument(options, async ({ file }) => new Uint8Array(await file.arrayBuffer())),
  async keep(name, base64) {
    await set(name, base64, store);
    return blobUrl({ base64 });
  },
  async read(name) {
    const base64 = await get(name, store);
    if (base64 === undefined) throw new Error(`No file is kept as ${name}.`);
    return base64;
  },
  async uri(name) {
    const base64 = await get(name, store);
    return base64 === undefined ? null : blobUrl({ base64 });
  },
  remove: (name) => del(name, store),
  clear: () => clear(store),
};

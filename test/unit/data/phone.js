import { QueryClient } from '@tanstack/react-query';
import { openUserData } from '../../../src/data/openUserData';

export function memoryStorage({ capacity = Infinity } = {}) {
  const items = new Map();
  const sizeOf = (map) => [...map.values()].reduce((sum, text) => sum + text.length, 0);
  return {
    items,
    capacity,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    async multiSet(pairs) {
      if (sizeOf(new Map([...items, ...pairs])) > this.capacity) throw new Error('Disk full');
      pairs.forEach(([key, text]) => items.set(key, text));
    },
  };
}

/** A backend that answers only when the test says so. */
function scriptedBackend() {
  const requests = [];
  const watchers = [];
  const request =
    (kind) =>
    (...given) =>
      new Promise((resolve, reject) => requests.push({ kind, given, resolve, reject }));
  const watch = (target, onData, onError) => {
    const watcher = { target, onData, onError };
    watchers.push(watcher);
    return () => watchers.splice(watchers.indexOf(watcher), 1);
  };
  return {
    requests,
    watchers,
    commit: request('commit'),
    call: request('call'),
    getDocument: request('getDocument'),
    reconnect: jest.fn(),
    watchDocument: watch,
    watchQuery: watch,
  };
}

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Launches on a storage; launching again on the same one is a restart. */
export async function launch(storage, { uid = 'ada', keptFiles = new Map() } = {}) {
  const backend = scriptedBackend();
  const cache = new QueryClient();
  const files = {
    keep: async (name, base64) => keptFiles.set(name, base64) && `file:///${name}`,
    uri: async (name) => `file:///${name}`,
    read: async (name) => keptFiles.get(name),
    remove: async (name) => keptFiles.delete(name),
  };
  const data = await openUserData({ uid, backend, cache, device: { storage, files } });
  data.run();
  return { ...data, ...data.parts, ...backend, cached: (key) => cache.getQueryData([key]) };
}

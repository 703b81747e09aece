import { createSyncedCollections, syncedKey } from './syncedCollections';

/** Adds `purge` to synced collections. Each path gets its own instance, so that it can be dropped. */
export function createPurgeableCollections({ backend, cache, disk, listeners }) {
  const instancesByPath = new Map();

  function createInstance(path) {
    // A save in progress must not write its cursor after `purge` has removed its pages.
    const tryWrite = async (entries) =>
      instancesByPath.get(path) === instance && disk.tryWrite(entries);
    const instance = createSyncedCollections({
      backend,
      cache,
      listeners,
      disk: { ...disk, tryWrite },
    });
    return instance;
  }

  async function dropInstance(path) {
    // The listener exists only once the collection has been read from disk.
    await instancesByPath.get(path).follow(path);
    if (!instancesByPath.delete(path)) return;
    listeners.drop(syncedKey(path));
    cache.setQueryData([syncedKey(path)], {});
  }

  return {
    follow(path) {
      if (!instancesByPath.has(path)) instancesByPath.set(path, createInstance(path));
      return instancesByPath.get(path).follow(path);
    },

    absorb: (path, changes) => instancesByPath.get(path)?.absorb(path, changes),

    /** Removes every collection below `documentPath` from memory and disk, followed or not. */
    async purge(documentPath) {
      const paths = [...instancesByPath.keys()].filter((path) =>
        path.startsWith(`${documentPath}/`),
      );
      await Promise.all(paths.map(dropInstance));
      // Writes are ordered, so an empty one waits for those in progress.
      await disk.tryWrite([]);
      const prefix = `synced/${documentPath}/`;
      const names = [...(await disk.read(prefix)).keys()];
      await disk.tryWrite(names.map((name) => [prefix + name, null]));
    },
  };
}

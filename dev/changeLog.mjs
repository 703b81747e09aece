import { isDeepStrictEqual } from 'node:util';
import { matchPath } from '../functions/src/platform/patterns.js';
import { writerFrom } from '../functions/src/platform/store.js';

/**
 * Wraps a store to note which of the documents that triggers watch were written through it, so that
 * finding what changed costs nothing for the rest. `quietStore` does the extra reading.
 */
export function createChangeLog({ store, quietStore, patterns }) {
  const earlier = new Map();
  const isWatched = (path) => patterns.some((pattern) => matchPath(pattern, path));

  async function readBefore(paths) {
    const known = new Map(paths.map((path) => [path, earlier.get(path)]));
    const unknown = [...known.keys()].filter((path) => !earlier.has(path));
    const records = await quietStore.getAll(unknown);
    unknown.forEach((path, index) => known.set(path, records[index]));
    return known;
  }

  function note(befores) {
    for (const [path, before] of befores) if (!earlier.has(path)) earlier.set(path, before);
  }

  const logged = (commit) => async (fill) => {
    let befores;
    const result = await commit(async (writer) => {
      const paths = [];
      const noting = writerFrom((kind, path, data) => {
        if (isWatched(path)) paths.push(path);
        writer[kind](path, data);
      });
      const filled = await fill({ ...writer, ...noting });
      befores = await readBefore(paths);
      return filled;
    });
    note(befores);
    return result;
  };

  async function removeTree(root) {
    const depth = root.split('/').length;
    const groups = patterns
      .map((pattern) => pattern.split('/'))
      .filter((parts) => parts.length > depth && matchPath(parts.slice(0, depth).join('/'), root))
      .map((parts) => parts.at(-2));
    const found = await Promise.all(groups.map((group) => quietStore.findPaths({ group })));
    const below = found.flat().filter((path) => path.startsWith(`${root}/`));
    const befores = await readBefore([root, ...below].filter(isWatched));
    await store.removeTree(root);
    note(befores);
  }

  /** Several writes to one document since the last call are one change. */
  async function takeChanges() {
    const befores = [...earlier];
    earlier.clear();
    const afters = await quietStore.getAll(befores.map(([path]) => path));
    return befores
      .map(([path, before], index) => ({ path, before, after: afters[index] }))
      .filter(({ before, after }) => !isDeepStrictEqual(before, after));
  }

  const batch = logged(store.batch);
  const writer = writerFrom((kind, path, data) => batch((each) => each[kind](path, data)));
  return {
    store: { ...store, ...writer, batch, transaction: logged(store.transaction), removeTree },
    takeChanges,
  };
}

import { changedSince } from '@lapel/functions/shared/queries/sync';
import { changedRecord } from './overlay';
import { deleteRecordShelves, openRecordShelf } from './recordShelf';

export const syncedKey = (path) => `synced:${path}`;

/** Keeps whole collections on the phone, asking the server only for what changed. */
export function createSyncedCollections({ backend, cache, disk, listeners }) {
  const openings = new Map();
  const shelves = new Map();

  const update = (path, changes) =>
    cache.setQueryData([syncedKey(path)], (state) => ({ ...state, ...changes }));

  function publish(path) {
    const shelf = shelves.get(path);
    const value = shelf.all();
    const isKnown = value.length > 0 || shelf.cursor() !== undefined;
    update(path, { value: isKnown ? value : undefined, isOpen: true });
  }

  function openShelf(path) {
    if (!openings.has(path)) {
      cache.setQueryDefaults([syncedKey(path)], { structuralSharing: false, gcTime: Infinity });
      const opening = openRecordShelf(disk, path).then((shelf) => {
        shelves.set(path, shelf);
        publish(path);
        listeners.hold(syncedKey(path), feedOf(path, shelf));
      });
      openings.set(path, opening);
    }
    return openings.get(path);
  }

  function accept(path, shelf, records) {
    const isFirstAnswer = shelf.cursor() === undefined;
    const news = records.filter((record) =>
      record.deleted ? shelf.get(record.id) : shelf.get(record.id)?.updatedAt !== record.updatedAt,
    );
    news.forEach((record) => shelf.put(record.id, record));
    const last = records.at(-1);
    shelf.save(last ? { updatedAt: last.updatedAt, id: last.id } : (shelf.cursor() ?? null));
    if (isFirstAnswer || news.length > 0) publish(path);
  }

  const feedOf = (path, shelf) => ({
    open(onAnswer, onError) {
      let close;
      const follow = () => {
        const query = changedSince({ path, cursor: shelf.cursor() ?? undefined });
        const onData = (records) => {
          onAnswer();
          accept(path, shelf, records);
          const isCaughtUp = records.length < query.limit;
          update(path, { error: null, isCaughtUp });
          if (isCaughtUp) return;
          close();
          follow();
        };
        close = backend.watchQuery(query, onData, onError);
      };
      follow();
      return () => close();
    },
    onFailure: (error) => update(path, { error }),
  });

  function absorb(path, changes) {
    const shelf = shelves.get(path);
    if (!shelf) {
      openings.get(path)?.then(() => absorb(path, changes));
      return;
    }
    changes.forEach((change) => shelf.put(change.id, changedRecord(shelf.get(change.id), change)));
    shelf.save();
    publish(path);
  }

  async function closeShelf(path) {
    await openings.get(path);
    if (!openings.delete(path)) return;
    listeners.drop(syncedKey(path));
    shelves.get(path).close();
    shelves.delete(path);
    cache.setQueryData([syncedKey(path)], {});
  }

  return {
    /** From here on the collection is followed until the person's data is closed. */
    follow: openShelf,
    absorb,

    /** Removes every collection below `documentPath` from memory and disk, followed or not. */
    async purge(documentPath) {
      const paths = [...openings.keys()].filter((path) => path.startsWith(`${documentPath}/`));
      await Promise.all(paths.map(closeShelf));
      await deleteRecordShelves(disk, documentPath);
    },
  };
}

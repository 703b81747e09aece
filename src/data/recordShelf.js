import { parseStoredJson } from './parseStoredJson';

const RECORDS_PER_PAGE = 200;
const CURSOR = 'cursor';

const getKeyPrefix = (path) => `synced/${path}/`;

/** Deletes every stored collection below `documentPath`. */
export async function deleteRecordShelves(disk, documentPath) {
  // Writes are ordered, so an empty one waits for those in progress.
  await disk.tryWrite([]);
  const keyPrefix = getKeyPrefix(documentPath);
  const names = [...(await disk.read(keyPrefix)).keys()];
  await disk.tryWrite(names.map((name) => [keyPrefix + name, null]));
}

/** A whole collection on disk, in pages, so that one change rewrites only its own page. */
export async function openRecordShelf(disk, path) {
  const keyPrefix = getKeyPrefix(path);
  const stored = await disk.read(keyPrefix);
  const pages = [];
  const pageOf = new Map();
  const unsaved = new Set();
  let isClosed = false;
  let cursor = stored.has(CURSOR) ? JSON.parse(stored.get(CURSOR)) : undefined;

  for (let index = 0; stored.has(String(index)); index += 1) {
    const storedRecords = parseStoredJson(stored.get(String(index)));
    // Without a cursor the whole collection is read again, which restores an unreadable page.
    if (!storedRecords) {
      cursor = undefined;
      unsaved.add(index);
    }
    const records = storedRecords ?? [];
    pages.push(new Map(records.map((record) => [record.id, record])));
    records.forEach((record) => pageOf.set(record.id, index));
  }

  function pageWithRoom() {
    const index = pages.findIndex((page) => page.size < RECORDS_PER_PAGE);
    return index >= 0 ? index : pages.push(new Map()) - 1;
  }

  return {
    /** Undefined until the first sync has answered, and null while the collection is empty. */
    cursor: () => cursor,
    get: (id) => pages[pageOf.get(id)]?.get(id),
    all: () => pages.flatMap((page) => [...page.values()]),

    put(id, record) {
      if (record && !record.deleted) {
        if (!pageOf.has(id)) pageOf.set(id, pageWithRoom());
        pages[pageOf.get(id)].set(id, record);
        unsaved.add(pageOf.get(id));
      } else if (pageOf.has(id)) {
        pages[pageOf.get(id)].delete(id);
        unsaved.add(pageOf.get(id));
        pageOf.delete(id);
      }
    },

    /** The cursor is saved after the data, so an interruption rereads and never skips. */
    async save(nextCursor = cursor) {
      if (isClosed) return;
      cursor = nextCursor;
      const indexes = [...unsaved];
      unsaved.clear();
      const entryOf = (index) => [keyPrefix + index, JSON.stringify([...pages[index].values()])];
      if (!(await disk.tryWrite(indexes.map(entryOf)))) {
        indexes.forEach((index) => unsaved.add(index));
      } else if (!isClosed && unsaved.size === 0 && nextCursor !== undefined) {
        await disk.tryWrite([[keyPrefix + CURSOR, JSON.stringify(nextCursor)]]);
      }
    },

    /** Stops all writes, including the cursor of a save in progress. */
    close() {
      isClosed = true;
    },
  };
}

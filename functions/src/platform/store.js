import { FieldPath, FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

const WRITES = ['set', 'merge', 'update', 'create', 'remove'];
const WRITES_PER_COMMIT = 500;
const ENTRIES_PER_COUNT_READ = 1000;

export const increment = (amount) => FieldValue.increment(amount);
export const arrayUnion = (...values) => FieldValue.arrayUnion(...values);
export const arrayRemove = (...values) => FieldValue.arrayRemove(...values);
export const deleteField = () => FieldValue.delete();
export const serverTime = () => FieldValue.serverTimestamp();

const paths = new WeakMap();

/** Where a record was read from, which a collection-group query doesn't otherwise tell. */
export const pathOf = (record) => paths.get(record);

function withDates(value) {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(withDates);
  if (!value || Object.getPrototypeOf(value) !== Object.prototype) return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, withDates(inner)]));
}

export function recordOf(snapshot) {
  if (!snapshot?.exists) return null;
  const record = { ...withDates(snapshot.data()), id: snapshot.id };
  paths.set(record, snapshot.ref.path);
  return record;
}

const fieldOf = (name) => (name === '__name__' ? FieldPath.documentId() : name);

function queryOf(db, { path, group, where = [], orderBy = [], startAfter, limit }) {
  let query = group ? db.collectionGroup(group) : db.collection(path);
  for (const [field, op, value] of where) query = query.where(fieldOf(field), op, value);
  for (const [field, direction] of orderBy) query = query.orderBy(fieldOf(field), direction);
  const isLaterPage = startAfter?.some((value) => value !== undefined && value !== null);
  if (isLaterPage) query = query.startAfter(...startAfter);
  return limit === undefined ? query : query.limit(limit);
}

/** `source` is a transaction, or anything that reads as one does. Counts as Firestore bills. */
function readerOn(db, source, usage) {
  async function getAll(documentPaths) {
    if (documentPaths.length === 0) return [];
    usage.reads += documentPaths.length;
    return (await source.getAll(...documentPaths.map((path) => db.doc(path)))).map(recordOf);
  }
  async function run(query) {
    const { docs } = await source.get(query);
    usage.reads += Math.max(docs.length, 1);
    return docs;
  }
  return {
    getAll,
    get: async (path) => (await getAll([path]))[0],
    find: async (query) => (await run(queryOf(db, query))).map(recordOf),
    findPaths: async (query) => (await run(queryOf(db, query).select())).map(({ ref }) => ref.path),
    async count(query) {
      const { count } = (await source.get(queryOf(db, query).count())).data();
      usage.reads += Math.max(Math.ceil(count / ENTRIES_PER_COUNT_READ), 1);
      return count;
    },
  };
}

/** `target` is a transaction or a batch. */
function writerOn(db, target, usage) {
  const write = (method, path, ...rest) => {
    usage.writes += 1;
    target[method](db.doc(path), ...rest);
  };
  return {
    set: (path, data) => write('set', path, data),
    merge: (path, data) => write('set', path, data, { merge: true }),
    update: (path, data) => write('update', path, data),
    create: (path, data) => write('create', path, data),
    remove: (path) => write('delete', path),
  };
}

/** The five write calls, each handed to `write(kind, path, data)`. */
export const writerFrom = (write) =>
  Object.fromEntries(WRITES.map((kind) => [kind, (path, data) => write(kind, path, data)]));

export function openDatabase(app) {
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return db;
}

export function createStore(db) {
  const usage = { reads: 0, writes: 0 };
  const direct = { get: (query) => query.get(), getAll: (...refs) => db.getAll(...refs) };

  /** Commits in order, and atomically only up to 500 writes. */
  async function batch(fill) {
    const writes = [];
    await fill(writerFrom((...write) => void writes.push(write)));
    for (let start = 0; start < writes.length; start += WRITES_PER_COMMIT) {
      const commit = db.batch();
      const writer = writerOn(db, commit, usage);
      for (const [kind, path, data] of writes.slice(start, start + WRITES_PER_COMMIT)) {
        writer[kind](path, data);
      }
      await commit.commit();
    }
  }

  return {
    ...readerOn(db, direct, usage),
    ...writerFrom((kind, path, data) => batch((writer) => writer[kind](path, data))),
    usage,
    batch,
    transaction: (run) =>
      db.runTransaction(async (tx) =>
        run({ ...readerOn(db, tx, usage), ...writerOn(db, tx, usage) }),
      ),
    removeTree(path) {
      const isDocument = path.split('/').length % 2 === 0;
      return db.recursiveDelete(isDocument ? db.doc(path) : db.collection(path));
    },
  };
}

const ENTRIES_PER_COUNT_READ = 1000;

const collectionOfDocument = (path) => path.split('/').at(-2);
const collectionOfQuery = ({ path, group }) => group ?? path.split('/').at(-1);

/** A listener pays for what arrived or changed, and at most for what left without being pushed out. */
function readsBetween(before, after) {
  if (!before) return Math.max(1, after.size);
  const arrivedOrChanged = [...after].filter((version) => !before.has(version)).length;
  return arrivedOrChanged + Math.max(0, before.size - after.size);
}

/** Wraps a backend to count its open listeners, and its reads by collection as Firestore bills them. */
export function withMeter(backend) {
  const meter = {
    reads: {},
    listeners: 0,
    totalReads: () => Object.values(meter.reads).reduce((sum, count) => sum + count, 0),
    reset() {
      meter.reads = {};
    },
  };

  function bill(collection, count) {
    meter.reads[collection] = (meter.reads[collection] ?? 0) + count;
  }

  function watch(method, target, { collection, onData, onError }) {
    let versions = null;
    let isOpen = true;
    const close = () => {
      if (isOpen) meter.listeners -= 1;
      isOpen = false;
    };
    meter.listeners += 1;
    const unsubscribe = backend[method](
      target,
      (data, ...rest) => {
        const next = new Set([data].flat().map((record) => JSON.stringify(record)));
        bill(collection, readsBetween(versions, next));
        versions = next;
        onData(data, ...rest);
      },
      (error) => {
        close();
        onError(error);
      },
    );
    return () => {
      close();
      unsubscribe();
    };
  }

  const metered = {
    ...backend,
    watchDocument: (path, onData, onError) =>
      watch('watchDocument', path, { collection: collectionOfDocument(path), onData, onError }),
    watchQuery: (query, onData, onError) =>
      watch('watchQuery', query, { collection: collectionOfQuery(query), onData, onError }),
    async getDocument(path) {
      const record = await backend.getDocument(path);
      bill(collectionOfDocument(path), 1);
      return record;
    },
    async getQuery(query) {
      const records = await backend.getQuery(query);
      bill(collectionOfQuery(query), Math.max(1, records.length));
      return records;
    },
    async count(query) {
      const count = await backend.count(query);
      bill(collectionOfQuery(query), Math.max(1, Math.ceil(count / ENTRIES_PER_COUNT_READ)));
      return count;
    },
  };
  return { backend: metered, meter };
}

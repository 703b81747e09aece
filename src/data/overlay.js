import { idOf, isMap, mapValues, parentOf } from './changes';

/** An operation's changes as the phone expects them to land, grouped by collection. */
export function expectedChanges({ changes, createdAt }, marks) {
  const unpack = (value) => {
    if (value?.$ === 'serverTime') return createdAt;
    if (value?.$ === 'deleteField') return undefined;
    return value?.$ === 'instant' ? value.ms : value;
  };
  const byCollection = new Map();
  for (const { kind, path, fields } of changes) {
    const collection = parentOf(path);
    if (!byCollection.has(collection)) byCollection.set(collection, []);
    const expected = { kind, id: idOf(path), fields: { ...mapValues(fields, unpack), ...marks } };
    byCollection.get(collection).push(expected);
  }
  return byCollection;
}

function mergedValue(old, value) {
  if (value?.$ === 'addToList') return [...new Set([...(old ?? []), ...value.items])];
  if (value?.$ === 'removeFromList') return (old ?? []).filter((it) => !value.items.includes(it));
  return isMap(value) && isMap(old) ? merged(old, value) : value;
}

function merged(base, fields) {
  const result = { ...base };
  for (const [key, value] of Object.entries(fields)) {
    if (value === undefined) delete result[key];
    else result[key] = mergedValue(result[key], value);
  }
  return result;
}

export function changedRecord(record, { kind, id, fields }) {
  if (kind === 'remove') return null;
  if (kind === 'create' && record) return record;
  return { ...merged(kind === 'merge' ? record : null, fields), id };
}

export const changedDocument = (record, id, changes) =>
  changes.filter((change) => change.id === id).reduce(changedRecord, record);

const resultsByChange = new WeakMap();

/** Memoized, so that a pending record keeps its identity and whatever derives from it is reused. */
function applyChange(record, change) {
  const cached = resultsByChange.get(change);
  if (cached && cached.record === record) return cached.result;
  const result = changedRecord(record, change);
  resultsByChange.set(change, { record, result });
  return result;
}

export function applyChanges(records, changes) {
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const change of changes) byId.set(change.id, applyChange(byId.get(change.id), change));
  return [...byId.values()].filter(Boolean);
}

import { buildIndexes } from '../../dev/tools/build-firestore.mjs';

// Sizes by Firestore's documented formulas. The emulator enforces none of these limits.

export const MAX_COMMIT_BYTES = 10 * 1024 * 1024;
export const MAX_INDEX_ENTRIES_PER_DOCUMENT = 40_000;

const NAME_OVERHEAD_BYTES = 16;
const ENTRY_OVERHEAD_BYTES = 32;
const MAX_INDEXED_VALUE_BYTES = 1500;
const DEFAULT_INDEXES = [
  { order: 'ASCENDING' },
  { order: 'DESCENDING' },
  { arrayConfig: 'CONTAINS' },
];

const { indexes: compositeIndexes, fieldOverrides } = await buildIndexes();

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const isMap = (value) => Boolean(value) && Object.getPrototypeOf(value) === Object.prototype;

function measureValue(value) {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (Array.isArray(value)) return sum(value.map(measureValue));
  if (isMap(value)) return measureValue(Object.entries(value));
  return value === null || typeof value === 'boolean' ? 1 : 8;
}

const measureName = (segments) => measureValue(segments) + NAME_OVERHEAD_BYTES;

/** A map's subfields inherit its override. */
function getFieldIndexes(collection, fieldPath) {
  const override = fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collection &&
      `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`),
  );
  return override?.indexes ?? DEFAULT_INDEXES;
}

/** Returns one `[fieldPath, value]` for each single-field index entry. */
function listFieldEntries(collection, fields, prefix = '') {
  return Object.entries(fields).flatMap(([name, value]) => {
    const fieldPath = prefix + name;
    const items = Array.isArray(value) ? value : [];
    const entries = getFieldIndexes(collection, fieldPath).flatMap((index) =>
      index.order ? [[fieldPath, value]] : items.map((item) => [fieldPath, item]),
    );
    if (!isMap(value)) return entries;
    return [...entries, ...listFieldEntries(collection, value, `${fieldPath}.`)];
  });
}

/** Returns what creating `fields` at `path` adds to a commit, index entries included. */
export function measureWrite(path, fields) {
  const segments = path.split('/');
  const collection = segments.at(-2);
  const compositeEntries = compositeIndexes
    .filter((index) => index.collectionGroup === collection)
    .map((index) => index.fields.map(({ fieldPath }) => fields[fieldPath]));
  const entries = [...listFieldEntries(collection, fields), ...compositeEntries];

  const documentBytes = measureName(segments) + measureValue(fields) + ENTRY_OVERHEAD_BYTES;
  const keyBytes = measureName(segments) + measureName(segments.slice(0, -1));
  const entryBytes = entries.map(
    (entry) =>
      keyBytes + Math.min(measureValue(entry), MAX_INDEXED_VALUE_BYTES) + ENTRY_OVERHEAD_BYTES,
  );
  return { byteCount: documentBytes + sum(entryBytes), indexEntryCount: entries.length };
}

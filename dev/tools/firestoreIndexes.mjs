import { ARGUMENT, shapesOf } from './queryShapes.mjs';

const NAME = '__name__';
const TTL_FIELD = 'expiresAt';
const EQUALITY = ['==', 'in'];
const CONTAINS = ['array-contains', 'array-contains-any'];
const SEARCH_FIELD = 'prefixes';
const MAX_COMPOSITE_INDEXES = 200;
const MAX_FIELD_OVERRIDES = 200;
const DEFAULT_MODES = [
  { order: 'ASCENDING' },
  { order: 'DESCENDING' },
  { arrayConfig: 'CONTAINS' },
];

const distinct = (items) => [
  ...new Map(items.map((item) => [JSON.stringify(item), item])).values(),
];
const sorted = (items) =>
  items.toSorted((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));

const collectionOf = ({ group, path }) =>
  String(group ?? path)
    .split('/')
    .at(-1);

/** An index's fields for a query: equalities, then its order, then ranges that it left unordered. */
function fieldsFor({ where = [], orderBy = [] }) {
  const filtered = (test) =>
    [...new Set(where.filter(([, op]) => test(op)).map(([field]) => field))].sort();
  const isOrdered = (field) => orderBy.some(([ordered]) => ordered === field);
  const lastDirection = orderBy.at(-1)?.[1];
  const inOrder = ([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  });

  const matched = [
    ...filtered((op) => CONTAINS.includes(op)).map((fieldPath) => ({
      fieldPath,
      arrayConfig: 'CONTAINS',
    })),
    ...filtered((op) => EQUALITY.includes(op))
      .filter((field) => field !== NAME && !isOrdered(field))
      .map((field) => inOrder([field])),
  ];
  const ranges = filtered((op) => !EQUALITY.includes(op) && !CONTAINS.includes(op));
  const ordered = [
    ...orderBy,
    ...ranges
      .filter((field) => field !== NAME && !isOrdered(field))
      .map((field) => [field, lastDirection]),
  ].map(inOrder);

  // Every index ends with the document's name, in the direction of the field before it.
  const impliedOrder = ordered.at(-2)?.order ?? 'ASCENDING';
  if (ordered.at(-1)?.fieldPath === NAME && ordered.at(-1).order === impliedOrder) ordered.pop();
  return { matched, ordered };
}

function needsOf(query) {
  const collectionGroup = collectionOf(query);
  const queryScope = query.group ? 'COLLECTION_GROUP' : 'COLLECTION';
  const { matched, ordered } = fieldsFor(query);
  const fields = [...matched, ...ordered];

  // Firestore merges single-field indexes for equalities, but not for a range or an order.
  const isComposite = ordered.length > 0 && (fields.length > 1 || ordered[0].fieldPath === NAME);
  if (isComposite) return { composites: [{ collectionGroup, queryScope, fields }], singles: [] };
  // Single-field indexes are automatic within a collection, and not across a group.
  const singles = query.group ? fields.map((field) => ({ collectionGroup, ...field })) : [];
  return { composites: [], singles };
}

function overridesFor(singles, storage) {
  const overrides = new Map();
  function overrideOf(collectionGroup, fieldPath) {
    const key = `${collectionGroup}.${fieldPath}`;
    // An override replaces a field's automatic indexes, so it has to restate them.
    const indexes = DEFAULT_MODES.map((mode) => ({ ...mode, queryScope: 'COLLECTION' }));
    if (!overrides.has(key)) overrides.set(key, { collectionGroup, fieldPath, indexes });
    return overrides.get(key);
  }
  for (const [collection, { expires, searchable, unindexed = [] }] of storage) {
    if (expires) overrideOf(collection, TTL_FIELD).ttl = true;
    if (searchable) {
      // Search uses only equality, and a descending index would double the size of each write.
      overrideOf(collection, SEARCH_FIELD).indexes = [
        { order: 'ASCENDING', queryScope: 'COLLECTION' },
      ];
    }
    for (const field of unindexed) overrideOf(collection, field).indexes = [];
  }
  for (const { collectionGroup, fieldPath, ...mode } of distinct(singles)) {
    overrideOf(collectionGroup, fieldPath).indexes.push({
      ...mode,
      queryScope: 'COLLECTION_GROUP',
    });
  }
  return [...overrides.values()];
}

function checkQuery(name, query, storage) {
  if (!query?.path && !query?.group) throw new Error(`${name} doesn't return a query.`);
  const collection = collectionOf(query);
  if (collection.includes(ARGUMENT) && Object.values(needsOf(query)).flat().length > 0) {
    throw new Error(`${name} needs an index, so it has to name its collection.`);
  }
  const unindexed = storage.flatMap(([id, kept]) => (id === collection && kept.unindexed) || []);
  for (const [field, how = 'asc'] of [...(query.where ?? []), ...(query.orderBy ?? [])]) {
    if (typeof field !== 'string' || typeof how !== 'string') {
      throw new Error(`${name} takes a field, operator or direction as an argument.`);
    }
    if (unindexed.some((fieldPath) => `${field}.`.startsWith(`${fieldPath}.`))) {
      throw new Error(`${name} uses ${collection}.${field}, which is declared unindexed.`);
    }
  }
}

/** The contents of firestore.indexes.json, given the modules of functions/shared/queries. */
export function indexesFor(modules) {
  const storage = modules.flatMap((module) => Object.entries(module.storage ?? {}));
  const needs = modules
    .flatMap((module) => Object.entries(module))
    .filter(([, exported]) => typeof exported === 'function')
    .flatMap(([name, queryFunction]) => {
      const [whole, ...partial] = shapesOf(queryFunction);
      const shapes = [whole, ...partial.filter((query) => query?.path || query?.group)];
      shapes.forEach((query) => checkQuery(name, query, storage));
      return shapes.map(needsOf);
    });

  const indexes = sorted(distinct(needs.flatMap(({ composites }) => composites)));
  if (indexes.length > MAX_COMPOSITE_INDEXES) {
    throw new Error(
      `The queries need ${indexes.length} indexes; keep to ${MAX_COMPOSITE_INDEXES}.`,
    );
  }
  const singles = needs.flatMap((need) => need.singles);
  const fieldOverrides = sorted(overridesFor(singles, storage));
  if (fieldOverrides.length > MAX_FIELD_OVERRIDES) {
    throw new Error(
      `The queries need ${fieldOverrides.length} field overrides; keep to ${MAX_FIELD_OVERRIDES}.`,
    );
  }
  return { indexes, fieldOverrides };
}

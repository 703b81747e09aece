// A change is plain JSON, so that it can wait on disk. These stand for what JSON can't hold.
export const SERVER_TIME = { $: 'serverTime' };
export const DELETE_FIELD = { $: 'deleteField' };

/** For a merge into a list of texts, keeping whatever another phone has put there meanwhile. */
export const addToList = (items) => ({ $: 'addToList', items });
export const removeFromList = (items) => ({ $: 'removeFromList', items });

export const isMap = (value) => value?.constructor === Object;

/** Rebuilds nested maps and lists, replacing everything else by `convert(value)`. */
export function mapValues(value, convert) {
  if (Array.isArray(value)) return value.map((item) => mapValues(item, convert));
  if (!isMap(value) || value.$) return convert(value);
  const mapped = {};
  for (const key in value) {
    if (value[key] !== undefined) mapped[key] = mapValues(value[key], convert);
  }
  return mapped;
}

/** Instants as the phone holds them: epoch milliseconds. */
export const withoutDates = (value) =>
  mapValues(value, (item) => (item instanceof Date ? +item : item));

const pack = (value) => (value instanceof Date ? { $: 'instant', ms: +value } : value);
const change = (kind) => (path, fields) => ({ kind, path, fields: mapValues(fields, pack) });

export const setChange = change('set');
export const mergeChange = change('merge');

/** For a document that the rules let one write only once: finding it there counts as success. */
export const createChange = change('create');

export const removeChange = (path) => ({ kind: 'remove', path });

/** Deletes from a synced collection, where other phones have to hear of it. */
export const tombstoneChange = (path) => setChange(path, { deleted: true, updatedAt: SERVER_TIME });

export const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
export const idOf = (path) => path.slice(path.lastIndexOf('/') + 1);

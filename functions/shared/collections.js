/** Firestore's limit for the values of an `in` or `array-contains-any` filter. */
export const MAX_IN_FILTER_VALUES = 30;

/** Returns `items` in order, in arrays of at most `chunkSize`. */
export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Compares the items of two arrays by identity and index. */
export const hasSameItems = (a, b) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

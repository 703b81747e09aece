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

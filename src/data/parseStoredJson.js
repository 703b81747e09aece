/** Returns undefined for `text` whose chunks were only partly written, as iOS allows. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

import { parseStoredJson } from './parseStoredJson';

const FOLDER = 'mirror/';
const CACHE_BUDGET = 6_000_000;

// An entry's JSON is parsed only when a screen asks for it, so its marks go in front.
const pack = ({ savedAt, keep, json }) => `${savedAt},${Number(keep)},${json}`;

function unpack(text) {
  const [marks, savedAt, keep] = /^(\d+),(\d),/.exec(text);
  return { savedAt: Number(savedAt), keep: keep === '1', json: text.slice(marks.length) };
}

/** The last answer that the server gave to each read, for painting first and for offline. */
export async function openMirror(disk) {
  const entries = new Map([...(await disk.read(FOLDER))].map(([key, text]) => [key, unpack(text)]));

  function remove(keys) {
    keys.forEach((key) => entries.delete(key));
    return disk.tryWrite(keys.map((key) => [FOLDER + key, null]));
  }

  function shrinkTo(budget) {
    const newestFirst = [...entries]
      .filter(([, entry]) => !entry.keep)
      .sort(([, a], [, b]) => b.savedAt - a.savedAt);
    let size = 0;
    const excess = newestFirst.filter(([, entry]) => (size += entry.json.length) > budget);
    return remove(excess.map(([key]) => key));
  }

  async function save(key, entry) {
    const fits = () => entries.get(key) !== entry || disk.tryWrite([[FOLDER + key, pack(entry)]]);
    const isSaved = (await fits()) || (entry.keep && (await shrinkTo(0)) && (await fits()));
    entry.isUnsaved = !isSaved;
  }

  disk.whenFull(() => shrinkTo(0));

  return {
    keysStarting: (start) => [...entries.keys()].filter((key) => key.startsWith(start)),

    get: (key) => (entries.has(key) ? parseStoredJson(entries.get(key).json) : undefined),

    isKept: (key) => Boolean(entries.get(key)?.keep),

    /** Once any reader has asked to `keep` an entry, it is never evicted. */
    async put(key, value, { keep = false } = {}) {
      const known = entries.get(key);
      const entry = {
        savedAt: Date.now(),
        keep: keep || Boolean(known?.keep),
        json: JSON.stringify(value),
      };
      if (known?.json === entry.json && known.keep === entry.keep && !known.isUnsaved) return;
      entries.set(key, entry);
      await save(key, entry);
      await shrinkTo(CACHE_BUDGET);
    },

    remove: (key) => remove([key]),

    /** Saves the kept entries that did not fit earlier, since no listener would send them again. */
    retryFailedSaves() {
      for (const [key, entry] of entries) {
        if (entry.keep && entry.isUnsaved) save(key, entry);
      }
    },
  };
}

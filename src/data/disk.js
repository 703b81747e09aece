import { storageFull } from './errors';

const FORMAT = 1;
const PEOPLE = `lapel/${FORMAT}/people/`;

// Android can't read back an entry of over 2 MB, and a character takes up to three bytes.
const CHUNK_LENGTH = 500_000;
const ENDS_INSIDE_PAIR = /[\ud800-\udbff]/;

function chunksOf(text) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    if (ENDS_INSIDE_PAIR.test(text.charAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  // The count lets a reader ignore chunks left over from a longer value.
  return [`${chunks.length}|${chunks[0]}`, ...chunks.slice(1)];
}

/** Removes what everyone but `keptUid` stored, and says whether there was anything. */
export async function wipeDisk(storage, keptUid) {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(PEOPLE) && !key.startsWith(`${PEOPLE}${keptUid}/`),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
  return keys.length > 0;
}

/** One person's part of the phone's storage: named texts of any length, written in order. */
export async function openDisk(storage, uid) {
  const root = `${PEOPLE}${uid}/`;
  const keys = new Set((await storage.getAllKeys()).filter((key) => key.startsWith(root)));
  const keyOf = (name, index) => `${root}${name}#${index}`;
  let lastWrite = Promise.resolve();
  let isOpen = true;
  let makeRoom = null;

  async function read(folder) {
    const wanted = [...keys].filter((key) => key.startsWith(root + folder));
    const stored = new Map(wanted.length > 0 ? await storage.multiGet(wanted) : []);
    const texts = new Map();
    for (const [key, first] of stored) {
      if (!key.endsWith('#0') || !first) continue;
      const name = key.slice(root.length, -2);
      const chunks = Array.from({ length: parseInt(first, 10) }, (_, index) =>
        stored.get(keyOf(name, index)),
      );
      texts.set(name.slice(folder.length), chunks.join('').slice(first.indexOf('|') + 1));
    }
    return texts;
  }

  async function writeChunks(pairs) {
    try {
      await storage.multiSet(pairs);
    } catch (error) {
      // iOS keeps a failed write in memory and persists it with the next one.
      const addedKeys = pairs.map(([key]) => key).filter((key) => !keys.has(key));
      if (addedKeys.length > 0) await storage.multiRemove(addedKeys);
      throw error;
    }
    pairs.forEach(([key]) => keys.add(key));
  }

  async function writeEntries(entries) {
    const pairs = [];
    const leftovers = [];
    for (const [name, text] of entries) {
      const chunks = text === null ? [] : chunksOf(text);
      chunks.forEach((chunk, index) => pairs.push([keyOf(name, index), chunk]));
      for (let index = chunks.length; keys.has(keyOf(name, index)); index += 1) {
        leftovers.push(keyOf(name, index));
      }
    }
    if (pairs.length > 0) await writeChunks(pairs);
    if (leftovers.length > 0) await storage.multiRemove(leftovers);
    leftovers.forEach((key) => keys.delete(key));
    return true;
  }

  /** Writes `[name, text]` pairs, a null text removing its name. Resolves whether they fitted. */
  function tryWrite(entries) {
    const wasOpen = isOpen;
    lastWrite = lastWrite.then(() => !wasOpen || writeEntries(entries)).catch(() => false);
    return lastWrite;
  }

  return {
    read,
    tryWrite,
    isOpen: () => isOpen,

    /** For what exists nowhere else: caches give way to it, and it fails aloud. */
    async write(entries) {
      if (await tryWrite(entries)) return;
      await makeRoom?.();
      if (!(await tryWrite(entries))) throw storageFull();
    },

    whenFull(handler) {
      makeRoom = handler;
    },

    close() {
      isOpen = false;
      return lastWrite;
    },
  };
}

import { createSignal } from './signal';

const FOLDER = 'drafts/';

/** What the person has typed and not yet sent. */
export async function openDrafts(disk) {
  const stored = [...(await disk.read(FOLDER))];
  const values = new Map(stored.map(([key, text]) => [key, JSON.parse(text)]));
  const changed = createSignal();
  const unsaved = new Set();
  let isSaving = false;

  const entryOf = (key) => [FOLDER + key, JSON.stringify(values.get(key)) ?? null];

  // Typing can outrun storage, so each write takes the latest text.
  async function save() {
    isSaving = true;
    while (unsaved.size > 0) {
      const entries = [...unsaved].map(entryOf);
      unsaved.clear();
      // With storage full the draft lives on in memory, and sending it says what is wrong.
      await Promise.allSettled([disk.write(entries)]);
    }
    isSaving = false;
  }

  return {
    subscribe: changed.subscribe,
    get: (key) => values.get(key),

    /** Undefined removes the draft. */
    set(key, value) {
      values.set(key, value);
      unsaved.add(key);
      changed.emit();
      if (!isSaving) save();
    },
  };
}

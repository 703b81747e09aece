const FOLDER = 'drafts/';

/** What the person has typed and not yet sent. */
export async function openDrafts(disk) {
  const texts = await disk.read(FOLDER);
  const unsaved = new Set();
  let isSaving = false;

  // Typing can outrun storage, so each write takes the latest text.
  async function save() {
    isSaving = true;
    while (unsaved.size > 0) {
      const entries = [...unsaved].map((key) => [FOLDER + key, texts.get(key) ?? null]);
      unsaved.clear();
      // With storage full the draft lives on in memory, and sending it says what is wrong.
      await Promise.allSettled([disk.write(entries)]);
    }
    isSaving = false;
  }

  return {
    get: (key) => (texts.has(key) ? JSON.parse(texts.get(key)) : undefined),

    /** Undefined removes the draft. */
    set(key, value) {
      if (value === undefined) texts.delete(key);
      else texts.set(key, JSON.stringify(value));
      unsaved.add(key);
      if (!isSaving) save();
    },
  };
}

import { parseStoredJson } from './parseStoredJson';
import { createSignal } from './signal';

const FOLDER = 'drafts/';
const SAVE_RETRY_DELAY_MS = 2000;

/** What the person has typed and not yet sent. */
export async function openDrafts(disk) {
  const stored = [...(await disk.read(FOLDER))];
  const values = new Map(stored.map(([key, text]) => [key, parseStoredJson(text)]));
  const changed = createSignal();
  const unsaved = new Set();
  let isSaving = false;
  let retryTimer;

  const entryOf = (key) => [FOLDER + key, JSON.stringify(values.get(key)) ?? null];

  // Typing can outrun storage, so each write takes the latest text.
  async function saveDrafts() {
    if (isSaving) return;
    isSaving = true;
    clearTimeout(retryTimer);
    const failedKeys = [];
    for (const key of unsaved) {
      unsaved.delete(key);
      await disk.write([entryOf(key)]).catch(() => failedKeys.push(key));
    }
    isSaving = false;

    // While storage is full a draft stays in memory, and submitting it reports the error.
    failedKeys.forEach((key) => unsaved.add(key));
    if (unsaved.size > 0) retryTimer = setTimeout(saveDrafts, SAVE_RETRY_DELAY_MS);
  }

  return {
    subscribe: changed.subscribe,
    get: (key) => values.get(key),

    /** Undefined removes the draft. */
    set(key, value) {
      values.set(key, value);
      unsaved.add(key);
      changed.emit();
      saveDrafts();
    },
  };
}

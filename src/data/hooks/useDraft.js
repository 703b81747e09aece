import { useMemo, useSyncExternalStore } from 'react';
import { useData } from '../context';
import { createSignal } from '../signal';

function openDraft(drafts, key) {
  const changed = createSignal();
  let value = key ? drafts?.get(key) : undefined;
  function set(next) {
    value = next;
    if (key) drafts?.set(key, next);
    changed.emit();
  }
  return { subscribe: changed.subscribe, get: () => value, set, clear: () => set(undefined) };
}

/** State that outlives the screen and the app. With a null key it is ordinary state. */
export function useDraft(key, initial) {
  const drafts = useData()?.parts.drafts;
  const draft = useMemo(() => openDraft(drafts, key), [drafts, key]);
  const value = useSyncExternalStore(draft.subscribe, draft.get);
  return [value === undefined ? initial : value, draft.set, draft.clear];
}

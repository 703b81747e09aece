import { useCallback, useState, useSyncExternalStore } from 'react';
import { useData } from '../context';
import { neverChanges } from '../signal';

/** State that outlives the screen and the app. With a null key it is ordinary state. */
export function useDraft(key, initial) {
  const data = useData();
  const drafts = key ? data?.parts.drafts : undefined;
  const [passing, setPassing] = useState();
  const kept = useSyncExternalStore(drafts?.subscribe ?? neverChanges, () => drafts?.get(key));

  const set = useCallback(
    (next) => (drafts ? drafts.set(key, next) : setPassing(next)),
    [drafts, key],
  );
  const clear = useCallback(() => set(undefined), [set]);
  const value = drafts ? kept : passing;
  return [value === undefined ? initial : value, set, clear];
}

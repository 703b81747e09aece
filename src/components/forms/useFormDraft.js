import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useDraft } from '../../data';

const changedFields = (values, defaults = {}) =>
  Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults[name]),
  );

/**
 * Keeps a form's edits on disk and returns the function that forgets them. Only edited fields are
 * kept, so an old draft never hides what has changed elsewhere in the record since.
 */
export function useFormDraft({ formState, getValues, reset, subscribe }, key) {
  const [draft, setDraft, clearDraft] = useDraft(key, null);
  const isLive = useRef(false);

  useLayoutEffect(() => {
    if (!draft || isLive.current) return;
    isLive.current = true;
    reset({ ...getValues(), ...draft }, { keepDefaultValues: true, keepFieldsRef: true });
  }, [draft, getValues, reset]);

  const keep = useEffectEvent(({ name, values }) => {
    if (!key || !name) return;
    const changes = changedFields(values, formState.defaultValues);
    if (changes.length > 0) {
      isLive.current = true;
      // The form changes its nested values in place, so the draft needs its own copy.
      setDraft(JSON.parse(JSON.stringify(Object.fromEntries(changes))));
    } else if (isLive.current) {
      clearDraft();
    }
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: (change) => keep(change) }),
    [subscribe],
  );

  return clearDraft;
}

import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDraft } from '../../data';

/** Copied through JSON, because the form changes its nested values in place. */
function editsIn(values, defaults) {
  const edits = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaults[name]),
  );
  return edits.length > 0 ? JSON.parse(JSON.stringify(Object.fromEntries(edits))) : null;
}

/**
 * `useForm` with its edits kept on disk. Only edited fields are kept, so an old draft never hides
 * what has changed in the rest of the record since.
 */
export function useDraftedForm({ draftKey, defaultValues = {}, resolver }) {
  const [draft, setDraft, clearDraft] = useDraft(draftKey, null);
  const [opened] = useState({ defaultValues, draft });
  const form = useForm({ resolver, defaultValues: { ...opened.defaultValues, ...opened.draft } });
  const { resetDefaultValues, subscribe } = form;

  // The first paint already shows the draft, but "dirty" and "reset" refer to the record.
  useEffect(() => {
    if (opened.draft) resetDefaultValues(opened.defaultValues);
  }, [opened, resetDefaultValues]);

  useEffect(() => {
    if (!draftKey) return undefined;
    return subscribe({
      formState: { values: true },
      callback({ name, values }) {
        if (!name) return;
        const edits = editsIn(values, opened.defaultValues);
        if (edits) setDraft(edits);
        else clearDraft();
      },
    });
  }, [draftKey, opened, subscribe, setDraft, clearDraft]);

  return { form, clearDraft };
}

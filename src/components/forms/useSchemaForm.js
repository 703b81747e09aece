import { useRef, useState } from 'react';
import { get } from 'react-hook-form';
import { createSchemaResolver } from './createSchemaResolver';
import { firstMessage } from './errorMessages';
import { useDraftedForm } from './useDraftedForm';
import { useRequestId } from './useRequestId';

/** react-hook-form's `useForm` on a zod schema, plus a draft on disk and `submit`. */
export function useSchemaForm({ schema, defaultValues, draftKey = null }) {
  const resolver = createSchemaResolver(schema);
  const { form, clearDraft } = useDraftedForm({ draftKey, defaultValues, resolver });
  const { getRequestId, clearRequestId } = useRequestId(draftKey);
  const [inputs] = useState(() => new Map());
  const isRunning = useRef(false);

  function showFailure({ message, details }) {
    if (inputs.has(details?.field))
      form.setError(details.field, { message }, { shouldFocus: true });
    else form.setError('root', { message });
  }

  // An error with no field on screen would otherwise make the button look dead.
  function showUnplaced(errors) {
    const isPlaced = [...inputs.keys()].some((name) => get(errors, name));
    if (!isPlaced) form.setError('root', { message: firstMessage(errors) });
  }

  /** `handler` is skipped, and the draft kept, when `confirm(values)` resolves false. */
  function submit(handler, { confirm, keepDraft = false } = {}) {
    async function handleValid(values) {
      if (confirm && !(await confirm(values))) return;
      await handler(values);
      if (keepDraft) return;
      clearDraft();
      clearRequestId();
    }

    return async function handlePress() {
      if (isRunning.current) return;
      isRunning.current = true;
      inputs.forEach((input) => input.current?.commit?.());
      try {
        await form.handleSubmit(handleValid, showUnplaced)();
      } catch (error) {
        showFailure(error);
      } finally {
        isRunning.current = false;
      }
    };
  }

  function discard() {
    form.reset();
    clearDraft();
    clearRequestId();
  }

  const { isSubmitting } = form.formState;
  return { ...form, inputs, submit, discard, getRequestId, isSubmitting };
}

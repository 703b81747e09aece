import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { get } from 'react-hook-form';
import { firstMessage, plainMessage } from './errorMessages';
import { useDraftedForm } from './useDraftedForm';

/** react-hook-form's `useForm` on a zod schema, plus a draft on disk and `submit`. */
export function useSchemaForm({ schema, defaultValues, draftKey = null }) {
  const resolver = zodResolver(schema, { error: plainMessage });
  const { form, clearDraft } = useDraftedForm({ draftKey, defaultValues, resolver });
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

  const submit = (handler) => async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    inputs.forEach((input) => input.current?.commit?.());
    try {
      await form.handleSubmit(async (values) => {
        await handler(values);
        clearDraft();
      }, showUnplaced)();
    } catch (error) {
      showFailure(error);
    } finally {
      isRunning.current = false;
    }
  };

  function discard() {
    form.reset();
    clearDraft();
  }

  return { ...form, inputs, submit, discard, isSubmitting: form.formState.isSubmitting };
}

import { Refusal } from '@lapel/functions/shared/refusal';
import { useState } from 'react';

function read(text, parse) {
  try {
    return { value: text.trim() === '' ? null : parse(text) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { value: NaN, problem: error.message };
  }
}

/**
 * TextField props for a number typed as text. Empty text is null. Unreadable text is NaN, which no
 * schema accepts, and its reason shows once the person leaves the field or submits.
 */
export function useParsedText({ value, onChange, onBlur, error, parse, write }) {
  const [typed, setTyped] = useState(null);
  const [hasLeft, setHasLeft] = useState(false);
  const current = typed && Object.is(typed.value, value) ? typed : null;

  return {
    value: current?.text ?? (Number.isFinite(value) ? write(value) : ''),
    error: (hasLeft || error) && current?.problem ? current.problem : error,
    onChange(text) {
      const next = { text, ...read(text, parse) };
      setTyped(next);
      setHasLeft(false);
      onChange(next.value);
    },
    onBlur(event) {
      setHasLeft(true);
      if (!current?.problem) setTyped(null);
      onBlur?.(event);
    },
  };
}

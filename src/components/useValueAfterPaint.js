import { useEffect, useState } from 'react';

/**
 * Returns `value` one frame late. It uses no transition, because FlashList mutates its state while
 * rendering and reads past the end of `data` if React discards that render.
 */
export function useValueAfterPaint(value, initialValue = value) {
  const [deferredValue, setDeferredValue] = useState(initialValue);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDeferredValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return deferredValue;
}

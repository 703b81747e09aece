import { startTransition, useEffect, useState } from 'react';

/**
 * Returns `value` one frame late. Unlike `useDeferredValue`, the deferred render cannot start early
 * enough to delay the frame that shows the urgent one.
 */
export function useValueAfterPaint(value) {
  const [deferredValue, setDeferredValue] = useState(value);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setDeferredValue(value)));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return deferredValue;
}

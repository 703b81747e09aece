import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of fixed identity that calls the latest `callback`, for memoized rows. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}

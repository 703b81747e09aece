import { useCallback, useEffect, useRef, useState } from 'react';
import { createCodeGate } from './codeGate';

/** CameraView's scan handler. It stays locked while paused and until `onCode` has finished. */
export function useCodeReader({ onCode, paused }) {
  const [admit] = useState(createCodeGate);
  const isReading = useRef(false);
  // In a browser CameraView goes on calling the first handler that it was given.
  const latest = useRef({ onCode, paused });
  useEffect(() => {
    latest.current = { onCode, paused };
  });

  return useCallback(
    async ({ raw, data }) => {
      // On Android `data` holds only the name of a vCard.
      const code = raw ?? data;
      const isLocked = latest.current.paused || isReading.current;
      if (!code || !admit(code, { now: Date.now(), isLocked })) return;
      isReading.current = true;
      try {
        await latest.current.onCode(code);
      } finally {
        isReading.current = false;
      }
    },
    [admit],
  );
}

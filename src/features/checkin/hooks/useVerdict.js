import { useEffect, useRef, useState } from 'react';
import { announceMessage } from '../../../components';
import { useDevice } from '../../../data';

const ADMITTED_DISPLAY_MS = 6000;
const HAPTIC_NAMES = {
  admitted: 'success',
  unverified: 'warning',
  refused: 'error',
  undone: 'select',
};

/** The verdict on screen, with its haptic and spoken feedback. */
export function useVerdict() {
  const { haptics } = useDevice();
  const [verdict, setVerdict] = useState(null);
  const activeVerdictRef = useRef(null);

  // A green verdict turns grey, so that it is never taken for the next person's.
  useEffect(() => {
    if (verdict?.kind !== 'admitted') return undefined;
    const timer = setTimeout(() => {
      // A newer verdict can be set just before this effect's cleanup runs.
      if (activeVerdictRef.current !== verdict) return;
      activeVerdictRef.current = null;
      setVerdict({ ...verdict, kind: 'previous' });
    }, ADMITTED_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [verdict]);

  useEffect(
    () => () => {
      activeVerdictRef.current = null;
    },
    [],
  );

  function showVerdict(nextVerdict) {
    activeVerdictRef.current = nextVerdict;
    setVerdict(nextVerdict);
    haptics[HAPTIC_NAMES[nextVerdict.kind]]();
    announceMessage(nextVerdict.title);
  }

  /** Does nothing once `expectedVerdict` has turned grey or left the screen. */
  function replaceVerdict(expectedVerdict, nextVerdict) {
    if (activeVerdictRef.current === expectedVerdict) showVerdict(nextVerdict);
  }

  function clearVerdict() {
    activeVerdictRef.current = null;
    setVerdict(null);
  }

  return { verdict, showVerdict, replaceVerdict, clearVerdict };
}

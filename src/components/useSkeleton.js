import { useEffect, useState } from 'react';

const APPEARS_AFTER_MS = 200;
const STAYS_FOR_MS = 300;

/** Whether to draw a skeleton: never for a quick load, and never so briefly that it flickers. */
export function useSkeleton(isLoading) {
  const [phase, setPhase] = useState('hidden');
  if (phase === 'overdue' && !isLoading) setPhase('hidden');

  useEffect(() => {
    if (!isLoading || phase !== 'hidden') return undefined;
    const timer = setTimeout(() => setPhase('held'), APPEARS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isLoading, phase]);

  useEffect(() => {
    if (phase !== 'held') return undefined;
    const timer = setTimeout(() => setPhase('overdue'), STAYS_FOR_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return phase !== 'hidden';
}

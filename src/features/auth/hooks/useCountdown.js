import { useEffect, useState } from 'react';

/** Follows the clock, because timers pause while someone is away in their mail app. */
export function useCountdown(seconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [secondsLeft, setSecondsLeft] = useState(seconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const left = Math.max(0, seconds - Math.round((Date.now() - startedAt) / 1000));
      setSecondsLeft(left);
      if (left === 0) clearInterval(timer);
    }, 1000);
    return () => clearInterval(timer);
  }, [seconds, startedAt]);

  function restart() {
    setStartedAt(Date.now());
    setSecondsLeft(seconds);
  }

  return { secondsLeft, restart };
}

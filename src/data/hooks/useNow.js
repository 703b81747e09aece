import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time in epoch milliseconds, renewed every `period` and on coming to the foreground. */
export function useNow(period = 60_000) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, period);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [period]);
  return now;
}

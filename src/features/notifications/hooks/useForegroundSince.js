import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** When the app last came to the foreground, or null while it is away. */
export function useForegroundSince() {
  const [since, setSince] = useState(() =>
    AppState.currentState === 'background' ? null : Date.now(),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setSince(state === 'active' ? Date.now() : null),
    );
    return () => subscription.remove();
  }, []);
  return since;
}

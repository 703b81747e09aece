import { AppState } from 'react-native';

/**
 * Calls `onResume` when the app returns from the background, and returns an unsubscribe function.
 * iOS also leaves 'active' for a permission prompt or Control Center, which suspends no connection.
 */
export function watchResume(onResume) {
  let isSuspended = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      isSuspended = true;
    } else if (appState === 'active' && isSuspended) {
      isSuspended = false;
      onResume();
    }
  });
  return () => subscription.remove();
}

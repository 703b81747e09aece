import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';

/** Stops the display from sleeping while this is mounted in the focused screen. */
export default function KeepAwake() {
  return useIsFocused() ? <WakeLock /> : null;
}

function WakeLock() {
  // Releasing the lock rejects on Android when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

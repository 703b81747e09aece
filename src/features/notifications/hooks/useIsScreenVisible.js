import { useIsFocused } from '@react-navigation/native';
import { useForegroundSince } from './useForegroundSince';

/** Whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isInForeground = useForegroundSince() !== null;
  return isFocused && isInForeground;
}

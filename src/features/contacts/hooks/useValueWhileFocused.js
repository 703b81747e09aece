import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Returns the last `value` that was passed while the screen was focused. */
export function useValueWhileFocused(value) {
  const [focusedValue, setFocusedValue] = useState(value);
  useFocusEffect(useCallback(() => setFocusedValue(value), [value]));
  return focusedValue;
}

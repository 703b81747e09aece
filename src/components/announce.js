import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` through the screen reader. iOS has no live regions, so `aria-live` cannot. */
export function announceMessage(message) {
  if (Platform.OS === 'ios') {
    // Without `queue`, the announcement competes with the name of the control that was pressed.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces `message` on mount and whenever it changes, unless it is falsy. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

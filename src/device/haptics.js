import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** Resolves to whether it played: a phone with no motor must not fail the action that it marks. */
const play = (feedback) =>
  feedback.then(
    () => true,
    () => false,
  );

function playSelection() {
  // On Android `selectionAsync` runs the vibrator, which ignores the touch feedback setting.
  if (Platform.OS === 'android') return play(performAndroidHapticsAsync(AndroidHaptics.Clock_Tick));
  return play(selectionAsync());
}

export const haptics = {
  select: playSelection,
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  warning: () => play(notificationAsync(NotificationFeedbackType.Warning)),
  error: () => play(notificationAsync(NotificationFeedbackType.Error)),
};

import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** Resolves to whether it played: a phone with no motor must not fail the action that it marks. */
const play = (feedback) =>
  feedback.then(
    () => true,
    () => false,
  );

export const haptics = {
  select: () => play(selectionAsync()),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  warning: () => play(notificationAsync(NotificationFeedbackType.Warning)),
  error: () => play(notificationAsync(NotificationFeedbackType.Error)),
};

import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor rejects, which is no fault of the action that asked.
const play = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  tick: (): void => play(selectionAsync()),
  success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
  error: (): void => play(notificationAsync(NotificationFeedbackType.Error)),
};

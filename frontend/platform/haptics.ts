import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor rejects, which is no fault of the action that asked.
const feel = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  tick: (): void => feel(selectionAsync()),
  success: (): void => feel(notificationAsync(NotificationFeedbackType.Success)),
  error: (): void => feel(notificationAsync(NotificationFeedbackType.Error)),
};

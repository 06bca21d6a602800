export const NotificationSettings = (): null => null;

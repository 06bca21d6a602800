export const ChangePassword = (): null => null;

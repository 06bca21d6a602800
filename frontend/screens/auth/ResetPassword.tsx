export const ResetPassword = (): null => null;

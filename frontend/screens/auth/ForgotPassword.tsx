export const ForgotPassword = (): null => null;

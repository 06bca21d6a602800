export const SignUp = (): null => null;

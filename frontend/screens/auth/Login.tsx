export const Login = (): null => null;

export const RegistrationDetail = (): null => null;

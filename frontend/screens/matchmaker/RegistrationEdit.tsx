export const RegistrationEdit = (): null => null;

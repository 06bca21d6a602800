export const Registrations = (): null => null;

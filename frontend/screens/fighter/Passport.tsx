export const Passport = (): null => null;

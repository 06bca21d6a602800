export const Owed = (): null => null;

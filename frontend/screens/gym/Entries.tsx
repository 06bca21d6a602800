export const Entries = (): null => null;

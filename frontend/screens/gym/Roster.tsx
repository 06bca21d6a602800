export const Roster = (): null => null;

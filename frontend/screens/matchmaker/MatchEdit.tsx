export const MatchEdit = (): null => null;

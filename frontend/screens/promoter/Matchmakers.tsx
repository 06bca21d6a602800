export const Matchmakers = (): null => null;

export const FightersWanted = (): null => null;

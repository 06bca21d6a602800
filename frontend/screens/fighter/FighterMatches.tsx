export const FighterMatches = (): null => null;

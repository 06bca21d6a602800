export const FighterProfile = (): null => null;

export const FighterBout = (): null => null;

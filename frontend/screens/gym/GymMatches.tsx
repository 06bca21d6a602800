export const GymMatches = (): null => null;

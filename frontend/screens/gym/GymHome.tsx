export const GymHome = (): null => null;

export const GymProfile = (): null => null;

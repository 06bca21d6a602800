export const GymBout = (): null => null;

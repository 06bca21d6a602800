export const Galas = (): null => null;

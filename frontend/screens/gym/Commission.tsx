export const Commission = (): null => null;

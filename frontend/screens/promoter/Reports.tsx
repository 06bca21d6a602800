export const Reports = (): null => null;

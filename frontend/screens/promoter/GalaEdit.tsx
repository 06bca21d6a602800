export const GalaEdit = (): null => null;

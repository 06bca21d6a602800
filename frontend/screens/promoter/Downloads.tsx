export const Downloads = (): null => null;

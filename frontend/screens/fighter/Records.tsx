export const Records = (): null => null;

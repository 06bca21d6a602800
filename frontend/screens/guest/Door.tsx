export const Door = (): null => null;

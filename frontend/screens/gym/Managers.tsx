export const Managers = (): null => null;

export const Settings = (): null => null;

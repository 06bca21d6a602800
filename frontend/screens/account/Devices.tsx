export const Devices = (): null => null;

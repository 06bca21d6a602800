export const Order = (): null => null;

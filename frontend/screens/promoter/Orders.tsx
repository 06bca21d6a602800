export const Orders = (): null => null;

export const Events = (): null => null;

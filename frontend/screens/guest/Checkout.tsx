export const Checkout = (): null => null;

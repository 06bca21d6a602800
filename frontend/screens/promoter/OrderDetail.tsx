export const OrderDetail = (): null => null;

export const Operator = (): null => null;

export const Statements = (): null => null;

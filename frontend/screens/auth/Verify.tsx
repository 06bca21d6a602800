export const Verify = (): null => null;

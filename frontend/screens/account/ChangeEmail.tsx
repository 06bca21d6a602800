export const ChangeEmail = (): null => null;

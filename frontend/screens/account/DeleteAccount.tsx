export const DeleteAccount = (): null => null;

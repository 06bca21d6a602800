export const Boards = (): null => null;

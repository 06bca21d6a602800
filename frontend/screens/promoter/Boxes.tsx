export const Boxes = (): null => null;

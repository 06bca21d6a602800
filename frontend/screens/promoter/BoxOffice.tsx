export const BoxOffice = (): null => null;

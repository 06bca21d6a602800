/** A link reaches a phone whole. */
export const withFragment = (path: string): string => path;

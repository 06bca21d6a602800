import { sum } from './split';

const SMALLEST_SHARE = 30;

/** How many of a gala's seats one network may hold in unpaid or free orders before its buyers must confirm by mail. */
export const networkShareOf = (types: { capacity: number }[]): number =>
  Math.max(SMALLEST_SHARE, Math.floor(sum(types.map((type) => type.capacity)) / 20));

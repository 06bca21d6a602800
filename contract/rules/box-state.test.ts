import fc from 'fast-check';
import { expect, it } from 'vitest';

import { availabilityOf, newerOf } from './box-state';

it.each([
  [100, 0, 11, 'available'],
  [100, 0, 10, 'nearlySoldOut'],
  [100, 3, 0, 'allHeld'],
  [100, 0, 0, 'soldOut'],
])('of %i seats with %i held and %i remaining, a type is %s', (capacity, held, remaining, expected) => {
  expect(availabilityOf({ capacity, held, remaining })).toBe(expected);
});

const snapshot = (version: number, seconds: number) => ({
  version,
  readAt: new Date(seconds * 1000).toISOString(),
});

it('the shown version is the highest that arrived, in whatever order and by whichever clock', () => {
  const arrivals = fc.array(fc.tuple(fc.nat(20), fc.nat(120)), { minLength: 1 });
  fc.assert(
    fc.property(arrivals, (arrived) => {
      const shown = arrived.map((each) => snapshot(...each)).reduce((held, next) => newerOf(held, next));
      expect(shown.version).toBe(Math.max(...arrived.map(([version]) => version)));
    }),
    { seed: 4 },
  );
});

it('within one version the later reading wins, since the clock changes today’s figures', () => {
  expect(newerOf(snapshot(3, 10), snapshot(3, 70))).toEqual(snapshot(3, 70));
  expect(newerOf(snapshot(3, 70), snapshot(3, 10))).toEqual(snapshot(3, 70));
});

it('the figures of a server that was restored from a backup are taken up again', () => {
  expect(newerOf(snapshot(900, 0), snapshot(40, 600)).version).toBe(40);
});

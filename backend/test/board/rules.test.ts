import { agesMayMeet, suggestedWeight } from '@csm/contract/rules/pairing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('the suggested match weight', () => {
  it.each([
    [70.2, 71.1, 70.5],
    [70, 70.4, 70],
    [70, 70.5, 70.5],
    [70.7, 70.8, 71],
    [57.1, 57.4, 57.5],
    [30, 200, 115],
  ])('of %d and %d kg is %d kg', (red, blue, suggested) => {
    expect(suggestedWeight(red, blue)).toBe(suggested);
  });

  it('is the half kilo nearest to the mean, and the upper one of two', () => {
    const tenths = fc.integer({ min: 300, max: 2000 });
    const property = fc.property(tenths, tenths, (red, blue) => {
      const twentieths = suggestedWeight(red / 10, blue / 10) * 20;
      expect(twentieths % 10).toBe(0);
      expect(twentieths - (red + blue)).toBeGreaterThan(-5);
      expect(twentieths - (red + blue)).toBeLessThanOrEqual(5);
    });
    fc.assert(property, { seed: 7, numRuns: 2000 });
  });
});

it('lets minors meet minors, and adults meet adults', () => {
  const meet = (red: number, blue: number) => agesMayMeet({ age: red }, { age: blue });
  expect([meet(12, 17), meet(18, 45), meet(17, 18), meet(18, 17)]).toEqual([true, true, false, false]);
});

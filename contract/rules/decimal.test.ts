import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseDecimal } from './decimal';
import { formatMoney, minorDigits } from './money';

it.each([
  ['19,99', 2, 1999],
  ['19.99', 2, 1999],
  [' 19,9 ', 2, 1990],
  [',5', 2, 50],
  ['1.500,00', 2, 150000],
  ['1,500.00', 2, 150000],
  ['1 500', 2, 150000],
  ['70,2', 1, 702],
  ['５０００', 0, 5000],
  ['1.500', 2, 'ambiguous'],
  ['5,000', 0, 'ambiguous'],
  ['70,25', 1, 'invalid'],
  ['1.2.3', 2, 'invalid'],
  ['-5', 2, 'invalid'],
  ['1e3', 2, 'invalid'],
  ['', 2, 'invalid'],
])('reads %j with %i digits as %s', (typed, digits, units) => {
  expect(parseDecimal(typed, digits)).toBe(units);
});

it('reads every price exactly, with a comma or a point', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.constantFrom(',', '.'), (cents, mark) => {
      expect(
        parseDecimal(`${Math.floor(cents / 100)}${mark}${String(cents % 100).padStart(2, '0')}`, 2),
      ).toBe(cents);
    }),
    { seed: 7 },
  );
});

it('shows money in its currency’s own minor unit', () => {
  expect([minorDigits('EUR'), minorDigits('JPY'), minorDigits('KWD')]).toEqual([2, 0, 3]);
  expect([formatMoney(10000, 'JPY', 'en'), formatMoney(1999, 'EUR', 'de')]).toEqual([
    '¥10,000',
    '19,99\u00a0€',
  ]);
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { orderNumberIn, referenceOf } from './order-codes';
import { deadlinesFor, needsInstantTransfer } from './order-deadlines';
import { missingOn, splitRefund } from './order-money';
import { splitInProportion, sum } from './split';
import { vatIn } from './vat';

const seeded = { seed: 20270306, numRuns: 500 };

it('an expired order misses its total less what had come in for it', () => {
  const missing = (receivedCents: number) =>
    missingOn({
      status: 'failed',
      totalCents: 6000,
      paidAt: null,
      receivedCents,
      refundedCents: 0,
      repaidCents: 0,
    });
  expect([0, 1000, 7000].map(missing)).toEqual([6000, 5000, 0]);
});

describe('a bank reference', () => {
  it('has the check digits of ISO 11649', () => {
    expect(referenceOf('539007547034')).toBe('RF18539007547034');
    expect(referenceOf('G72UUR')).toBe('RF45G72UUR');
  });

  it('leads to its order number only when those digits are right', () => {
    expect(orderNumberIn('RF18539007547034')).toBe('539007547034');
    expect(orderNumberIn('RF18539007547035')).toBe('RF18539007547035');
    expect(orderNumberIn('K7M29XQP')).toBe('K7M29XQP');
  });
});

describe('VAT', () => {
  it('in 5 × €25.00 at 9% is €10.32', () => expect(vatIn(5 * 2500, 9)).toBe(1032));

  it('rounds half a cent up, and is mirrored on a credit', () => {
    expect([vatIn(3, 20), vatIn(-3, 20), vatIn(10_810, 8.1), vatIn(2500, 0)]).toEqual([1, -1, 810, 0]);
  });
});

describe('a split in proportion', () => {
  it('adds up exactly, with each share within a cent of its part', () => {
    const weights = fc.array(fc.integer({ min: 1, max: 1e10 }), { minLength: 1, maxLength: 50 });
    fc.assert(
      fc.property(fc.nat(1e9), weights, (cents, parts) => {
        const shares = splitInProportion(cents, parts);
        expect(sum(shares)).toBe(cents);
        shares.forEach((share, index) =>
          expect(Math.abs(share - (cents * parts[index]!) / sum(parts))).toBeLessThan(1),
        );
      }),
      seeded,
    );
  });
});

describe('a refund on €60 standing and €75 ringside', () => {
  const split = (cents: number, voided: number[]) =>
    splitRefund(
      cents,
      [6000, 7500].map((leftCents, index) => ({ leftCents, voidedCents: voided[index] ?? 0 })),
    );

  it('falls on both in proportion when it voids nothing', () => expect(split(1000, [])).toEqual([444, 556]));
  it('falls on the type of the ticket that it voids', () => expect(split(4000, [3000])).toEqual([4000, 0]));
  it('follows the prices of voided tickets of both types', () =>
    expect(split(2100, [3000, 7500])).toEqual([600, 1500]));
  it('spills over once that type has nothing left', () => expect(split(7000, [3000])).toEqual([6000, 1000]));

  it('like any other, adds up and leaves no line below zero', () => {
    const line = fc.record({
      leftCents: fc.nat(20_000),
      voidedCents: fc.oneof(fc.constant(0), fc.nat(20_000)),
    });
    fc.assert(
      fc.property(fc.array(line, { minLength: 1, maxLength: 6 }), fc.nat(), (lines, wanted) => {
        const cents = wanted % (sum(lines.map(({ leftCents }) => leftCents)) + 1);
        const shares = splitRefund(cents, lines);
        expect(sum(shares)).toBe(cents);
        expect(shares.every((share, index) => share >= 0 && share <= lines[index]!.leftCents)).toBe(true);
      }),
      seeded,
    );
  });
});

describe('for a gala on Saturday 13 November 2027 in Amsterdam', () => {
  const gala = { startsAt: '2027-11-13T18:00:00.000Z', timeZone: 'Europe/Amsterdam' };

  it.each([
    [
      'on Monday is held through Tuesday',
      '2027-10-15T10:00:00Z',
      '2027-10-18T10:00:00.000Z',
      '2027-10-19T22:00:00.000Z',
    ],
    [
      'on Friday is held through Monday',
      '2027-10-19T10:00:00Z',
      '2027-10-22T10:00:00.000Z',
      '2027-10-25T22:00:00.000Z',
    ],
    [
      'on Saturday is held through Monday, in winter time',
      '2027-10-27T10:00:00Z',
      '2027-10-30T10:00:00.000Z',
      '2027-11-01T23:00:00.000Z',
    ],
    [
      'at the start is held until the gala is finished',
      '2027-11-12T10:00:00Z',
      gala.startsAt,
      '2027-11-14T18:00:00.000Z',
    ],
  ])('an order due %s', (_case, placedAt, dueAt, expiresAt) => {
    expect(deadlinesFor(placedAt, gala)).toEqual({ dueAt, expiresAt });
  });

  it('an instant transfer is needed from Thursday', () => {
    expect(needsInstantTransfer(gala, new Date('2027-11-10T22:59:00Z'))).toBe(false);
    expect(needsInstantTransfer(gala, new Date('2027-11-10T23:00:00Z'))).toBe(true);
  });
});

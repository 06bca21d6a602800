import { addDays, eachDayOfInterval, format, isWeekend } from 'date-fns';
import { expect, it } from 'vitest';

import { isBankDay } from './bank-days';
import { deadlinesFor, needsInstantTransfer } from './order-deadlines';

const closedWeekdaysOf = (year: number) =>
  eachDayOfInterval({ start: new Date(year, 0, 1), end: new Date(year, 11, 31) })
    .filter((day) => !isWeekend(day) && !isBankDay(day))
    .map((day) => format(day, 'MM-dd'));

it('knows the six days on which TARGET is closed', () => {
  expect(closedWeekdaysOf(2029)).toEqual(['01-01', '03-30', '04-02', '05-01', '12-25', '12-26']);
});

it.each(['2027-03-28', '2028-04-16', '2035-03-25', '2038-04-25', '2049-04-18', '2076-04-19', '2285-03-22'])(
  'finds Easter on %s',
  (sunday) => {
    const open = [-3, -2, 1, 2].map((days) => isBankDay(addDays(`${sunday}T12:00`, days)));
    expect(open).toEqual([true, false, false, true]);
  },
);

it.each([
  [
    'on the Thursday before Easter is held through Tuesday',
    '2027-03-22T10:00:00Z',
    '2027-03-30T22:00:00.000Z',
  ],
  ['on Easter Sunday is held through Tuesday', '2027-03-25T10:00:00Z', '2027-03-30T22:00:00.000Z'],
  ['on Christmas Eve is held through 27 December', '2029-12-21T10:00:00Z', '2029-12-27T23:00:00.000Z'],
  [
    'just after midnight on 30 April is held through 2 May',
    '2029-04-26T22:30:00Z',
    '2029-05-02T22:00:00.000Z',
  ],
])('an order due %s', (_case, placedAt, expiresAt) => {
  const gala = { startsAt: '2030-06-01T18:00:00.000Z', timeZone: 'Europe/Amsterdam' };
  expect(deadlinesFor(placedAt, gala).expiresAt).toBe(expiresAt);
});

it('for a gala on Easter Monday, an instant transfer is needed from Wednesday', () => {
  const gala = { startsAt: '2027-03-29T18:00:00.000Z', timeZone: 'Europe/Amsterdam' };
  expect(needsInstantTransfer(gala, new Date('2027-03-23T22:59:00Z'))).toBe(false);
  expect(needsInstantTransfer(gala, new Date('2027-03-23T23:00:00Z'))).toBe(true);
});

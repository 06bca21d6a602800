import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { weightKg } from '../schemas/weight';
import { ageOn } from './age';
import { eligibilityOf, type Papers } from './eligibility';
import { certificationStateOn, licenceStateOn } from './expiry';
import { licenceKey } from './folding';
import { toKg, toTenths } from './weight';
import { readWrittenDay } from './written-day';

it('keeps every allowed weight through tenths', () => {
  for (let tenths = 300; tenths <= 2000; tenths++)
    expect(toTenths(weightKg.parse(toKg(tenths)))).toBe(tenths);
});

it('counts age in whole years, from the birthday on', () => {
  expect(['2027-03-05', '2027-03-06'].map((day) => ageOn('2009-03-06', day))).toEqual([17, 18]);
  expect(['2027-02-28', '2027-03-01'].map((day) => ageOn('2008-02-29', day))).toEqual([18, 19]);
});

it('warns 30 days before a licence ends and 60 before a certification, across a change of the clocks', () => {
  const licence = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map((today) =>
    licenceStateOn('2027-03-31', today),
  );
  const certification = ['2027-01-29', '2027-01-30', '2027-03-31', '2027-04-01'].map((today) =>
    certificationStateOn('2027-03-31', today),
  );
  expect(licence).toEqual(['valid', 'expiring', 'expiring', 'expired']);
  expect(certification).toEqual(licence);
});

describe('eligibility on 1 March for a gala on 20 March', () => {
  const judge = (changes: Partial<Papers>) =>
    eligibilityOf(
      { licenceValidUntil: '2028-01-01', medicalStatus: 'valid', bans: [], ...changes },
      '2027-03-01',
      '2027-03-20',
    );

  it.each([
    ['2027-02-01', '2027-02-28', null],
    ['2027-02-01', '2027-03-01', 'ban'],
    ['2027-03-02', '2027-03-19', null],
    ['2027-03-20', '2027-03-20', 'ban'],
    ['2027-03-21', null, null],
    ['2020-01-01', null, 'ban'],
  ])('with a ban from %s to %s is blocked by %s', (from, to, reason) => {
    expect(judge({ bans: [{ from, to }] }).blockedBy).toBe(reason);
  });

  it.each([
    ['2027-02-28', 'licence', false],
    ['2027-03-01', null, true],
    ['2027-03-19', null, true],
    ['2027-03-20', null, false],
  ])(
    'with a licence until %s is blocked by %s, warning %s',
    (licenceValidUntil, blockedBy, licenceRunsOut) => {
      expect(judge({ licenceValidUntil })).toEqual({ blockedBy, licenceRunsOut });
    },
  );

  it('needs a passport and a valid medical', () => {
    expect(eligibilityOf(null, '2027-03-01', '2027-03-20').blockedBy).toBe('no_passport');
    expect(judge({ medicalStatus: 'expired' }).blockedBy).toBe('medical');
    expect(judge({ medicalStatus: 'missing' }).blockedBy).toBe('medical');
  });
});

it('knows a licence number however it is spelled', () => {
  expect(['nl-2401', ' NL 24 01', '000815', '815', '000', 'A007', '815.0', '10.230'].map(licenceKey)).toEqual(
    ['NL2401', 'NL2401', '815', '815', '0', 'A007', '815', '10230'],
  );
});

it.each(['10230.00', '10230,00', '10,230', '10,230.00', '10.230,00', '10\u2013230', '10230\u200B'])(
  'knows licence 10230 after a spreadsheet or word processor made it %j',
  (written) => expect(licenceKey(written)).toBe('10230'),
);

describe('a date in a file', () => {
  it.each([
    ['1-12-2027', '2027-12-01'],
    ['31.12.2027', '2027-12-31'],
    ['3. 4. 2031', '2031-04-03'],
    ['2027/12/1', '2027-12-01'],
    ['2027-12-01 00:00:00', '2027-12-01'],
    ['04/04/2031', '2031-04-04'],
    ['03/04/2031', null],
    ['01-02-03', null],
  ])('reads %s as %s', (written, day) => {
    expect(readWrittenDay(written)).toBe(day);
  });

  it('with slashes is read right or not at all, in either order', () => {
    const dates = fc.date({ min: new Date('1950-01-01'), max: new Date('2099-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, (date) => {
        const iso = date.toISOString().slice(0, 10);
        const [year, month, day] = iso.split('-');
        const expected = Number(day) > 12 || day === month ? iso : null;
        expect([`${day}/${month}/${year}`, `${month}/${day}/${year}`].map(readWrittenDay)).toEqual([
          expected,
          expected,
        ]);
      }),
      { seed: 6 },
    );
  });
});

import { afterEach, expect, it, vi } from 'vitest';

import { parseDecimal } from './decimal';
import { formatMoney, minorDigits } from './money';

afterEach(() => void vi.unstubAllGlobals());

it('keeps the minor units in which amounts were stored, also where ISO 4217 has others', () => {
  const digits = { HUF: 0, ALL: 0, COP: 0, IDR: 0, PKR: 0, IQD: 0, ISK: 0, RSD: 2, CHF: 2, TND: 3, CLF: 4 };
  expect(Object.keys(digits).map(minorDigits)).toEqual(Object.values(digits));
});

it('reads and shows 5,000 Ft as 5000 on a device that gives the forint two digits', () => {
  class AsOnAnIphone extends Intl.NumberFormat {
    constructor(language: string, options: Intl.NumberFormatOptions) {
      super(language, { minimumFractionDigits: 2, maximumFractionDigits: 2, ...options });
    }
  }
  vi.stubGlobal('Intl', { NumberFormat: AsOnAnIphone });

  expect(parseDecimal('5000', minorDigits('HUF'))).toBe(5000);
  expect(formatMoney(5000, 'HUF', 'en')).toBe('HUF\u00a05,000');
});

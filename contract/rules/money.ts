import type { Language } from '../schemas/codes';

/**
 * The currencies whose minor unit is not a hundredth. Stored amounts count in these units, so no value may ever change.
 * They are those of Node 20.20. `Intl` cannot be asked, because an iPhone gives the forint and others two digits.
 */
const CURRENCIES_BY_DIGITS = {
  0: `ADP AFN ALL BIF BYR CLP COP DJF ESP GNF HUF IDR IQD IRR ISK ITL JPY KMF KPW KRW LAK LBP LUF MGA MGF MMK MRO PKR
      PYG RWF SLL SOS STD SYP TMM TRL UGX UYI VND VUV XAF XOF XPF YER ZMK ZWD`,
  3: 'BHD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const unusualDigits = new Map(
  Object.entries(CURRENCIES_BY_DIGITS).flatMap(([digits, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(digits)] as const),
  ),
);

/** Digits of the currency's minor unit: 2 for euros, 0 for yen. */
export const minorDigits = (currency: string): number => unusualDigits.get(currency.toUpperCase()) ?? 2;

const formats = new Map<string, Intl.NumberFormat>();

function moneyFormat(language: Language, currency: string): Intl.NumberFormat {
  const key = `${language} ${currency}`;
  const digits = minorDigits(currency);
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(key, format);
  return format;
}

export const inMajorUnits = (cents: number, currency: string): number => cents / 10 ** minorDigits(currency);

export const formatMoney = (cents: number, currency: string, language: Language): string =>
  moneyFormat(language, currency).format(inMajorUnits(cents, currency));

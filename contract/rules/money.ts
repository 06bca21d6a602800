import type { Language } from '../schemas/codes';

const formats = new Map<string, Intl.NumberFormat>();

function moneyFormat(language: Language, currency: string): Intl.NumberFormat {
  const key = `${language} ${currency}`;
  const format = formats.get(key) ?? new Intl.NumberFormat(language, { style: 'currency', currency });
  formats.set(key, format);
  return format;
}

/** Digits of the currency's minor unit: 2 for euros, 0 for yen. */
export const minorDigits = (currency: string): number =>
  moneyFormat('en', currency).resolvedOptions().maximumFractionDigits ?? 2;

export const inMajorUnits = (cents: number, currency: string): number => cents / 10 ** minorDigits(currency);

export const formatMoney = (cents: number, currency: string, language: Language): string =>
  moneyFormat(language, currency).format(inMajorUnits(cents, currency));

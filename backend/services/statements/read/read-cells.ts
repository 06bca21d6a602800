import { asTyped, fold, foldCode } from '@csm/contract/rules/folding';
import { minorDigits } from '@csm/contract/rules/money';
import { readWrittenDay } from '@csm/contract/rules/written-day';
import type { BankLayout } from '@csm/contract/schemas/bank-layouts';
import { day } from '@csm/contract/schemas/common';

import { meansCredit } from './bank-words';

const LONGEST_VALUE = 40;

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
const SYMBOLS: Record<string, string> = { '€': 'EUR', EURO: 'EUR', EUROS: 'EUR', '£': 'GBP', $: 'USD' };

export function readCurrency(written: string): string | undefined {
  const code = written.toUpperCase();
  return CURRENCIES.has(code) ? code : SYMBOLS[code];
}

/** Digits before and after the decimal mark in the minor unit, or undefined if that would drop a digit. */
export function toCents(whole: string, fraction: string, currency: string): number | undefined {
  const digits = minorDigits(currency);
  if (whole.length > 12 || /[1-9]/.test(fraction.slice(digits))) return undefined;
  return Number(whole + fraction.slice(0, digits).padEnd(digits, '0'));
}

export interface WrittenAmount {
  negative: boolean;
  /** Digits, points and commas. */
  figure: string;
  currency?: string;
}

/** Parts an amount from its sign and currency, on either side: `-€ 1 250,00`, `(30.00)`, `30,00 S`, `30,- EUR`. */
export function splitAmount(cell: string): WrittenAmount | undefined {
  if (cell.length > LONGEST_VALUE) return undefined;
  const text = asTyped(cell)
    .replace(/−/g, '-')
    .replace(/(?<=\d)[ '’](?=\d{3})|[.,]-+(?!\d)/g, '');
  const [, before = '', figure, after = ''] = /^(\D*?)([.,]?\d+(?:[.,]\d+)*)(\D*)$/.exec(text) ?? [];
  if (!figure) return undefined;
  const amount: WrittenAmount = { negative: false, figure };
  for (const token of `${before} ${after}`.match(/\p{L}+|[^\s)]/gu) ?? []) {
    const currency = readCurrency(token);
    const credit = token === '(' ? false : meansCredit(token);
    if (currency) amount.currency = currency;
    else if (credit === undefined) return undefined;
    else amount.negative ||= !credit;
  }
  return amount;
}

/** `1.250` is 1250 or 1.25. */
export const isAmbiguous = (figure: string): boolean => /^[1-9]\d{0,2}[.,]\d{3}$/.test(figure);

/** The decimal mark that a figure gives away. */
export function decimalMarkOf(figure: string): BankLayout['decimalMark'] {
  const marks = figure.match(/[.,]/g);
  if (!marks || isAmbiguous(figure)) return undefined;
  const lastIsGrouping = marks.at(-1) === marks.at(-2);
  return (marks.at(-1) === ',') === lastIsGrouping ? '.' : ',';
}

/** Undefined for a figure that is malformed, finer than the currency, or ambiguous without a `decimalMark`. */
export function readFigure(
  figure: string,
  currency: string,
  decimalMark: BankLayout['decimalMark'],
): number | undefined {
  const mark = isAmbiguous(figure) ? decimalMark : (decimalMarkOf(figure) ?? '.');
  if (!mark) return undefined;
  const [whole = '', fraction = '', more] = figure.split(mark);
  if (more !== undefined || !/^(\d*|\d{1,3}([.,]\d{3})+)$/.test(whole) || /\D/.test(fraction))
    return undefined;
  return toCents(whole.replace(/\D/g, ''), fraction, currency);
}

const MONTHS = [
  /^(jan|gen)/,
  /^fe[bv]/,
  /^(mar|maa|mae|mrt|mrz)/,
  /^a[pv]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[ckt]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];
const TIME = /(,? +|t)\d{1,2}:\d\d.*$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

function withMonthNumber(text: string): string {
  const [name] = /[a-z]{3,}/.exec(text) ?? [];
  const month = name ? MONTHS.findIndex((pattern) => pattern.test(name)) + 1 : 0;
  const [, date, year] = /^[a-z. ]*(\d{1,2})\D+(\d{4}|\d\d)$/.exec(text) ?? [];
  return month && date ? `${date}.${month}.${year}` : text;
}

/** A booking day. A bank's two-digit year is of this century, and `dayOrder` decides `01/02/2027`. */
export function readDay(cell: string, dayOrder: BankLayout['dayOrder']): string | undefined {
  if (cell.length > LONGEST_VALUE) return undefined;
  const written = withMonthNumber(fold(cell).replace(TIME, ''))
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d{1,2}[-./]\d{1,2}[-./])(\d\d)$/, (_, start, year) => `${start}20${year}`);
  const ordered = dayOrder && written.replace(/^(\d+)\/(\d+)\//, dayOrder === 'dmy' ? '$1.$2.' : '$2.$1.');
  return day.safeParse(readWrittenDay(written) ?? readWrittenDay(ordered ?? written)).data;
}

/** A date cell that lost its format in a spreadsheet is a count of days. */
export const readDayNumber = (cell: string): string | undefined =>
  /^[45]\d{4}$/.test(cell)
    ? new Date(SPREADSHEET_EPOCH + Number(cell) * DAY_MS).toISOString().slice(0, 10)
    : undefined;

export const looksLikeDay = (cell: string): boolean => readDay(cell, 'dmy') !== undefined;

export function readIban(cell: string): string | undefined {
  const code = foldCode(cell.slice(0, 2 * LONGEST_VALUE));
  return /^[A-Z]{2}\d\d[A-Z\d]{11,30}$/.test(code) ? code : undefined;
}

/** An IBAN, or a domestic number. Names such as "Main account" say nothing. */
export const readAccount = (cell: string): string | undefined =>
  readIban(cell) ?? (/^\d{5,20}$/.test(cell) ? cell : undefined);

export const cellKinds = {
  day: looksLikeDay,
  amount: (cell: string): boolean => splitAmount(cell) !== undefined,
  currency: (cell: string): boolean => readCurrency(cell) !== undefined,
  account: (cell: string): boolean => readAccount(cell) !== undefined,
};

import { MAX_TEXT_COLUMNS, type BankLayout, type ColumnRole } from '@csm/contract/schemas/bank-layouts';

import { invalid } from '../../../support/refusal';
import { mostly, type BankTable, type Column } from './bank-table';
import { HEADINGS, meansBooked, meansCredit } from './bank-words';
import {
  cellKinds,
  decimalMarkOf,
  isAmbiguous,
  looksLikeDay,
  readCurrency,
  readFigure,
  readIban,
  splitAmount,
} from './read-cells';

type Test = (column: Column) => boolean;

const holds =
  (test: (value: string) => boolean): Test =>
  (column) =>
    mostly(column, test);
const emptyOr =
  (test: Test): Test =>
  (column) =>
    column.values.length === 0 || test(column);

const holdsAmounts = holds(cellKinds.amount);
const holdsIbans = holds((value) => readIban(value) !== undefined);
const holdsWords: Test = (column) =>
  !holdsIbans(column) && !holdsAmounts(column) && column.values.some((value) => /\p{L}{2}/u.test(value));
const hasNegatives: Test = ({ values }) => values.some((value) => splitAmount(value)?.negative);
const hasDecimals: Test = ({ values }) => values.some((value) => /[.,]\d/.test(value));
const isDirection = (value: string): boolean => meansCredit(value) !== undefined;
const distinct = ({ values }: Column): string[] => [...new Set(values.map((value) => value.toUpperCase()))];

export const headedAs = (role: keyof typeof HEADINGS, { key }: Column): boolean =>
  HEADINGS[role].some((pattern) => pattern.test(key));

function centsIn(cell = ''): number {
  const { figure = '', negative } = splitAmount(cell) ?? {};
  return figure ? (negative ? -1 : 1) * (readFigure(figure, 'EUR', ',') ?? NaN) : NaN;
}

/** Whether a column moves by another's amounts from row to row, oldest or newest first. */
function isBalanceOf(balance: Column, amount: Column): boolean {
  const [totals, amounts] = [balance.cells.map(centsIn), amount.cells.map((cell) => Math.abs(centsIn(cell)))];
  const steps = totals.slice(1).map((total, row) => Math.abs(total - (totals[row] ?? NaN)));
  const fitting = (shift: number): number =>
    steps.filter((step, row) => step === amounts[row + shift]).length;
  return Math.max(fitting(0), fitting(1)) * 2 > steps.length;
}

const takeTurns = (one: Column, other: Column): boolean =>
  one.cells.every((cell, row) => !centsIn(cell) || !centsIn(other.cells[row]));

/** Without headings. Of two unsigned columns that take turns, banks put the debits first. */
function amountsByContent(free: Column[]): { amount?: Column; debit?: Column } {
  const numeric = free.filter(holdsAmounts);
  const likely = numeric.some(hasDecimals) ? numeric.filter(hasDecimals) : numeric;
  const moving = likely.filter(
    (column) => !numeric.some((other) => other !== column && isBalanceOf(column, other)),
  );
  const [first = likely[0], second] = moving;
  if (!first || !second || !takeTurns(first, second)) return { amount: moving.find(hasNegatives) ?? first };
  return hasNegatives(second) ? { amount: first, debit: second } : { amount: second, debit: first };
}

function decimalMarkIn(columns: (Column | undefined)[]): BankLayout['decimalMark'] {
  const figures = columns
    .flatMap((column) => column?.values ?? [])
    .map((cell) => splitAmount(cell)?.figure ?? '');
  // Money seldom has three decimals, so a lone `1.250` is proposed as thousands.
  const grouped = figures.find(isAmbiguous);
  return (
    figures.map(decimalMarkOf).find(Boolean) ?? (grouped?.includes('.') ? ',' : grouped ? '.' : undefined)
  );
}

function dayOrderIn({ values }: Column): BankLayout['dayOrder'] {
  const slashed = values.flatMap((value) => /^\d{1,2}\/(\d{1,2})\//.exec(value)?.[1] ?? []);
  if (slashed.length === 0) return undefined;
  return slashed.some((middle) => Number(middle) > 12) ? 'mdy' : 'dmy';
}

const currencyIn = (heading: string): string | undefined =>
  heading
    .match(/[€£$]|\b([A-Z]{3}|[Ee]uros?)\b/g)
    ?.map(readCurrency)
    .find(Boolean);

/** A reading of a table that no bank's row describes, from its headings and the values in its first rows. */
export function proposeLayout(
  { columns }: BankTable,
  promoter: { ibans: string[]; currency: string },
): BankLayout {
  let free = columns;
  const chosen: Partial<Record<ColumnRole, Column>> = {};
  const assign = (role: ColumnRole, column: Column | undefined): void => {
    if (chosen[role] || !column) return;
    chosen[role] = column;
    free = free.filter((other) => other !== column);
  };
  const byContent = (role: ColumnRole, test: Test): void => assign(role, free.find(test));
  const byHeading = (role: ColumnRole, test: Test = () => true): void =>
    HEADINGS[role].forEach((pattern) =>
      byContent(role, (column) => pattern.test(column.key) && test(column)),
    );

  byHeading('date', holds(looksLikeDay));
  byContent('date', holds(looksLikeDay));
  byHeading('date', (column) => !holdsWords(column));
  free = free.filter((column) => !mostly(column, looksLikeDay));

  byHeading('balance', emptyOr(holdsAmounts));
  byHeading('debit', emptyOr(holdsAmounts));
  byHeading('amount', (column) => holdsAmounts(column) || (!!chosen.debit && column.values.length === 0));
  byHeading('amount', emptyOr(holdsAmounts));
  if (!chosen.amount) {
    const { amount, debit } = amountsByContent(free);
    assign('amount', amount);
    assign('debit', debit);
  }
  const { date = columns[0], amount = columns.at(-1) } = chosen;
  if (!date || !amount) throw invalid('statement_unrecognised');
  byContent('balance', (column) => isBalanceOf(column, amount));

  // Where amounts have their sign, a column of kinds in which some read as a direction must not hide the other credits.
  if (!chosen.debit && !hasNegatives(amount)) {
    byHeading('direction');
    byContent('direction', (column) => mostly(column, isDirection) && distinct(column).length > 1);
    byContent('direction', holds(isDirection));
  }
  byContent(
    'status',
    holds((value) => meansBooked(value) !== undefined),
  );
  byHeading('status', holdsWords);

  byHeading('currency', holds(cellKinds.currency));
  byContent('currency', holds(cellKinds.currency));
  byContent(
    'account',
    ({ values }) =>
      values.length > 0 && values.every((value) => promoter.ibans.includes(readIban(value) ?? '')),
  );
  byHeading(
    'account',
    (column) => holdsIbans(column) && distinct(column).length === 1 && column.values.length > 1,
  );
  byHeading('payerIban', holdsIbans);
  byContent('payerIban', holdsIbans);
  byHeading('payerName', emptyOr(holdsWords));
  byHeading('bankReference');
  byHeading('endToEndId');
  byHeading('returnReason');

  // A lone `Buchungstext` is the payer's text, and beside another text it is the kind of booking.
  const headed = (): Column[] => free.filter((column) => headedAs('text', column));
  byHeading('kind', (column) => headed().some((other) => other !== column));
  const text = headed().length > 0 ? headed() : free.filter(holdsWords);

  return {
    ...Object.fromEntries(Object.entries(chosen).map(([role, column]) => [role, column.name])),
    date: date.name,
    amount: amount.name,
    text: text.slice(0, MAX_TEXT_COLUMNS).map(({ name }) => name),
    // Beside the Italian `D` for dare, `A` is avere.
    creditMarks:
      chosen.direction && distinct(chosen.direction).toSorted().join() === 'A,D' ? ['A'] : undefined,
    decimalMark: decimalMarkIn([amount, chosen.debit, chosen.balance]),
    dayOrder: dayOrderIn(date),
    defaultCurrency: currencyIn(String(amount.name)) ?? promoter.currency,
  };
}

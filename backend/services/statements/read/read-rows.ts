import { fold } from '@csm/contract/rules/folding';
import {
  columnRoleNames,
  type BankLayout,
  type ColumnRole,
  type LayoutColumn,
} from '@csm/contract/schemas/bank-layouts';
import { isValidIBAN } from 'ibantools';

import type { TableRow } from '../../../documents/read/table';
import { invalid, type Refusal, type RefusalCode } from '../../../support/refusal';
import { columnNamed, mostly, type BankTable, type Column } from './bank-table';
import { meansBooked, meansCredit, namesReversal } from './bank-words';
import { headedAs } from './propose-layout';
import {
  cellKinds,
  isAmbiguous,
  readAccount,
  readCurrency,
  readDay,
  readDayNumber,
  readFigure,
  readIban,
  splitAmount,
  type WrittenAmount,
} from './read-cells';
import { addCredit, emptyStatement, plainText, type Credit, type Statement } from './statement';

const REFERENCE = /RF\s?\d\d\s?\w/i;

/** Columns repeat a few values, such as days and marks, in thousands of rows. */
function memoized<Result>(read: (cell: string) => Result): (cell: string) => Result {
  const results = new Map<string, Result>();
  return (cell) => {
    if (results.size > 10_000) results.clear();
    if (!results.has(cell)) results.set(cell, read(cell));
    return results.get(cell) as Result;
  };
}

/** A usual word means what it says. Another counts only if the layout lists it. */
const marked = (means: (cell: string) => boolean | undefined, marks: string[] = []) =>
  memoized((cell) => means(cell) ?? marks.some((mark) => fold(mark) === fold(cell)));

/** Empty, a dash or a zero, which may have its currency: `£0.00`. */
const isNothing = (cell: string): boolean =>
  /^[\s\p{Pd}0.,€+]*$/u.test(cell) || (!/[1-9]/.test(cell) && cellKinds.amount(cell));

const unquoted = (cell: string): string => cell.replace(/^'(.*)'$/s, '$1');

/** Columns that plainly tell debits from credits. They are obeyed even if the layout overlooks them. */
function debitSigns({ columns }: BankTable, direction: Column | undefined) {
  const says = ({ values }: Column, credit: boolean): boolean =>
    values.some((value) => meansCredit(value) === credit);
  return {
    directions: columns.filter(
      (column) =>
        column !== direction &&
        (headedAs('direction', column) ||
          (says(column, true) &&
            says(column, false) &&
            mostly(column, (value) => meansCredit(value) !== undefined))),
    ),
    debits: columns.filter((column) => headedAs('debit', column) && mostly(column, cellKinds.amount)),
  };
}

/** The account that the lines above the header name. */
function accountAbove({ top, hasHeader, bank }: BankTable): string | undefined {
  const text = top
    .slice(0, hasHeader ? -1 : undefined)
    .flat()
    .join('\n');
  const ibans = text.match(/\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){2,7}(?: ?\d{1,3})?\b/gi) ?? [];
  return ibans.map(readIban).find((iban) => iban && isValidIBAN(iban)) ?? bank?.accountAbove?.exec(text)?.[1];
}

type Reading = Credit | 'debit' | 'unbooked' | 'nothing';

/** Adds the day of each booked row to `days`. */
function rowReader(table: BankTable, layout: BankLayout, days: Set<string>): (row: TableRow) => Reading {
  const find = (name: LayoutColumn): Column => {
    const column = columnNamed(table, name);
    if (!column) throw invalid('statement_column_missing', { values: { column: name } });
    return column;
  };
  const columns: Partial<Record<ColumnRole, Column>> = {};
  for (const role of columnRoleNames) if (layout[role]) columns[role] = find(layout[role]);
  const texts = layout.text.map(find);
  const others = table.columns.filter((column) => !texts.includes(column) && column !== columns.endToEndId);
  // A payer may write anything, so their words never count as a status. In an unknown table, a column that was only
  // taken for text may still be the bank's.
  const statuses = (table.bank ? others : [...others, ...texts]).filter(
    (column) => column !== columns.payerName && !headedAs('text', column),
  );
  const { directions, debits } = debitSigns(table, columns.direction);
  if (columns.debit) debits.push(columns.debit);

  const isCredit = marked(meansCredit, layout.creditMarks);
  const isBooked = marked(meansBooked, layout.bookedMarks);
  const saysDebit = memoized((cell) => meansCredit(cell) === false);
  const saysUnbooked = memoized((cell) => meansBooked(cell) === false);
  const isReversal = memoized(namesReversal);
  const dayIn = memoized((cell) => readDay(cell, layout.dayOrder) ?? readDayNumber(cell));
  const accountIn = memoized(readAccount);
  const inRow = table.bank?.inRow ?? {};
  // No known bank writes three decimals. `1,250` in a German file is from a spreadsheet that may have meant thousands.
  const decimalMarkFor = (figure: string) =>
    table.bank && layout.decimalMark && figure.includes(layout.decimalMark) ? undefined : layout.decimalMark;
  const above = accountAbove(table) ?? '';

  return ({ row, cells }) => {
    const at = (column: Column | undefined): string => (column && cells[column.index]) ?? '';
    const refuse = (code: RefusalCode, column: Column | undefined): Refusal =>
      invalid(code, { values: { row, column: column?.name ?? '', value: at(column).slice(0, 40) } });
    const fact = (role: keyof typeof inRow): string =>
      at(columns[role]) || (inRow[role]?.exec(cells.join('\n'))?.[1] ?? '');

    const paidOut = debits.find((column) => !isNothing(at(column)));
    const source = paidOut ?? columns.amount;
    if (isNothing(at(source))) return 'nothing';
    const written = splitAmount(at(source));
    // Totals and repeated headers have no day, and at some banks neither has what is not booked yet.
    if (!/\d/.test(at(columns.date))) return written ? 'unbooked' : 'nothing';
    if (columns.status && !isBooked(at(columns.status))) return 'unbooked';
    if (statuses.some((column) => saysUnbooked(at(column)))) return 'unbooked';

    const bookedOn = dayIn(at(columns.date));
    if (bookedOn) days.add(bookedOn);
    const plainDebit =
      !!paidOut ||
      written?.negative ||
      directions.some((column) => saysDebit(at(column))) ||
      saysDebit(at(columns.direction));
    const reversal = isReversal(at(columns.kind)) || at(columns.returnReason) !== '';
    if (plainDebit ? !reversal : columns.direction && !isCredit(at(columns.direction))) return 'debit';

    if (!bookedOn) throw refuse('statement_bad_day', columns.date);
    if (!written) throw refuse('statement_bad_figure', source);
    const currency = at(columns.currency)
      ? readCurrency(at(columns.currency))
      : (written.currency ?? layout.defaultCurrency);
    if (!currency) throw refuse('statement_bad_currency', columns.currency ?? source);
    const centsOf = ({ figure }: WrittenAmount) => readFigure(figure, currency, decimalMarkFor(figure));
    const amountCents = centsOf(written);
    if (amountCents === undefined) {
      const open = isAmbiguous(written.figure) && !decimalMarkFor(written.figure);
      throw refuse(open ? 'statement_ambiguous_figure' : 'statement_bad_figure', source);
    }
    if (amountCents === 0) return 'nothing';

    const balance = splitAmount(at(columns.balance));
    const balanceCents = balance && centsOf(balance);
    const text = texts.map((column) => unquoted(at(column))).join(' ');
    // No bank says where a payment reference lands, so a cell that holds one joins the description.
    const strays = others.map(at).filter((cell) => {
      const start = cell.search(REFERENCE);
      return start >= 0 && !text.includes(cell.slice(start, start + 12));
    });
    return {
      iban: accountIn(at(columns.account)) ?? above,
      bookedOn,
      amountCents,
      currency,
      payerName: plainText(unquoted(fact('payerName'))),
      payerIban: readIban(fact('payerIban')) ?? '',
      description: plainText([text, ...strays].join(' ')),
      bankReference: plainText(fact('bankReference')),
      endToEndId: plainText(at(columns.endToEndId)),
      balanceCents: balanceCents === undefined ? null : balance?.negative ? -balanceCents : balanceCents,
      position: row,
      ...(reversal && { doubt: plainDebit ? 'taken_back' : 'returned' }),
    };
  };
}

/** The booked credits of a bank's table, and the credits that the bank took back. */
export async function readRows(table: BankTable, layout: BankLayout): Promise<Statement> {
  const statement = emptyStatement(table.bank?.format ?? `table ${table.signature}`);
  const read = rowReader(table, layout, statement.days);
  const width = table.hasHeader ? (table.top.at(-1)?.length ?? 0) : Infinity;
  for await (const row of table.table.rowsBelow({ row: table.top.length, width })) {
    const reading = read(row);
    if (reading === 'debit') statement.debits++;
    else if (reading === 'unbooked') statement.unbooked++;
    else if (reading !== 'nothing') {
      if (reading.iban) statement.accounts.add(reading.iban);
      addCredit(statement, reading);
    }
  }
  return statement;
}

import { MAX_COLUMNS, MAX_HEADING, type LayoutColumn } from '@csm/contract/schemas/bank-layouts';

import { HEADER_WITHIN_ROWS, headingKey, type Table } from '../../../documents/read/table';
import { invalid } from '../../../support/refusal';
import { digestOf } from '../../../support/secrets';
import { HEADINGS } from './bank-words';
import { knownBanks, type KnownBank } from './known-banks';
import { cellKinds, looksLikeDay } from './read-cells';

export interface Column {
  /** How a layout names it: by its heading if that is its own, and else by its number. */
  name: LayoutColumn;
  index: number;
  key: string;
  /** Its cells in the first rows, and those of them that are filled. */
  cells: string[];
  values: string[];
}

/** A table whose header, if it has one, was found. */
export interface BankTable {
  table: Table;
  /** The rows above the bookings, with the header. */
  top: string[][];
  hasHeader: boolean;
  columns: Column[];
  bank?: KnownBank;
  /** The same for every download in this layout. */
  signature: string;
}

const filled = (cells: string[]): number => cells.filter(Boolean).length;

const isBooking = (cells: string[]): boolean =>
  cells.some(looksLikeDay) && cells.some((cell) => cellKinds.amount(cell) && !looksLikeDay(cell));

/** Whether at least half of a column's values pass, since a total or a repeated header may be among them. */
export const mostly = ({ values }: Column, test: (value: string) => boolean): boolean =>
  values.length > 0 && values.filter(test).length * 2 >= values.length;

function describe(table: Table, start: number, hasHeader: boolean, bank?: KnownBank): BankTable {
  const top = table.firstRows.slice(0, start);
  const headings = hasHeader ? (top.at(-1) ?? []) : [];
  const keys = headings.map(headingKey);
  const rows = table.firstRows.slice(start).filter((cells) => filled(cells) > 1);
  const width = hasHeader ? headings.length : Math.max(...rows.map((cells) => cells.length));
  const columns = Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, index): Column => {
    const [heading = '', key = ''] = [headings[index], keys[index]];
    const isOwn = key && keys.indexOf(key) === keys.lastIndexOf(key) && heading.length <= MAX_HEADING;
    const cells = rows.map((row) => row[index] ?? '');
    return { name: isOwn ? heading : index + 1, index, key, cells, values: cells.filter(Boolean) };
  });
  const shape = hasHeader
    ? columns.map(({ name, key }) => (typeof name === 'number' ? `${name} ${key}` : key)).toSorted()
    : columns.map((column) => mostly(column, looksLikeDay));
  return { table, top, hasHeader, columns, bank, signature: digestOf(JSON.stringify(shape)) };
}

const banksWithHeader = knownBanks.flatMap((bank) => {
  const { date, amount, debit, direction, status } = bank.layout;
  const needed = [date, amount, debit, direction, status, ...(bank.headings ?? [])];
  const keys = needed.filter((name) => typeof name === 'string').map(headingKey);
  return bank.headings ? { bank, keys } : [];
});

function ofKnownBank(table: Table): BankTable | undefined {
  for (const [index, cells] of table.firstRows.slice(0, HEADER_WITHIN_ROWS).entries()) {
    const headings = new Set(cells.map(headingKey));
    const headed = banksWithHeader.find(({ keys }) => keys.every((key) => headings.has(key)));
    if (headed) return describe(table, index + 1, true, headed.bank);
    const bare = knownBanks.find(
      (bank) =>
        bank.cells &&
        Object.entries(bank.cells).every(([number, kind]) =>
          cellKinds[kind](cells[Number(number) - 1] ?? ''),
        ),
    );
    if (bare) return describe(table, 0, false, bare);
  }
  return undefined;
}

function knownHeadingsIn(cells: string[]): number {
  const keys = cells.map(headingKey);
  const { date, amount, ...others } = HEADINGS;
  const has = (patterns: RegExp[]): boolean =>
    keys.some((key) => patterns.some((pattern) => pattern.test(key)));
  if (
    filled(cells) < 2 ||
    !has(date) ||
    !has(amount) ||
    cells.some(cellKinds.amount) ||
    cells.some(looksLikeDay)
  )
    return 0;
  return 2 + Object.values(others).filter(has).length;
}

/** The header is the row with the most headings that we know or, failing that, the words just above the bookings. */
function ofOtherBank(table: Table): { found: BankTable; score: number } | [] {
  const rows = table.firstRows.map((cells) => cells.slice(0, MAX_COLUMNS));
  const bookings = rows.filter(isBooking);
  const scores = rows.slice(0, HEADER_WITHIN_ROWS).map(knownHeadingsIn);
  const best = Math.max(0, ...scores);
  const score = bookings.length + best;
  if (best > 0) return { found: describe(table, scores.indexOf(best) + 1, true), score };
  if (bookings.length === 0) return [];

  const isWide = (cells: string[]): boolean => filled(cells) * 2 > Math.max(...bookings.map(filled));
  const first = rows.findIndex((cells) => isBooking(cells) && isWide(cells));
  const header = rows
    .slice(0, first)
    .findLastIndex((cells) => isWide(cells) && !cells.some(cellKinds.amount) && !cells.some(looksLikeDay));
  if (header >= 0) return { found: describe(table, header + 1, true), score };
  return { found: describe(table, rows.findIndex(isBooking), false), score };
}

export function findBankTable(tables: Table[]): BankTable {
  const found =
    tables.map(ofKnownBank).find(Boolean) ??
    tables.flatMap(ofOtherBank).toSorted((one, other) => other.score - one.score)[0]?.found;
  if (!found) throw invalid('statement_unrecognised');
  return found;
}

export function columnNamed({ columns }: BankTable, name: LayoutColumn | undefined): Column | undefined {
  if (typeof name !== 'string') return name === undefined ? undefined : columns[name - 1];
  const key = headingKey(name);
  return columns.find((column) => column.key === key);
}

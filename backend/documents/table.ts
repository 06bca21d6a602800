import { minorDigits } from '@csm/contract/rules/money';

/** A string stays text in a spreadsheet, whatever it looks like. */
export type Cell = string | number | null;

export interface Column {
  title: string;
  /** Its share of a PDF's width, against the other columns. */
  share: number;
  /** Set for a column of numbers: how many decimals they have. */
  digits?: number;
  /** Set where the rows of a long list seldom share a text. */
  distinct?: boolean;
}

export interface Table {
  columns: Column[];
  /** The rows, in batches that are read only when the reader has come that far. */
  batches: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

export const moneyColumn = (title: string, share: number, currency: string): Column => ({
  title: `${title} (${currency})`,
  share,
  digits: minorDigits(currency),
});

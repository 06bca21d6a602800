import { minorDigits } from '@csm/contract/rules/money';
import { atVenue } from '@csm/contract/rules/venue-time';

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

/** A moment at the venue, in the form that a spreadsheet reads in every language. */
export const minuteCell = (moment: string | null, timeZone: string): string | null =>
  moment && atVenue(moment, timeZone).slice(0, 16).replace('T', ' ');

export const moneyColumn = (title: string, share: number, currency: string): Column => ({
  title: `${title} (${currency})`,
  share,
  digits: minorDigits(currency),
});

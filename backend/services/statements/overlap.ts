import type { CreditRow } from '../../database/tables/statements';
import { sameBankReference } from './compare-credits';
import { factsDigestOf } from './fingerprints';
import type { KnownTransfer } from './known-transfers';
import type { NamingCredit } from './named-orders';
import type { Statement } from './read/statement';

export type Coverage = Pick<CreditRow, 'fromDayStart' | 'toDayEnd'>;

/** A CAMT.053 holds whole days. Any other file may begin within its first day, and end within its last. */
export function coverageOf({ format, days }: Statement): (day: string | null) => Coverage {
  const sorted = [...days].sort();
  const [first = '', last = ''] = [sorted[0], sorted.at(-1)];
  const whole = format === 'camt.053';
  return (day) => ({
    fromDayStart: whole || (!!day && day > first),
    toDayEnd: whole || (!!day && day < last),
  });
}

/** One of the two files shows all that the other shows of the day. */
const oneHoldsOther = (a: Coverage, b: Coverage): boolean =>
  (a.fromDayStart || b.toDayEnd) && (b.fromDayStart || a.toDayEnd);

/** Whether a row that looks like this transfer cannot be a second, identical one. */
export const provesRepeat = (row: NamingCredit, { rows }: KnownTransfer): boolean =>
  rows.some(
    (stored) =>
      stored.fileKey === row.fileKey ||
      oneHoldsOther(row, stored) ||
      sameBankReference(row, stored) ||
      (row.balanceCents !== null && row.balanceCents === stored.balanceCents),
  );

/** A payer may send one transfer twice. A file that repeats two unlike ones overlaps with the earlier files. */
export class Overlap {
  private readonly repeated = new Set<string>();

  add(row: NamingCredit, { rows: [original] }: KnownTransfer): void {
    if (!this.isPlain && original?.fileKey !== row.fileKey) this.repeated.add(factsDigestOf(row));
  }

  get isPlain(): boolean {
    return this.repeated.size > 1;
  }
}

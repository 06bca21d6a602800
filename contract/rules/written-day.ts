// A spreadsheet adds midnight to a date.
const MIDNIGHT = /[T ]+(0?0:00(:00(\.0+)?)?Z?|12:00(:00)? ?AM)$/i;
const THREE_NUMBERS = /^(\d{1,4}) ?([-./]) ?(\d{1,2}) ?\2 ?(\d{1,4})$/;

const iso = (year: string, month: string, day: string): string =>
  `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

/**
 * A date from a file as `YYYY-MM-DD`, or null if it can be read in two ways. Hyphens and points put the day first.
 * Slashes are used in both orders, so one number must be over 12. Other text is passed on, for the schema to refuse.
 */
export function readWrittenDay(written: string): string | null {
  const [, first, mark, middle = '', last = ''] = THREE_NUMBERS.exec(written.replace(MIDNIGHT, '')) ?? [];
  if (first === undefined) return written;
  if (first.length === 4) return iso(first, middle, last);
  if (last.length < 4) return null;
  if (mark !== '/' || Number(first) > 12 || Number(first) === Number(middle)) return iso(last, middle, first);
  return Number(middle) > 12 ? iso(last, first, middle) : null;
}

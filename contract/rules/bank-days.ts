import { addDays } from 'date-fns/addDays';
import { isWeekend } from 'date-fns/isWeekend';

/** Easter Sunday as a day of March, so 32 is 1 April. This is Gauss's formula as Lichtenberg completed it. */
function easterInMarch(year: number): number {
  const century = Math.floor(year / 100);
  const skippedLeapDays = Math.floor((3 * century + 3) / 4);
  const lunarYear = year % 19;
  const moonAge = (19 * lunarYear + 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25)) % 30;
  const fullMoon = 21 + moonAge - Math.floor((moonAge + Math.floor(lunarYear / 11)) / 29);
  const firstSunday = 7 - ((year + Math.floor(year / 4) + 2 - skippedLeapDays) % 7);
  return fullMoon + 7 - ((fullMoon - firstSunday) % 7);
}

/** As month and day. Good Friday and Easter Monday come on top. */
const FIXED_CLOSING_DAYS = ['1-1', '5-1', '12-25', '12-26'];

/** Whether TARGET, through which banks settle SEPA transfers, is open on this date in its own time zone. */
export function isBankDay(date: Date): boolean {
  const month = date.getMonth() + 1;
  if (isWeekend(date) || FIXED_CLOSING_DAYS.includes(`${month}-${date.getDate()}`)) return false;
  if (month !== 3 && month !== 4) return true;
  const afterEaster = (month - 3) * 31 + date.getDate() - easterInMarch(date.getFullYear());
  return afterEaster !== -2 && afterEaster !== 1;
}

/** A negative count goes back. */
export function addBankDays<Day extends Date>(date: Day, count: number): Day {
  let day = date;
  for (let left = Math.abs(count); left > 0;) {
    day = addDays(day, Math.sign(count));
    if (isBankDay(day)) left--;
  }
  return day;
}

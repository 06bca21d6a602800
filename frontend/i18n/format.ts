import { formatMoney } from '@csm/contract/rules/money';
import type { Language } from '@csm/contract/schemas/codes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

import { calendarOf } from './i18n';

type DateLike = string | number | Date;

export interface Formats {
  /** `€19.99`, from the currency's minor unit. */
  money: (cents: number, currency: string) => string;
  /** `1,250` */
  number: (value: number) => string;
  /** `70.5 kg` */
  weight: (kg: number) => string;
  /** `6 Mar 2027`, from a date or from a venue's wall clock. */
  day: (day: string) => string;
  /** `6 Mar`, from the same. */
  shortDay: (day: string) => string;
  /** `Sat 6 Mar 2027 · 19:30`, from a venue's wall clock, whatever the device's zone. */
  venueTime: (wallClock: string) => string;
  /** `6 Mar 2027, 19:30` in the device's zone. */
  deviceTime: (instant: DateLike) => string;
  /** `19:30` for today, and otherwise as `deviceTime`. */
  clock: (instant: DateLike) => string;
  /** `5 minutes ago` or `in 3 days` */
  relative: (instant: DateLike, now?: DateLike) => string;
  /** `Netherlands`, from an ISO code. */
  country: (code: string) => string;
}

function build(language: Language): Formats {
  const print = (instant: DateLike, pattern: string): string =>
    format(instant, pattern, { locale: calendarOf(language) });
  // Only the date is parsed: the hour may not exist in the device's zone when its clocks change.
  const printDay = (day: string, pattern: string): string => print(parseISO(day.slice(0, 10)), pattern);
  const numbers = new Intl.NumberFormat(language);
  const countries = new Intl.DisplayNames(language, { type: 'region' });
  const dayAndMonth = language === 'de' ? 'd. MMM' : 'd MMM';
  const date = `${dayAndMonth} y`;
  return {
    money: (cents, currency) => formatMoney(cents, currency, language),
    number: (value) => numbers.format(value),
    weight: (kg) => `${numbers.format(kg)} kg`,
    day: (day) => printDay(day, date),
    shortDay: (day) => printDay(day, dayAndMonth),
    venueTime: (wallClock) => `${printDay(wallClock, `EEE ${date}`)} · ${wallClock.slice(11, 16)}`,
    deviceTime: (instant) => print(instant, `${date}, HH:mm`),
    clock: (instant) => print(instant, isToday(instant) ? 'HH:mm' : `${date}, HH:mm`),
    relative: (instant, now = Date.now()) =>
      formatDistanceStrict(instant, now, { addSuffix: true, locale: calendarOf(language) }),
    country: (code) => countries.of(code) ?? code,
  };
}

const built = new Map<Language, Formats>();

export function formatsFor(language: Language): Formats {
  const formats = built.get(language) ?? build(language);
  built.set(language, formats);
  return formats;
}

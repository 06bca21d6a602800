import { tzOffset } from '@date-fns/tz';

import type { Language } from '../schemas/codes';

/** The wall clock at the venue. Server only: Hermes converts time zones unreliably. */
export function atVenue(moment: string | Date, timeZone: string): string {
  const date = new Date(moment);
  return new Date(date.getTime() + tzOffset(timeZone, date) * 60_000).toISOString().slice(0, 19);
}

export const dayAtVenue = (moment: string | Date, timeZone: string): string =>
  atVenue(moment, timeZone).slice(0, 10);

const formats = new Map<Language, Intl.DateTimeFormat>();

/** A moment as mail and documents print it, such as "Saturday, 6 March 2027 at 19:30". */
export function formatAtVenue(moment: string | Date, timeZone: string, language: Language): string {
  const printer =
    formats.get(language) ??
    new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
      dateStyle: 'full',
      timeStyle: 'short',
      timeZone: 'UTC',
    });
  formats.set(language, printer);
  return printer.format(new Date(`${atVenue(moment, timeZone)}Z`));
}

import { atVenue } from '@csm/contract/rules/venue-time';
import type { GalaInput } from '@csm/contract/schemas/galas';
import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';

import { invalid } from '../../support/refusal';

const currencies = new Set(Intl.supportedValuesOf('currency'));
const countries = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

/** Intl also names groups of countries, and reads `UK` and retired codes as others. */
const isCountry = (code: string): boolean =>
  Boolean(countries.of(code)) &&
  !/^(EU|EZ|UN|QO|XA|XB|ZZ)$/.test(code) &&
  new Intl.Locale(`und-${code}`).region === code;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone })) && /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

/** The checks that need the server's tables of zones, countries and currencies. Answers the moment of the start. */
export function checkVenue({ startsAt, timeZone, country, currency }: GalaInput): string {
  if (!isTimeZone(timeZone)) throw invalid('unknown_time_zone', { field: 'timeZone' });
  if (!isCountry(country)) throw invalid('unknown_country', { field: 'country' });
  if (!currencies.has(currency)) throw invalid('unknown_currency', { field: 'currency' });

  const moment = new Date(parseISO(startsAt, { in: tz(timeZone) }).getTime());
  const wallClock = !/(Z|[+-]\d\d:\d\d)$/.test(startsAt);
  if (wallClock && !atVenue(moment, timeZone).startsWith(startsAt.slice(0, 16))) {
    throw invalid('time_skipped', { field: 'startsAt' });
  }
  return moment.toISOString();
}

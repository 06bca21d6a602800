import { rawTimeZones } from '@vvo/tzdb';
import currencyByCountry from 'country-to-currency';

export const countries = [...new Set(rawTimeZones.map((zone) => zone.countryCode))];

export const currencies: string[] = [...new Set(Object.values(currencyByCountry))].sort();

export const currencyOf = (country: string): string | undefined =>
  (currencyByCountry as Record<string, string>)[country];

/** One zone for each different clock in the country. */
export const zonesOf = (country: string): string[] =>
  rawTimeZones.filter((zone) => zone.countryCode === country).map((zone) => zone.name);

export const countryOfZone = (timeZone: string): string | undefined =>
  rawTimeZones.find((zone) => zone.name === timeZone)?.countryCode;

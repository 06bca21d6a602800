import type { Gala, GalaInput, TicketTypeInput } from '@csm/contract/schemas/galas';
import { getCalendars } from 'expo-localization';
import type { DefaultValues } from 'react-hook-form';

import { countryOfZone, currencyOf } from './places';

export const draftOf = (gala: Gala): GalaInput => ({
  name: gala.name,
  posterUrl: gala.posterUrl,
  startsAt: gala.startsAtLocal,
  timeZone: gala.timeZone,
  venueName: gala.venueName,
  city: gala.city,
  country: gala.country,
  categories: gala.categories,
  currency: gala.currency,
  commissionPercent: gala.commissionPercent,
  vatPercent: gala.vatPercent,
  status: gala.status,
  ticketsOnSale: gala.ticketsOnSale,
  ticketTypes: gala.ticketTypes.map(({ id, name, priceCents, capacity, hidden, paused }) => ({
    id,
    name,
    priceCents,
    capacity,
    hidden,
    paused,
  })),
});

// Null is a number field's blank. A price of nothing must be typed, never assumed.
export const blankTicketType = { name: '', priceCents: null, capacity: null } as unknown as TicketTypeInput;

/** A new gala starts out where the device is. */
export function blankDraft(): DefaultValues<GalaInput> {
  const timeZone = getCalendars()[0].timeZone ?? '';
  const country = countryOfZone(timeZone) ?? '';
  return {
    name: '',
    posterUrl: null,
    startsAt: '',
    timeZone: country && timeZone,
    venueName: '',
    city: '',
    country,
    categories: [],
    currency: currencyOf(country) ?? 'EUR',
    commissionPercent: 0,
    vatPercent: 0,
    status: 'draft',
    ticketsOnSale: true,
    ticketTypes: [],
  };
}

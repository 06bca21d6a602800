import { isPast, statusAt } from '@csm/contract/rules/gala-phase';
import { atVenue } from '@csm/contract/rules/venue-time';
import type { EventFacts } from '@csm/contract/schemas/events';

import type { GalaRow } from '../../database/tables/galas';
import { pictureUrl } from '../uploads/public-pictures';

export const factsOf = (gala: GalaRow, now: Date): EventFacts => ({
  id: gala.id,
  name: gala.name,
  posterUrl: pictureUrl(gala.poster),
  startsAt: gala.startsAt,
  startsAtLocal: atVenue(gala.startsAt, gala.timeZone),
  timeZone: gala.timeZone,
  venueName: gala.venueName,
  city: gala.city,
  country: gala.country,
  categories: gala.categories,
  currency: gala.currency,
  status: statusAt(gala, now),
  past: isPast(gala, now),
});

import { z } from 'zod';

import { foldCode } from '../rules/folding';
import { categories, galaStatuses } from './codes';
import { id, instant, line, pageQuery, venueTime } from './common';

export const eventsQuery = pageQuery.extend({
  category: z.enum(categories).optional(),
});
export type EventsQuery = z.infer<typeof eventsQuery>;

/** What every screen needs to name a gala. */
export const eventFacts = z.object({
  id,
  name: z.string(),
  posterUrl: z.string().nullable(),
  startsAt: instant,
  startsAtLocal: venueTime,
  timeZone: z.string(),
  venueName: z.string(),
  city: z.string(),
  country: z.string(),
  categories: z.array(z.enum(categories)),
  currency: z.string(),
  status: z.enum(galaStatuses),
  past: z.boolean(),
});
export type EventFacts = z.infer<typeof eventFacts>;

export const eventSummary = eventFacts.extend({
  promoterId: id,
  /** Whether the shop is open now. */
  ticketsOnSale: z.boolean(),
  soldOut: z.boolean(),
  fromPriceCents: z.int().nullable(),
});
export type EventSummary = z.infer<typeof eventSummary>;

const shopTicketType = z.object({
  id,
  name: z.string(),
  priceCents: z.int(),
  currency: z.string(),
  remaining: z.int(),
  paused: z.boolean(),
});
export type ShopTicketType = z.infer<typeof shopTicketType>;

export const eventDetail = eventSummary.extend({
  ticketTypes: z.array(shopTicketType),
  /** The gala is too near for an ordinary transfer: pay by instant transfer or at the door. */
  instantTransfer: z.boolean(),
  promoter: z.object({
    name: z.string(),
    federation: z.string(),
    terms: z.string(),
    ticketLogoUrl: z.string().nullable(),
  }),
});
export type EventDetail = z.infer<typeof eventDetail>;

export const linkCodeQuery = z.object({ code: line(40).overwrite(foldCode) });
export const linkCodeCheck = z.object({ known: z.boolean() });
export type LinkCodeCheck = z.infer<typeof linkCodeCheck>;

import { z } from 'zod';

import { orderStatuses } from './codes';
import { id, instant } from './common';
import { eventFacts } from './events';
import { capacity } from './galas';

export const PACE_STEP_MINUTES = 5;

/** Valid tickets, and paid minus refunded. A refund counts at the moment of its sale. */
export const takings = z.object({ tickets: z.int(), revenueCents: z.int() });
export type Takings = z.infer<typeof takings>;

const stock = z.object({
  capacity: z.int(),
  sold: z.int(),
  held: z.int(),
  remaining: z.int(),
  scanned: z.int(),
  revenueCents: z.int(),
});
export type Stock = z.infer<typeof stock>;

const ticketBox = stock.extend({
  ticketTypeId: id,
  name: z.string(),
  priceCents: z.int(),
  paused: z.boolean(),
  hidden: z.boolean(),
});
export type TicketBox = z.infer<typeof ticketBox>;

const latestOrder = z.object({
  id,
  number: z.string(),
  buyerName: z.string(),
  status: z.enum(orderStatuses),
  needsConfirmation: z.boolean(),
  seats: z.int(),
  totalCents: z.int(),
  owedCents: z.int(),
  createdAt: instant,
});

/** All of a gala's figures as they stood at one instant. */
export const boxesSnapshot = z.object({
  eventId: id,
  version: z.int(),
  readAt: instant,
  currency: z.string(),
  gala: eventFacts.extend({ ticketsOnSale: z.boolean() }),
  boxes: z.array(ticketBox),
  totals: stock,
  /** Since midnight at the venue. */
  today: takings,
  /** `steps` counts the tickets of each five minutes, oldest first. */
  lastHour: takings.extend({ steps: z.array(z.int()) }),
  latestOrders: z.array(latestOrder),
});
export type BoxesSnapshot = z.infer<typeof boxesSnapshot>;

/** What selling needs, without any takings. */
export const tillSnapshot = boxesSnapshot
  .pick({ eventId: true, version: true, readAt: true, currency: true, gala: true })
  .extend({ boxes: z.array(ticketBox.omit({ revenueCents: true })) });
export type TillSnapshot = z.infer<typeof tillSnapshot>;

export const boxParams = z.object({ id, ticketTypeId: id });

/** A field that is left out keeps its value. */
export const boxChange = z.object({ paused: z.boolean().optional(), capacity: capacity.optional() });
export type BoxChange = z.infer<typeof boxChange>;

export const liveQuery = z.object({ gala: id.optional() });

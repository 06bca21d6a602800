import { z } from 'zod';

import { categories, galaStatuses } from './codes';
import { cents, id, line, pageQuery, says } from './common';
import { eventFacts } from './events';
import { pictureField } from './uploads';

export const MAX_TICKET_TYPES = 50;

export const capacity = z.int().min(0).max(1_000_000);
const percent = z.number().min(0).max(50).multipleOf(0.01);
const letters = (count: number): z.ZodString =>
  z
    .string()
    .trim()
    .toUpperCase()
    .min(1)
    .regex(new RegExp(`^[A-Z]{${count}}$`));

const ticketTypeInput = z.object({
  id: id.optional(),
  name: line(60),
  priceCents: cents.max(100_000_000),
  capacity,
  hidden: z.boolean().optional(),
  paused: z.boolean().optional(),
});
export type TicketTypeInput = z.infer<typeof ticketTypeInput>;

/** An optional field that is left out keeps its saved value. */
export const galaInput = z.object({
  name: line(120),
  posterUrl: pictureField,
  /** With an offset, a moment. Without one, the wall clock in `timeZone`. */
  startsAt: z.iso
    .datetime({ offset: true, local: true })
    .refine((text) => text.startsWith('2'), says('date')),
  timeZone: line(60),
  venueName: line(120),
  city: line(80),
  country: letters(2),
  categories: z
    .array(z.enum(categories))
    .min(1)
    .overwrite((chosen) => [...new Set(chosen)]),
  currency: letters(3),
  commissionPercent: percent,
  vatPercent: percent.optional(),
  status: z.enum(galaStatuses),
  ticketsOnSale: z.boolean(),
  ticketTypes: z.array(ticketTypeInput).max(MAX_TICKET_TYPES),
});
export type GalaInput = z.infer<typeof galaInput>;

export const galaUpdate = galaInput.extend({
  version: z.int(),
  /** Refuses a lower rate with 409 `commission_falls` once a gym has earned something, so that the app can ask. */
  keepEarnedCommission: z.boolean().optional(),
});
export type GalaUpdate = z.infer<typeof galaUpdate>;

export const gala = eventFacts.extend({
  promoterId: id,
  version: z.int(),
  commissionPercent: z.number(),
  vatPercent: z.number(),
  ticketsOnSale: z.boolean(),
  ticketTypes: z.array(
    z.object({
      id,
      name: z.string(),
      priceCents: z.int(),
      capacity: z.int(),
      sold: z.int(),
      held: z.int(),
      hidden: z.boolean(),
      paused: z.boolean(),
      /** It has orders, so it cannot be deleted and the currency is fixed. */
      ordered: z.boolean(),
    }),
  ),
});
export type Gala = z.infer<typeof gala>;

/** `coming` includes tonight's gala and lists the nearest first. Otherwise the latest comes first. */
export const galasQuery = pageQuery.extend({ when: z.enum(['coming', 'finished']).optional() });
export type GalasQuery = z.infer<typeof galasQuery>;

export const galaSummary = eventFacts.extend({
  ticketsOnSale: z.boolean(),
  capacity: z.int(),
  sold: z.int(),
  held: z.int(),
  /** Left out for a cashier. */
  revenueCents: z.int().optional(),
});
export type GalaSummary = z.infer<typeof galaSummary>;

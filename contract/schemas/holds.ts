import { z } from 'zod';

import { id, instant, shownAddress } from './common';

/** Stands for one network at one gala. The promoter never learns the address itself. */
export const originCode = z.string().regex(/^[0-9A-F]{16}$/);

export const originParams = z.object({ id, origin: originCode });

/** A gala's unpaid and free online orders from one network. */
const origin = z.object({
  origin: originCode,
  orders: z.int(),
  /** In unpaid orders. */
  heldSeats: z.int(),
  /** In free orders. */
  freeSeats: z.int(),
  /** Those of `orders` that hold nothing, because their buyers have not confirmed them. */
  unconfirmedOrders: z.int(),
  /** A few of the buyers' addresses, the latest first. */
  buyerEmails: z.array(shownAddress),
  firstAt: instant,
  lastAt: instant,
});
export type Origin = z.infer<typeof origin>;

export const holdSettings = z.object({
  /** Every buyer confirms by mail, and not only those past their network's share. */
  confirmByMail: z.boolean(),
});
export type HoldSettings = z.infer<typeof holdSettings>;

export const galaHolds = holdSettings.extend({
  galaName: z.string(),
  /** The gala has started, so its orders can be made to expire but no longer be cancelled. */
  past: z.boolean(),
  networkShare: z.int(),
  ...origin.pick({ heldSeats: true, freeSeats: true, unconfirmedOrders: true }).shape,
  originCount: z.int(),
  /** The 50 that have the most seats. */
  origins: z.array(origin),
});
export type GalaHolds = z.infer<typeof galaHolds>;

/** `placedUntil` is the group's `lastAt` as the promoter saw it. An order that came later stays. */
export const originCancellation = z.object({ placedUntil: instant.optional() });
export type OriginCancellation = z.infer<typeof originCancellation>;

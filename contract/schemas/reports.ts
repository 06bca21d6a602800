import { z } from 'zod';

import { takings } from './boxes';
import { day, id, instant } from './common';
import { eventFacts } from './events';

/** Always in a report. Any other method is there only if money came by it. */
export const reportedMethods = ['transfer', 'cash', 'card'] as const;

const payout = z.object({
  id,
  /** Negative when the gym gave back what it had been paid too much. */
  amountCents: z.int(),
  createdAt: instant,
  /** Null once that account is deleted. */
  recordedByName: z.string().nullable(),
  undoneAt: instant.nullable(),
  undoneByName: z.string().nullable(),
});
export type Payout = z.infer<typeof payout>;

export const commissionBalance = z.object({
  commissionCents: z.int(),
  /** The payouts that were not undone. */
  paidCents: z.int(),
  /** Negative when the commission fell after it was paid. */
  outstandingCents: z.int(),
  /** Oldest first. */
  payouts: z.array(payout),
});
export type CommissionBalance = z.infer<typeof commissionBalance>;

/** Must equal `outstandingCents`, so that a commission that changed meanwhile is not marked as paid unseen. */
export const payoutInput = z.object({ amountCents: z.int() });
export type PayoutInput = z.infer<typeof payoutInput>;

export const galaGymParams = z.object({ id, gymId: id });
export const payoutParams = galaGymParams.extend({ payoutId: id });
export const gymGalaParams = z.object({ id, eventId: id });

export const galaReport = takings.extend({
  event: eventFacts,
  currency: z.string(),
  grossCents: z.int(),
  refundedCents: z.int(),
  vatPercent: z.number(),
  /** The VAT in `revenueCents`, rounded per order as on its invoice. */
  vatCents: z.int(),
  /** All that came in and was not reversed, also too much or too late. */
  receivedCents: z.int(),
  byMethod: z.array(z.object({ method: z.enum([...reportedMethods, 'simulated']), receivedCents: z.int() })),
  /** What was sent back, and what still has to be, for refunds and for surpluses. */
  repaidCents: z.int(),
  owedCents: z.int(),
  commissionPercent: z.number(),
  commissionCents: z.int(),
  /** Every day at the venue from the first sale to today, or to the gala if that has been. */
  daily: z.array(takings.extend({ date: day })),
  /** Highest revenue first, as are the gyms. A fighter who deleted their account has no id or name. */
  fighters: z.array(takings.extend({ fighterId: id.nullable(), name: z.string().nullable() })),
  gyms: z.array(takings.extend({ gymId: id, name: z.string(), ...commissionBalance.shape })),
});
export type GalaReport = z.infer<typeof galaReport>;

export const gymCommission = takings.extend({
  eventId: id,
  event: eventFacts,
  currency: z.string(),
  commissionPercent: z.number(),
  ...commissionBalance.shape,
  payouts: z.array(payout.omit({ recordedByName: true, undoneByName: true })),
});
export type GymCommission = z.infer<typeof gymCommission>;

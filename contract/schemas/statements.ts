import { z } from 'zod';

import { day, id } from './common';

export const STATEMENT_MEGABYTES = 20;

/** Counts of credits. `takenBack` counts the new reversals of credits, which wait for review too. */
export const importOutcome = z.object({
  matched: z.int(),
  unmatched: z.int(),
  repeated: z.int(),
  takenBack: z.int(),
});
export type ImportOutcome = z.infer<typeof importOutcome>;

const reviewReasons = [
  'no_reference',
  'several_orders',
  'other_currency',
  'marked_paid',
  'batch',
  'returned',
  'taken_back',
] as const;
export type ReviewReason = (typeof reviewReasons)[number];

export const bankCredit = z.object({
  id,
  bookedOn: day.nullable(),
  amountCents: z.int(),
  currency: z.string(),
  payerName: z.string(),
  payerIban: z.string(),
  description: z.string(),
  state: z.enum(['open', 'recorded', 'dismissed']),
  /** Why it did not pay an order by itself. */
  reason: z.enum(reviewReasons).nullable(),
  /** The order that it paid or, until then, the one that it names. */
  orderId: id.nullable(),
});
export type BankCredit = z.infer<typeof bankCredit>;

export const creditAssignment = z.object({ orderId: id });

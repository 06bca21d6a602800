import { z } from 'zod';

import { cents, day, id, instant, pageQuery } from './common';
import { orderSummary, paymentInput } from './orders';

export const STATEMENT_MEGABYTES = 20;

export const importOutcome = z.object({
  /** These three count the file's credits: those that needed no review, those that do, and those seen before. */
  matched: z.int(),
  unmatched: z.int(),
  repeated: z.int(),
  /** The new entries by which the bank took a credit back. */
  takenBack: z.int(),
  /** Orders that got their tickets, and orders that got money and still wait for more. */
  ordersPaid: z.int(),
  ordersPartlyPaid: z.int(),
  /** Orders that lost a payment, because the bank took it back. */
  ordersReversed: z.int(),
  /** How much more is to be paid back, for money that came twice, too late or for a cancelled order. */
  owed: z.array(z.object({ currency: z.string(), amountCents: z.int() })),
  /** `unmatched`, and what the bank took back if its credit is not known. */
  toReview: z.int(),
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
  'possible_duplicate',
  'reversed',
  'rest',
] as const;
export type ReviewReason = (typeof reviewReasons)[number];

const creditStates = ['open', 'recorded', 'dismissed', 'taken_back', 'duplicate'] as const;
export type CreditState = (typeof creditStates)[number];

const transfer = z.object({
  id,
  bookedOn: day.nullable(),
  amountCents: z.int(),
  currency: z.string(),
  payerName: z.string(),
  payerIban: z.string(),
  description: z.string(),
});
export type Transfer = z.infer<typeof transfer>;

export const bankCredit = transfer.extend({
  /** The bank took this amount out of the account again. */
  debit: z.boolean(),
  state: z.enum(creditStates),
  /** Why it did not pay an order by itself. */
  reason: z.enum(reviewReasons).nullable(),
  /** The order that it paid or, until then, the one that it names. */
  orderId: id.nullable(),
  /** Its payments that stand. */
  payments: z.array(z.object({ orderId: id, number: z.string(), amountCents: z.int() })),
  /** What can still be assigned. */
  leftCents: z.int(),
  /** The credit that it may repeat, or that it took back. */
  related: transfer.nullable(),
  settledAt: instant.nullable(),
});
export type BankCredit = z.infer<typeof bankCredit>;

const clues = ['number', 'near_number', 'name', 'amount'] as const;
export type Clue = (typeof clues)[number];

const suggestion = z.object({
  order: orderSummary,
  /** How much of the credit would go to it. */
  amountCents: z.int(),
  /** The order has a transfer that was marked by hand, and the credit is probably that money. */
  marked: z.boolean(),
  clues: z.array(z.enum(clues)),
});
export type Suggestion = z.infer<typeof suggestion>;

export const listedCredit = bankCredit.extend({
  /** Best first. */
  suggestions: z.array(suggestion),
  /** For a debit, the credits that it may take back. */
  originals: z.array(transfer),
});
export type ListedCredit = z.infer<typeof listedCredit>;

export const creditsQuery = pageQuery.extend({ state: z.enum(['open', 'settled']).optional() });
export type CreditsQuery = z.infer<typeof creditsQuery>;

export const creditAssignment = z.object({
  orderId: id,
  /** A part of the credit, whose rest stays under review. */
  amountCents: cents.min(1).optional(),
  /** The credit is the order's transfer that was marked by hand, so no payment is added. */
  marked: z.boolean().optional(),
  expected: paymentInput.shape.expected,
});
export type CreditAssignment = z.infer<typeof creditAssignment>;

export const takeBackInput = z.object({ creditId: id });

/** As the sender saw it. If the credit was settled anew since, the call is 409 `credit_changed`. */
export const reopenInput = z.object({ settledAt: instant.optional() }).nullish();

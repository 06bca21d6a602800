import { z } from 'zod';

import { foldCode } from '../rules/folding';
import { seatsOf } from '../rules/order-money';
import { orderStatuses } from './codes';
import {
  cents,
  emailAddress,
  id,
  instant,
  line,
  optionalLine,
  pageQuery,
  says,
  shownAddress,
  venueTime,
} from './common';
import { billingDetails } from './documents';
import { eventDetail, eventFacts } from './events';
import { MAX_TICKET_TYPES } from './galas';
import { originCode } from './holds';

export const MAX_PER_TYPE = 10;
export const MAX_PER_TYPE_AT_BOX_OFFICE = 100;
const MAX_SEATS = MAX_TICKET_TYPES * MAX_PER_TYPE;
export const MAX_SELECTED_ORDERS = 500;

const paymentMethods = ['transfer', 'cash', 'card', 'complimentary', 'simulated'] as const;
export type MeansOfPayment = (typeof paymentMethods)[number];

const failureReasons = ['expired', 'declined', 'unconfirmed'] as const;
export type FailureReason = (typeof failureReasons)[number];

const orderSteps = [
  'placed',
  'confirmed',
  'payment',
  'paid',
  ...failureReasons,
  'cancelled',
  'refund',
  'repaid',
  'payment_reversed',
  'reopened',
  'repayment_undone',
  'ticket_voided',
  'extended',
  'resent',
  'address_corrected',
  'mail_refused',
] as const;

const amount = cents.min(1);
const blankAsAbsent = (value: unknown): unknown =>
  value === null || (typeof value === 'string' && value.trim() === '') ? undefined : value;

const linesOfAtMost = (qty: number) =>
  z
    .array(z.object({ ticketTypeId: id, qty: z.int().min(1).max(qty) }))
    .min(1)
    .max(MAX_TICKET_TYPES)
    .refine(
      (lines) => new Set(lines.map((each) => each.ticketTypeId)).size === lines.length,
      says('repeatedType'),
    );

/** The total that the buyer or cashier saw. Another one is 409 `price_changed`. */
const expectedTotalCents = z.int().min(0).optional();

/** An order's money as its sender saw it. If a figure is another by now, the call is 409 and changes nothing. */
const expectedMoney = z
  .object({ receivedCents: z.int().min(0), refundedCents: z.int().min(0), repaidCents: z.int().min(0) })
  .partial();
export type ExpectedMoney = z.infer<typeof expectedMoney>;

export const orderInput = z.object({
  eventId: id,
  buyerName: line(120),
  buyerEmail: emailAddress,
  lines: linesOfAtMost(MAX_PER_TYPE),
  fighterLinkCode: optionalLine(40).overwrite(foldCode).nullish(),
  /** For a company's invoice. */
  billing: billingDetails.optional(),
  expectedTotalCents,
});
export type OrderInput = z.infer<typeof orderInput>;

export const saleInput = z.object({
  lines: linesOfAtMost(MAX_PER_TYPE_AT_BOX_OFFICE).refine(
    (lines) => seatsOf(lines) <= MAX_SEATS,
    says('tooManySeats'),
  ),
  method: z.enum(paymentMethods).extract(['cash', 'card', 'complimentary']),
  buyerName: optionalLine(120).optional(),
  buyerEmail: z.preprocess(blankAsAbsent, emailAddress.optional()),
  fighterLinkCode: orderInput.shape.fighterLinkCode,
  expectedTotalCents,
});
export type SaleInput = z.infer<typeof saleInput>;

export const paymentInput = z.object({
  amountCents: amount,
  /** A transfer, the default, is always recorded. Cash and card are refused if the order cannot get its tickets. */
  method: z.enum(paymentMethods).extract(['transfer', 'cash', 'card']).optional(),
  expected: expectedMoney.optional(),
});
export type PaymentInput = z.infer<typeof paymentInput>;

export const refundInput = z.object({
  amountCents: amount,
  /** The tickets to void. A full refund voids all. */
  ticketIds: z.array(id).max(MAX_SEATS).optional(),
  expected: expectedMoney.optional(),
});
export type RefundInput = z.infer<typeof refundInput>;

export const cancelInput = z.object({ expected: expectedMoney.optional() }).nullish();

export const extensionInput = z.object({
  days: z.int().min(1).max(30),
  /** The deadline that the sender saw. Another one is 409 `deadline_changed`. */
  expectedDueAt: instant.optional(),
});
export type ExtensionInput = z.infer<typeof extensionInput>;

/** Another address than the order's corrects it, which replaces the secret and the ticket codes. */
export const resendInput = z.object({ buyerEmail: saleInput.shape.buyerEmail });
export type ResendInput = z.infer<typeof resendInput>;

/** Must equal the order's `owedCents`, so that a debt that grew meanwhile is not marked as sent unseen. */
export const repaymentInput = z.object({ amountCents: z.int().min(1) });
export type RepaymentInput = z.infer<typeof repaymentInput>;

/** Names the amount of the last "Mark as sent", which is the one that is undone. */
export const undoRepaymentInput = repaymentInput.extend({ expected: expectedMoney.optional() });
export type UndoRepaymentInput = z.infer<typeof undoRepaymentInput>;

export const paymentParams = z.object({ id, paymentId: id });

export const reversalInput = z.object({
  /** For the order's history. The buyer is not shown it. */
  reason: optionalLine(200).optional(),
  expected: expectedMoney.optional(),
});
export type ReversalInput = z.infer<typeof reversalInput>;

/** Only the pending ones change: each is paid what is still due, or cancelled. So a repeat does no harm. */
export const orderSelection = z.object({
  orderIds: z.array(id).min(1).max(MAX_SELECTED_ORDERS),
  /** By order id. One order whose money has moved stops the whole call. */
  expected: z.record(id, expectedMoney).optional(),
});
export type OrderSelection = z.infer<typeof orderSelection>;

export const bulkOutcome = z.object({ changed: z.int(), skipped: z.int() });
export type BulkOutcome = z.infer<typeof bulkOutcome>;

export const owedQuery = pageQuery.extend({ eventId: id.optional() });
export type OwedQuery = z.infer<typeof owedQuery>;

export const owedFileQuery = owedQuery.pick({ eventId: true });

export const ordersQuery = owedQuery.extend({
  q: optionalLine(254).optional(),
  status: z.enum(orderStatuses).optional(),
  /** With `eventId`, the unpaid and free orders of one group in the gala's holds. */
  origin: originCode.optional(),
  /** Only the orders with `mailRefused`. */
  mail: z.literal('refused').optional(),
});
export type OrdersQuery = z.infer<typeof ordersQuery>;

/** The number as it is typed, or as a pending order's QR code holds it. */
export const orderNumberParams = z.object({ id, number: line(40).overwrite(foldCode) });

/** One of the order's `reversedInvoices`, in place of its present invoice. */
export const invoiceQuery = z.object({ number: z.coerce.number().pipe(z.int32().min(1)).optional() });

export const secretHeader = z.object({ 'order-secret': z.string().optional() });

const orderLine = z.object({ ticketTypeId: id, name: z.string(), qty: z.int(), priceCents: z.int() });
export type OrderLine = z.infer<typeof orderLine>;

export const ticket = z.object({
  id,
  /** What its QR code holds. */
  code: z.string(),
  /** The start of `code`, for door staff to type. */
  shortCode: z.string(),
  ticketTypeId: id,
  typeName: z.string(),
  priceCents: z.int(),
  void: z.boolean(),
  /** Voided by a reversal. Paying again issues another in its place. */
  superseded: z.boolean(),
  scannedAt: instant.nullable(),
});
export type Ticket = z.infer<typeof ticket>;

const paymentInstructions = z.object({
  iban: z.string(),
  accountHolder: z.string(),
  reference: z.string(),
  dueAt: instant,
  dueAtLocal: venueTime,
  /** What a banking app scans to pay `dueCents`. Only for euros, and while something is due. */
  epcQr: z.string().nullable(),
  instantTransfer: eventDetail.shape.instantTransfer,
  /** In the demo, where the order pays itself. */
  simulated: z.boolean(),
});
export type PaymentInstructions = z.infer<typeof paymentInstructions>;

const orderFacts = z.object({
  id,
  /** Also what the QR code of a pending order holds, for the box office. */
  number: z.string(),
  eventId: id,
  status: z.enum(orderStatuses),
  failureReason: z.enum(failureReasons).nullable(),
  /** Pending, but it holds no seats until its buyer opens the link that was mailed to them. */
  needsConfirmation: z.boolean(),
  /** Cancelled with others for not being paid. Money for it is treated as for an expired order. */
  cancelledUnpaid: z.boolean(),
  channel: z.enum(['online', 'box_office']),
  /** Both may be empty for a box-office sale. */
  buyerName: z.string(),
  buyerEmail: shownAddress,
  /** The last mail about it was refused for good, and resending still helps: its gala is not over. */
  mailRefused: z.boolean(),
  lines: z.array(orderLine),
  currency: z.string(),
  totalCents: z.int(),
  /** All that came in, also too much or too late. */
  receivedCents: z.int(),
  /** Still to pay on an order that holds its seats. */
  dueCents: z.int(),
  /** Refunds that were granted, whether or not they are sent yet. */
  refundedCents: z.int(),
  /** What the promoter has sent back, for refunds or for a surplus. */
  repaidCents: z.int(),
  /** For the promoter to pay back. */
  owedCents: z.int(),
  /** Missing after a reversal, on an order that kept its status. */
  shortfallCents: z.int(),
  fighterLinkId: id.nullable(),
  gymId: id.nullable(),
  paymentRef: z.string(),
  createdAt: instant,
  paidAt: instant.nullable(),
});
export type OrderFacts = z.infer<typeof orderFacts>;

export const orderSummary = orderFacts.extend({ eventName: z.string() });
export type OrderSummary = z.infer<typeof orderSummary>;

const payee = z.object({
  name: z.string(),
  iban: z.string(),
  amountCents: z.int(),
  /** What a banking app scans to pay it back. Only for euros. */
  epcQr: z.string().nullable(),
});
export type Payee = z.infer<typeof payee>;

/** `payees` are the accounts that the money came from, as far as statements named them. The payer is the first. */
export const owedOrder = orderSummary.extend({
  payerName: z.string().nullable(),
  payerIban: z.string().nullable(),
  payees: z.array(payee),
});
export type OwedOrder = z.infer<typeof owedOrder>;

export const order = orderFacts.extend({
  event: eventFacts,
  promoter: eventDetail.shape.promoter,
  /** Issued when the order is paid. */
  tickets: z.array(ticket),
  /** Null for a free order, a box-office sale, and an order that was not confirmed. */
  payment: paymentInstructions.nullable(),
  /** The numbers of its invoices that a reversal undid, if any. Each has a credit note. */
  reversedInvoices: z.array(z.int()).optional(),
  /** It is listed under the caller's account. */
  mine: z.boolean(),
});
export type Order = z.infer<typeof order>;

export const placedOrder = order.extend({ secret: z.string() });
export type PlacedOrder = z.infer<typeof placedOrder>;

const orderStep = z.object({
  step: z.enum(orderSteps),
  at: instant,
  amountCents: z.int().optional(),
  /** A reversal's reason, or the short code of a voided ticket. */
  note: z.string().optional(),
  /** The deadline that more time gave. */
  until: instant.optional(),
  /** Who took it. Missing for what the buyer or the clock did, and null once that account is deleted. */
  byName: z.string().nullish(),
});
export type OrderStep = z.infer<typeof orderStep>;

const payment = z.object({
  id,
  amountCents: z.int(),
  method: z.enum(paymentMethods),
  payerName: z.string().nullable(),
  payerIban: z.string().nullable(),
  /** The bank credit that it came from. */
  creditId: id.nullable(),
  createdAt: instant,
  /** A reversed payment stays in the list, and counts for nothing. */
  reversedAt: instant.nullable(),
  reversalReason: z.string().nullable(),
});
export type Payment = z.infer<typeof payment>;

export const promoterOrder = order.extend({
  /** Oldest first, as are the payments and refunds. */
  history: z.array(orderStep),
  payments: z.array(payment),
  refunds: z.array(z.object({ id, amountCents: z.int(), createdAt: instant, sentAt: instant.nullable() })),
});
export type PromoterOrder = z.infer<typeof promoterOrder>;

export const orderForCaller = promoterOrder.partial({ history: true, payments: true, refunds: true });

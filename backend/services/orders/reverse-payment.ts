import { deadlinesOnReopening } from '@csm/contract/rules/order-deadlines';
import { reversalReopens } from '@csm/contract/rules/order-money';
import type { ReversalInput } from '@csm/contract/schemas/orders';

import type { Context } from '../../context';
import type { OrderRow, PaymentRow } from '../../database/tables/orders';
import { conflict, notFound } from '../../support/refusal';
import { reviewPartsOf } from '../statements/marked-payments';
import { mustHaveExpectedMoney } from './expected-money';
import { countPayment } from './book-totals';
import { amend, known, moveOrder, type Ledger } from './ledger';
import { withOrders, type OrderRef } from './open-ledger';

/** Its sold seats become held ones, so it needs no free seat. */
function reopen(ledger: Ledger, order: OrderRow): void {
  const deadlines = deadlinesOnReopening(ledger.now, known(ledger.galas, order.eventId));
  moveOrder(ledger, order, 'reopen', { paidAt: null, ...deadlines }, { step: 'reopened' });
  ledger.reopened.push(order.id);
  // It may have been paid in this very ledger. Nobody has seen those tickets.
  ledger.tickets = ledger.tickets.filter((ticket) => ticket.orderId !== order.id);
  ledger.news.paid = ledger.news.paid.filter((paid) => paid !== order);
}

/**
 * Takes a payment out of its order's money, in any status, and marks `payment` itself as reversed. Read the payment
 * under the gala's lock, or pass the one that `receive` answered in this ledger.
 */
export function reversePayment(ledger: Ledger, order: OrderRow, payment: PaymentRow, reason?: string): void {
  if (payment.reversedAt) throw conflict('already_reversed');
  const { amountCents } = payment;
  const note = reason || undefined;
  const reopened = reversalReopens(order, amountCents);
  Object.assign(payment, {
    reversedAt: ledger.now,
    reversedBy: ledger.by ?? null,
    reversalReason: note ?? null,
  });
  if (!ledger.payments.includes(payment)) ledger.reversals.push(payment);
  countPayment(ledger.books, order, payment, -1);

  const receivedCents = order.receivedCents - amountCents;
  amend(ledger, order, { receivedCents }, { step: 'payment_reversed', amountCents, note });
  if (reopened) reopen(ledger, order);
  ledger.news.reversed.push({ order, cents: amountCents, reopened });
}

export const reverseOrderPayment = (
  ctx: Context,
  ref: OrderRef,
  paymentId: string,
  { reason, expected }: ReversalInput,
): Promise<string> =>
  withOrders(ctx, [ref], async (ledger, orders) => {
    const order = known(orders, ref.id);
    const payment = await ledger.tx.db
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', paymentId)
      .where('orderId', '=', order.id)
      .executeTakeFirstOrThrow(notFound);
    if (payment.amountCents === 0) throw conflict('nothing_to_reverse');
    // That it is reversed already says more than that the money has moved.
    if (!payment.reversedAt) mustHaveExpectedMoney(ledger, [order], { [order.id]: expected });
    reversePayment(ledger, order, payment, reason);
    await reviewPartsOf(ledger.tx, payment);
    return order.id;
  });

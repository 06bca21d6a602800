import { sql } from 'kysely';

import type { Context } from '../../context';
import type { PaymentRow } from '../../database/tables/orders';
import type { CreditRow } from '../../database/tables/statements';
import { known } from '../orders/ledger';
import { withOrders } from '../orders/open-ledger';
import { receive } from '../orders/record-payments';
import { reversePayment } from '../orders/reverse-payment';
import { marksOn } from './marked-payments';
import { watchOrders, type OrderEffect } from './order-effects';
import { saveCredits, setState } from './store-credits';

export const paymentsOf = (
  { db }: Context,
  credits: CreditRow[],
): Promise<(PaymentRow & { number: string })[]> =>
  db
    .selectFrom('payments')
    .innerJoin('orders', 'orders.id', 'payments.orderId')
    .selectAll('payments')
    .select('orders.number')
    .where('creditId', '=', sql<string>`any(${credits.map(({ id }) => id)})`)
    .where('reversedAt', 'is', null)
    .orderBy('payments.createdAt')
    .orderBy('orders.number')
    .execute();

/**
 * Reverses the payments that came from these credits. With `marks: 'keep'`, those that were first marked by hand stay.
 * Takes the locks of all galas concerned, so call it once in a transaction.
 */
export async function reverseCredits(
  tx: Context,
  credits: CreditRow[],
  marks: 'keep' | 'reverse',
): Promise<OrderEffect[]> {
  const found = await paymentsOf(tx, credits);
  const parts = credits.filter(
    ({ id, reason }) =>
      marks === 'reverse' && reason === 'marked_paid' && !found.some(({ creditId }) => creditId === id),
  );
  const orderIds = [...found, ...parts].flatMap(({ orderId }) => orderId ?? []);
  if (orderIds.length === 0) return [];
  const refs = await tx.db
    .selectFrom('orders')
    .select(['id', 'eventId'])
    .where('id', '=', sql<string>`any(${orderIds})`)
    .execute();
  const kept = new Set(marks === 'keep' ? credits.flatMap(({ markedIds }) => markedIds) : []);

  return withOrders(tx, refs, async (ledger, orders) => {
    const effects = watchOrders(ledger, orders);
    // Read again, since one may have been reversed by hand before the lock.
    for (const payment of await paymentsOf(tx, credits)) {
      if (!kept.has(payment.id)) reversePayment(ledger, known(orders, payment.orderId), payment);
    }
    // A credit that was only a part of a marked payment leaves the rest of that standing.
    const marked = await marksOn(
      tx,
      parts.flatMap(({ orderId }) => orderId ?? []),
    );
    for (const { orderId, amountCents } of parts) {
      const candidates = marked.get(orderId ?? '')?.payments ?? [];
      const mark = candidates.find((payment) => !payment.reversedAt && payment.amountCents >= amountCents);
      if (!mark) continue;
      const order = known(orders, mark.orderId);
      const rest = mark.amountCents - amountCents;
      // In this sequence, the order neither loses tickets that the rest covers nor gets any for a moment.
      if (!order.paidAt) reversePayment(ledger, order, mark);
      if (rest > 0) candidates.push(receive(ledger, order, { ...mark, amountCents: rest }));
      if (!mark.reversedAt) reversePayment(ledger, order, mark);
    }
    return effects();
  });
}

export interface TakeBack {
  debit: CreditRow;
  credit: CreditRow;
}

/** Books that the bank took each credit back. Read both rows under `lockCredits`. */
export async function takeBack(tx: Context, pairs: TakeBack[]): Promise<OrderEffect[]> {
  if (pairs.length === 0) return [];
  const effects = await reverseCredits(
    tx,
    pairs.map(({ credit }) => credit),
    'reverse',
  );
  for (const { debit, credit } of pairs) {
    setState(tx, credit, 'taken_back');
    setState(tx, debit, 'recorded', { relatedId: credit.id, orderId: credit.orderId ?? debit.orderId });
  }
  await saveCredits(
    tx,
    pairs.flatMap(({ debit, credit }) => [debit, credit]),
  );
  return effects;
}

import { randomUUID } from 'node:crypto';

import { statusAt } from '@csm/contract/rules/gala-phase';
import { countSteps } from '@csm/contract/rules/order-history';
import { dueOn, holdsSeats, inHand, paysLate, shortfallOn } from '@csm/contract/rules/order-money';
import type { MeansOfPayment, OrderSelection, PaymentInput } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { OrderRow, PaymentRow } from '../../database/tables/orders';
import { conflict } from '../../support/refusal';
import { countPayment } from './book-totals';
import { mustHaveExpectedMoney } from './expected-money';
import { idempotently, type IdempotencyKey } from './idempotency';
import { issueTickets } from './issue-tickets';
import { amend, known, remainingOf, type Ledger } from './ledger';
import { changeOrdersAtOnce, withOrders, type OrderRef } from './open-ledger';

interface Payment {
  amountCents: number;
  method: MeansOfPayment;
  payerName?: string | null;
  payerIban?: string | null;
  creditId?: string | null;
}

/** An order that holds no seats is paid only if they are all still free. */
const canGetTickets = (ledger: Ledger, order: OrderRow): boolean =>
  holdsSeats(order) ||
  (paysLate(order) &&
    statusAt(known(ledger.galas, order.eventId), new Date(ledger.now)) === 'published' &&
    order.lines.every((line) => line.qty - line.voided <= remainingOf(ledger, line.ticketTypeId)));

/** Money that arrived is always recorded. What does not buy tickets is owed back. */
export function receive(ledger: Ledger, order: OrderRow, payment: Payment): PaymentRow {
  const { amountCents, method, payerName = null, payerIban = null, creditId = null } = payment;
  const owedBefore = order.owedCents;
  const row = {
    id: randomUUID(),
    orderId: order.id,
    amountCents,
    method,
    payerName,
    payerIban,
    position: countSteps(order, 'payment'),
    creditId,
    recordedBy: ledger.by ?? null,
    createdAt: ledger.now,
    reversedAt: null,
    reversedBy: null,
    reversalReason: null,
  };
  ledger.payments.push(row);
  countPayment(ledger.books, order, row, 1);
  amend(
    ledger,
    order,
    { receivedCents: order.receivedCents + amountCents },
    { step: 'payment', amountCents },
  );
  if (inHand(order) >= order.totalCents && canGetTickets(ledger, order)) issueTickets(ledger, order);
  else if (holdsSeats(order) && method === 'transfer') ledger.news.due.push(order);
  if (order.owedCents > 0 && order.owedCents !== owedBefore) ledger.news.owed.push(order);
  return row;
}

/** Takes the locks of all galas concerned, in id order, so call it once in a transaction. */
export async function recordPayments(
  ctx: Context,
  payments: (Payment & { orderId: string })[],
): Promise<void> {
  if (payments.length === 0) return;
  const refs = await ctx.db
    .selectFrom('orders')
    .select(['id', 'eventId'])
    .where('id', '=', sql<string>`any(${payments.map((payment) => payment.orderId)})`)
    .execute();
  await withOrders(ctx, refs, (ledger, orders) => {
    for (const payment of payments) receive(ledger, known(orders, payment.orderId), payment);
  });
}

export const payOrder = (
  ctx: Context,
  ref: OrderRef,
  { amountCents, method = 'transfer', expected }: PaymentInput,
  idempotencyKey?: IdempotencyKey,
): Promise<string> =>
  withOrders(ctx, [ref], (ledger, orders) =>
    idempotently(ledger, idempotencyKey, () => {
      const order = known(orders, ref.id);
      mustHaveExpectedMoney(ledger, [order], { [order.id]: expected });
      // At the box office the money is still in the buyer's hand.
      if (method !== 'transfer' && !canGetTickets(ledger, order) && shortfallOn(order) === 0) {
        throw conflict(order.paidAt ? 'already_paid' : 'not_payable');
      }
      receive(ledger, order, { amountCents, method });
      return order;
    }),
  );

/** Pays each order that holds its seats what is still due on it, and says how many there were. */
export const payInFull = (
  ctx: Context,
  refs: OrderRef[],
  method: MeansOfPayment,
  expected?: OrderSelection['expected'],
): Promise<number> =>
  changeOrdersAtOnce(
    ctx,
    refs,
    [holdsSeats, (ledger, order) => receive(ledger, order, { amountCents: dueOn(order), method })],
    expected,
  );

import { holdsSeats } from '@csm/contract/rules/order-money';
import type { ImportOutcome } from '@csm/contract/schemas/statements';

import type { OrderRow } from '../../database/tables/orders';
import { known, type Ledger } from '../orders/ledger';

/** What one transaction of an import did to an order. */
export interface OrderEffect {
  orderId: string;
  result: 'paid' | 'partly_paid' | 'reversed' | null;
  currency: string;
  moreOwedCents: number;
}

/** Call it before the ledger changes these orders, and what it answers afterwards. */
export function watchOrders(ledger: Ledger, orders: Map<string, OrderRow>): () => OrderEffect[] {
  const before = [...orders.values()].map((order) => {
    const { receivedCents, owedCents, paidAt } = order;
    return { order, receivedCents, owedCents, paidAt };
  });
  return () =>
    before
      .filter(({ order, receivedCents }) => order.receivedCents !== receivedCents)
      .map(({ order, ...was }) => {
        const gained = order.paidAt && !was.paidAt ? 'paid' : holdsSeats(order) ? 'partly_paid' : null;
        return {
          orderId: order.id,
          result: order.receivedCents < was.receivedCents ? 'reversed' : gained,
          currency: known(ledger.galas, order.eventId).currency,
          moreOwedCents: order.owedCents - was.owedCents,
        };
      });
}

type Totals = Pick<ImportOutcome, 'ordersPaid' | 'ordersPartlyPaid' | 'ordersReversed' | 'owed'>;

/** An order that several credits paid counts once, as it ended. */
export function addUpEffects(effects: OrderEffect[]): Totals {
  const having = (wanted: OrderEffect['result']): Set<string> =>
    new Set(effects.filter(({ result }) => result === wanted).map(({ orderId }) => orderId));
  const paid = having('paid');
  const perOrder = new Map<string, { currency: string; cents: number }>();
  for (const { orderId, currency, moreOwedCents } of effects) {
    perOrder.set(orderId, { currency, cents: (perOrder.get(orderId)?.cents ?? 0) + moreOwedCents });
  }
  const owed = new Map<string, number>();
  for (const { currency, cents } of perOrder.values()) {
    if (cents > 0) owed.set(currency, (owed.get(currency) ?? 0) + cents);
  }
  return {
    ordersPaid: paid.size,
    ordersPartlyPaid: [...having('partly_paid')].filter((orderId) => !paid.has(orderId)).length,
    ordersReversed: having('reversed').size,
    owed: [...owed].map(([currency, amountCents]) => ({ currency, amountCents })),
  };
}

import { missingOn } from '@csm/contract/rules/order-money';
import { sum } from '@csm/contract/rules/split';
import type { ReviewReason } from '@csm/contract/schemas/statements';

import type { Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import type { CreditRow } from '../../database/tables/statements';
import { known, type Ledger } from '../orders/ledger';
import { withOrders } from '../orders/open-ledger';
import { receive } from '../orders/record-payments';
import { signalRush } from '../orders/rush';
import {
  linkMarks,
  marksOn,
  payerOf,
  saveLinks,
  showsMarks,
  showsWholeMarks,
  type Link,
  type Marks,
} from './marked-payments';
import type { NamingCredit } from './named-orders';
import { watchOrders, type OrderEffect } from './order-effects';
import { setState } from './store-credits';

export function payFrom(ledger: Ledger, credit: CreditRow, order: OrderRow, amountCents: number): void {
  receive(ledger, order, { amountCents, method: 'transfer', creditId: credit.id, ...payerOf(credit) });
}

/** For a credit that needs no look at its orders. */
export function leaveForReview(tx: Context, credit: NamingCredit, reason: ReviewReason): void {
  const [order, another] = credit.orders;
  setState(tx, credit, 'open', { reason, orderId: order && !another ? order.id : null });
}

interface Booking {
  ledger: Ledger;
  marks: Map<string, Marks>;
  links: Link[];
  pay: (order: OrderRow, amountCents: number) => void;
}

/** Pays the orders that a credit names, or answers why it must wait for review. */
function book(
  credit: CreditRow,
  orders: [OrderRow, ...OrderRow[]],
  { ledger, marks, links, pay }: Booking,
): ReviewReason | null {
  const [order] = orders;
  const sameCurrency = orders.every(
    ({ eventId }) => known(ledger.galas, eventId).currency === credit.currency,
  );
  if (orders.length > 1) {
    const allMarks = orders.flatMap(({ id }) => marks.get(id) ?? []);
    const payable = sum(orders.map(missingOn)) === credit.amountCents;
    if (sameCurrency && !payable && showsWholeMarks(allMarks, credit.amountCents)) {
      for (const each of allMarks) links.push(...linkMarks(credit, each, each.unshownCents).links);
      return 'marked_paid';
    }
    if (!sameCurrency || !payable) return 'several_orders';
    for (const each of orders.filter(missingOn)) pay(each, missingOn(each));
    return null;
  }
  if (!sameCurrency) return 'other_currency';
  const marked = marks.get(order.id);
  // Recording it again would make the promoter pay back what came only once.
  if (marked && showsMarks(marked, credit.amountCents, missingOn(order))) {
    links.push(...linkMarks(credit, marked, credit.amountCents).links);
    return 'marked_paid';
  }
  pay(order, credit.amountCents);
  return null;
}

/**
 * Gives each credit its state, and pays its orders. `save` must store the credits, since their payments refer to them.
 * A credit that is `gone`, because the bank has taken it back, pays nothing. It only claims the marks that no other
 * credit does, which are then reversed with it.
 * Takes the locks of all galas concerned, so call it once in a transaction.
 */
export async function bookCredits(
  tx: Context,
  credits: NamingCredit[],
  save: () => Promise<void>,
  gone = new Set<string>(),
): Promise<OrderEffect[]> {
  for (const credit of credits) leaveForReview(tx, credit, credit.doubt ?? 'no_reference');
  const payable = credits
    .filter(({ doubt, orders }) => !doubt && orders.length > 0)
    .sort((a, b) => Number(gone.has(a.id)) - Number(gone.has(b.id)));
  if (payable.length === 0) return save().then(() => []);

  signalRush(tx, payable.length);
  return withOrders(
    tx,
    payable.flatMap(({ orders }) => orders),
    async (ledger, orders) => {
      const effects = watchOrders(ledger, orders);
      const withMoney = [...orders.values()].filter(({ receivedCents }) => receivedCents > 0);
      const marks = await marksOn(
        tx,
        withMoney.map(({ id }) => id),
      );
      const links: Link[] = [];
      for (const credit of payable) {
        const [first, ...others] = credit.orders.map(({ id }) => known(orders, id));
        const pay: Booking['pay'] = (order, cents) => {
          if (!gone.has(credit.id)) payFrom(ledger, credit, order, cents);
        };
        const reason = first
          ? book(credit, [first, ...others], { ledger, marks, links, pay })
          : 'no_reference';
        setState(tx, credit, reason ? 'open' : 'recorded', { reason });
      }
      await save();
      await saveLinks(tx, links);
      return effects();
    },
  );
}

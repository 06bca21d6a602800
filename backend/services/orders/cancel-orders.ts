import { isPast } from '@csm/contract/rules/gala-phase';
import { isOpen } from '@csm/contract/rules/order-money';
import type { ExpectedMoney, OrderSelection } from '@csm/contract/schemas/orders';

import type { Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import { conflict } from '../../support/refusal';
import { callOff } from './catch-up';
import { mustHaveExpectedMoney } from './expected-money';
import { amend, known, type Ledger } from './ledger';
import { changeOrdersAtOnce, isPending, withOrders, type OrderRef } from './open-ledger';

function cancel(ledger: Ledger, order: OrderRow): void {
  if (isPast(known(ledger.galas, order.eventId), new Date(ledger.now))) throw conflict('cancel_too_late');
  const cents = callOff(ledger, order);
  if (cents > 0) ledger.news.refunded.push({ order, cents });
  else ledger.news.cancelled.push(order);
}

/** Nobody looked at this order, and its money may be on its way. So that money can still buy its tickets. */
export function cancelInBulk(ledger: Ledger, order: OrderRow): void {
  cancel(ledger, order);
  if (!order.paidAt) amend(ledger, order, { cancelledUnpaid: true });
}

/** Cancelling twice changes nothing, so a retry is safe. */
export const cancelOrder = (ctx: Context, ref: OrderRef, expected?: ExpectedMoney): Promise<string> =>
  withOrders(ctx, [ref], (ledger, orders) => {
    const order = known(orders, ref.id);
    if (order.status === 'cancelled') return order.id;
    mustHaveExpectedMoney(ledger, [order], { [order.id]: expected });
    if (!isOpen(order)) throw conflict('order_closed');
    cancel(ledger, order);
    return order.id;
  });

/** Leaves alone an order that was paid since it was chosen. Says how many were cancelled. */
export const cancelUnpaid = (
  ctx: Context,
  refs: OrderRef[],
  expected?: OrderSelection['expected'],
): Promise<number> => changeOrdersAtOnce(ctx, refs, [isPending, cancel], expected);

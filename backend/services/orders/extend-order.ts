import { deadlinesUntil } from '@csm/contract/rules/order-deadlines';
import { holdsSeats } from '@csm/contract/rules/order-money';
import type { ExtensionInput } from '@csm/contract/schemas/orders';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';

import type { Context } from '../../context';
import { queueMail } from '../../mail/queue-mail';
import { conflict } from '../../support/refusal';
import { amend, known } from './ledger';
import { withOrders, type OrderRef } from './open-ledger';

/** The days count from the present deadline, or from now if that has passed. The buyer is mailed the new one. */
export const extendOrder = (
  ctx: Context,
  ref: OrderRef,
  { days, expectedDueAt }: ExtensionInput,
): Promise<string> =>
  withOrders(ctx, [ref], async (ledger, orders) => {
    const order = known(orders, ref.id);
    if (!holdsSeats(order)) throw conflict('not_waiting');
    if (expectedDueAt && Date.parse(expectedDueAt) !== Date.parse(order.dueAt))
      throw conflict('deadline_changed');
    const wanted = addHours(max([order.dueAt, ledger.now]), days * 24);
    const deadlines = deadlinesUntil(wanted, known(ledger.galas, order.eventId));
    if (deadlines.dueAt <= order.dueAt || deadlines.dueAt <= ledger.now) throw conflict('no_more_time');
    amend(ledger, order, deadlines, { step: 'extended', until: deadlines.dueAt });
    if (order.buyerEmail) await queueMail(ledger.tx, 'moreTime', [{ orderId: order.id }]);
    return order.id;
  });

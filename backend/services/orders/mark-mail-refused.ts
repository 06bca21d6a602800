import type { Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import { amend, known } from './ledger';
import { withOrders } from './open-ledger';

/** Records whether the last mail about an order was refused, unless its address has been corrected since it left. */
export const markMailRefused = (ctx: Context, mailed: OrderRow, refused: boolean): Promise<void> =>
  withOrders(ctx, [mailed], (ledger, orders) => {
    const order = known(orders, mailed.id);
    if (order.buyerEmail !== mailed.buyerEmail || Boolean(order.mailRefusedAt) === refused) return;
    if (refused) amend(ledger, order, { mailRefusedAt: ledger.now }, { step: 'mail_refused' });
    else amend(ledger, order, { mailRefusedAt: null });
  });

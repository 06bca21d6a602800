import type { OrderRow } from '../../database/tables/sales';
import { bundleMail } from '../../mail/bundles';
import { queueMail } from '../../mail/queue-mail';
import {
  notifyOrdersFailed,
  notifyOrdersPaid,
  notifyOrdersRefunded,
  type OrderNews,
} from '../../notifications/payments';
import type { Ledger } from './ledger';

function newsOf(order: OrderRow, cents = order.totalCents): OrderNews {
  const { id, number, eventId, userId, buyerEmail } = order;
  return { id, number, eventId, userId, buyerEmail, cents };
}

const mailable = (orders: OrderRow[]): { orderId: string }[] =>
  orders.filter((order) => order.buyerEmail).map((order) => ({ orderId: order.id }));

/** The mail that goes whatever an account's switches say. */
export async function mailBuyers({ tx, news: { due, paid, cancelled } }: Ledger): Promise<void> {
  await bundleMail(tx, 'paymentDue', mailable(due));
  await bundleMail(tx, 'tickets', mailable(paid));
  await queueMail(tx, 'orderEnded', mailable(cancelled));
}

/** Needs the stock lock. Of a failure or a refund, an account hears by its own switches, and a guest by mail. */
export async function notifyBuyers({ tx, news: { paid, failed, refunded } }: Ledger): Promise<void> {
  await notifyOrdersPaid(
    tx,
    paid.map((order) => newsOf(order)),
  );

  const toldOfFailure = await notifyOrdersFailed(
    tx,
    failed.map((order) => newsOf(order)),
  );
  await queueMail(tx, 'orderEnded', mailable(failed.filter((order) => !toldOfFailure.has(order.id))));

  const toldOfRefund = await notifyOrdersRefunded(
    tx,
    refunded.map(({ order, cents, onlyBy }) => ({ ...newsOf(order, cents), onlyBy })),
  );
  await queueMail(
    tx,
    'orderRefunded',
    refunded
      .filter(({ order, onlyBy }) => order.buyerEmail && !onlyBy && !toldOfRefund.has(order.id))
      .map(({ order, cents }) => ({ orderId: order.id, cents })),
  );
}

import type { OrderRow } from '../../database/tables/orders';
import { bundleMail } from '../../mail/bundles';
import { queueMail } from '../../mail/queue-mail';
import {
  notifyOrdersFailed,
  notifyOrdersPaid,
  notifyOrdersRefunded,
  notifyPaymentsReversed,
  type OrderNotice,
} from '../../notifications/payments';
import type { Ledger } from './ledger';

function newsOf(order: OrderRow, cents = order.totalCents): OrderNotice {
  const { id, number, eventId, userId, buyerEmail } = order;
  return { id, number, eventId, userId, buyerEmail, cents };
}

const mailable = (orders: OrderRow[]): { orderId: string }[] =>
  orders.filter((order) => order.buyerEmail).map((order) => ({ orderId: order.id }));

const mailableWith = <News extends { order: OrderRow }>(
  news: News[],
): (Omit<News, 'order'> & { orderId: string })[] =>
  news
    .filter(({ order }) => order.buyerEmail)
    .map(({ order, ...facts }) => ({ orderId: order.id, ...facts }));

/** Whoever never confirmed an order nor paid for it may not have placed it, and hears no more of it. */
const ofKnownBuyers = (orders: OrderRow[]): OrderRow[] =>
  orders.filter((order) => !order.needsConfirmation || order.receivedCents > 0);

/** The mail that goes whatever an account's switches say. */
export async function mailBuyers({
  tx,
  news: { due, paid, cancelled, owed, reversed, voided },
}: Ledger): Promise<void> {
  await queueMail(tx, 'paymentReversed', mailableWith(reversed));
  await bundleMail(tx, 'confirmOrder', mailable(due.filter((order) => order.needsConfirmation)));
  await bundleMail(tx, 'paymentDue', mailable(due.filter((order) => !order.needsConfirmation)));
  await bundleMail(tx, 'tickets', mailable(paid));
  await queueMail(tx, 'orderEnded', mailable(ofKnownBuyers(cancelled)));
  await queueMail(tx, 'moneyOwed', mailable([...new Set(owed)]));
  await queueMail(tx, 'ticketVoided', mailableWith(voided));
}

/** Needs the stock lock. Of a failure or a refund, an account hears by its own switches, and a guest by mail. */
export async function notifyBuyers({ tx, news }: Ledger): Promise<void> {
  const { paid, refunded } = news;
  const failed = ofKnownBuyers(news.failed);
  await notifyOrdersPaid(
    tx,
    paid.map((order) => newsOf(order)),
  );

  const toldOfFailure = await notifyOrdersFailed(
    tx,
    failed.map((order) => ({ ...newsOf(order), ...(order.owedCents > 0 && { onlyBy: 'push' as const }) })),
  );
  // Only the mail says that money is owed back.
  const untold = failed.filter((order) => order.owedCents > 0 || !toldOfFailure.has(order.id));
  await queueMail(tx, 'orderEnded', mailable(untold));

  await notifyPaymentsReversed(
    tx,
    news.reversed.map(({ order, cents }) => ({ ...newsOf(order, cents), onlyBy: 'push' })),
  );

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

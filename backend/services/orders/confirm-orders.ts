import { isShopOpen } from '@csm/contract/rules/gala-phase';
import { CONFIRM_HOURS } from '@csm/contract/rules/order-deadlines';
import { inHand, isOpen } from '@csm/contract/rules/order-money';
import type { PlacedOrder } from '@csm/contract/schemas/orders';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { groupCommit } from '../../database/group-commit';
import { readTogether } from '../../database/lookup';
import type { OrderRow } from '../../database/tables/orders';
import { conflict, invalid, refusalOr, type Refusal } from '../../support/refusal';
import { digestOf } from '../../support/secrets';
import { signerOf } from '../signer';
import { fail } from './fail-orders';
import { mailboxKeyOf, mailboxRefusal, mailboxUses } from './hold-limits';
import { issueTickets } from './issue-tickets';
import { amend, known, type Ledger } from './ledger';
import { mustBeOnSale, shopClosed } from './new-order';
import { changeOrders, isPending, withOrders, type OrderRef } from './open-ledger';
import type { Viewer } from './present-order';
import { orderById, readOrder } from './read-orders';

/** Unlike the order's secret, only the mail holds it. Correcting the address makes it worthless. */
export const confirmTokenOf = async (
  ctx: Context,
  { id, buyerEmail }: Pick<OrderRow, 'id' | 'buyerEmail'>,
): Promise<string> => (await signerOf(ctx))(`confirm order ${id} ${buyerEmail}`).toString('base64url');

async function takeSeats(
  ledger: Ledger,
  orders: OrderRow[],
  eventId: string,
): Promise<(OrderRow | Refusal)[]> {
  const gala = known(ledger.galas, eventId);
  const [uses] = await readTogether(
    ledger.tx.db,
    mailboxUses(
      eventId,
      orders.map((order) => mailboxKeyOf(order.buyerEmail)),
    ),
  );

  function confirm(order: OrderRow): OrderRow {
    if (!order.needsConfirmation) return order;
    if (gala.status !== 'cancelled' && !isOpen(order)) throw conflict('confirm_too_late');
    if (!isShopOpen(gala, new Date(ledger.now))) throw shopClosed(gala);
    for (const { ticketTypeId, qty } of order.lines)
      mustBeOnSale(ledger, known(ledger.types, ticketTypeId), qty, 'online');
    const use = known(uses, mailboxKeyOf(order.buyerEmail));
    const full = mailboxRefusal(use, order.seats);
    if (full) throw full;

    use.orders++;
    use.seats += order.seats;
    amend(ledger, order, { needsConfirmation: false }, { step: 'confirmed' });
    if (inHand(order) >= order.totalCents) issueTickets(ledger, order);
    else if (ledger.tx.settings.mode === 'serve') ledger.news.due.push(order);
    return order;
  }

  return orders.map((order) => refusalOr(() => confirm(order)));
}

type Confirm = (orderId: string, token: string, viewer: Viewer) => Promise<PlacedOrder>;

/**
 * Answers the function that confirms an order, which takes its seats if they are still there. A crowd confirms in
 * batches, as it orders. Once confirmed, the link goes on opening the order.
 */
export function createConfirmQueue(ctx: Context): Confirm {
  const queue = groupCommit<OrderRef, OrderRow>((eventId, refs) =>
    withOrders(ctx, refs, (ledger, orders) =>
      takeSeats(
        ledger,
        refs.map(({ id }) => known(orders, id)),
        eventId,
      ),
    ),
  );
  return async (orderId, token, viewer) => {
    const found = await orderById(ctx, orderId);
    // Comparing digests keeps the time of the answer from telling how much of a guess was right.
    if (digestOf(token) !== digestOf(await confirmTokenOf(ctx, found)))
      throw invalid('bad_order_link', { field: 'token' });
    const order = found.needsConfirmation ? await queue(found.eventId, found) : found;
    if (order.buyerEmail !== found.buyerEmail) throw invalid('bad_order_link', { field: 'token' });
    return { ...(await readOrder(ctx, order, viewer)), secret: order.secret };
  };
}

export async function expireUnconfirmedOrders(ctx: Context): Promise<void> {
  const overdue = await ctx.db
    .selectFrom('orders')
    .select(['id', 'eventId'])
    .where(sql<boolean>`network is not null and needs_confirmation`)
    .where('createdAt', '<=', subHours(ctx.clock.now(), CONFIRM_HOURS).toISOString())
    .execute();
  await changeOrders(
    ctx,
    overdue,
    (order) => isPending(order) && order.needsConfirmation,
    (ledger, order) => fail(ledger, order, 'unconfirmed'),
  );
}

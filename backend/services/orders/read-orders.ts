import { reopenedAt, timesPaid } from '@csm/contract/rules/order-history';
import type { OrderStatus } from '@csm/contract/schemas/codes';
import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { Order, OrderStep, PromoterOrder } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { ACCOUNT_NAME } from '../../database/full-name';
import { readPage } from '../../database/paging';
import type { OrderRow, PaymentRow, TicketRow } from '../../database/tables/orders';
import type { Actor } from '../../policies/actor';
import { notFound } from '../../support/refusal';
import { reversedInvoicesOf } from '../invoices/reversed-invoices';
import { publicProfileColumns } from '../promoters/public-profile';
import { asCaughtUp, isVoid } from './catch-up';
import { byId, known } from './ledger';
import type { OrderRef } from './open-ledger';
import { presenterFor, type Viewer } from './present-order';

export const NEWEST_FIRST = { by: ['orders.createdAt', 'orders.id'], direction: 'desc' as const };

export const orderById = ({ db }: Context, orderId: string): Promise<OrderRow> =>
  db.selectFrom('orders').selectAll().where('id', '=', orderId).executeTakeFirstOrThrow(notFound);

export const ordersById = async ({ db }: Context, ids: string[]): Promise<Map<string, OrderRow>> =>
  byId(
    await db
      .selectFrom('orders')
      .selectAll()
      .where('id', '=', sql<string>`any(${ids})`)
      .execute(),
  );

export const ordersOfGala = (
  { db }: Context,
  eventId: string,
  statuses: readonly OrderStatus[],
): Promise<OrderRef[]> =>
  db
    .selectFrom('orders')
    .select(['id', 'eventId'])
    .where('eventId', '=', eventId)
    .where('status', 'in', statuses)
    .execute();

export async function ticketsOf({ db }: Context, orders: OrderRow[]): Promise<TicketRow[]> {
  const ids = orders.filter((order) => order.paidAt || timesPaid(order) > 0).map((order) => order.id);
  if (ids.length === 0) return [];
  return db
    .selectFrom('tickets')
    .selectAll()
    .where('orderId', '=', sql<string>`any(${ids})`)
    .orderBy('position')
    .execute();
}

export const paymentsOf = ({ db }: Context, orders: OrderRef[]): Promise<PaymentRow[]> =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('orderId', '=', sql<string>`any(${orders.map((order) => order.id)})`)
    .orderBy('position')
    .execute();

/** Loads what these orders need to be shown, and answers the function that shows one. */
export async function viewOf(
  ctx: Context,
  orders: OrderRow[],
  viewer: Viewer,
): Promise<(order: OrderRow) => Order> {
  const galas = await ctx.db
    .selectFrom('events')
    .innerJoin('promoters', 'promoters.id', 'events.promoterId')
    .selectAll('events')
    .select(publicProfileColumns)
    .where('events.id', '=', sql<string>`any(${orders.map((order) => order.eventId)})`)
    .execute();
  const views = byId(galas.map((gala) => ({ id: gala.id, gala, present: presenterFor(ctx, gala, gala) })));
  const tickets = await ticketsOf(ctx, orders);
  const invoices = await reversedInvoicesOf(ctx, orders);
  return (order) => {
    const { gala, present } = known(views, order.eventId);
    const own = tickets
      .filter((ticket) => ticket.orderId === order.id)
      .map((ticket) => ({ ...ticket, void: isVoid(ticket, gala) }));
    const shown = present(asCaughtUp(ctx, gala, order), own, viewer);
    if (!reopenedAt(order)) return shown;
    const reversedInvoices = invoices
      .filter(({ orderId }) => orderId === order.id)
      .map(({ number }) => number);
    return { ...shown, reversedInvoices };
  };
}

export const readOrder = async (ctx: Context, order: OrderRow, viewer: Viewer): Promise<Order> =>
  (await viewOf(ctx, [order], viewer))(order);

async function namedHistory({ db }: Context, { history }: OrderRow): Promise<OrderStep[]> {
  const accounts = byId(
    await db
      .selectFrom('users')
      .select(['id', ACCOUNT_NAME.as('name')])
      .where('id', '=', sql<string>`any(${history.flatMap(({ by }) => by ?? [])})`)
      .execute(),
  );
  return history.map(({ by, ...step }) => {
    if (!by) return step;
    const account = accounts.get(by);
    return { ...step, byName: account?.name ?? null };
  });
}

export async function readPromoterOrder(ctx: Context, order: OrderRow, actor: Actor): Promise<PromoterOrder> {
  const { db } = ctx;
  return {
    ...(await readOrder(ctx, order, actor)),
    history: await namedHistory(ctx, order),
    payments: await paymentsOf(ctx, [order]),
    refunds: await db
      .selectFrom('refunds')
      .selectAll()
      .where('orderId', '=', order.id)
      .orderBy('createdAt')
      .execute(),
  };
}

export async function listOwnOrders(ctx: Context, actor: Actor, page: PageQuery): Promise<Page<Order>> {
  const own = ctx.db
    .selectFrom('orders')
    .selectAll()
    .where((eb) =>
      eb.or([
        eb('userId', '=', actor.id),
        ...(actor.emailVerified ? [eb('buyerEmail', '=', actor.email).and('userId', 'is', null)] : []),
      ]),
    );
  const { items, next } = await readPage(own, NEWEST_FIRST, page);
  return { items: items.map(await viewOf(ctx, items, actor)), next };
}

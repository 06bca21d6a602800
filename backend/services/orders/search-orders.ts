import { orderNumberIn } from '@csm/contract/rules/order-codes';
import type { Page } from '@csm/contract/schemas/common';
import type { OrdersQuery, OrderSummary, OwedOrder, OwedQuery } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { OrderRow } from '../../database/tables/orders';
import type { Actor } from '../../policies/actor';
import { ownGala } from '../../policies/galas';
import { actingPromoter } from '../../policies/promoters';
import { notFound } from '../../support/refusal';
import { networkBehind } from '../holds/origins';
import { payeesOf } from './payees';
import { orderFactsOf } from './present-order';
import { NEWEST_FIRST, paymentsOf } from './read-orders';
import { whereMailRefused } from './resendable';
import { searchConditions } from './search-words';

const NOTHING = { items: [], next: null };

/** Null for an account that has no promoter profile yet. */
async function ordersSoldBy(ctx: Context, actor: Actor, eventId: string | undefined) {
  const promoterId = eventId
    ? (await ownGala(ctx, actor, eventId)).promoterId
    : (await actingPromoter(ctx, actor))?.id;
  if (!promoterId) return null;
  const query = ctx.db
    .selectFrom('orders')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .selectAll('orders')
    .select(['events.name as eventName', 'events.currency', 'events.startsAt'])
    .where('orders.promoterId', '=', promoterId);
  // Wrapped, because awaiting a query builder is an error.
  return { query: eventId ? query.where('orders.eventId', '=', eventId) : query };
}

const summaryOf = (
  { clock }: Context,
  row: OrderRow & { eventName: string; currency: string; startsAt: string },
): OrderSummary => ({
  ...orderFactsOf(row, row, clock.now()),
  eventName: row.eventName,
});

/** Finds the orders whose number, name and address hold every word of `q`. */
export async function searchOrders(
  ctx: Context,
  actor: Actor,
  { q = '', eventId, status, origin, mail, ...page }: OrdersQuery,
): Promise<Page<OrderSummary>> {
  const sold = await ordersSoldBy(ctx, actor, eventId);
  if (!sold) return NOTHING;
  let matching = searchConditions(q).reduce(
    (query, condition) => query.where(condition),
    status ? sold.query.where('orders.status', '=', status) : sold.query,
  );
  if (mail) matching = matching.where(whereMailRefused(ctx.clock.now()));
  if (origin) {
    const network = eventId && (await networkBehind(ctx, eventId, origin));
    if (!network) return NOTHING;
    matching = matching.where('network', '=', network);
  }
  const { items, next } = await readPage(matching, NEWEST_FIRST, page);
  return { items: items.map((row) => summaryOf(ctx, row)), next };
}

export async function listOwed(
  ctx: Context,
  actor: Actor,
  { eventId, ...page }: OwedQuery,
): Promise<Page<OwedOrder>> {
  const sold = await ordersSoldBy(ctx, actor, eventId);
  if (!sold) return NOTHING;
  const owed = sold.query.where('owedCents', '>', sql.lit(0));
  const { items, next } = await readPage(owed, { ...NEWEST_FIRST, direction: 'asc' }, page);
  const payments = await paymentsOf(ctx, items);
  return {
    items: items.map((row) => {
      const own = payments.filter(({ orderId }) => orderId === row.id);
      const payees = payeesOf(row, row.currency, own);
      const [first] = payees;
      return {
        ...summaryOf(ctx, row),
        payees,
        payerName: first?.name ?? null,
        payerIban: first?.iban ?? null,
      };
    }),
    next,
  };
}

export const orderByNumber = ({ db }: Context, eventId: string, typed: string): Promise<OrderRow> =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('number', '=', orderNumberIn(typed))
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow(notFound);

import { fold, foldCode } from '@csm/contract/rules/folding';
import { orderNumberIn } from '@csm/contract/rules/order-codes';
import type { Page } from '@csm/contract/schemas/common';
import type { OrdersQuery, OrderSummary, OwedOrder, OwedQuery } from '@csm/contract/schemas/orders';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { OrderRow } from '../../database/tables/sales';
import { ownGala, promoterOf } from '../../policies/galas';
import { absent } from '../../support/refusal';
import type { Actor } from '../accounts/actor';
import { orderFactsOf } from './present-order';
import { NEWEST_FIRST } from './read-orders';

const NOTHING = { items: [], next: null };

/** The index needs three characters in a row. With the space before it, a shorter word finds the start of one. */
const patternFor = (word: string): string =>
  `%${word.length < 3 ? ' ' : ''}${word.replace(/[\\%_]/g, '\\$&')}%`;

/**
 * The index reads a list of orders for every three characters in a row, and thousands of buyers share a mail domain or
 * the end of a name. So it is asked only for the start of those, and the orders that it finds are checked for the rest.
 */
function holds(word: string): RawBuilder<boolean> {
  const start = /^[^@]{3,}@|^\p{L}{6}(?=\p{L}+$)/u.exec(word)?.[0];
  return start
    ? sql`search like ${patternFor(start)} and strpos(search, ${word}) <> 0`
    : sql`search like ${patternFor(word)}`;
}

function wordsIn(q: string): string[] {
  const code = foldCode(q);
  const number = orderNumberIn(code);
  return fold(number === code ? q.replace(/^#/, '') : number)
    .split(' ')
    .filter(Boolean);
}

/** Null for an account that has no promoter profile yet. */
async function ordersSoldBy(ctx: Context, actor: Actor, eventId: string | undefined) {
  const promoterId = eventId
    ? (await ownGala(ctx, actor, eventId)).promoterId
    : (await promoterOf(ctx, actor))?.id;
  if (!promoterId) return null;
  const query = ctx.db
    .selectFrom('orders')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .selectAll('orders')
    .select(['events.name as eventName', 'events.currency'])
    .where('orders.promoterId', '=', promoterId);
  // Wrapped, because awaiting a query builder is an error.
  return { query: eventId ? query.where('orders.eventId', '=', eventId) : query };
}

const summaryOf = (row: OrderRow & { eventName: string; currency: string }): OrderSummary => ({
  ...orderFactsOf(row, row.currency),
  eventName: row.eventName,
});

/** Finds the orders whose number, name and address hold every word of `q`. */
export async function searchOrders(
  ctx: Context,
  actor: Actor,
  { q = '', eventId, status, ...page }: OrdersQuery,
): Promise<Page<OrderSummary>> {
  const sold = await ordersSoldBy(ctx, actor, eventId);
  if (!sold) return NOTHING;
  const matching = wordsIn(q).reduce(
    (query, word) => query.where(holds(word)),
    status ? sold.query.where('orders.status', '=', status) : sold.query,
  );
  const { items, next } = await readPage(matching, NEWEST_FIRST, page);
  return { items: items.map(summaryOf), next };
}

export async function listOwed(
  ctx: Context,
  actor: Actor,
  { eventId, ...page }: OwedQuery,
): Promise<Page<OwedOrder>> {
  const sold = await ordersSoldBy(ctx, actor, eventId);
  if (!sold) return NOTHING;
  const owed = sold.query
    .where('owedCents', '>', sql.lit(0))
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('payments')
          .select(['payerName', 'payerIban'])
          .whereRef('orderId', '=', 'orders.id')
          .where('payerIban', 'is not', null)
          .orderBy('payments.createdAt', 'desc')
          .limit(1)
          .as('payer'),
      (join) => join.onTrue(),
    )
    .selectAll('payer');
  const { items, next } = await readPage(owed, { ...NEWEST_FIRST, direction: 'asc' }, page);
  return {
    items: items.map((row) => ({ ...summaryOf(row), payerName: row.payerName, payerIban: row.payerIban })),
    next,
  };
}

export const orderByNumber = ({ db }: Context, eventId: string, typed: string): Promise<OrderRow> =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('number', '=', orderNumberIn(typed))
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow(absent);

import { sql } from 'kysely';

import type { Context } from '../context';
import type { OrderRow } from '../database/tables/orders';
import { notFound } from '../support/refusal';
import { digestOf } from '../support/secrets';
import type { Actor } from './actor';

/** A guest order belongs to the account that has proved its address. */
export const isBuyerOf = (actor: Actor | null, order: OrderRow): boolean =>
  actor !== null &&
  (order.userId ? order.userId === actor.id : actor.emailVerified && order.buyerEmail === actor.email);

/** An order opens with its secret, to its buyer's account, and to its promoter. */
export async function visibleOrder(
  { db }: Context,
  actor: Actor | null,
  orderId: string,
  secret = '',
): Promise<{ order: OrderRow; promoter: Actor | null }> {
  const order = await db
    .selectFrom('orders')
    .innerJoin('promoters', 'promoters.id', 'orders.promoterId')
    .selectAll('orders')
    .select('promoters.userId as sellerId')
    .where('orders.id', '=', orderId)
    .executeTakeFirstOrThrow(notFound);
  if (actor?.id === order.sellerId) return { order, promoter: actor };
  // Comparing digests keeps the time of the answer from telling how much of a guess was right.
  if (isBuyerOf(actor, order) || digestOf(secret) === digestOf(order.secret))
    return { order, promoter: null };
  throw notFound();
}

type SoldOrder = Pick<OrderRow, 'id' | 'eventId'>;

/** Refuses them all if one is not this promoter's. */
export async function soldOrders(
  { db }: Context,
  actor: Actor,
  orderIds: string[],
): Promise<[SoldOrder, ...SoldOrder[]]> {
  const found = await db
    .selectFrom('orders')
    .select(['id', 'eventId'])
    .select(
      sql<boolean | null>`promoter_id = (select id from promoters where user_id = ${actor.id})`.as('own'),
    )
    .where('id', '=', sql<string>`any(${orderIds})`)
    .execute();
  const [first, ...others] = found.filter((order) => order.own);
  if (!first || others.length + 1 < new Set(orderIds).size) throw notFound();
  return [first, ...others];
}

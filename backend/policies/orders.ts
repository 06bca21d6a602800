import { may, type PromoterRole } from '@csm/contract/rules/permissions';
import type { MeansOfPayment, PromoterOrder } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { OrderRow } from '../database/tables/orders';
import { forbidden, notFound } from '../support/refusal';
import { digestOf } from '../support/secrets';
import type { Actor } from './actor';
import { mustBePermitted, roleAt, type WithRole } from './members';

/** A guest order belongs to the account that has proved its address. */
export const isBuyerOf = (actor: Actor | null, order: OrderRow): boolean =>
  actor !== null &&
  (order.userId ? order.userId === actor.id : actor.emailVerified && order.buyerEmail === actor.email);

/** An order opens with its secret, to its buyer's account, and to those of its promoter's team who have the permission. */
export async function visibleOrder(
  { db }: Context,
  actor: Actor | null,
  orderId: string,
  secret = '',
): Promise<{ order: OrderRow; seller: { actor: Actor; role: PromoterRole } | null }> {
  const order = await db
    .selectFrom('orders')
    .selectAll('orders')
    .select((actor ? roleAt(actor, sql.ref('orders.promoterId')) : sql<null>`null`).as('actorRole'))
    .where('orders.id', '=', orderId)
    .executeTakeFirstOrThrow(notFound);
  if (actor && order.actorRole && may(order.actorRole, actor.permission))
    return { order, seller: { actor, role: order.actorRole } };
  // Comparing digests keeps the time of the answer from telling how much of a guess was right.
  if (isBuyerOf(actor, order) || digestOf(secret) === digestOf(order.secret)) return { order, seller: null };
  throw notFound();
}

type SoldOrder = WithRole<Pick<OrderRow, 'id' | 'eventId'>>;

/** Refuses them all if the actor lacks the endpoint's permission for one. */
export async function soldOrders(
  { db }: Context,
  actor: Actor,
  orderIds: string[],
): Promise<[SoldOrder, ...SoldOrder[]]> {
  const found = await db
    .selectFrom('orders')
    .select(['id', 'eventId'])
    .select(roleAt(actor, sql.ref('orders.promoterId')).as('actorRole'))
    .where('id', '=', sql<string>`any(${orderIds})`)
    .execute();
  const [first, ...others] = found.map((order) => {
    mustBePermitted(order, actor.permission);
    return order;
  });
  if (!first || others.length + 1 < new Set(orderIds).size) throw notFound();
  return [first, ...others];
}

/** A cashier takes only money that is then in the till. */
export function mustTakeMoneyBy(role: PromoterRole, method: MeansOfPayment): void {
  if (method !== 'cash' && method !== 'card' && !may(role, 'orders.manage')) throw forbidden('till_only');
}

export const usualMethodOf = (role: PromoterRole): 'transfer' | 'cash' =>
  may(role, 'orders.manage') ? 'transfer' : 'cash';

/** A cashier sees what is due and the tickets, but no history, bank account or other online buyer's address. */
export const shownTo = (role: PromoterRole, order: PromoterOrder): PromoterOrder =>
  may(role, 'orders.manage')
    ? order
    : {
        ...order,
        buyerEmail: order.channel === 'online' && !order.mine ? '' : order.buyerEmail,
        history: [],
        payments: order.payments.map((payment) => ({
          ...payment,
          payerName: null,
          payerIban: null,
          reversalReason: null,
        })),
      };

import { links } from '@csm/contract/rules/links';
import { channels } from '@csm/contract/schemas/notifications';
import { sql } from 'kysely';

import type { Context } from '../context';
import { announce } from '../database/signals';
import type { OrderKind } from '../database/tables/messages';
import { notify, type Notice } from './notify';

/** What the order path already has in hand, so that the orders need no second read. */
export interface OrderNotice extends Pick<Notice, 'onlyBy'> {
  id: string;
  number: string;
  eventId: string;
  userId: string | null;
  buyerEmail: string | null;
  /** The order's total, or for a refund the amount of that refund. */
  cents: number;
}

interface Buyer {
  place: number;
  userId: string;
  gala: string;
  currency: string;
  sameAddress: boolean;
}

/**
 * One statement serves a batch of guests whose promoter is in a pause, which is what a rush consists of. A guest
 * order counts for the account that has verified its address.
 */
async function aboutOrders(tx: Context, kind: OrderKind, orders: OrderNotice[]): Promise<Set<string>> {
  if (orders.length === 0) return new Set();
  const column = <Key extends keyof OrderNotice>(key: Key): OrderNotice[Key][] =>
    orders.map((order) => order[key]);
  const { rows } = await sql<{ buyers: Buyer[] | null; promoterDue: boolean }>`
    with sale as (
      select place, event_id, cents, coalesce(user_id, verified) as user_id,
             coalesce(user_id, verified) = verified as same_address
      from unnest(${column('eventId')}::uuid[], ${column('userId')}::uuid[], ${column('buyerEmail')}::text[],
                  ${column('cents')}::bigint[]) with ordinality as sale(event_id, user_id, address, cents, place)
      left join lateral (select id as verified from users where email = address and email_verified limit 1) account on true
    ), tallied as (
      insert into payment_tallies (event_id, channel, user_id, orders, cents)
      select sale.event_id, channel, promoters.user_id, count(*), sum(cents)
      from sale
      join events on events.id = sale.event_id
      join promoters on promoters.id = events.promoter_id
      cross join unnest(${channels}::text[]) channel
      where ${kind === 'orderPaid'} and promoters.user_id is not null and promoters.user_id is distinct from sale.user_id
      group by 1, 2, 3
      on conflict (event_id, channel) do update
        set orders = payment_tallies.orders + excluded.orders, cents = payment_tallies.cents + excluded.cents
      returning user_id, channel
    )
    select
      (select json_agg(json_build_object('place', place, 'user_id', user_id, 'same_address', same_address,
                                         'gala', events.name, 'currency', events.currency) order by place)
       from sale join events on events.id = sale.event_id where user_id is not null) as buyers,
      exists (select from tallied left join payment_pauses using (user_id, channel)
              where ends_at is null or ends_at <= ${tx.clock.now()}) as promoter_due`.execute(tx.db);

  const told = (rows[0]?.buyers ?? []).map((buyer) => ({
    ...(orders[buyer.place - 1] as OrderNotice),
    ...buyer,
  }));
  await notify(
    tx,
    'payment',
    told.map(({ id, userId, number, cents, gala, currency, onlyBy }) => ({
      userId,
      onlyBy,
      message: { kind, gala, number, cents, currency },
      link: links.order(id),
    })),
  );
  if (rows[0]?.promoterDue) await announce(tx.db, 'outbox', ['payment']);
  return new Set(told.filter((order) => order.sameAddress).map((order) => order.id));
}

/** Call it under the galas' lock. */
export const notifyOrdersPaid = async (tx: Context, orders: OrderNotice[]): Promise<void> =>
  void (await aboutOrders(tx, 'orderPaid', orders));

/** Answers the ids of the orders whose address hears by this route, and so needs no other mail about it. */
export const notifyOrdersFailed = (tx: Context, orders: OrderNotice[]): Promise<Set<string>> =>
  aboutOrders(tx, 'orderFailed', orders);

/** Answers as `notifyOrdersFailed` does. */
export const notifyOrdersRefunded = (tx: Context, orders: OrderNotice[]): Promise<Set<string>> =>
  aboutOrders(tx, 'orderRefunded', orders);

/** Answers as `notifyOrdersFailed` does. `cents` is what is still to pay. */
export const notifyOrdersUnpaid = (tx: Context, orders: OrderNotice[]): Promise<Set<string>> =>
  aboutOrders(tx, 'orderUnpaid', orders);

export const notifyPaymentsReversed = async (tx: Context, orders: OrderNotice[]): Promise<void> =>
  void (await aboutOrders(tx, 'paymentReversed', orders));

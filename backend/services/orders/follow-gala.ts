import { openStatuses } from '@csm/contract/rules/order-money';
import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context';
import { outsideJournal } from '../../database/journal';
import { rowsLike } from '../../database/rows';
import type { FollowUp, GalaRow } from '../../database/tables/galas';
import type { OrderRow } from '../../database/tables/orders';
import { queueMail } from '../../mail/queue-mail';
import { lockAllButStock } from '../galas/stock';
import { inSlice, sliceSize } from '../slices';
import { catchUpOrders, type OrderRef } from './open-ledger';

/** A request must answer before the app gives up on it, and a sweep must let the server stop. */
const TURN_MS = 5000;

/** Whether the order was open when the gala changed. One that was touched since has been cancelled ahead of its slice. */
function wasOpen(order: 'slice' | 'later', { change, at }: FollowUp): RawBuilder<boolean> {
  const open = sql<boolean>`${sql.id(order, 'status')} = any(${openStatuses})`;
  const step = JSON.stringify([{ step: 'cancelled', at }]);
  return change === 'cancelled' ? sql`(${open} or ${sql.id(order, 'history')} @> ${step}::jsonb)` : open;
}

type Listed = OrderRef & Pick<OrderRow, 'status'> & { latestOfBuyer: boolean };

/** Newest first. A buyer hears of a gala's change once, with their latest open order, and a confirmed one if any. */
async function nextOrders(tx: Context, eventId: string, followUp: FollowUp): Promise<Listed[]> {
  const { at, lastOrderId: last } = followUp;
  const beyondLast = sql`(created_at, id) < ((select created_at from orders where id = ${last}), ${last})`;
  // `offset 0` keeps the look-up on the index of addresses, whatever the statistics say of this gala.
  const { rows } = await sql<Listed>`
    select id, event_id, status, case when buyer_email <> '' and ${wasOpen('slice', followUp)} then not exists (
      select from (select * from orders where buyer_email = slice.buyer_email offset 0) later
      where later.event_id = slice.event_id and later.created_at <= ${at} and ${wasOpen('later', followUp)}
        and (not later.needs_confirmation, later.created_at, later.id)
          > (not slice.needs_confirmation, slice.created_at, slice.id)) else false end as latest_of_buyer
    from (select id, event_id, status, buyer_email, needs_confirmation, history, created_at from orders
          where event_id = ${eventId} and ${last ? beyondLast : sql`true`}
          order by created_at desc, id desc limit ${sliceSize(tx)}) slice
    order by created_at desc, id desc`.execute(tx.db);
  return rows;
}

async function saveFollowUp({ db }: Context, eventId: string, followUp: FollowUp | null): Promise<void> {
  await db
    .updateTable('events')
    .set({ followUp: followUp && JSON.stringify(followUp) })
    .where('id', '=', eventId)
    .execute();
}

/** Changes a slice of the gala's orders, mails their buyers and notes how far it got. Says if more may follow. */
async function followUpOneSlice(tx: Context, eventId: string): Promise<boolean> {
  const [gala] = await lockAllButStock(tx, [eventId]);
  if (!gala?.followUp) return false;
  const { followUp, startsAt } = gala;
  const orders = await nextOrders(tx, eventId, followUp);

  const buyers = orders.filter((order) => order.latestOfBuyer).map(({ id }) => ({ orderId: id }));
  if (followUp.change === 'cancelled') await queueMail(tx, 'galaCancelled', buyers);
  if (followUp.change === 'moved') {
    await queueMail(
      tx,
      'galaMoved',
      buyers.map((buyer) => ({ ...buyer, startsAt })),
    );
  }
  await catchUpOrders(
    tx,
    orders.filter(({ status }) => followUp.change === 'cancelled' || status === 'pending'),
  );

  const lastOrderId = orders[sliceSize(tx) - 1]?.id;
  await saveFollowUp(tx, eventId, lastOrderId ? { ...followUp, lastOrderId } : null);
  return lastOrderId !== undefined;
}

/** Call it under the gala's lock. It replaces a follow-up that is under way, and for a small gala it does all. */
export async function startFollowUp(tx: Context, eventId: string, change: FollowUp['change']): Promise<void> {
  const at = tx.clock.now().toISOString();
  await saveFollowUp(tx, eventId, { change, at, by: tx.actorId, lastOrderId: null });
  await followUpOneSlice(tx, eventId);
}

/**
 * Goes on with the follow-ups that are under way, of one gala or of all, for one turn. Call it outside a transaction.
 * The gala's change stands whatever happens here, so a failure is logged and left to the next turn.
 */
export async function continueFollowUps(ctx: Context, eventId?: string): Promise<void> {
  const endsAt = performance.now() + TURN_MS;
  const waiting = await ctx.db
    .selectFrom('events')
    .select('id')
    .where('followUp', 'is not', null)
    .where((eb) => eb.and({ id: eventId }))
    .execute();
  for (let gala = waiting.shift(); gala && performance.now() < endsAt; gala = waiting.shift()) {
    const { id } = gala;
    const more = await outsideJournal(() => inSlice(ctx, (tx) => followUpOneSlice(tx, id))).catch(
      (err: unknown) => ctx.log.error({ err, eventId: id }, 'orders could not follow their gala, will retry'),
    );
    if (more) waiting.push(gala);
  }
}

async function recountDays({ db }: Context, { id, timeZone }: GalaRow): Promise<void> {
  // Converting a time is dear, and in every zone a day starts on a quarter of an hour.
  const { rows: quarters } = await sql<{ quarter: string; tickets: number; revenueCents: number }>`
    select date_bin('15 minutes', minute, 'epoch') as quarter, sum(tickets) as tickets, sum(revenue_cents) as revenue_cents
    from sales_by_minute where event_id = ${id} group by 1`.execute(db);
  const rows = quarters.map(({ quarter, ...takings }) => ({
    ...takings,
    day: dayAtVenue(quarter, timeZone),
  }));
  await db.deleteFrom('salesByDay').where('eventId', '=', id).execute();
  await sql`
    insert into sales_by_day (event_id, day, tickets, revenue_cents)
    select ${id}, day, sum(tickets), sum(revenue_cents) from ${rowsLike('salesByDay', rows)} group by day`.execute(
    db,
  );
}

/** Starts to bring the orders in line with a gala that was just saved, under its lock. */
export async function moveOrdersWith(tx: Context, before: GalaRow, gala: GalaRow): Promise<void> {
  const { id, startsAt, timeZone } = gala;
  const newZone = timeZone !== before.timeZone;
  if (newZone) await recountDays(tx, gala);
  if (startsAt !== before.startsAt) await startFollowUp(tx, id, 'moved');
  // Buyers whom an earlier move has not reached must still hear of it.
  else if (newZone) await startFollowUp(tx, id, before.followUp?.change ?? 'time_zone');
}

import { deadlinesFor } from '@csm/contract/rules/order-deadlines';
import { isOpen, openStatuses } from '@csm/contract/rules/order-money';
import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { rowsLike } from '../../database/rows';
import type { GalaRow } from '../../database/tables/galas';
import { queueMail } from '../../mail/queue-mail';
import { cancelWithGala } from './cancel-orders';
import { amend } from './ledger';
import { changeOrders, isPending } from './open-ledger';
import { ordersOfGala } from './read-orders';

/** The latest open order of each address, since a buyer hears of a gala's change once. */
const oneOrderPerBuyer = (tx: Context, eventId: string): Promise<{ orderId: string }[]> =>
  tx.db
    .selectFrom('orders')
    .distinctOn('buyerEmail')
    .select('id as orderId')
    .where('eventId', '=', eventId)
    .where('status', 'in', openStatuses)
    .where('buyerEmail', '!=', '')
    .orderBy('buyerEmail')
    .orderBy('createdAt', 'desc')
    .execute();

/** Call it under the gala's lock. */
export async function cancelOrdersOf(tx: Context, eventId: string): Promise<void> {
  await queueMail(tx, 'galaCancelled', await oneOrderPerBuyer(tx, eventId));
  await changeOrders(tx, await ordersOfGala(tx, eventId, openStatuses), isOpen, cancelWithGala);
}

async function recountDays({ db }: Context, { id, timeZone }: GalaRow): Promise<void> {
  const minutes = await db.selectFrom('salesByMinute').selectAll().where('eventId', '=', id).execute();
  const rows = minutes.map((row) => ({ ...row, day: dayAtVenue(row.minute, timeZone) }));
  await db.deleteFrom('salesByDay').where('eventId', '=', id).execute();
  await sql`
    insert into sales_by_day (event_id, day, tickets, revenue_cents)
    select event_id, day, sum(tickets), sum(revenue_cents) from ${rowsLike('salesByDay', rows)}
    group by event_id, day`.execute(db);
}

/** Brings the orders in line with a gala that was just saved, under its lock. */
export async function moveOrdersWith(tx: Context, before: GalaRow, gala: GalaRow): Promise<void> {
  const { id, startsAt, timeZone } = gala;
  if (timeZone !== before.timeZone) await recountDays(tx, gala);
  if (timeZone === before.timeZone && startsAt === before.startsAt) return;

  await changeOrders(tx, await ordersOfGala(tx, id, ['pending']), isPending, (ledger, order) =>
    amend(ledger, order, deadlinesFor(order.createdAt, gala)),
  );
  if (startsAt === before.startsAt) return;
  const buyers = await oneOrderPerBuyer(tx, id);
  await queueMail(
    tx,
    'galaMoved',
    buyers.map((buyer) => ({ ...buyer, startsAt })),
  );
}

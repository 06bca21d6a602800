import { sql } from 'kysely';

import type { Context } from '../../context';
import { lockAllButStock } from '../galas/stock';

/** Guest orders are an account's through its confirmed address. Before it gives that up, they are tied to it for good. */
export async function claimGuestOrders(tx: Context, userId: string, email: string): Promise<void> {
  const galas = await tx.db
    .selectFrom('orders')
    .select('eventId')
    .distinct()
    .where('buyerEmail', '=', email)
    .where('userId', 'is', null)
    .execute();
  if (galas.length === 0) return;
  await lockAllButStock(
    tx,
    galas.map(({ eventId }) => eventId),
  );
  await sql`
    with claimed as (update orders set user_id = ${userId} where buyer_email = ${email} and user_id is null returning id)
    insert into claimed_orders select id from claimed on conflict do nothing`.execute(tx.db);
}

/** For an order whose address was wrong: the account behind that address never bought it. */
export async function releaseClaim(tx: Context, orderId: string): Promise<void> {
  await sql`
    with released as (delete from claimed_orders where order_id = ${orderId} returning order_id)
    update orders set user_id = null where id in (select order_id from released)`.execute(tx.db);
}

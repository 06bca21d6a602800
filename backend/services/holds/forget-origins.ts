import { lastFinishedStart } from '@csm/contract/rules/gala-phase';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { amend } from '../orders/ledger';
import { changeOrders } from '../orders/open-ledger';

/** A free order counts against its network and mailbox for as long as it stands, but a finished gala needs no limit. */
export async function forgetOrigins(ctx: Context): Promise<void> {
  const spent = await ctx.db
    .selectFrom('orders')
    .innerJoin('events', 'events.id', 'orders.eventId')
    .select(['orders.id', 'eventId'])
    .where(sql<boolean>`network is not null and not needs_confirmation`)
    .where('startsAt', '<=', lastFinishedStart(ctx.clock.now()))
    .execute();
  await changeOrders(
    ctx,
    spent,
    (order) => order.status === 'paid' && order.network !== null,
    (ledger, order) => amend(ledger, order, { network: null, mailbox: null }),
  );
}

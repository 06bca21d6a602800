import type { FailureReason } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import { moveOrder, type Ledger } from './ledger';
import { changeOrders, isPending } from './open-ledger';

export function fail(ledger: Ledger, order: OrderRow, reason: FailureReason): void {
  const failureReason = order.needsConfirmation ? 'unconfirmed' : reason;
  moveOrder(ledger, order, 'fail', { failureReason }, { step: failureReason });
  ledger.news.failed.push(order);
}

export async function expireOrders(ctx: Context): Promise<void> {
  const now = ctx.clock.now().toISOString();
  const overdue = await ctx.db
    .selectFrom('orders')
    .select(['id', 'eventId'])
    .where('status', '=', sql.lit('pending' as const))
    .where('expiresAt', '<=', now)
    .execute();
  await changeOrders(
    ctx,
    overdue,
    (order) => isPending(order) && order.expiresAt <= now,
    (ledger, order) => fail(ledger, order, 'expired'),
  );
}

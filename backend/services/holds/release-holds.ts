import { isPast } from '@csm/contract/rules/gala-phase';
import { inHand } from '@csm/contract/rules/order-money';
import type { OriginCancellation } from '@csm/contract/schemas/holds';
import type { BulkOutcome } from '@csm/contract/schemas/orders';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import type { OrderRow } from '../../database/tables/sales';
import { conflict } from '../../support/refusal';
import { cancelInBulk } from '../orders/cancel-orders';
import { fail } from '../orders/fail-orders';
import type { Ledger } from '../orders/ledger';
import { changeOrders, isPending, type OrderRef } from '../orders/open-ledger';
import { ordersOfGala } from '../orders/read-orders';
import { networkBehind } from './origins';

/** An order with money on it is spared, since its buyer is plainly real. */
const isUnpaid = (order: OrderRow): boolean =>
  isPending(order) && order.channel === 'online' && inHand(order) === 0;

const isFree = (order: OrderRow): boolean => order.status === 'paid' && order.totalCents === 0;

async function release(
  ctx: Context,
  refs: OrderRef[],
  wanted: (order: OrderRow) => boolean,
  change: (ledger: Ledger, order: OrderRow) => void,
): Promise<BulkOutcome> {
  const changed = await changeOrders(ctx, refs, wanted, change);
  return { changed, skipped: refs.length - changed };
}

export const cancelAllUnpaid = async (ctx: Context, eventId: string): Promise<BulkOutcome> =>
  release(ctx, await ordersOfGala(ctx, eventId, ['pending']), isUnpaid, cancelInBulk);

/** Cancels the unpaid and free orders from one network. */
export async function cancelOrigin(
  ctx: Context,
  eventId: string,
  origin: string,
  { placedUntil = ctx.clock.now().toISOString() }: OriginCancellation,
): Promise<BulkOutcome> {
  const network = await networkBehind(ctx, eventId, origin);
  if (network === undefined) return { changed: 0, skipped: 0 };
  const refs = await ctx.db
    .selectFrom('orders')
    .select(['id', 'eventId'])
    .where('eventId', '=', eventId)
    .where('network', '=', network)
    .where('createdAt', '<=', placedUntil)
    .execute();
  return release(ctx, refs, (order) => isUnpaid(order) || isFree(order), cancelInBulk);
}

/** After the start no order can be cancelled, but the box office can sell the seats of those who did not come. */
export async function expireUnpaid(ctx: Context, gala: GalaRow): Promise<BulkOutcome> {
  if (!isPast(gala, ctx.clock.now())) throw conflict('expire_too_early');
  return release(ctx, await ordersOfGala(ctx, gala.id, ['pending']), isUnpaid, (ledger, order) =>
    fail(ledger, order, 'expired'),
  );
}

import { randomUUID } from 'node:crypto';

import { isPast } from '@csm/contract/rules/gala-phase';
import { inHand } from '@csm/contract/rules/order-money';
import type { OriginCancellation } from '@csm/contract/schemas/holds';
import type { BulkOutcome } from '@csm/contract/schemas/orders';
import { subSeconds } from 'date-fns/subSeconds';

import { inTransaction, type Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import type { OrderRow, ReleaseRow } from '../../database/tables/orders';
import { conflict, Refusal } from '../../support/refusal';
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

const KINDS: Record<
  ReleaseRow['kind'],
  { wanted: (order: OrderRow) => boolean; change: (ledger: Ledger, order: OrderRow) => void }
> = {
  cancel_unpaid: { wanted: isUnpaid, change: cancelInBulk },
  cancel_origin: { wanted: (order) => isUnpaid(order) || isFree(order), change: cancelInBulk },
  expire_unpaid: { wanted: isUnpaid, change: (ledger, order) => fail(ledger, order, 'expired') },
};

/** By then its request is most likely dead. If it is not, the two only share the work. */
const RESUME_AFTER_SECONDS = 60;

/** A refusal ends a release, whereas a failure leaves it to be resumed. */
async function carryOut(ctx: Context, { id, eventId, kind, orderIds }: ReleaseRow): Promise<number> {
  const { wanted, change } = KINDS[kind];
  const refs = orderIds.map((orderId) => ({ id: orderId, eventId }));
  const forget = (): Promise<unknown> => ctx.db.deleteFrom('releases').where('id', '=', id).execute();
  const changed = await changeOrders(ctx, refs, wanted, change).catch(async (error: unknown) => {
    if (error instanceof Refusal) await forget();
    throw error;
  });
  await forget();
  return changed;
}

/** Notes the orders first, so that a release that is cut short is finished, and never reaches a newer order. */
async function release(
  ctx: Context,
  eventId: string,
  refs: OrderRef[],
  kind: ReleaseRow['kind'],
): Promise<BulkOutcome> {
  const orderIds = refs.map((ref) => ref.id);
  const row = await inTransaction(ctx, ({ db, clock }) =>
    db
      .insertInto('releases')
      .values({ id: randomUUID(), eventId, kind, orderIds, createdAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  const changed = await carryOut(ctx, row);
  return { changed, skipped: row.orderIds.length - changed };
}

export async function resumeReleases(ctx: Context): Promise<void> {
  const abandoned = await ctx.db
    .selectFrom('releases')
    .selectAll()
    .where('createdAt', '<', subSeconds(ctx.clock.now(), RESUME_AFTER_SECONDS).toISOString())
    .execute();
  for (const row of abandoned) {
    await carryOut(ctx, row).catch((err: unknown) =>
      ctx.log.error({ err, eventId: row.eventId }, 'seats could not be released'),
    );
  }
}

export const cancelAllUnpaid = async (ctx: Context, eventId: string): Promise<BulkOutcome> =>
  release(ctx, eventId, await ordersOfGala(ctx, eventId, ['pending']), 'cancel_unpaid');

/** Cancels the unpaid and free orders from one network. */
export async function cancelOrigin(
  ctx: Context,
  eventId: string,
  origin: string,
  { placedUntil = ctx.clock.now().toISOString() }: OriginCancellation,
): Promise<BulkOutcome> {
  const network = await networkBehind(ctx, eventId, origin);
  if (network === undefined) return release(ctx, eventId, [], 'cancel_origin');
  const refs = await ctx.db
    .selectFrom('orders')
    .select(['id', 'eventId'])
    .where('eventId', '=', eventId)
    .where('network', '=', network)
    .where('createdAt', '<=', placedUntil)
    .execute();
  return release(ctx, eventId, refs, 'cancel_origin');
}

/** After the start no order can be cancelled, but the box office can sell the seats of those who did not come. */
export async function expireUnpaid(ctx: Context, gala: GalaRow): Promise<BulkOutcome> {
  if (!isPast(gala, ctx.clock.now())) throw conflict('expire_too_early');
  return release(ctx, gala.id, await ordersOfGala(ctx, gala.id, ['pending']), 'expire_unpaid');
}

import { lastFinishedStart } from '@csm/contract/rules/gala-phase';
import { openStatuses } from '@csm/contract/rules/order-money';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { conflict } from '../../support/refusal';

/** A promoter cannot leave while buyers count on a gala or on money back. Call it under the lock of their galas. */
export async function mustHaveSettledSales({ db, clock }: Context, promoterId: string): Promise<void> {
  const orders = db
    .selectFrom('orders')
    .select('orders.id')
    .where('orders.promoterId', '=', promoterId)
    .limit(1);
  const paid = await orders
    .innerJoin('events', 'events.id', 'orders.eventId')
    .select('events.name')
    .where('startsAt', '>', lastFinishedStart(clock.now()))
    .where('orders.status', 'in', openStatuses)
    .where((eb) => eb('paidAt', 'is not', null).or('receivedCents', '>', 0))
    .executeTakeFirst();
  if (paid) throw conflict('has_paid_orders', { values: { gala: paid.name } });
  if (await orders.where('owedCents', '>', sql.lit(0)).executeTakeFirst()) throw conflict('owes_refunds');
}

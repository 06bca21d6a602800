import { isPast } from '@csm/contract/rules/gala-phase';

import type { Context } from '../../context';
import type { Actor } from '../../policies/actor';
import { promoterOf } from '../../policies/promoters';
import { callOffGala } from '../galas/cancel-gala';
import { lockGalas } from '../galas/stock';
import { mustHaveSettledSales } from '../orders/settled-sales';
import { clearPayoutDetails } from './clear-payout-details';

/** Before an account is deleted. Its coming galas are cancelled, since nobody would be left to run them. */
export async function retirePromoter(tx: Context, actor: Actor): Promise<void> {
  const promoter = await promoterOf(tx, actor);
  if (!promoter) return;
  const own = await tx.db.selectFrom('events').select('id').where('promoterId', '=', promoter.id).execute();
  const galas = await lockGalas(
    tx,
    own.map(({ id }) => id),
  );
  await mustHaveSettledSales(tx, promoter.id);
  for (const gala of galas) {
    if (gala.status === 'published' && !isPast(gala, tx.clock.now())) await callOffGala(tx, gala);
  }
  await clearPayoutDetails(tx, actor.id);
}

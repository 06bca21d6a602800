import type { Gala } from '@csm/contract/schemas/galas';

import { inTransaction, type Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import { continueFollowUps } from '../orders/follow-gala';
import { readGala } from './read-galas';
import { lockGala } from './stock';

/** Commits `change` under the gala's lock, and gives the orders a turn to follow before it answers. */
export async function changeGala(
  ctx: Context,
  eventId: string,
  change: (tx: Context, before: GalaRow) => Promise<GalaRow>,
): Promise<Gala> {
  const gala = await inTransaction(ctx, async (tx) => change(tx, await lockGala(tx, eventId)));
  await continueFollowUps(ctx, eventId);
  return readGala(ctx, gala);
}

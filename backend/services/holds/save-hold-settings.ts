import type { GalaHolds, HoldSettings } from '@csm/contract/schemas/holds';

import { inTransaction, type Context } from '../../context';
import { lockGala } from '../galas/stock';
import { readHolds } from './read-holds';

/** Orders that were already placed stay as they are. */
export async function saveHoldSettings(
  ctx: Context,
  eventId: string,
  { confirmByMail }: HoldSettings,
): Promise<GalaHolds> {
  const gala = await inTransaction(ctx, async (tx) => {
    const before = await lockGala(tx, eventId);
    await tx.db.updateTable('events').set({ confirmByMail }).where('id', '=', eventId).execute();
    return { ...before, confirmByMail };
  });
  return readHolds(ctx, gala);
}

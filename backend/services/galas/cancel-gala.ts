import { statusAt } from '@csm/contract/rules/gala-phase';
import type { Gala } from '@csm/contract/schemas/galas';

import { inTransaction, type Context } from '../../context';
import { conflict } from '../../support/refusal';
import { clearBoard } from '../board/cancel-bouts';
import { cancelOrdersOf } from '../orders/follow-gala';
import { readGala } from './read-galas';
import { figuresChanged, lockGala } from './stock';

/** Cancelling twice changes nothing, so nobody is told twice. */
export const cancelGala = (ctx: Context, eventId: string): Promise<Gala> =>
  inTransaction(ctx, async (tx) => {
    const before = await lockGala(tx, eventId);
    if (before.status === 'cancelled') return readGala(tx, before);
    if (statusAt(before, tx.clock.now()) === 'finished') throw conflict('gala_finished');

    const gala = await tx.db
      .updateTable('events')
      .set({ status: 'cancelled', ticketsOnSale: false, version: before.version + 1 })
      .where('id', '=', eventId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await cancelOrdersOf(tx, eventId);
    await clearBoard(tx, eventId);
    await figuresChanged(tx, [eventId]);
    return readGala(tx, gala);
  });

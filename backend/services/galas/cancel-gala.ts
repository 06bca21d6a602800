import { statusAt } from '@csm/contract/rules/gala-phase';
import type { Seen } from '@csm/contract/schemas/common';
import type { Gala } from '@csm/contract/schemas/galas';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import { conflict } from '../../support/refusal';
import { mustBeAsSeen } from '../../support/versions';
import { clearBoard } from '../board/cancel-bouts';
import { startFollowUp } from '../orders/follow-gala';
import { changeGala } from './change-gala';
import { figuresChanged } from './stock';

/** Closes a locked gala for good. Its orders follow in slices. Doing it twice changes nothing, so nobody is told twice. */
export async function callOffGala(tx: Context, before: GalaRow): Promise<GalaRow> {
  if (before.status === 'cancelled') return before;
  if (statusAt(before, tx.clock.now()) === 'finished') throw conflict('gala_finished');

  const gala = await tx.db
    .updateTable('events')
    .set({ status: 'cancelled', ticketsOnSale: false, version: before.version + 1 })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await startFollowUp(tx, gala.id, 'cancelled');
  await clearBoard(tx, gala.id);
  await figuresChanged(tx, [gala.id]);
  return gala;
}

export const cancelGala = (ctx: Context, eventId: string, seen: Seen = {}): Promise<Gala> =>
  changeGala(ctx, eventId, (tx, before) => {
    mustBeAsSeen(before, seen);
    return callOffGala(tx, before);
  });

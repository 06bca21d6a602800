import type { BoxChange, BoxesSnapshot } from '@csm/contract/schemas/boxes';

import { inTransaction, type Context } from '../../context';
import { notFound, conflict } from '../../support/refusal';
import { ticketTypesOf } from '../galas/read-galas';
import { mustFitTakenSeats } from '../galas/save-ticket-types';
import { figuresChanged, lockGala } from '../galas/stock';
import { readBoxes } from './read-boxes';

/** Counts as a save of the gala, so that an edit page that was opened earlier cannot undo it. */
export const changeBox = (
  ctx: Context,
  eventId: string,
  ticketTypeId: string,
  change: BoxChange,
): Promise<BoxesSnapshot> =>
  inTransaction(ctx, async (tx) => {
    const gala = await lockGala(tx, eventId);
    if (gala.status === 'cancelled') throw conflict('gala_cancelled');
    const type = (await ticketTypesOf(tx, eventId)).find(({ id }) => id === ticketTypeId);
    if (!type) throw notFound();

    const { paused = type.paused, capacity = type.capacity } = change;
    if (paused !== type.paused || capacity !== type.capacity) {
      mustFitTakenSeats(type, capacity, 'capacity');
      await tx.db.updateTable('ticketTypes').set({ paused, capacity }).where('id', '=', type.id).execute();
      await tx.db
        .updateTable('events')
        .set({ version: gala.version + 1 })
        .where('id', '=', eventId)
        .execute();
      await figuresChanged(tx, [eventId]);
    }
    return readBoxes(tx, eventId);
  });

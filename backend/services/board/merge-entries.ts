import { statusAt } from '@csm/contract/rules/gala-phase';
import { isOpen, openStates } from '@csm/contract/rules/registration-states';

import type { Context } from '../../context';
import type { RegistrationRow } from '../../database/tables/board';
import { cancelBouts } from './cancel-bouts';
import { lockFighters } from './lock-fighters';
import { moveRegistrations } from './move-registrations';

const progressOf = ({ state }: RegistrationRow): number => openStates.findIndex((open) => open === state);

/**
 * Gives one profile the registrations of another of the same person. Where both are on a gala's board, the entry that
 * got further stays, or else the older. The other is cancelled with its bout, unless that gala is over.
 */
export async function mergeEntries(tx: Context, fromId: string, toId: string): Promise<void> {
  const { galas, entries } = await lockFighters(tx, [fromId, toId]);
  for (const gala of galas) {
    const [, second] = entries
      .filter(({ eventId, state, duplicate }) => eventId === gala.id && isOpen(state) && !duplicate)
      .sort((one, other) => progressOf(other) - progressOf(one));
    if (!second) continue;
    if (statusAt(gala, tx.clock.now()) === 'finished')
      await tx.db.updateTable('registrations').set({ duplicate: true }).where('id', '=', second.id).execute();
    else if (second.matchId) await cancelBouts(tx, [second.matchId]);
    else await moveRegistrations(tx, [second.id], 'cancel');
  }
  await tx.db.updateTable('registrations').set({ fighterId: toId }).where('fighterId', '=', fromId).execute();
}

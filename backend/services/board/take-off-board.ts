import { statusAt } from '@csm/contract/rules/gala-phase';
import type { Seen } from '@csm/contract/schemas/common';

import { inTransaction, type Context } from '../../context';
import type { RegistrationRow } from '../../database/tables/board';
import { mustBeAsSeen } from '../../support/versions';
import { cancelBouts } from './cancel-bouts';
import { lockBoard } from './gala-guards';
import { lockFighters } from './lock-fighters';
import { moveRegistrations, mustAllow, registrationRow } from './move-registrations';

/** By the gym. A proposed bout falls with it. */
export const withdrawEntry = (
  ctx: Context,
  { id, eventId, gymId }: RegistrationRow,
  seen: Seen = {},
): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await lockBoard(tx, eventId);
    const entry = await registrationRow(tx, { id, gymId });
    mustAllow(entry, 'withdraw');
    mustBeAsSeen(entry, seen);
    await cancelBouts(tx, entry.matchId ? [entry.matchId] : [], [id]);
  });

/** By the board. A proposed or confirmed bout falls with it. */
export const removeEntry = (
  ctx: Context,
  { id, eventId, gymId }: RegistrationRow,
  seen: Seen = {},
): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await lockBoard(tx, eventId);
    const entry = await registrationRow(tx, { id, gymId });
    mustAllow(entry, 'cancel');
    mustBeAsSeen(entry, seen);
    await (entry.matchId ? cancelBouts(tx, [entry.matchId]) : moveRegistrations(tx, [id], 'cancel'));
  });

/**
 * Call it before a fighter's profile is deleted. At galas still to finish, their entries are withdrawn and their
 * bouts cancelled, also confirmed ones. Earlier bouts stay in the opponent's list, without the name. Answers their
 * songs, to discard after the commit.
 */
export async function withdrawFighter(tx: Context, fighterId: string): Promise<string[]> {
  const { galas, entries } = await lockFighters(tx, [fighterId]);
  const coming = galas.filter((gala) => statusAt(gala, tx.clock.now()) === 'published').map(({ id }) => id);
  const open = entries.filter(({ eventId }) => coming.includes(eventId));
  await cancelBouts(
    tx,
    open.flatMap(({ matchId }) => matchId ?? []),
    open.filter(({ state }) => state !== 'confirmed').map(({ id }) => id),
  );
  await tx.db.updateTable('registrations').set({ song: null }).where('fighterId', '=', fighterId).execute();
  return entries.flatMap(({ song }) => song ?? []);
}

import type { Seen } from '@csm/contract/schemas/common';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import type { MatchRow } from '../../database/tables/board';
import { notifyBoutsCancelled } from '../../notifications/bouts';
import { mustBeAsSeen } from '../../support/versions';
import { lockBoard } from './gala-guards';
import { moveRegistrations } from './move-registrations';
import { cornerIds, matchRow } from './read-matches';

const enteredAs = (corner: 'redRegId' | 'blueRegId') => sql<string>`(
  select jsonb_build_object('category', category, 'class', class, 'weightKg', weight_tenths / 10.0, 'state', state)
  from registrations where id = ${sql.ref(corner)})`;

/**
 * Calls off those bouts that are still on, and cancels the registrations in them, except for those whose withdrawal
 * is the cause. The caller holds the galas' locks.
 */
export async function cancelBouts(tx: Context, matchIds: string[], withdrawn: string[] = []): Promise<void> {
  const bouts = await tx.db
    .updateTable('matches')
    .set({ status: 'cancelled', liveId: null })
    .where('id', '=', sql<string>`any(${matchIds})`)
    .where('status', '<>', 'cancelled')
    .returning(['id', 'redRegId', 'blueRegId'])
    .execute();
  const others = bouts.flatMap(cornerIds).filter((id) => !withdrawn.includes(id));
  await moveRegistrations(tx, others, 'cancel');
  await moveRegistrations(tx, withdrawn, 'withdraw');
  const boutIds = bouts.map(({ id }) => id);
  await tx.db
    .updateTable('matches')
    .set({ redAsCancelled: enteredAs('redRegId'), blueAsCancelled: enteredAs('blueRegId') })
    .where('id', '=', sql<string>`any(${boutIds})`)
    .execute();
  await notifyBoutsCancelled(tx, boutIds);
}

/** Cancelling twice changes nothing, so nobody is told twice. */
export const cancelMatch = (ctx: Context, { id, eventId }: MatchRow, seen: Seen = {}): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await lockBoard(tx, eventId);
    mustBeAsSeen(await matchRow(tx, id), seen);
    await cancelBouts(tx, [id]);
  });

/** For a gala that is being cancelled, under its lock. */
export async function clearBoard(tx: Context, eventId: string): Promise<void> {
  const entries = await tx.db
    .selectFrom('registrations')
    .select(['id', 'matchId'])
    .where('eventId', '=', eventId)
    .execute();
  await cancelBouts(
    tx,
    entries.flatMap(({ matchId }) => matchId ?? []),
  );
  await moveRegistrations(
    tx,
    entries.map(({ id }) => id),
    'cancel',
  );
}

import { mayMove, registrationMoves, type RegistrationMove } from '@csm/contract/rules/registration-states';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { RegistrationRow } from '../../database/tables/board';
import { notFound, conflict } from '../../support/refusal';

/** Read it under the gala's lock: what a policy loaded before may have changed since. */
export const registrationRow = (
  tx: Context,
  seen: { id: string; gymId?: string },
): Promise<RegistrationRow> =>
  tx.db
    .selectFrom('registrations')
    .selectAll()
    .where((eb) => eb.and(seen))
    .executeTakeFirstOrThrow(notFound);

export function mustAllow({ state }: Pick<RegistrationRow, 'state'>, move: RegistrationMove): void {
  if (!mayMove(state, move)) throw conflict(`entry_${state}`);
}

/** The only writer of a state: moves those that the table allows to move, and appends to their history. */
export async function moveRegistrations(
  tx: Context,
  ids: string[],
  move: RegistrationMove,
  matchId: string | null = null,
): Promise<void> {
  const { from, to: state } = registrationMoves[move];
  const step = JSON.stringify([{ state, at: tx.clock.now() }]);
  await tx.db
    .updateTable('registrations')
    .set({ state, matchId, history: sql`history || ${step}::jsonb` })
    .where('id', '=', sql<string>`any(${ids})`)
    .where('state', 'in', from)
    .execute();
}

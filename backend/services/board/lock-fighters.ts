import type { Context } from '../../context';
import type { RegistrationRow } from '../../database/tables/board';
import type { GalaRow } from '../../database/tables/galas';
import { lockGalas } from '../galas/stock';

/** Locks these fighters and the galas that they are entered for. Answers their registrations, oldest first. */
export async function lockFighters(
  tx: Context,
  fighterIds: string[],
): Promise<{ galas: GalaRow[]; entries: RegistrationRow[] }> {
  const entries = tx.db
    .selectFrom('registrations')
    .selectAll()
    .where('fighterId', 'in', fighterIds)
    .orderBy('createdAt');
  const lockEnteredGalas = async () =>
    lockGalas(
      tx,
      (await entries.execute()).map(({ eventId }) => eventId),
    );
  // Galas come before the fighter, as in an entry. The fighter's lock then keeps new entries out, and the second round
  // finds one that came in between.
  await lockEnteredGalas();
  await tx.db
    .selectFrom('fighters')
    .select('id')
    .where('id', 'in', fighterIds)
    .orderBy('id')
    .forUpdate()
    .execute();
  const galas = await lockEnteredGalas();
  return { galas, entries: await entries.execute() };
}

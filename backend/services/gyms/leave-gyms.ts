import { sql } from 'kysely';

import type { Context } from '../../context';
import { managedGymIds } from '../../policies/gyms';
import { conflict } from '../../support/refusal';

/**
 * Before an account is deleted or gives up the role. A gym that it runs alone must have no fighters, and is closed unless
 * entries or orders refer to it. A deletion calls it after the account's own fighter profile is gone.
 */
export async function leaveGyms(tx: Context, userId: string): Promise<void> {
  const gymIds = await managedGymIds(tx, { id: userId });
  // Locked first, so that two managers who leave together cannot each count on the other.
  await tx.db
    .selectFrom('gyms')
    .select('id')
    .where(sql<boolean>`id = any(${gymIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const { rows: alone } = await sql<{ id: string; name: string; hasFighters: boolean }>`
    select id, name, exists (select from gym_members where gym_id = gyms.id and state = 'active') as has_fighters
    from gyms
    where id = any(${gymIds}) and not exists (
      select from memberships where gym_id = gyms.id and state = 'accepted' and user_id <> ${userId})`.execute(
    tx.db,
  );
  const needed = alone.find(({ hasFighters }) => hasFighters);
  if (needed) throw conflict('gym_needs_manager', { values: { gym: needed.name } });

  const closing = alone.map(({ id }) => id);
  await sql`delete from gym_members where gym_id = any(${closing})`.execute(tx.db);
  await sql`delete from gyms where id = any(${closing})
            and not exists (select from registrations where gym_id = gyms.id)
            and not exists (select from orders where gym_id = gyms.id)`.execute(tx.db);
}

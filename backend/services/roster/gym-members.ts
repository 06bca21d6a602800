import type { MemberState } from '@csm/contract/schemas/codes';
import type { Membership } from '@csm/contract/schemas/roster';

import type { Context } from '../../context';

export const gymMemberOf = (ctx: Context, fighterId: string): Promise<Membership | undefined> =>
  ctx.db
    .selectFrom('gymMembers')
    .selectAll()
    .where('fighterId', '=', fighterId)
    .where('state', '<>', 'removed')
    .executeTakeFirst();

export async function leaveRoster(tx: Context, fighterId: string): Promise<void> {
  await tx.db
    .updateTable('gymMembers')
    .set({ state: 'removed' })
    .where('fighterId', '=', fighterId)
    .execute();
}

/** A fighter has one gym, so this ends their place at any other. */
export async function putOnRoster(
  tx: Context,
  gymId: string,
  fighterId: string,
  state: MemberState,
): Promise<Membership> {
  await leaveRoster(tx, fighterId);
  const joinedAt = tx.clock.now();
  return tx.db
    .insertInto('gymMembers')
    .values({ gymId, fighterId, state, joinedAt })
    .onConflict((known) => known.columns(['gymId', 'fighterId']).doUpdateSet({ state, joinedAt }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

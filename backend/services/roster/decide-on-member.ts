import type { MemberState } from '@csm/contract/schemas/codes';
import type { Seen } from '@csm/contract/schemas/common';
import type { Membership } from '@csm/contract/schemas/roster';

import { inTransaction, type Context } from '../../context';
import { notifyJoinConfirmed } from '../../notifications/roster';
import { notFound, conflict } from '../../support/refusal';
import { mustBeAsSeen } from '../../support/versions';

const decisions = {
  confirm: { from: 'pending', to: 'active' },
  reject: { from: 'pending', to: 'removed' },
  remove: { from: 'active', to: 'removed' },
} satisfies Record<string, { from: MemberState; to: MemberState }>;

/** The gym's side of the roster. A decision that was already taken changes nothing and tells nobody. */
export const decideOnMember = (
  ctx: Context,
  gymId: string,
  fighterId: string,
  decision: keyof typeof decisions,
  seen: Seen = {},
): Promise<Membership> =>
  inTransaction(ctx, async (tx) => {
    const { from, to } = decisions[decision];
    const key = { gymId, fighterId };
    // The fighter comes before their place on the roster, as in a save of their profile.
    const fighter = await tx.db
      .selectFrom('fighters')
      .select('version')
      .where('id', '=', fighterId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const member = await tx.db
      .selectFrom('gymMembers')
      .selectAll()
      .where((eb) => eb.and(key))
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    mustBeAsSeen(fighter, seen);
    if (member.state === to) return member;
    if (member.state !== from) throw conflict('roster_changed');

    const joinedAt = to === 'active' ? tx.clock.now().toISOString() : member.joinedAt;
    await tx.db
      .updateTable('gymMembers')
      .set({ state: to, joinedAt })
      .where((eb) => eb.and(key))
      .execute();
    if (to === 'active') await notifyJoinConfirmed(tx, gymId, fighterId);
    return { ...key, state: to, joinedAt };
  });

import type { Membership, Team } from '@csm/contract/schemas/invitations';

import { inTransaction, type Context } from '../../context';
import { queueMail } from '../../mail/queue-mail';
import { mustBeVerified } from '../../policies/accounts';
import type { Actor } from '../../policies/actor';
import { conflict } from '../../support/refusal';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { activeMemberships, lockTeam, membershipTables, mustTakeMembers } from './memberships';

async function addMembership(tx: Context, { role, placeId }: Team, inviteEmail: string): Promise<Membership> {
  const { table, column } = membershipTables[role];
  const membership = await tx.db
    .insertInto(table)
    .values({ [column]: placeId, inviteEmail, state: 'invited', createdAt: tx.clock.now() })
    .returning(['id', 'userId', 'inviteEmail', 'state', 'createdAt'])
    .executeTakeFirstOrThrow();
  return { ...membership, displayName: null };
}

/** Inviting an address again sends another mail for the same membership. */
export const invite = (ctx: Context, actor: Actor, team: Team, email: string): Promise<Membership> =>
  inTransaction(ctx, async (tx) => {
    mustBeVerified(actor);
    await lockTeam(tx, team);
    await mustTakeMembers(tx, team);
    const held = await tx.db
      .selectFrom(activeMemberships(tx, team).as('live'))
      .selectAll()
      .where('inviteEmail', '=', email)
      .orderBy('state')
      .executeTakeFirst();
    if (held?.state === 'accepted') throw conflict('already_seated', { field: 'email' });
    await enforceRateLimit(tx, {
      key: `invitations ${actor.id}`,
      limit: 20,
      perSeconds: 86_400,
      code: 'too_many_invitations',
    });

    const membership = held ?? (await addMembership(tx, team, email));
    await queueMail(tx, 'invitation', [
      { role: team.role, membershipId: membership.id, sender: actor.email, language: actor.language },
    ]);
    return membership;
  });

import { memberKinds, type InvitedRole } from '@csm/contract/rules/permissions';
import type { Membership } from '@csm/contract/schemas/invitations';

import { inTransaction, type Context } from '../../context';
import { queueMail } from '../../mail/queue-mail';
import { mustBeVerified } from '../../policies/accounts';
import type { Actor } from '../../policies/actor';
import { placeColumns } from '../../policies/members';
import { conflict } from '../../support/refusal';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { activeMemberships, lockTeam, mustTakeMember } from './memberships';

/** Inviting an address again sends another mail for the same membership, which then has the role given last. */
export const invite = (
  ctx: Context,
  actor: Actor,
  placeId: string,
  { email, role }: { email: string; role: InvitedRole },
): Promise<Membership> =>
  inTransaction(ctx, async (tx) => {
    const team = { place: memberKinds[role].place, placeId };
    mustBeVerified(actor);
    await lockTeam(tx, team);
    await mustTakeMember(tx, team, email);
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

    const membership = await tx.db
      .insertInto('memberships')
      .values({
        id: held?.id,
        role,
        [placeColumns[team.place]]: placeId,
        inviteEmail: email,
        state: 'invited',
        createdAt: tx.clock.now(),
      })
      .onConflict((again) => again.column('id').doUpdateSet({ role }))
      .returning(['id', 'role', 'userId', 'inviteEmail', 'state', 'createdAt'])
      .executeTakeFirstOrThrow();
    await queueMail(tx, 'invitation', [
      { membershipId: membership.id, sender: actor.email, language: actor.language },
    ]);
    return { ...membership, displayName: null };
  });

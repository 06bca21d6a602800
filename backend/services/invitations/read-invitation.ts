import type { Invitation } from '@csm/contract/schemas/invitations';
import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { invalid } from '../../support/refusal';
import { digestOf, newSecret } from '../../support/secrets';
import { promoterName } from '../promoters/promoter-name';

const DAYS = 14;

export type OpenInvitation = Invitation & { membershipId: string };

/** Undefined once it has been revoked, or accepted by another account than `readerId`. */
export async function openInvitation(
  ctx: Context,
  membershipId: string,
  readerId: string | null = null,
): Promise<OpenInvitation | undefined> {
  const found = await ctx.db
    .selectFrom('memberships')
    .select([
      'role',
      'inviteEmail',
      sql<boolean>`state = 'accepted'`.as('accepted'),
      sql<string>`coalesce(gym_id, event_id, promoter_id)`.as('placeId'),
      sql<string>`coalesce(
        (select name from gyms where id = memberships.gym_id),
        (select name from events where id = memberships.event_id),
        ${promoterName(sql.ref('memberships.promoterId'))})`.as('placeName'),
    ])
    .where('id', '=', membershipId)
    .where(sql<boolean>`(state = 'invited' or (state = 'accepted' and user_id = ${readerId}))`)
    .executeTakeFirst();
  return found && { ...found, membershipId };
}

export async function issueInvitationToken(ctx: Context, membershipId: string): Promise<string> {
  const token = newSecret();
  await ctx.db
    .insertInto('invitationTokens')
    .values({ digest: digestOf(token), membershipId, expiresAt: addDays(ctx.clock.now(), DAYS) })
    .execute();
  return token;
}

export async function readInvitation(ctx: Context, readerId: string, token: string): Promise<OpenInvitation> {
  const link = await ctx.db
    .selectFrom('invitationTokens')
    .select('membershipId')
    .where('digest', '=', digestOf(token))
    .where('expiresAt', '>', ctx.clock.now().toISOString())
    .executeTakeFirst();
  return (
    (link && (await openInvitation(ctx, link.membershipId, readerId))) ?? Promise.reject(invalid('link_dead'))
  );
}

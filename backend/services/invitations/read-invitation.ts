import type { Invitation, InvitedRole } from '@csm/contract/schemas/invitations';
import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { invalid } from '../../support/refusal';
import { digestOf, newSecret } from '../../support/secrets';
import { membershipsOf, membershipTables } from './memberships';

const DAYS = 14;

export type OpenInvitation = Invitation & { membershipId: string };

/** Undefined once it has been revoked, or accepted by another account than `readerId`. */
export async function openInvitation(
  ctx: Context,
  role: InvitedRole,
  membershipId: string,
  readerId: string | null = null,
): Promise<OpenInvitation | undefined> {
  const { column, places } = membershipTables[role];
  const found = await membershipsOf(ctx, role)
    .select([
      'inviteEmail',
      sql<boolean>`state = 'accepted'`.as('accepted'),
      sql.ref<string>(column).as('placeId'),
      sql<string>`(select name from ${sql.table(places)} where id = ${sql.ref(column)})`.as('placeName'),
    ])
    .where('id', '=', membershipId)
    .where(sql<boolean>`(state = 'invited' or (state = 'accepted' and user_id = ${readerId}))`)
    .executeTakeFirst();
  return found && { ...found, role, membershipId };
}

export async function issueInvitationToken(
  ctx: Context,
  { role, membershipId }: OpenInvitation,
): Promise<string> {
  const token = newSecret();
  await ctx.db
    .insertInto('invitationTokens')
    .values({ digest: digestOf(token), role, membershipId, expiresAt: addDays(ctx.clock.now(), DAYS) })
    .execute();
  return token;
}

export async function readInvitation(ctx: Context, readerId: string, token: string): Promise<OpenInvitation> {
  const link = await ctx.db
    .selectFrom('invitationTokens')
    .select(['role', 'membershipId'])
    .where('digest', '=', digestOf(token))
    .where('expiresAt', '>', ctx.clock.now().toISOString())
    .executeTakeFirst();
  return (
    (link && (await openInvitation(ctx, link.role, link.membershipId, readerId))) ??
    Promise.reject(invalid('link_dead'))
  );
}

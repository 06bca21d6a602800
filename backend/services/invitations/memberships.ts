import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { InvitedRole, Membership, Team } from '@csm/contract/schemas/invitations';
import { sql, type SelectQueryBuilder } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { readPage } from '../../database/paging';
import type { Tables } from '../../database/tables';
import { notFound, conflict } from '../../support/refusal';

/** Where each role's memberships are kept. The two tables differ only in the column that names the gym or the gala. */
export const membershipTables = {
  gym_manager: { table: 'gymManagers', column: 'gymId', places: 'gyms' },
  matchmaker: { table: 'galaMatchmakers', column: 'eventId', places: 'events' },
} as const;

type MembershipQuery = SelectQueryBuilder<
  Tables & { memberships: Tables['gymManagers'] },
  'memberships',
  object
>;

/** Typed as one of the two tables, for the columns that they share. */
export const membershipsOf = (ctx: Context, role: InvitedRole): MembershipQuery =>
  ctx.db.selectFrom(`${membershipTables[role].table as 'gymManagers'} as memberships`);

export const activeMemberships = (
  ctx: Context,
  { role, placeId }: Team,
): SelectQueryBuilder<Tables & { memberships: Tables['gymManagers'] }, 'memberships', Membership> =>
  membershipsOf(ctx, role)
    .select(['memberships.id', 'memberships.userId', 'memberships.state', 'memberships.createdAt'])
    .select([
      // Someone who has moved to another address is listed under that one.
      sql<string>`coalesce((select email from users where id = memberships.user_id), invite_email)`.as(
        'inviteEmail',
      ),
      sql<string | null>`(select nullif(display_name, '') from users where id = memberships.user_id)`.as(
        'displayName',
      ),
    ])
    .where(sql.ref(membershipTables[role].column), '=', placeId)
    .where('memberships.state', '<>', 'revoked');

export async function lockTeam(tx: Context, { role, placeId }: Team): Promise<void> {
  await tx.db
    .selectFrom(membershipTables[role].places)
    .select('id')
    .where('id', '=', placeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export async function mustTakeMembers(ctx: Context, { role, placeId }: Team): Promise<void> {
  if (role !== 'matchmaker') return;
  const gala = await ctx.db
    .selectFrom('events')
    .select('status')
    .where('id', '=', placeId)
    .executeTakeFirst();
  if (gala?.status === 'cancelled') throw conflict('gala_cancelled');
}

export const listMemberships = (ctx: Context, team: Team, page: PageQuery): Promise<Page<Membership>> =>
  readPage(activeMemberships(ctx, team), { by: ['memberships.createdAt', 'memberships.id'] }, page);

export const revokeMembership = (ctx: Context, team: Team, membershipId: string): Promise<Membership> =>
  inTransaction(ctx, async (tx) => {
    // Without the lock, two managers who remove each other would both count on the other to stay.
    await lockTeam(tx, team);
    const membership = await activeMemberships(tx, team)
      .where('memberships.id', '=', membershipId)
      .executeTakeFirstOrThrow(notFound);
    if (team.role === 'gym_manager' && membership.state === 'accepted') {
      await activeMemberships(tx, team)
        .where('memberships.state', '=', 'accepted')
        .where('memberships.id', '<>', membershipId)
        .limit(1)
        .executeTakeFirstOrThrow(() => conflict('last_manager'));
    }
    await tx.db
      .updateTable(membershipTables[team.role].table)
      .set({ state: 'revoked' })
      .where('id', '=', membershipId)
      .execute();
    return { ...membership, state: 'revoked' };
  });

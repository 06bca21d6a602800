import { memberKinds, type InvitedRole, type Place } from '@csm/contract/rules/permissions';
import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { Membership, Team } from '@csm/contract/schemas/invitations';
import type { Role } from '@csm/contract/schemas/codes';
import { sql, type ExpressionBuilder, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { readPage } from '../../database/paging';
import { announce } from '../../database/signals';
import type { Tables } from '../../database/tables';
import { placeColumns } from '../../policies/members';
import { notFound, conflict } from '../../support/refusal';

const placeTables = { gym: 'gyms', gala: 'events', promoter: 'promoters' } as const satisfies Record<
  Place,
  keyof Tables
>;

export const activeMemberships = (
  ctx: Context,
  { place, placeId }: Team,
): SelectQueryBuilder<Tables, 'memberships', Membership> =>
  ctx.db
    .selectFrom('memberships')
    .select(['id', 'role', 'userId', 'state', 'createdAt'])
    .select([
      // Someone who has moved to another address is listed under that one.
      sql<string>`coalesce((select email from users where id = memberships.user_id), invite_email)`.as(
        'inviteEmail',
      ),
      sql<string | null>`(select nullif(display_name, '') from users where id = memberships.user_id)`.as(
        'displayName',
      ),
    ])
    .where(placeColumns[place], '=', placeId)
    .where('state', '<>', 'revoked');

export async function lockTeam(tx: Context, { place, placeId }: Team): Promise<void> {
  await tx.db
    .selectFrom(placeTables[place])
    .select('id')
    .where('id', '=', placeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** A cancelled gala takes nobody, and a promoter's team does not take its owner. */
export async function mustTakeMember(ctx: Context, { place, placeId }: Team, email: string): Promise<void> {
  if (place === 'gala') {
    const gala = await ctx.db
      .selectFrom('events')
      .select('status')
      .where('id', '=', placeId)
      .executeTakeFirst();
    if (gala?.status === 'cancelled') throw conflict('gala_cancelled');
  }
  if (place === 'promoter') {
    const owner = await ctx.db
      .selectFrom('promoters')
      .innerJoin('users', 'users.id', 'promoters.userId')
      .select('email')
      .where('promoters.id', '=', placeId)
      .executeTakeFirstOrThrow(notFound);
    if (owner.email === email) throw conflict('already_seated', { field: 'email' });
  }
}

export const listMemberships = (ctx: Context, team: Team, page: PageQuery): Promise<Page<Membership>> =>
  readPage(activeMemberships(ctx, team), { by: ['memberships.createdAt', 'memberships.id'] }, page);

/** Every membership ends here, with its scanner code and its member's live feeds. */
async function endMemberships(
  tx: Context,
  which: (eb: ExpressionBuilder<Tables, 'memberships'>) => Expression<SqlBool>,
): Promise<void> {
  const ended = await tx.db
    .updateTable('memberships')
    .set({ state: 'revoked', scannerCode: null })
    .where(which)
    .where('state', '<>', 'revoked')
    .returning('userId')
    .execute();
  await announce(
    tx.db,
    'memberships',
    ended.flatMap(({ userId }) => userId ?? []),
  );
}

export const revokeMembership = (ctx: Context, team: Team, membershipId: string): Promise<Membership> =>
  inTransaction(ctx, async (tx) => {
    // Without the lock, two managers who remove each other would both count on the other to stay.
    await lockTeam(tx, team);
    const membership = await activeMemberships(tx, team)
      .where('id', '=', membershipId)
      .executeTakeFirstOrThrow(notFound);
    if (team.place === 'gym' && membership.state === 'accepted') {
      await activeMemberships(tx, team)
        .where('state', '=', 'accepted')
        .where('id', '<>', membershipId)
        .limit(1)
        .executeTakeFirstOrThrow(() => conflict('last_manager'));
    }
    await endMemberships(tx, (eb) => eb('id', '=', membershipId));
    return { ...membership, state: 'revoked' };
  });

export const leaveTeam = (ctx: Context, userId: string, team: Team): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const own = activeMemberships(tx, team).where('userId', '=', userId);
    await revokeMembership(tx, team, (await own.executeTakeFirstOrThrow(notFound)).id);
  });

/** Ends the account's memberships that need this account role. */
export function giveUpMemberships(tx: Context, userId: string, accountRole: Role): Promise<void> {
  const roles = (Object.keys(memberKinds) as InvitedRole[]).filter(
    (role) => memberKinds[role].accountRole === accountRole,
  );
  return endMemberships(tx, (eb) => eb('userId', '=', userId).and('role', 'in', roles));
}

/** Open invitations end too. */
export async function disbandTeam(tx: Context, promoterId: string): Promise<void> {
  await lockTeam(tx, { place: 'promoter', placeId: promoterId });
  await endMemberships(tx, (eb) => eb('promoterId', '=', promoterId));
}

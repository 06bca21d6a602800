import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { InvitedRole, Seat, Team } from '@csm/contract/schemas/invitations';
import { sql, type SelectQueryBuilder } from 'kysely';

import { atomically, type Context } from '../../context';
import { readPage } from '../../database/paging';
import type { Tables } from '../../database/tables';
import { absent, conflict } from '../../support/refusal';

/** Where each role's seats are kept. The two tables differ only in the column that names the gym or the gala. */
export const seatTables = {
  gym_manager: { table: 'gymManagers', column: 'gymId', places: 'gyms' },
  matchmaker: { table: 'galaMatchmakers', column: 'eventId', places: 'events' },
} as const;

type SeatQuery = SelectQueryBuilder<Tables & { seats: Tables['gymManagers'] }, 'seats', object>;

/** Typed as one of the two tables, for the columns that they share. */
export const seatsOf = (ctx: Context, role: InvitedRole): SeatQuery =>
  ctx.db.selectFrom(`${seatTables[role].table as 'gymManagers'} as seats`);

export const liveSeats = (
  ctx: Context,
  { role, placeId }: Team,
): SelectQueryBuilder<Tables & { seats: Tables['gymManagers'] }, 'seats', Seat> =>
  seatsOf(ctx, role)
    .select(['seats.id', 'seats.userId', 'seats.state', 'seats.createdAt'])
    .select([
      // Someone who has moved to another address is listed under that one.
      sql<string>`coalesce((select email from users where id = seats.user_id), invite_email)`.as(
        'inviteEmail',
      ),
      sql<string | null>`(select nullif(display_name, '') from users where id = seats.user_id)`.as(
        'displayName',
      ),
    ])
    .where(sql.ref(seatTables[role].column), '=', placeId)
    .where('seats.state', '<>', 'revoked');

export async function lockTeam(tx: Context, { role, placeId }: Team): Promise<void> {
  await tx.db
    .selectFrom(seatTables[role].places)
    .select('id')
    .where('id', '=', placeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(absent);
}

export const listSeats = (ctx: Context, team: Team, page: PageQuery): Promise<Page<Seat>> =>
  readPage(liveSeats(ctx, team), { by: ['seats.createdAt', 'seats.id'] }, page);

export const revokeSeat = (ctx: Context, team: Team, seatId: string): Promise<Seat> =>
  atomically(ctx, async (tx) => {
    // Without the lock, two managers who remove each other would both count on the other to stay.
    await lockTeam(tx, team);
    const seat = await liveSeats(tx, team).where('seats.id', '=', seatId).executeTakeFirstOrThrow(absent);
    if (team.role === 'gym_manager' && seat.state === 'accepted') {
      await liveSeats(tx, team)
        .where('seats.state', '=', 'accepted')
        .where('seats.id', '<>', seatId)
        .limit(1)
        .executeTakeFirstOrThrow(() => conflict('last_manager'));
    }
    await tx.db
      .updateTable(seatTables[team.role].table)
      .set({ state: 'revoked' })
      .where('id', '=', seatId)
      .execute();
    return { ...seat, state: 'revoked' };
  });

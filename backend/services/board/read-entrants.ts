import { ageOn } from '@csm/contract/rules/age';
import { eligibilityOf } from '@csm/contract/rules/eligibility';
import { dayInUtc } from '@csm/contract/rules/expiry';
import { statusAt } from '@csm/contract/rules/gala-phase';
import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { toKg } from '@csm/contract/rules/weight';
import type { Entrant } from '@csm/contract/schemas/registrations';
import { subDays } from 'date-fns/subDays';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import { papersOf } from '../fighters/papers';

export const withIds = (ids: string[]): Expression<SqlBool> => sql`registrations.id = any(${ids})`;

/** For rows that a foreign key guarantees. */
export function lookUp<Row extends { id: string }>(rows: Row[]): (id: string) => Row {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id) => {
    const row = byId.get(id);
    if (!row) throw new Error(`No row has the id ${id}`);
    return row;
  };
}

export const galasOf = (ctx: Context, rows: { eventId: string }[]): Promise<GalaRow[]> =>
  ctx.db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', sql<string>`any(${[...new Set(rows.map(({ eventId }) => eventId))]})`)
    .execute();

/** Those chosen registrations that are at these galas, with their person, gym and fitness to fight. */
export async function readEntrants(
  ctx: Context,
  galas: GalaRow[],
  chosen: Expression<SqlBool>,
): Promise<Entrant[]> {
  const rows = await ctx.db
    .selectFrom('registrations')
    .innerJoin('gyms', 'gyms.id', 'registrations.gymId')
    .leftJoin('fighters', 'fighters.id', 'registrations.fighterId')
    .select(['registrations.id', 'registrations.class', 'registrations.weightTenths', 'gyms.name as gymName'])
    .select([
      'eventId',
      'fighterId',
      'gymId',
      'category',
      'state',
      'matchId',
      'gender',
      'birthDate',
      'passport',
    ])
    .select(sql<string | null>`first_name || ' ' || last_name`.as('name'))
    .where(chosen)
    .execute();

  const now = ctx.clock.now();
  // Yesterday in UTC is no later than today at any venue.
  const papers = await papersOf(
    ctx,
    rows.map(({ passport }) => passport),
    dayInUtc(subDays(now, 1)),
  );
  const days = new Map(
    galas.map((gala) => [
      gala.id,
      {
        today: dayAtVenue(now, gala.timeZone),
        galaDay: dayAtVenue(gala.startsAt, gala.timeZone),
        coming: statusAt(gala, now) === 'published',
      },
    ]),
  );
  return rows.flatMap(({ birthDate, weightTenths, passport, ...row }) => {
    const at = days.get(row.eventId);
    if (!at) return [];
    // Today's papers say nothing about a gala that is over.
    const fitness =
      at.coming && row.fighterId ? eligibilityOf(papers.get(passport) ?? null, at.today, at.galaDay) : null;
    return {
      ...row,
      weightKg: toKg(weightTenths),
      age: birthDate === null ? null : ageOn(birthDate, at.galaDay),
      eligible: !fitness?.blockedBy,
      licenceRunsOut: fitness?.licenceRunsOut ?? false,
    };
  });
}

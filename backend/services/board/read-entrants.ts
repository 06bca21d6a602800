import { ageOn } from '@csm/contract/rules/age';
import { statusAt } from '@csm/contract/rules/gala-phase';
import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { toKg } from '@csm/contract/rules/weight';
import type { Entrant } from '@csm/contract/schemas/registrations';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import { eligibilityFor, type NamedEligibility } from '../fighters/eligibility';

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

/** The chosen registrations, all at these galas, with their person, gym and fitness to fight. */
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
    .select(['eventId', 'fighterId', 'gymId', 'category', 'state', 'matchId', 'gender', 'birthDate'])
    .select(sql<string | null>`first_name || ' ' || last_name`.as('name'))
    .where(chosen)
    .execute();

  const byGala = new Map(galas.map(({ id }) => [id, [] as typeof rows]));
  for (const row of rows) byGala.get(row.eventId)?.push(row);

  const entrants: Entrant[] = [];
  for (const gala of galas) {
    const here = byGala.get(gala.id) ?? [];
    const galaDay = dayAtVenue(gala.startsAt, gala.timeZone);
    // Today's papers say nothing about a gala that is over.
    const papers =
      statusAt(gala, ctx.clock.now()) === 'published'
        ? await eligibilityFor(
            ctx,
            here.flatMap(({ fighterId }) => fighterId ?? []),
            gala,
          )
        : new Map<string, NamedEligibility>();
    for (const { birthDate, weightTenths, ...row } of here) {
      const fitness = papers.get(row.fighterId ?? '');
      entrants.push({
        ...row,
        weightKg: toKg(weightTenths),
        age: birthDate === null ? null : ageOn(birthDate, galaDay),
        eligible: !fitness?.blockedBy,
        licenceRunsOut: fitness?.licenceRunsOut ?? false,
      });
    }
  }
  return entrants;
}

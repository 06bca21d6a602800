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
import { nameOf } from '../../database/full-name';
import type { GalaRow } from '../../database/tables/galas';
import { openBans } from '../fighters/papers';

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

const entrantRows = (ctx: Context, chosen: Expression<SqlBool>, bansSince: string) =>
  ctx.db
    .selectFrom('registrations')
    .innerJoin('gyms', 'gyms.id', 'registrations.gymId')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('fighters')
          .leftJoin('passports', 'passports.licenceNumber', 'fighters.passport')
          .select(['fighters.gender', 'fighters.birthDate', 'licenceValidUntil', 'medicalStatus'])
          .select([nameOf('fighters').as('name'), openBans(bansSince).as('bans')])
          .whereRef('fighters.id', '=', 'registrations.fighterId')
          // Makes the planner look each person up, where it would read every fighter and passport there is.
          .offset(0)
          .as('person'),
      (join) => join.onTrue(),
    )
    .select(['registrations.id', 'eventId', 'fighterId', 'gymId', 'gyms.name as gymName'])
    .select(['category', 'class', 'weightTenths', 'state', 'matchId', 'registrations.version'])
    .selectAll('person')
    .where(chosen)
    .execute();

/** Those chosen registrations that are at these galas, with their person, gym and fitness to fight. */
export async function readEntrants(
  ctx: Context,
  galas: GalaRow[],
  chosen: Expression<SqlBool>,
): Promise<Entrant[]> {
  const now = ctx.clock.now();
  // Yesterday in UTC is no later than today at any venue.
  const rows = await entrantRows(ctx, chosen, dayInUtc(subDays(now, 1)));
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
  return rows.flatMap((row) => {
    const at = days.get(row.eventId);
    if (!at) return [];
    const { licenceValidUntil, medicalStatus, bans } = row;
    const papers =
      licenceValidUntil && medicalStatus && bans ? { licenceValidUntil, medicalStatus, bans } : null;
    // Today's papers say nothing about a gala that is over.
    const fitness = at.coming && row.fighterId ? eligibilityOf(papers, at.today, at.galaDay) : null;
    // Field by field: spreading the rows of a full board takes longer than reading them.
    return {
      id: row.id,
      version: row.version,
      fighterId: row.fighterId,
      name: row.name,
      gender: row.gender,
      age: row.birthDate === null ? null : ageOn(row.birthDate, at.galaDay),
      gymId: row.gymId,
      gymName: row.gymName,
      category: row.category,
      class: row.class,
      weightKg: toKg(row.weightTenths),
      state: row.state,
      matchId: row.matchId,
      eligible: !fitness?.blockedBy,
      licenceRunsOut: fitness?.licenceRunsOut ?? false,
    };
  });
}

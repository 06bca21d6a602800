import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { toTenths } from '@csm/contract/rules/weight';
import type { WantedFighter, WantedQuery } from '@csm/contract/schemas/board';
import type { Page } from '@csm/contract/schemas/common';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { Actor } from '../../policies/actor';
import { relatedTo } from '../../policies/board';
import { fitToFight } from '../fighters/eligibility';
import { factsOf } from '../galas/event-facts';
import { galasOf, lookUp } from './read-entrants';

/** The days at the venue of the query's `events` row, and their range. The database may not know a venue's zone. */
function venueDays(galas: { id: string; startsAt: string; timeZone: string }[], now: Date) {
  const dayBy = (key: 'id' | 'timeZone', days: Record<string, string>) =>
    sql<string>`(${JSON.stringify(days)}::jsonb ->> ${sql.ref(`events.${key}`)}::text)::date`;
  const zones = [...new Set(galas.map(({ timeZone }) => timeZone))];
  const galaDays = Object.fromEntries(
    galas.map(({ id, startsAt, timeZone }) => [id, dayAtVenue(startsAt, timeZone)]),
  );
  const inOrder = Object.values(galaDays).sort();
  return {
    today: dayBy('timeZone', Object.fromEntries(zones.map((zone) => [zone, dayAtVenue(now, zone)]))),
    galaDay: dayBy('id', galaDays),
    firstDay: sql<string>`${inOrder[0] ?? null}::date`,
    lastDay: sql<string>`${inOrder.at(-1) ?? null}::date`,
  };
}

const bornBy = (day: Expression<string>, years: number) =>
  sql<string>`(${day} - make_interval(years => ${years}))::date`;

/**
 * For a condition that most rows meet. The planner would guess a third for each comparison with a venue's day, expect
 * less than a page, and read every gala where the first few fill it. It takes `<>` to hold nearly always.
 */
const likely = (condition: Expression<SqlBool>) => sql<SqlBool>`(${condition})::int <> 0`;

/** Filters and the cursor see only the shown values, so that neither narrows down an exact weight or birth date. */
export async function listFightersWanted(
  ctx: Context,
  actor: Actor,
  query: WantedQuery,
): Promise<Page<WantedFighter>> {
  const { eventId, category, gender, class: fightClass } = query;
  const { minWeightKg = 0, maxWeightKg = 200, minAge = 0, maxAge = 200 } = query;
  const now = ctx.clock.now();
  const coming = ctx.db
    .selectFrom('events')
    .where('events.status', '=', 'published')
    .where('startsAt', '>', now.toISOString())
    .where((eb) => eb.and({ 'events.id': eventId }));
  const galas = await coming.select(['id', 'startsAt', 'timeZone']).execute();
  const { today, galaDay, firstDay, lastDay } = venueDays(galas, now);
  const age = sql<number>`date_part('year', age(${galaDay}::timestamp, birth_date::timestamp))::int`;
  const [youngest, oldest] = [Math.ceil(minAge), Math.floor(maxAge)];
  const wanted = coming
    .innerJoin('registrations', 'registrations.eventId', 'events.id')
    .innerJoin('fighters', 'fighters.id', 'registrations.fighterId')
    .select(['events.id as eventId', 'startsAt', 'category', 'registrations.class', 'gender', 'listingKey'])
    .select([age.as('age'), sql<number>`(registrations.weight_tenths + 5) / 10`.as('weightKg')])
    .where('state', '=', 'entered')
    .where((eb) => eb.not(relatedTo(actor, ['gym'])))
    .where((eb) => eb.and({ category, gender, 'registrations.class': fightClass }))
    // Bounds on the stored columns, unlike on the shown values, have statistics and indexes.
    .where('registrations.weightTenths', '>=', toTenths(Math.ceil(minWeightKg) - 0.5))
    .where('registrations.weightTenths', '<', toTenths(Math.floor(maxWeightKg) + 0.5))
    .where('birthDate', '<=', bornBy(lastDay, youngest))
    .where('birthDate', '>', bornBy(firstDay, oldest + 1))
    .where(likely(sql`birth_date <= ${bornBy(galaDay, youngest)}`))
    .where(likely(sql`birth_date > ${bornBy(galaDay, oldest + 1)}`))
    .where(fitToFight(today, galaDay));
  const { items, next } = await readPage(
    ctx.db.selectFrom(wanted.as('wanted')).selectAll(),
    { by: ['startsAt', 'eventId', 'weightKg', 'listingKey'] },
    query,
  );
  const eventOf = lookUp((await galasOf(ctx, items)).map((gala) => factsOf(gala, now)));
  return { items: items.map((row) => ({ ...row, event: eventOf(row.eventId) })), next };
}

import { dayInUtc } from '@csm/contract/rules/expiry';
import type { WantedFighter, WantedQuery } from '@csm/contract/schemas/board';
import type { Page } from '@csm/contract/schemas/common';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import { tiedTo } from '../../policies/board';
import type { Actor } from '../accounts/actor';
import { factsOf } from '../galas/event-facts';
import { galasOf, lookUp } from './read-entrants';

/** Filters and the cursor see only the shown values, so that neither narrows down an exact weight or birth date. */
export async function listFightersWanted(
  ctx: Context,
  actor: Actor,
  query: WantedQuery,
): Promise<Page<WantedFighter>> {
  const { eventId, category, gender, class: fightClass } = query;
  const { minWeightKg = 0, maxWeightKg = 200, minAge = 0, maxAge = 200 } = query;
  const now = ctx.clock.now();
  const today = sql`${dayInUtc(now)}::timestamp`;
  const age = sql<number>`date_part('year', age(${today}, birth_date::timestamp))::int`;
  const bornBy = (years: number) => sql<string>`(${today} - make_interval(years => ${years}))::date`;
  const weightKg = sql<number>`(registrations.weight_tenths + 5) / 10`;
  const wanted = ctx.db
    .selectFrom('events')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('registrations')
        .innerJoin('fighters', 'fighters.id', 'registrations.fighterId')
        .select(['category', 'registrations.class', 'gender', 'listingKey', age.as('age')])
        .select(weightKg.as('weightKg'))
        .whereRef('eventId', '=', 'events.id')
        .where('state', '=', 'entered')
        .where(eb.not(tiedTo(actor, ['gym'])))
        .where((row) => row.and({ category, gender, 'registrations.class': fightClass }))
        .where((row) => row.between(weightKg, Math.ceil(minWeightKg), Math.floor(maxWeightKg)))
        .where('birthDate', '<=', bornBy(Math.ceil(minAge)))
        .where('birthDate', '>', bornBy(Math.floor(maxAge) + 1))
        // Makes the planner go gala by gala and stop at a full page, where it would sort every entry there is.
        .offset(0)
        .as('shown'),
    )
    .selectAll('shown')
    .select('events.id as eventId')
    .where('events.status', '=', 'published')
    .where('startsAt', '>', now.toISOString())
    .where((eb) => eb.and({ 'events.id': eventId }));
  const { items, next } = await readPage(
    wanted,
    { by: ['startsAt', 'events.id', 'weightKg', 'listingKey'] },
    query,
  );
  const eventOf = lookUp((await galasOf(ctx, items)).map((gala) => factsOf(gala, now)));
  return { items: items.map((row) => ({ ...row, event: eventOf(row.eventId) })), next };
}

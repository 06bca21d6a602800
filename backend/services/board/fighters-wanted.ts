import { dayInUtc } from '@csm/contract/rules/expiry';
import { toTenths } from '@csm/contract/rules/weight';
import type { WantedFighter, WantedQuery } from '@csm/contract/schemas/board';
import type { Page } from '@csm/contract/schemas/common';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { Actor } from '../../policies/actor';
import { tiedTo } from '../../policies/board';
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
  const wanted = ctx.db
    .selectFrom('events')
    .innerJoin('registrations', 'registrations.eventId', 'events.id')
    .innerJoin('fighters', 'fighters.id', 'registrations.fighterId')
    .select(['events.id as eventId', 'startsAt', 'category', 'registrations.class', 'gender', 'listingKey'])
    .select([age.as('age'), sql<number>`(registrations.weight_tenths + 5) / 10`.as('weightKg')])
    .where('events.status', '=', 'published')
    .where('startsAt', '>', now.toISOString())
    .where('state', '=', 'entered')
    .where((eb) => eb.not(tiedTo(actor, ['gym'])))
    .where((eb) => eb.and({ eventId, category, gender, 'registrations.class': fightClass }))
    // Bounds on the stored columns, unlike on the shown values, have statistics and indexes.
    .where('registrations.weightTenths', '>=', toTenths(Math.ceil(minWeightKg) - 0.5))
    .where('registrations.weightTenths', '<', toTenths(Math.floor(maxWeightKg) + 0.5))
    .where('birthDate', '<=', bornBy(Math.ceil(minAge)))
    .where('birthDate', '>', bornBy(Math.floor(maxAge) + 1));
  const { items, next } = await readPage(
    ctx.db.selectFrom(wanted.as('wanted')).selectAll(),
    { by: ['startsAt', 'eventId', 'weightKg', 'listingKey'] },
    query,
  );
  const eventOf = lookUp((await galasOf(ctx, items)).map((gala) => factsOf(gala, now)));
  return { items: items.map((row) => ({ ...row, event: eventOf(row.eventId) })), next };
}

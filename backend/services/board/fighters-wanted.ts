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
  {
    cursor,
    limit,
    eventId,
    minWeightKg = 0,
    maxWeightKg = 200,
    minAge = 0,
    maxAge = 200,
    ...exact
  }: WantedQuery,
): Promise<Page<WantedFighter>> {
  const now = ctx.clock.now();
  const age = sql<number>`date_part('year', age(${dayInUtc(now)}::timestamp, birth_date::timestamp))::int`;
  const wanted = ctx.db
    .selectFrom('events')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('registrations')
        .innerJoin('fighters', 'fighters.id', 'registrations.fighterId')
        .select(['category', 'registrations.class', 'gender', 'listingKey', age.as('age')])
        .select(sql<number>`(registrations.weight_tenths + 5) / 10`.as('weightKg'))
        .whereRef('eventId', '=', 'events.id')
        .where('state', '=', 'entered')
        .where(eb.not(tiedTo(actor, ['gym'])))
        // Makes the planner go gala by gala and stop at a full page, where it would sort every entry there is.
        .offset(0)
        .as('shown'),
    )
    .selectAll('shown')
    .select('events.id as eventId')
    .where('events.status', '=', 'published')
    .where('startsAt', '>', now.toISOString())
    .where((eb) =>
      eb.and([
        eb.and({ ...exact, 'events.id': eventId }),
        eb.between('weightKg', Math.ceil(minWeightKg), Math.floor(maxWeightKg)),
        eb.between('age', Math.ceil(minAge), Math.floor(maxAge)),
      ]),
    );
  const { items, next } = await readPage(
    wanted,
    { by: ['startsAt', 'events.id', 'weightKg', 'listingKey'] },
    { cursor, limit },
  );
  const eventOf = lookUp((await galasOf(ctx, items)).map((gala) => factsOf(gala, now)));
  return { items: items.map((row) => ({ ...row, event: eventOf(row.eventId) })), next };
}

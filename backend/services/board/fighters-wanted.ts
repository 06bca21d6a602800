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
  { cursor, limit, minWeightKg = 0, maxWeightKg = 200, minAge = 0, maxAge = 200, ...exact }: WantedQuery,
): Promise<Page<WantedFighter>> {
  const now = ctx.clock.now();
  const shown = ctx.db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .innerJoin('fighters', 'fighters.id', 'registrations.fighterId')
    .select(['eventId', 'startsAt', 'category', 'registrations.class', 'gender', 'listingKey'])
    .select([
      sql<number>`(registrations.weight_tenths + 5) / 10`.as('weightKg'),
      sql<number>`date_part('year', age(${now.toISOString().slice(0, 10)}::timestamp, birth_date::timestamp))::int`.as(
        'age',
      ),
    ])
    .where('state', '=', 'entered')
    .where('events.status', '=', 'published')
    .where('startsAt', '>', now.toISOString())
    .where((eb) => eb.not(tiedTo(actor, ['gym'])));
  const { items, next } = await readPage(
    ctx.db
      .selectFrom(shown.as('shown'))
      .selectAll()
      .where((eb) =>
        eb.and([
          eb.and(exact),
          eb.between('weightKg', Math.ceil(minWeightKg), Math.floor(maxWeightKg)),
          eb.between('age', Math.ceil(minAge), Math.floor(maxAge)),
        ]),
      ),
    { by: ['startsAt', 'eventId', 'weightKg', 'listingKey'] },
    { cursor, limit },
  );
  const eventOf = lookUp((await galasOf(ctx, items)).map((gala) => factsOf(gala, now)));
  return { items: items.map((row) => ({ ...row, event: eventOf(row.eventId) })), next };
}

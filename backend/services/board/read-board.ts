import { isOpen } from '@csm/contract/rules/registration-states';
import type { Board, BoardSummary } from '@csm/contract/schemas/board';
import { categories, fightClasses } from '@csm/contract/schemas/codes';
import type { Page } from '@csm/contract/schemas/common';
import type { GalasQuery } from '@csm/contract/schemas/galas';
import type { Entrant } from '@csm/contract/schemas/registrations';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import type { Actor } from '../../policies/actor';
import { boardIsOpenTo } from '../../policies/board';
import { factsOf } from '../galas/event-facts';
import { pageOfGalas } from '../galas/read-galas';
import { nextWantedMailAt } from './mail-fighters-wanted';
import { lookUp, readEntrants } from './read-entrants';
import { boutOf } from './read-matches';

const boardOrder = (one: Entrant, other: Entrant): number =>
  categories.indexOf(one.category) - categories.indexOf(other.category) ||
  fightClasses.indexOf(one.class) - fightClasses.indexOf(other.class) ||
  one.weightKg - other.weightKg ||
  (one.id < other.id ? -1 : 1);

export async function readBoard(ctx: Context, gala: GalaRow): Promise<Board> {
  // Bouts first: a registration is never deleted, so the second read holds every corner of the first.
  const bouts = await ctx.db
    .selectFrom('matches')
    .selectAll()
    .where('eventId', '=', gala.id)
    .where('status', '<>', 'cancelled')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const entrants = await readEntrants(ctx, [gala], sql`registrations.event_id = ${gala.id}`);
  const entrantOf = lookUp(entrants);
  return {
    event: factsOf(gala, ctx.clock.now()),
    registrations: entrants.filter(({ state }) => isOpen(state)).sort(boardOrder),
    matches: bouts.map((bout) => boutOf(bout, entrantOf)),
    nextWantedMailAt: await nextWantedMailAt(ctx, gala.id),
  };
}

export function listBoards(ctx: Context, actor: Actor, query: GalasQuery): Promise<Page<BoardSummary>> {
  const open = ctx.db
    .selectFrom('events')
    .selectAll()
    .select([
      sql<number>`(select count(*) from registrations where event_id = events.id and state = 'entered')`.as(
        'unpaired',
      ),
      sql<number>`(select count(live_id) from matches where event_id = events.id)`.as('bouts'),
    ])
    .where(boardIsOpenTo(actor));
  return pageOfGalas(ctx, open, query);
}

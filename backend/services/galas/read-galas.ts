import { RUNNING_HOURS } from '@csm/contract/rules/gala-phase';
import type { Page } from '@csm/contract/schemas/common';
import type { Gala, GalasQuery, GalaSummary } from '@csm/contract/schemas/galas';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { GalaRow, TicketTypeRow } from '../../database/tables/galas';
import type { Actor } from '../accounts/actor';
import { factsOf } from './event-facts';

export const ticketTypesOf = (ctx: Context, eventId: string): Promise<TicketTypeRow[]> =>
  ctx.db.selectFrom('ticketTypes').selectAll().where('eventId', '=', eventId).orderBy('position').execute();

export const readGala = async (ctx: Context, gala: GalaRow): Promise<Gala> => ({
  ...gala,
  ...factsOf(gala, ctx.clock.now()),
  ticketTypes: await ticketTypesOf(ctx, gala.id),
});

export async function listGalas(
  ctx: Context,
  actor: Actor,
  { when, ...page }: GalasQuery,
): Promise<Page<GalaSummary>> {
  const now = ctx.clock.now();
  const total = <Column extends string>(column: Column) =>
    sql<number>`coalesce(sum(${sql.ref(column)}), 0)`.as(column);
  const own = ctx.db
    .selectFrom('events')
    .innerJoin('promoters', 'promoters.id', 'events.promoterId')
    .innerJoinLateral(
      (eb) =>
        eb
          .selectFrom('ticketTypes')
          .select([total('capacity'), total('sold'), total('held'), total('revenueCents')])
          .whereRef('eventId', '=', 'events.id')
          .as('totals'),
      (join) => join.onTrue(),
    )
    .selectAll(['events', 'totals'])
    .where('promoters.userId', '=', actor.id)
    .$if(when !== undefined, (query) =>
      query.where('startsAt', when === 'coming' ? '>' : '<=', subHours(now, RUNNING_HOURS).toISOString()),
    );
  const { items, next } = await readPage(
    own,
    { by: ['events.startsAt', 'events.id'], direction: when === 'coming' ? 'asc' : 'desc' },
    page,
  );
  return { items: items.map((gala) => ({ ...gala, ...factsOf(gala, now) })), next };
}

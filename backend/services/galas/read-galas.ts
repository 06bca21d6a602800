import { lastFinishedStart } from '@csm/contract/rules/gala-phase';
import { may } from '@csm/contract/rules/permissions';
import type { Page } from '@csm/contract/schemas/common';
import type { EventFacts } from '@csm/contract/schemas/events';
import type { Gala, GalasQuery, GalaSummary } from '@csm/contract/schemas/galas';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { GalaRow, TicketTypeRow } from '../../database/tables/galas';
import type { Actor } from '../../policies/actor';
import { actingPromoter } from '../../policies/promoters';
import { factsOf } from './event-facts';

export const ticketTypesOf = (ctx: Context, eventId: string): Promise<TicketTypeRow[]> =>
  ctx.db.selectFrom('ticketTypes').selectAll().where('eventId', '=', eventId).orderBy('position').execute();

export const readGala = async (ctx: Context, gala: GalaRow): Promise<Gala> => ({
  ...gala,
  ...factsOf(gala, ctx.clock.now()),
  ticketTypes: await ticketTypesOf(ctx, gala.id),
});

/** Coming galas soonest first, and otherwise the latest first. */
export async function pageOfGalas<DB, From extends keyof DB, Row extends GalaRow>(
  ctx: Context,
  galas: SelectQueryBuilder<DB, From, Row>,
  { when, ...page }: GalasQuery,
): Promise<Page<Row & EventFacts>> {
  const now = ctx.clock.now();
  const running = sql<boolean>`events.starts_at > ${lastFinishedStart(now)}`;
  const { items, next } = await readPage(
    when ? galas.where(when === 'coming' ? running : sql<boolean>`not ${running}`) : galas,
    { by: ['events.startsAt', 'events.id'], direction: when === 'coming' ? 'asc' : 'desc' },
    page,
  );
  return { items: items.map((gala) => ({ ...gala, ...factsOf(gala, now) })), next };
}

/** A cashier gets the galas that they can sell for, without their takings. */
export async function listGalas(ctx: Context, actor: Actor, query: GalasQuery): Promise<Page<GalaSummary>> {
  const promoter = await actingPromoter(ctx, actor);
  if (!promoter) return { items: [], next: null };
  const total = <Column extends string>(column: Column) =>
    sql<number>`coalesce(sum(${sql.ref(column)}), 0)`.as(column);
  const own = ctx.db
    .selectFrom('events')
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
    .where('events.promoterId', '=', promoter.id);
  if (may(promoter.actorRole, 'reports.read')) return pageOfGalas(ctx, own, query);
  const { items, next } = await pageOfGalas(ctx, own.where('events.status', '=', 'published'), query);
  return { items: items.map((gala) => ({ ...gala, revenueCents: undefined })), next };
}

import { isShopOpen } from '@csm/contract/rules/gala-phase';
import { needsInstantTransfer } from '@csm/contract/rules/order-deadlines';
import type { Page } from '@csm/contract/schemas/common';
import type { EventDetail, EventsQuery, EventSummary, ShopTicketType } from '@csm/contract/schemas/events';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { GalaRow } from '../../database/tables/galas';
import { notFound } from '../../support/refusal';
import { publicProfileColumns, publicProfileOf } from '../promoters/public-profile';
import { factsOf } from './event-facts';

const eventsWithShop = ({ db }: Context) =>
  db
    .selectFrom('events')
    .selectAll('events')
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('ticketTypes')
          .select(['ticketTypes.id', 'ticketTypes.name', 'priceCents', 'events.currency', 'paused'])
          .select(sql<number>`capacity - sold - held`.as('remaining'))
          .whereRef('ticketTypes.eventId', '=', 'events.id')
          .where('hidden', '=', false)
          .orderBy('position'),
      ).as('ticketTypes'),
    );

function summaryOf(gala: GalaRow & { ticketTypes: ShopTicketType[] }, now: Date): EventSummary {
  const offered = gala.ticketTypes.filter((type) => !type.paused);
  const prices = offered.filter((type) => type.remaining > 0).map((type) => type.priceCents);
  return {
    ...factsOf(gala, now),
    promoterId: gala.promoterId,
    ticketsOnSale: isShopOpen(gala, now) && offered.length > 0,
    soldOut: gala.ticketTypes.length > 0 && gala.ticketTypes.every((type) => type.remaining === 0),
    fromPriceCents: prices.length > 0 ? Math.min(...prices) : null,
  };
}

export async function listEvents(
  ctx: Context,
  { category, ...page }: EventsQuery,
): Promise<Page<EventSummary>> {
  const now = ctx.clock.now();
  const upcoming = eventsWithShop(ctx)
    .where('status', '=', sql.lit('published' as const))
    .where('startsAt', '>', now.toISOString())
    .$if(category !== undefined, (query) => query.where(sql<boolean>`${category} = any(categories)`));
  const { items, next } = await readPage(upcoming, { by: ['events.startsAt', 'events.id'] }, page);
  return { items: items.map((gala) => summaryOf(gala, now)), next };
}

/** A cancelled gala stays readable for those who hold its link, if it was ever public. */
export async function readEvent(ctx: Context, eventId: string): Promise<EventDetail> {
  const gala = await eventsWithShop(ctx)
    .innerJoin('promoters', 'promoters.id', 'events.promoterId')
    .select(publicProfileColumns)
    .where('events.id', '=', eventId)
    .where('status', '!=', 'draft')
    .where('firstPublishedAt', 'is not', null)
    .executeTakeFirstOrThrow(notFound);
  return {
    ...summaryOf(gala, ctx.clock.now()),
    ticketTypes: gala.ticketTypes,
    instantTransfer: needsInstantTransfer(gala, ctx.clock.now()),
    promoter: publicProfileOf(gala),
  };
}

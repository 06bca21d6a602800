import type { Page } from '@csm/contract/schemas/common';
import type { Registration, RegistrationsQuery } from '@csm/contract/schemas/registrations';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { Actor } from '../../policies/actor';
import { ANY_RELATION, relatedTo, type Relation } from '../../policies/board';
import { notFound } from '../../support/refusal';
import { factsOf } from '../galas/event-facts';
import { galaOrder } from './gala-order';
import { galasOf, lookUp, readEntrants, withIds } from './read-entrants';

const TICKETS_SOLD = sql`(select coalesce(sum(tickets), 0) from sales_by_link
  where sales_by_link.event_id = registrations.event_id and fighter_link_id = registrations.id)`;

export async function listRegistrations(
  ctx: Context,
  actor: Actor,
  { id, eventId, gymId, ...page }: RegistrationsQuery & { id?: string },
  as: Relation[] = ANY_RELATION,
): Promise<Page<Registration>> {
  const visible = ctx.db
    .selectFrom('registrations')
    .innerJoin(galaOrder(ctx), 'galas.id', 'registrations.eventId')
    .select(['registrations.id', 'eventId', 'history', 'linkCode', 'song'])
    .select(
      sql<
        number | null
      >`case when ${relatedTo(actor, ['fighter', 'gym', 'promoter'])} then ${TICKETS_SOLD} end`.as(
        'ticketsSold',
      ),
    )
    .where(relatedTo(actor, as))
    .where((eb) => eb.and({ 'registrations.id': id, eventId, gymId }));
  const { items, next } = await readPage(
    visible,
    { by: ['galas.place', 'galas.id', 'registrations.createdAt', 'registrations.id'] },
    page,
  );
  const galas = await galasOf(ctx, items);
  const eventOf = lookUp(galas.map((gala) => factsOf(gala, ctx.clock.now())));
  const entrantOf = lookUp(await readEntrants(ctx, galas, withIds(items.map((row) => row.id))));
  return {
    items: items.map((row) => ({
      ...row,
      ...entrantOf(row.id),
      event: eventOf(row.eventId),
      songFormat: row.song === null ? null : row.song.endsWith('.mp3') ? 'mp3' : 'm4a',
    })),
    next,
  };
}

export const readRegistration = async (ctx: Context, actor: Actor, id: string): Promise<Registration> =>
  (await listRegistrations(ctx, actor, { id, limit: 1 })).items[0] ?? Promise.reject(notFound());

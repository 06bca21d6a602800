import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { GymCommission } from '@csm/contract/schemas/reports';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import { factsOf } from '../galas/event-facts';
import { balanceOf, payoutsOf } from './payouts';
import { summedTakings } from './summed-takings';

/** Every gala that the gym entered or sold for, latest first. */
export async function listCommission(
  ctx: Context,
  gymId: string,
  page: PageQuery,
): Promise<Page<GymCommission>> {
  const now = ctx.clock.now();
  const sales = ctx.db.selectFrom('salesByLink').where('gymId', '=', gymId);
  const entries = ctx.db.selectFrom('registrations').select('eventId').where('gymId', '=', gymId);
  const galas = ctx.db
    .selectFrom('events')
    .innerJoinLateral(
      ({ ref }) => sales.select(summedTakings).where('eventId', '=', ref('events.id')).as('totals'),
      (join) => join.onTrue(),
    )
    .selectAll(['events', 'totals'])
    .select(payoutsOf(sql.ref('events.id'), gymId).as('payouts'))
    .where('events.id', 'in', entries.union(sales.select('eventId')));
  const { items, next } = await readPage(galas, { by: ['startsAt', 'id'], direction: 'desc' }, page);
  return {
    items: items.map((gala) => ({
      ...gala,
      eventId: gala.id,
      event: factsOf(gala, now),
      ...balanceOf(gala, gala.commissionPercent),
    })),
    next,
  };
}

import { lastFinishedStart } from '@csm/contract/rules/gala-phase';
import type { Page, PageQuery } from '@csm/contract/schemas/common';
import type { EventFacts } from '@csm/contract/schemas/events';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import { factsOf } from '../galas/event-facts';

/** The promoter's running and coming galas, nearest first. */
export async function listDoorGalas(
  ctx: Context,
  promoterId: string,
  page: PageQuery,
): Promise<Page<EventFacts>> {
  const now = ctx.clock.now();
  const open = ctx.db
    .selectFrom('events')
    .selectAll()
    .where('promoterId', '=', promoterId)
    .where('status', '=', 'published')
    .where('startsAt', '>', lastFinishedStart(now));
  const { items, next } = await readPage(open, { by: ['startsAt', 'id'] }, page);
  return { items: items.map((gala) => factsOf(gala, now)), next };
}

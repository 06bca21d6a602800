import { commissionOn } from '@csm/contract/rules/commission';
import { sumOf } from '@csm/contract/rules/split';
import { dayAtVenue } from '@csm/contract/rules/venue-time';
import type { GalaReport } from '@csm/contract/schemas/reports';
import { min } from 'date-fns/min';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context';
import { nameOf } from '../../database/full-name';
import { notFound } from '../../support/refusal';
import { factsOf } from '../galas/event-facts';
import { summedTakings } from './summed-takings';

type Daily = GalaReport['daily'];

const dayAfter = (date: string): string => new Date(Date.parse(date) + 86_400_000).toISOString().slice(0, 10);

function withQuietDays(sold: Daily, until: string): Daily {
  const byDate = new Map(sold.map((day) => [day.date, day]));
  const lastSale = sold.at(-1)?.date ?? '';
  const daily: Daily = [];
  for (let date = sold[0]?.date; date && (date <= until || date <= lastSale); date = dayAfter(date)) {
    daily.push(byDate.get(date) ?? { date, tickets: 0, revenueCents: 0 });
  }
  return daily;
}

/** One statement over the running totals that the boxes read too, so its parts agree also during a rush. */
export async function readReport(ctx: Context, eventId: string): Promise<GalaReport> {
  const now = ctx.clock.now();
  const linked = ctx.db.selectFrom('salesByLink').where('salesByLink.eventId', '=', eventId);
  const { types, days, fighters, gyms, ...gala } = await ctx.db
    .selectFrom('events')
    .selectAll()
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('ticketTypes')
          .select(['sold', 'revenueCents', 'refundedCents'])
          .where('eventId', '=', eventId),
      ).as('types'),
      jsonArrayFrom(
        selectFrom('salesByDay')
          .select(['day as date', 'tickets', 'revenueCents'])
          .where('eventId', '=', eventId)
          .orderBy('day'),
      ).as('days'),
      jsonArrayFrom(
        linked
          .innerJoin('registrations', 'registrations.id', 'fighterLinkId')
          .leftJoin('fighters', 'fighters.id', 'registrations.fighterId')
          .select(['fighters.id as fighterId', nameOf('fighters').$castTo<string | null>().as('name')])
          .select(summedTakings)
          .groupBy((eb) => [eb.fn.coalesce('fighters.id', 'registrations.id'), 'fighters.id'])
          .orderBy('revenueCents', 'desc')
          .orderBy('name'),
      ).as('fighters'),
      jsonArrayFrom(
        linked
          .innerJoin('gyms', 'gyms.id', 'salesByLink.gymId')
          .select(['gyms.id as gymId', 'gyms.name'])
          .select(summedTakings)
          .groupBy('gyms.id')
          .orderBy('revenueCents', 'desc')
          .orderBy('name'),
      ).as('gyms'),
    ])
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(notFound);

  const revenueCents = sumOf(types, 'revenueCents');
  const refundedCents = sumOf(types, 'refundedCents');
  const earning = gyms.map((gym) => ({
    ...gym,
    commissionCents: commissionOn(gym.revenueCents, gala.commissionPercent),
  }));
  return {
    event: factsOf(gala, now),
    currency: gala.currency,
    tickets: sumOf(types, 'sold'),
    grossCents: revenueCents + refundedCents,
    refundedCents,
    revenueCents,
    commissionPercent: gala.commissionPercent,
    commissionCents: sumOf(earning, 'commissionCents'),
    daily: withQuietDays(days, dayAtVenue(min([now, gala.startsAt]), gala.timeZone)),
    fighters,
    gyms: earning,
  };
}

import { sumOf } from '@csm/contract/rules/split';
import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { reportedMethods, type GalaReport } from '@csm/contract/schemas/reports';
import { min } from 'date-fns/min';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context';
import type { MoneyTotalRow } from '../../database/tables/books';
import { notFound } from '../../support/refusal';
import { factsOf } from '../galas/event-facts';
import { balanceOf, payoutsOf } from './payouts';
import { summedTakings, takingsByFighter } from './summed-takings';
import { INVOICED_AT_OTHER_RATES, vatOfGala } from './vat';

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

function moneyOf(
  totals: Pick<MoneyTotalRow, 'kind' | 'cents'>[],
): Pick<GalaReport, 'receivedCents' | 'byMethod' | 'repaidCents' | 'owedCents'> {
  const total = (wanted: MoneyTotalRow['kind']): number =>
    totals.find(({ kind }) => kind === wanted)?.cents ?? 0;
  const methods = total('simulated') > 0 ? ([...reportedMethods, 'simulated'] as const) : reportedMethods;
  const byMethod = methods.map((method) => ({ method, receivedCents: total(method) }));
  return {
    receivedCents: sumOf(byMethod, 'receivedCents'),
    byMethod,
    repaidCents: total('repaid'),
    owedCents: total('owed'),
  };
}

/** One statement over the running totals that the boxes read too, so its parts agree also during a rush. */
export async function readReport(ctx: Context, eventId: string): Promise<GalaReport> {
  const now = ctx.clock.now();
  const { types, days, amounts, atOtherRates, money, fighters, gyms, ...gala } = await ctx.db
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
        selectFrom('salesByAmount')
          .select(['totalCents', 'revenueCents', 'orders'])
          .where('eventId', '=', eventId)
          .where('orders', '>', 0),
      ).as('amounts'),
      INVOICED_AT_OTHER_RATES.as('atOtherRates'),
      jsonArrayFrom(selectFrom('moneyTotals').select(['kind', 'cents']).where('eventId', '=', eventId)).as(
        'money',
      ),
      takingsByFighter(ctx.db, eventId).as('fighters'),
      jsonArrayFrom(
        selectFrom('salesByLink')
          .innerJoin('gyms', 'gyms.id', 'salesByLink.gymId')
          .select(['gyms.id as gymId', 'gyms.name', payoutsOf(eventId, sql.ref('gyms.id')).as('payouts')])
          .select(summedTakings)
          .where('salesByLink.eventId', '=', eventId)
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
    ...balanceOf(gym, gala.commissionPercent),
  }));
  return {
    event: factsOf(gala, now),
    currency: gala.currency,
    tickets: sumOf(types, 'sold'),
    grossCents: revenueCents + refundedCents,
    refundedCents,
    revenueCents,
    vatPercent: gala.vatPercent,
    vatCents: vatOfGala(gala.vatPercent, amounts, atOtherRates),
    ...moneyOf(money),
    commissionPercent: gala.commissionPercent,
    commissionCents: sumOf(earning, 'commissionCents'),
    daily: withQuietDays(days, dayAtVenue(min([now, gala.startsAt]), gala.timeZone)),
    fighters,
    gyms: earning,
  };
}

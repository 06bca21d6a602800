import { sumOf } from '@csm/contract/rules/split';
import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { PACE_STEP_MINUTES, type BoxesSnapshot, type Takings } from '@csm/contract/schemas/boxes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Context } from '../../context';
import { notFound } from '../../support/refusal';
import { factsOf } from '../galas/event-facts';

const LATEST_ORDERS = 8;

const together = (rows: Takings[]): Takings => ({
  tickets: sumOf(rows, 'tickets'),
  revenueCents: sumOf(rows, 'revenueCents'),
});

/** One statement, so all figures are of one instant. It reads running totals, so more orders cost no more time. */
const readFigures = (ctx: Context, eventId: string, hourStart: Date) =>
  ctx.db
    .selectFrom('events')
    .selectAll()
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('ticketTypes')
          .select(['id as ticketTypeId', 'name', 'priceCents', 'paused', 'hidden'])
          .select(['capacity', 'sold', 'held', 'scanned', 'revenueCents'])
          .where('eventId', '=', eventId)
          .orderBy('position'),
      ).as('types'),
      jsonArrayFrom(
        selectFrom('salesByMinute')
          .select(['minute', 'tickets', 'revenueCents'])
          .where('eventId', '=', eventId)
          .where('minute', '>=', hourStart.toISOString()),
      ).as('minutes'),
      // Whatever the venue's zone, its today is among these.
      jsonArrayFrom(
        selectFrom('salesByDay')
          .select(['day', 'tickets', 'revenueCents'])
          .where('eventId', '=', eventId)
          .where('day', '>=', dayAtVenue(subDays(hourStart, 1), 'UTC')),
      ).as('days'),
      jsonArrayFrom(
        selectFrom('orders')
          .select([
            'id',
            'number',
            'buyerName',
            'orders.status',
            'seats',
            'totalCents',
            'owedCents',
            'createdAt',
          ])
          .select((eb) =>
            eb
              .and([eb('orders.status', '=', 'pending'), eb.ref('needsConfirmation')])
              .$castTo<boolean>()
              .as('needsConfirmation'),
          )
          .where('eventId', '=', eventId)
          .orderBy('createdAt', 'desc')
          .orderBy('id', 'desc')
          .limit(LATEST_ORDERS),
      ).as('orders'),
    ])
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(notFound);

export async function readBoxes(ctx: Context, eventId: string): Promise<BoxesSnapshot> {
  const now = ctx.clock.now();
  const hourStart = subMinutes(startOfMinute(now), 59);
  const { types, minutes, days, orders, ...gala } = await readFigures(ctx, eventId, hourStart);

  const boxes = types.map((type) => ({ ...type, remaining: type.capacity - type.sold - type.held }));
  const steps = Array<number>(60 / PACE_STEP_MINUTES).fill(0);
  for (const { minute, tickets } of minutes) {
    // A sale may lie just after `now`: the clock was read before the statement ran.
    const step = Math.floor(Math.min(differenceInMinutes(minute, hourStart), 59) / PACE_STEP_MINUTES);
    steps[step] = (steps[step] ?? 0) + tickets;
  }
  const today = dayAtVenue(now, gala.timeZone);

  return {
    eventId: gala.id,
    version: gala.figuresVersion,
    readAt: now.toISOString(),
    currency: gala.currency,
    gala: { ...factsOf(gala, now), ticketsOnSale: gala.ticketsOnSale },
    boxes,
    totals: {
      capacity: sumOf(boxes, 'capacity'),
      sold: sumOf(boxes, 'sold'),
      held: sumOf(boxes, 'held'),
      remaining: sumOf(boxes, 'remaining'),
      scanned: sumOf(boxes, 'scanned'),
      revenueCents: sumOf(boxes, 'revenueCents'),
    },
    today: together(days.filter(({ day }) => day === today)),
    lastHour: { ...together(minutes), steps },
    latestOrders: orders.map((order) => ({ ...order, createdAt: new Date(order.createdAt).toISOString() })),
  };
}

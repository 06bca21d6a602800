import { sql } from 'kysely';

import type { Database } from '../../database/connect';
import { nameOf } from '../../database/full-name';

/** For a select over `salesByLink`. */
export const summedTakings = [
  sql<number>`coalesce(sum(tickets), 0)`.as('tickets'),
  sql<number>`coalesce(sum(revenue_cents), 0)`.as('revenueCents'),
];

/** Highest revenue first. A fighter who deleted their account has no id or name. */
export const takingsByFighter = (db: Database, eventId: string) =>
  db
    .selectFrom('salesByLink')
    .innerJoin('registrations', 'registrations.id', 'fighterLinkId')
    .leftJoin('fighters', 'fighters.id', 'registrations.fighterId')
    .select(['fighters.id as fighterId', nameOf('fighters').$castTo<string | null>().as('name')])
    .select(summedTakings)
    .where('salesByLink.eventId', '=', eventId)
    .groupBy((eb) => [eb.fn.coalesce('fighters.id', 'registrations.id'), 'fighters.id'])
    .orderBy('revenueCents', 'desc')
    .orderBy('name');

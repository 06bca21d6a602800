import type { GalaReport } from '@csm/contract/schemas/reports';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/connect';
import { nameOf } from '../../database/full-name';

/** For a select over `salesByLink`. */
export const summedTakings = [
  sql<number>`coalesce(sum(tickets), 0)`.as('tickets'),
  sql<number>`coalesce(sum(revenue_cents), 0)`.as('revenueCents'),
];

/** For a select: all fighters, or one gym's, highest revenue first. A fighter who deleted their account has no id or name. */
export const takingsByFighter = (
  db: Database,
  eventId: string,
  gymId?: string,
): RawBuilder<GalaReport['fighters']> =>
  jsonArrayFrom(
    db
      .selectFrom('salesByLink')
      .innerJoin('registrations', 'registrations.id', 'fighterLinkId')
      .leftJoin('fighters', 'fighters.id', 'registrations.fighterId')
      .select(['fighters.id as fighterId', nameOf('fighters').$castTo<string | null>().as('name')])
      .select(summedTakings)
      .where('salesByLink.eventId', '=', eventId)
      .$if(gymId !== undefined, (all) => all.where('salesByLink.gymId', '=', gymId ?? null))
      .groupBy((eb) => [eb.fn.coalesce('fighters.id', 'registrations.id'), 'fighters.id'])
      .orderBy('revenueCents', 'desc')
      .orderBy('name'),
  );

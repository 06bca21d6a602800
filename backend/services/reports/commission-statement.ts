import { sumOf } from '@csm/contract/rules/split';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { CommissionStatement } from '../../documents/commission-pdf';
import { notFound } from '../../support/refusal';
import { balanceOf, payoutsOf, type GymAtGala } from './payouts';
import { takingsByFighter } from './summed-takings';

/** For a gym that entered the gala or sold for it. It holds counts and amounts, and nothing of any buyer. */
export async function readCommissionStatement(
  { db, clock }: Context,
  { eventId, gymId }: GymAtGala,
): Promise<CommissionStatement> {
  const { promoterName, gymName, gymAddress, fighters, payouts, ...gala } = await db
    .selectFrom('events')
    .innerJoin('promoters', 'promoters.id', 'events.promoterId')
    .innerJoin('gyms', (join) => join.on('gyms.id', '=', gymId))
    .selectAll('events')
    .select([
      'promoters.accountHolder as promoterName',
      'gyms.name as gymName',
      'gyms.address as gymAddress',
      takingsByFighter(db, eventId, gymId).as('fighters'),
      payoutsOf(eventId, gymId).as('payouts'),
    ])
    .where('events.id', '=', eventId)
    .where(
      sql<boolean>`(exists (select from registrations where event_id = events.id and gym_id = gyms.id)
        or exists (select from sales_by_link where event_id = events.id and gym_id = gyms.id))`,
    )
    .executeTakeFirstOrThrow(notFound);
  const revenueCents = sumOf(fighters, 'revenueCents');
  return {
    gala,
    promoterName,
    gym: { name: gymName, address: gymAddress },
    fighters,
    revenueCents,
    ...balanceOf({ revenueCents, payouts }, gala.commissionPercent),
    now: clock.now(),
  };
}

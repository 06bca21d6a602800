import { isPast } from '@csm/contract/rules/gala-phase';
import { networkShareOf } from '@csm/contract/rules/holds';
import { sum } from '@csm/contract/rules/split';
import type { GalaHolds } from '@csm/contract/schemas/holds';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import { ticketTypesOf } from '../galas/read-galas';
import { originCoder } from './origins';

const ORIGINS_SHOWN = 50;
const ADDRESSES_SHOWN = 3;

/** A gala's unpaid and free online orders, grouped by the network that they came from. */
export async function readHolds(ctx: Context, gala: GalaRow): Promise<GalaHolds> {
  const groups = await ctx.db
    .selectFrom('orders')
    .select([
      sql<string>`network`.as('network'),
      sql<number>`count(*)`.as('orders'),
      sql<number>`coalesce(sum(seats) filter (where status = 'pending' and not needs_confirmation), 0)`.as(
        'heldSeats',
      ),
      sql<number>`coalesce(sum(seats) filter (where status = 'paid'), 0)`.as('freeSeats'),
      sql<number>`count(*) filter (where needs_confirmation)`.as('unconfirmedOrders'),
      sql<string[]>`(array_agg(buyer_email order by created_at desc))[:${sql.lit(ADDRESSES_SHOWN)}]`.as(
        'buyerEmails',
      ),
      sql<string>`min(created_at)`.as('firstAt'),
      sql<string>`max(created_at)`.as('lastAt'),
    ])
    .where('eventId', '=', gala.id)
    .where('network', 'is not', null)
    .groupBy('network')
    .orderBy(sql`sum(seats) filter (where not needs_confirmation) desc nulls last, count(*) desc, network`)
    .execute();
  const codeOf = await originCoder(ctx, gala.id);
  const types = await ticketTypesOf(ctx, gala.id);
  return {
    galaName: gala.name,
    past: isPast(gala, ctx.clock.now()),
    confirmByMail: gala.confirmByMail,
    networkShare: networkShareOf(types),
    heldSeats: sum(groups.map((group) => group.heldSeats)),
    freeSeats: sum(groups.map((group) => group.freeSeats)),
    unconfirmedOrders: sum(groups.map((group) => group.unconfirmedOrders)),
    originCount: groups.length,
    origins: groups.slice(0, ORIGINS_SHOWN).map(({ network, buyerEmails, ...group }) => ({
      ...group,
      origin: codeOf(network),
      buyerEmails: [...new Set(buyerEmails)],
    })),
  };
}

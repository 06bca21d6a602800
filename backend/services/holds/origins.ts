import { sql } from 'kysely';

import type { Context } from '../../context';
import { signerOf } from '../signer';

/** Names a network for one gala's promoter. It is signed, because all IPv4 addresses are soon tried against a hash. */
export async function originCoder(ctx: Context, eventId: string): Promise<(network: string) => string> {
  const sign = await signerOf(ctx);
  return (network) => sign(`origin ${eventId} ${network}`).toString('hex', 0, 8).toUpperCase();
}

/** Undefined once the gala has no unpaid or free order from there. */
export async function networkBehind(
  ctx: Context,
  eventId: string,
  origin: string,
): Promise<string | undefined> {
  const rows = await ctx.db
    .selectFrom('orders')
    .select(sql<string>`network`.as('network'))
    .distinct()
    .where('eventId', '=', eventId)
    .where('network', 'is not', null)
    .execute();
  const codeOf = await originCoder(ctx, eventId);
  return rows.find(({ network }) => codeOf(network) === origin)?.network;
}

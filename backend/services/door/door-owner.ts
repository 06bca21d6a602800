import type { Context } from '../../context';
import { unauthenticated } from '../../support/refusal';
import { enforceRateLimit } from '../rate-limits/rate-limit';

/**
 * The id of the promoter whose door this code opens, be it their own or a team member's.
 * Only wrong codes are counted, so a guesser on the hall's Wi-Fi cannot shut out the real doors.
 */
export async function doorOwner(ctx: Context, scannerCode: string, network: string): Promise<string> {
  const promoter = await ctx.db
    .selectFrom('promoters')
    .select('id')
    .where('scannerCode', '=', scannerCode)
    .where('userId', 'is not', null)
    .unionAll((eb) =>
      eb
        .selectFrom('memberships')
        .select((member) => member.ref('promoterId').$notNull().as('id'))
        .where('memberships.scannerCode', '=', scannerCode),
    )
    .executeTakeFirst();
  if (promoter) return promoter.id;
  await enforceRateLimit(ctx, { key: `scanner codes ${network}`, limit: 10, perSeconds: 300 });
  throw unauthenticated('wrong_scanner_code');
}

import type { TokenPair } from '@csm/contract/schemas/accounts';
import { addMinutes } from 'date-fns/addMinutes';

import type { Context } from '../../context';
import { digestOf, newSecret } from '../../support/secrets';

export async function openSession(ctx: Context, userId: string): Promise<TokenPair> {
  const accessToken = newSecret();
  const now = ctx.clock.now();
  await ctx.db
    .insertInto('sessions')
    .values({
      userId,
      accessDigest: digestOf(accessToken),
      accessExpiresAt: addMinutes(now, 15),
      createdAt: now,
    })
    .execute();
  return { accessToken };
}

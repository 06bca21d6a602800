import { addMinutes } from 'date-fns/addMinutes';

import type { Context } from '../../context';
import type { TokenPurpose, UserRow } from '../../database/tables/accounts';
import { invalid } from '../../support/refusal';
import { digestOf, newSecret } from '../../support/secrets';

const MINUTES: Record<TokenPurpose, number> = { reset: 30, verify: 24 * 60, move: 24 * 60 };

/** Earlier tokens stay valid: a retry or a second request must not spoil a link that has already arrived. */
export async function issueMailedToken(
  ctx: Context,
  purpose: TokenPurpose,
  userId: string,
  sentTo: string,
): Promise<string> {
  const token = newSecret();
  const expiresAt = addMinutes(ctx.clock.now(), MINUTES[purpose]);
  await ctx.db
    .insertInto('mailedTokens')
    .values({ digest: digestOf(token), purpose, userId, sentTo, expiresAt })
    .execute();
  return token;
}

/** The account of a live token. A token holds only while the account still has, or asks for, the address it went to. */
export async function readMailedToken(
  ctx: Context,
  token: string,
  purposes: TokenPurpose[],
): Promise<UserRow & { purpose: TokenPurpose; sentTo: string }> {
  const found = await ctx.db
    .selectFrom('mailedTokens')
    .innerJoin('users', 'users.id', 'mailedTokens.userId')
    .selectAll('users')
    .select(['purpose', 'sentTo'])
    .where('digest', '=', digestOf(token))
    .where('purpose', 'in', purposes)
    .where('expiresAt', '>', ctx.clock.now().toISOString())
    .executeTakeFirst();
  if (!found || found.sentTo !== (found.purpose === 'move' ? found.pendingEmail : found.email)) {
    throw invalid('link_dead');
  }
  return found;
}

/** Those of one purpose, or all. */
export async function revokeMailedTokens(tx: Context, userId: string, purpose?: TokenPurpose): Promise<void> {
  await tx.db
    .deleteFrom('mailedTokens')
    .where((eb) => eb.and({ userId, purpose }))
    .execute();
}

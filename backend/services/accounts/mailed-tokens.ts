import type { LinkEnding, MailedLink } from '@csm/contract/schemas/accounts';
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

type Link = UserRow & { purpose: TokenPurpose; sentTo: string; state: MailedLink['state'] };

/** A token holds only while the account still has, or asks for, the address it went to. */
async function findLink(ctx: Context, token: string): Promise<Link | undefined> {
  const found = await ctx.db
    .selectFrom('mailedTokens')
    .innerJoin('users', 'users.id', 'mailedTokens.userId')
    .selectAll('users')
    .select(['purpose', 'sentTo', 'expiresAt', 'ending'])
    .where('digest', '=', digestOf(token))
    .executeTakeFirst();
  if (!found) return undefined;
  const { ending, expiresAt, ...link } = found;
  const replaced = link.sentTo !== (link.purpose === 'move' ? link.pendingEmail : link.email);
  const expired = new Date(expiresAt) <= ctx.clock.now();
  return { ...link, state: ending ?? (replaced ? 'replaced' : expired ? 'expired' : 'valid') };
}

/** The account of a live token. */
export async function readMailedToken(ctx: Context, token: string, purposes: TokenPurpose[]): Promise<Link> {
  const link = await findLink(ctx, token);
  if (link?.state !== 'valid' || !purposes.includes(link.purpose)) throw invalid('link_dead');
  return link;
}

export async function describeLink(ctx: Context, token: string): Promise<MailedLink> {
  const link = await findLink(ctx, token);
  return {
    state: link?.state ?? 'unknown',
    email: link?.sentTo ?? null,
    changingEmail: link?.state === 'valid' && link.pendingEmail !== null,
  };
}

export async function spendMailedToken(tx: Context, token: string): Promise<void> {
  await tx.db
    .updateTable('mailedTokens')
    .set({ ending: 'used' })
    .where('digest', '=', digestOf(token))
    .execute();
}

/** Ends an account's open tokens of one purpose. */
export async function revokeMailedTokens(
  tx: Context,
  userId: string,
  purpose: TokenPurpose,
  ending: LinkEnding,
): Promise<void> {
  await tx.db
    .updateTable('mailedTokens')
    .set({ ending })
    .where((eb) => eb.and({ userId, purpose }))
    .where('ending', 'is', null)
    .execute();
}

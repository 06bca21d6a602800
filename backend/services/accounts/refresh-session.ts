import { createHmac } from 'node:crypto';

import type { TokenPair } from '@csm/contract/schemas/accounts';
import { addSeconds } from 'date-fns/addSeconds';
import { subSeconds } from 'date-fns/subSeconds';

import { inTransaction, type Context } from '../../context';
import { unauthenticated } from '../../support/refusal';
import { digestOf, newSecret } from '../../support/secrets';
import { endSessions } from './end-sessions';
import { issueAccessToken } from './sign-in';

const IDLE_SECONDS = 30 * 86_400;
const GRACE_SECONDS = 60;

/** A session that was last refreshed before this moment is over. */
export const idleLimit = (ctx: Context): string => subSeconds(ctx.clock.now(), IDLE_SECONDS).toISOString();

const familyOf = (token: string): string => token.split('.')[0] ?? '';

/**
 * Derived, so that a repeated refresh gets the same successor although none is stored. Two tabs, or a phone whose
 * first answer was lost, then hold one token in whatever order the answers arrive.
 */
const successorOf = (token: string, salt: string): string =>
  `${familyOf(token)}.${createHmac('sha256', salt).update(token).digest('base64url')}`;

async function rotate(tx: Context, token: string): Promise<Required<TokenPair> | null> {
  const session = await tx.db
    .selectFrom('sessions')
    .selectAll()
    .where('familyDigest', '=', digestOf(familyOf(token)))
    .where('refreshedAt', '>', idleLimit(tx))
    .forUpdate()
    .executeTakeFirst();
  if (!session) return null;

  const now = tx.clock.now();
  const digest = digestOf(token);
  const tokensFrom = async (salt: string): Promise<Required<TokenPair>> => ({
    accessToken: await issueAccessToken(tx, session.id),
    refreshToken: successorOf(token, salt),
  });

  if (digest === session.refreshDigest) {
    const rotationSalt = newSecret();
    const tokens = await tokensFrom(rotationSalt);
    await tx.db
      .updateTable('sessions')
      .set({
        refreshDigest: digestOf(tokens.refreshToken),
        previousDigest: digest,
        rotationSalt,
        refreshedAt: now,
      })
      .where('id', '=', session.id)
      .execute();
    return tokens;
  }
  const inGrace = digest === session.previousDigest && now < addSeconds(session.refreshedAt, GRACE_SECONDS);
  if (inGrace && session.rotationSalt) return tokensFrom(session.rotationSalt);

  // An old token came back, so someone holds a copy, and there is no telling which of the two is the owner.
  // Most often it is a phone that lost a reply in a hall, which must keep its tickets.
  await endSessions(tx, session.userId, { only: session.id, reason: null });
  return null;
}

export async function refreshSession(ctx: Context, token: string): Promise<Required<TokenPair>> {
  // Refused after the commit, which a throw inside would undo.
  const tokens = await inTransaction(ctx, (tx) => rotate(tx, token));
  if (tokens) return tokens;
  const revoked = await ctx.db
    .selectFrom('revokedSessions')
    .select('reason')
    .where('familyDigest', '=', digestOf(familyOf(token)))
    .executeTakeFirst();
  throw unauthenticated(revoked?.reason);
}

/** For a token that a new sign-in replaces, so that no session lives on that nobody can sign out of. */
export async function abandonSession(ctx: Context, token: string): Promise<void> {
  const session = await ctx.db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('familyDigest', '=', digestOf(familyOf(token)))
    .executeTakeFirst();
  if (session) await endSessions(ctx, session.userId, { only: session.id, reason: null });
}

import type { SignedIn } from '@csm/contract/schemas/accounts';
import { addMinutes } from 'date-fns/addMinutes';

import type { Context } from '../../context';
import type { UserRow } from '../../database/tables/accounts';
import { digestOf, newSecret } from '../../support/secrets';
import { asAccount } from './actor';
import { deviceName } from './device-name';

const ACCESS_MINUTES = 15;

/** Where a sign-in comes from. */
export interface Caller {
  network: string;
  userAgent: string;
}

export async function issueAccessToken(ctx: Context, sessionId: string): Promise<string> {
  const token = newSecret();
  await ctx.db
    .insertInto('accessTokens')
    .values({ digest: digestOf(token), sessionId, expiresAt: addMinutes(ctx.clock.now(), ACCESS_MINUTES) })
    .execute();
  return token;
}

/**
 * The one gate for every way to sign in, and the only place where a session is made. Call it with the account locked,
 * in the transaction that took the proof, so that a refusal here uses up no link and changes no password.
 */
export async function signIn(
  tx: Context,
  user: UserRow,
  { network, userAgent }: Caller,
): Promise<Required<SignedIn>> {
  const userId = user.id;
  const now = tx.clock.now();
  const family = newSecret();
  const refreshToken = `${family}.${newSecret()}`;
  const session = await tx.db
    .insertInto('sessions')
    .values({
      userId,
      device: deviceName(userAgent),
      familyDigest: digestOf(family),
      refreshDigest: digestOf(refreshToken),
      refreshedAt: now,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('knownNetworks')
    .values({ userId, network, lastAt: now })
    .onConflict((known) => known.columns(['userId', 'network']).doUpdateSet({ lastAt: now }))
    .execute();
  return { user: asAccount(tx, user), accessToken: await issueAccessToken(tx, session.id), refreshToken };
}

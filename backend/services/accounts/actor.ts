import type { Account } from '@csm/contract/schemas/accounts';

import type { Context } from '../../context';
import type { UserRow } from '../../database/tables/accounts';
import type { Actor } from '../../policies/actor';
import { digestOf } from '../../support/secrets';

export const asAccount = (ctx: Context, user: UserRow): Account => ({
  id: user.id,
  email: user.email,
  emailVerified: user.emailVerified,
  pendingEmail: user.pendingEmail,
  displayName: user.displayName,
  language: user.language,
  roles: user.roles,
  mainRole: user.mainRole,
  operator: user.emailVerified && ctx.settings.operatorEmails.includes(user.email),
  createdAt: user.createdAt,
});

/** Read on every request, so that a sign-out, a reset or a deletion holds from the next one. */
export async function actorFor(ctx: Context, accessToken: string): Promise<Actor | null> {
  const row = await ctx.db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessionId')
    .where('digest', '=', digestOf(accessToken))
    .where('expiresAt', '>', ctx.clock.now().toISOString())
    .executeTakeFirst();
  return row ? { ...asAccount(ctx, row), sessionId: row.sessionId } : null;
}

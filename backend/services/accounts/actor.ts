import type { Account } from '@csm/contract/schemas/accounts';

import type { Context } from '../../context';
import { digestOf } from '../../support/secrets';

/** The signed-in account behind a request. */
export interface Actor extends Account {
  sessionId: string;
}

/** Read on every request, so that a sign-out, a reset or a deletion holds from the next one. */
export async function actorFor(ctx: Context, accessToken: string): Promise<Actor | null> {
  const row = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'users.id',
      'email',
      'emailVerified',
      'displayName',
      'language',
      'roles',
      'mainRole',
      'users.createdAt',
    ])
    .select('sessions.id as sessionId')
    .where('accessDigest', '=', digestOf(accessToken))
    .where('accessExpiresAt', '>', ctx.clock.now().toISOString())
    .executeTakeFirst();
  return row
    ? { ...row, operator: row.emailVerified && ctx.settings.operatorEmails.includes(row.email) }
    : null;
}

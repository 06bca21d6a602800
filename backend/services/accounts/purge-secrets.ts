import { subDays } from 'date-fns/subDays';

import type { Context } from '../../context';
import { REVOCATION_DAYS } from './end-sessions';
import { idleLimit } from './refresh-session';

export async function purgeExpiredSecrets(ctx: Context): Promise<void> {
  const daysAgo = (days: number): string => subDays(ctx.clock.now(), days).toISOString();
  await ctx.db.deleteFrom('accessTokens').where('expiresAt', '<', daysAgo(0)).execute();
  // Until then, whoever opens an old link is told what became of it.
  await ctx.db.deleteFrom('mailedTokens').where('expiresAt', '<', daysAgo(30)).execute();
  await ctx.db.deleteFrom('invitationTokens').where('expiresAt', '<', daysAgo(0)).execute();
  await ctx.db.deleteFrom('sessions').where('refreshedAt', '<', idleLimit(ctx)).execute();
  await ctx.db.deleteFrom('revokedSessions').where('revokedAt', '<', daysAgo(REVOCATION_DAYS)).execute();
  await ctx.db.deleteFrom('wrongPasswords').where('lastAt', '<', daysAgo(1)).execute();
  await ctx.db.deleteFrom('knownNetworks').where('lastAt', '<', daysAgo(90)).execute();
}

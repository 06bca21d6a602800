import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { isRepeat, willReplay } from '../../database/journal';
import { rowsLike } from '../../database/rows';
import { throttled, type RefusalCode } from '../../support/refusal';

export interface RateLimit {
  key: string;
  limit: number;
  perSeconds: number;
  /** The text of the refusal, if the general one would not explain it. */
  code?: RefusalCode;
}

/**
 * Counts a hit on each rate limit, which all processes share. A key may come more than once. Answers for each 0, or
 * the seconds to wait if the limit was reached.
 */
export async function hitRateLimits(ctx: Context, rateLimits: RateLimit[]): Promise<number[]> {
  if (rateLimits.length === 0) return [];
  const now = ctx.clock.now();
  const uses = rateLimits.map(({ key, perSeconds }) => ({
    key,
    resetsAt: addSeconds(now, perSeconds).toISOString(),
  }));
  const { rows } = await sql<{ key: string; used: number; resetsAt: string }>`
    insert into throttles (key, used, resets_at)
    select key, count(*), max(resets_at) from ${rowsLike('throttles', uses)} group by key order by key
    on conflict (key) do update set
      used = excluded.used + case when throttles.resets_at <= ${now} then 0 else throttles.used end,
      resets_at = case when throttles.resets_at <= ${now} then excluded.resets_at else throttles.resets_at end
    returning key, used, resets_at`.execute(ctx.db);
  const counts = new Map(rows.map((row) => [row.key, row]));
  // Counted back from the total, so that it is the last ones that wait.
  return rateLimits
    .toReversed()
    .map(({ key, limit }) => {
      const count = counts.get(key);
      return count && count.used-- > limit
        ? differenceInSeconds(count.resetsAt, now, { roundingMethod: 'ceil' })
        : 0;
    })
    .reverse();
}

export const hitRateLimit = async (ctx: Context, rateLimit: RateLimit): Promise<number> =>
  (await hitRateLimits(ctx, [rateLimit]))[0] ?? 0;

/** Refuses once the limit is reached. A rollback takes the hit back, so count guesses outside a transaction. */
export async function enforceRateLimit(ctx: Context, rateLimit: RateLimit): Promise<void> {
  if (willReplay()) return;
  const wait = await hitRateLimit(ctx, rateLimit);
  if (wait > 0) throw throttled(wait, rateLimit.code);
}

/** When a limit that has been reached resets, or null if it has not been reached. */
export async function rateLimitResetsAt(ctx: Context, { key, limit }: RateLimit): Promise<string | null> {
  const reached = await ctx.db
    .selectFrom('throttles')
    .select('resetsAt')
    .where('key', '=', key)
    .where('used', '>=', limit)
    .where('resetsAt', '>', ctx.clock.now().toISOString())
    .executeTakeFirst();
  return reached?.resetsAt ?? null;
}

/** Takes back one hit, for a guess that turned out right. */
export async function undoRateLimitHit(ctx: Context, { key }: RateLimit): Promise<void> {
  if (isRepeat()) return;
  await ctx.db
    .updateTable('throttles')
    .set({ used: sql`greatest(used - 1, 0)` })
    .where('key', '=', key)
    .execute();
}

export async function purgeRateLimits(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('throttles').where('resetsAt', '<', ctx.clock.now().toISOString()).execute();
}

export async function resetRateLimit(ctx: Context, key: string): Promise<void> {
  await ctx.db.deleteFrom('throttles').where('key', '=', key).execute();
}

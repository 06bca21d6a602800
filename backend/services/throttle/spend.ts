import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { throttled, type RefusalCode } from '../../support/refusal';

export interface Allowance {
  key: string;
  limit: number;
  perSeconds: number;
  /** The text of the refusal, if the general one would not explain it. */
  code?: RefusalCode;
}

/** Uses one of an allowance that all processes share. Answers 0, or the seconds to wait if none was left. */
export async function trySpend(ctx: Context, { key, limit, perSeconds }: Allowance): Promise<number> {
  const now = ctx.clock.now();
  const { used, resetsAt } = await ctx.db
    .insertInto('throttles')
    .values({ key, used: 1, resetsAt: addSeconds(now, perSeconds) })
    .onConflict((taken) =>
      taken.column('key').doUpdateSet({
        used: sql`case when throttles.resets_at <= ${now} then 1 else throttles.used + 1 end`,
        resetsAt: sql`case when throttles.resets_at <= ${now} then excluded.resets_at else throttles.resets_at end`,
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return used <= limit ? 0 : differenceInSeconds(resetsAt, now, { roundingMethod: 'ceil' });
}

/** Refuses once the allowance is used up. A rollback gives the use back, so count guesses outside a transaction. */
export async function spend(ctx: Context, allowance: Allowance): Promise<void> {
  const wait = await trySpend(ctx, allowance);
  if (wait > 0) throw throttled(wait, allowance.code);
}

/** When a used-up allowance returns, or null while some of it is left. */
export async function returnsAt(ctx: Context, { key, limit }: Allowance): Promise<string | null> {
  const spent = await ctx.db
    .selectFrom('throttles')
    .select('resetsAt')
    .where('key', '=', key)
    .where('used', '>=', limit)
    .where('resetsAt', '>', ctx.clock.now().toISOString())
    .executeTakeFirst();
  return spent?.resetsAt ?? null;
}

/** Takes back one use, for a guess that turned out right. */
export async function giveBack(ctx: Context, { key }: Allowance): Promise<void> {
  await ctx.db
    .updateTable('throttles')
    .set({ used: sql`greatest(used - 1, 0)` })
    .where('key', '=', key)
    .execute();
}

export async function forgetOldThrottles(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('throttles').where('resetsAt', '<', ctx.clock.now().toISOString()).execute();
}

export async function restoreAllowance(ctx: Context, key: string): Promise<void> {
  await ctx.db.deleteFrom('throttles').where('key', '=', key).execute();
}

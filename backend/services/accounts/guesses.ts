import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { throttled, type Refusal } from '../../support/refusal';
import { digestOf } from '../../support/secrets';

const FREE_GUESSES = 5;
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 900;
const GUESSES_AN_HOUR = 50;

export interface Guess {
  email: string;
  /** A network address, or the session of someone who is signed in. */
  source: string;
  /** The owner has signed in from this source, so guesses from elsewhere never close it. */
  familiar: boolean;
}

const waitUntil = (ctx: Context, moment: Date | string): Refusal =>
  throttled(differenceInSeconds(moment, ctx.clock.now(), { roundingMethod: 'ceil' }), 'too_many_passwords');

/** Against guessing from many addresses. One source counts for its free guesses only, so it cannot fill the cap. */
async function mustBeUnderAccountCap(ctx: Context, emailDigest: string): Promise<void> {
  const { guesses, oldest } = await ctx.db
    .selectFrom('wrongPasswords')
    .select([
      sql<number>`coalesce(sum(least(failures, ${FREE_GUESSES})), 0)`.as('guesses'),
      sql<string>`min(last_at)`.as('oldest'),
    ])
    .where('emailDigest', '=', emailDigest)
    .where('lastAt', '>', subHours(ctx.clock.now(), 1).toISOString())
    .executeTakeFirstOrThrow();
  if (guesses >= GUESSES_AN_HOUR) throw waitUntil(ctx, addHours(oldest, 1));
}

/** Counts a guess as wrong before it is checked, so that parallel ones get no extra turns. */
export async function countGuess(ctx: Context, { email, source, familiar }: Guess): Promise<void> {
  const key = { emailDigest: digestOf(email), source };
  if (!familiar) await mustBeUnderAccountCap(ctx, key.emailDigest);

  const now = ctx.clock.now();
  const doublings = sql`wrong_passwords.failures + 1 - ${FREE_GUESSES}`;
  const seconds = sql`least(${FIRST_WAIT_SECONDS} * 2 ^ least(${doublings}, 10), ${LONGEST_WAIT_SECONDS})`;
  const counted = await ctx.db
    .insertInto('wrongPasswords')
    .values({ ...key, failures: 1, lastAt: now })
    .onConflict((earlier) =>
      earlier
        .columns(['emailDigest', 'source'])
        .doUpdateSet({
          failures: sql`wrong_passwords.failures + 1`,
          waitUntil: sql`case when ${doublings} >= 0 then excluded.last_at + make_interval(secs => ${seconds}) end`,
          lastAt: now,
        })
        .where(sql<boolean>`coalesce(wrong_passwords.wait_until <= excluded.last_at, true)`),
    )
    .returning('failures')
    .executeTakeFirst();
  if (counted) return;

  const waiting = await ctx.db
    .selectFrom('wrongPasswords')
    .select('waitUntil')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  throw waitUntil(ctx, waiting?.waitUntil ?? now);
}

/** From one source, or from all. */
export async function resetGuesses(ctx: Context, email: string, source?: string): Promise<void> {
  await ctx.db
    .deleteFrom('wrongPasswords')
    .where((eb) => eb.and({ emailDigest: digestOf(email), source }))
    .execute();
}

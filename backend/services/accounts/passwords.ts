import { availableParallelism } from 'node:os';

import { hash, verify } from '@node-rs/argon2';

import type { Context } from '../../context';
import { boundedQueue } from '../../support/bounded-queue';
import { invalid, unauthenticated } from '../../support/refusal';
import type { Actor } from './actor';
import { countGuess, forgiveGuesses, type Guess } from './guesses';

/** The library's algorithm is Argon2id. This is the cost that OWASP recommends for it. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** A wave of logins must leave a core, and threads of Node's pool, for everyone who is buying tickets. */
const inTurn = boundedQueue({ atOnce: availableParallelism() > 2 ? 2 : 1, waiting: 200 });

export const hashPassword = (password: string): Promise<string> => inTurn(() => hash(password, COST));

/** A throttled check, which takes as long without a stored hash as with one. Call it outside a transaction. */
export const passwordFits = (
  ctx: Context,
  guess: Guess,
  password: string,
  stored?: string,
): Promise<boolean> =>
  // Counted inside the turn: right passwords that wait in line together must not use up the free guesses.
  inTurn(async () => {
    await countGuess(ctx, guess);
    const fits = stored ? await verify(stored, password) : await hash(password, COST).then(() => false);
    if (fits) await forgiveGuesses(ctx, guess.email, guess.source);
    return fits;
  });

/** For a change that needs the current password. Call it outside a transaction. */
export async function confirmPassword(ctx: Context, actor: Actor, password: string): Promise<void> {
  const { passwordHash } = await ctx.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow(() => unauthenticated());
  const guess = { email: actor.email, source: actor.sessionId, familiar: true };
  if (!(await passwordFits(ctx, guess, password.normalize('NFC'), passwordHash))) {
    throw invalid('wrong_password', { field: 'password' });
  }
}

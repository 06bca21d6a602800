import { availableParallelism } from 'node:os';

import { hash, verify } from '@node-rs/argon2';

import { inTransaction, type Context } from '../../context';
import { outsideJournal, willReplay } from '../../database/journal';
import type { Actor } from '../../policies/actor';
import { boundedQueue } from '../../support/bounded-queue';
import { withinSite } from '../../support/network-address';
import { invalid, unauthenticated } from '../../support/refusal';
import { countGuess, resetGuesses, type Guess } from './guesses';

/** The library's algorithm is Argon2id. This is the cost that OWASP recommends for it. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** A wave of logins must leave a core, and threads of Node's pool, for everyone who is buying tickets. */
const inTurn = boundedQueue({ atOnce: availableParallelism() > 2 ? 2 : 1, waiting: 200 });

/** `source` is the network address or the account that asks. Without one, the work is the server's own. */
export const hashPassword = (password: string, source = ''): Promise<string> =>
  inTurn(withinSite(source), () => hash(password, COST));

/**
 * A throttled check, which takes as long without a stored hash as with one. If the password fits, answers what `admit`
 * does in a transaction, and otherwise undefined. Call it outside a transaction.
 */
export const ifPasswordFits = <Result>(
  ctx: Context,
  { password, stored, ...guess }: Guess & { password: string; stored: string | undefined },
  admit: (tx: Context) => Promise<Result>,
): Promise<Result | undefined> =>
  // The writes are inside the turn too. Right passwords that wait in line together then do not use up the free
  // guesses, and no line of logins forms at the embedded database's one connection.
  inTurn([...withinSite(guess.source), guess.familiar ? 'familiar' : 'unfamiliar', guess.email], async () => {
    await countGuess(ctx, guess);
    const fits = stored ? await verify(stored, password) : await hash(password, COST).then(() => false);
    if (!fits) return undefined;
    return outsideJournal(() =>
      inTransaction(ctx, async (tx) => {
        const result = await admit(tx);
        await resetGuesses(tx, guess.email, guess.source);
        return result;
      }),
    );
  });

/** For a change that needs the current password. Call it outside a transaction. */
export async function confirmPassword(ctx: Context, actor: Actor, password: string): Promise<void> {
  // The same password fitted the first time, and the change may have replaced it.
  if (willReplay()) return;
  const { passwordHash } = await ctx.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow(() => unauthenticated());
  const guess = { email: actor.email, source: actor.sessionId, familiar: true };
  const fits = await ifPasswordFits(
    ctx,
    { ...guess, password: password.normalize('NFC'), stored: passwordHash },
    async () => true,
  );
  if (!fits) throw invalid('wrong_password', { field: 'password' });
}

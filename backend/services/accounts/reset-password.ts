import type { ResetInput, SignedIn } from '@csm/contract/schemas/accounts';

import { inTransaction, type Context } from '../../context';
import { queueMail } from '../../mail/queue-mail';
import { digestOf } from '../../support/secrets';
import { clearPayoutDetails } from '../promoters/clear-payout-details';
import { resetRateLimit, hitRateLimit } from '../rate-limits/rate-limit';
import { replacePassword } from './change-password';
import { lockAccount } from './lock-account';
import { readMailedToken, spendMailedToken } from './mailed-tokens';
import { mustBeHardToGuess } from './password-strength';
import { hashPassword } from './passwords';
import { signIn, type Caller } from './sign-in';

const rateLimitKey = (email: string): string => `resets ${digestOf(email)}`;

/** Does the same work for every address. Only the mail job, later, looks whether it has an account. */
export const requestReset = (ctx: Context, email: string): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    // Shorter than a link's life: while a stranger has used the limit up, the owner holds a link that works.
    const wait = await hitRateLimit(tx, { key: rateLimitKey(email), limit: 3, perSeconds: 20 * 60 });
    if (wait === 0) await queueMail(tx, 'resetPassword', [{ to: email }]);
  });

export async function resetPassword(
  ctx: Context,
  { token, password }: ResetInput,
  caller: Caller,
): Promise<SignedIn> {
  const owner = await readMailedToken(ctx, token, ['reset']);
  await mustBeHardToGuess(password, owner, { source: caller.network });
  const passwordHash = await hashPassword(password, caller.network);

  return inTransaction(ctx, async (tx) => {
    const before = await lockAccount(tx, owner.id);
    // Again under the lock, so that the link works once.
    await readMailedToken(tx, token, ['reset']);
    await spendMailedToken(tx, token);
    if (!before.emailVerified) {
      // Whoever signed up never showed that the address was theirs.
      await clearPayoutDetails(tx, owner.id);
      await tx.db.updateTable('users').set({ emailVerified: true }).where('id', '=', owner.id).execute();
    }
    const user = await replacePassword(tx, { ...before, emailVerified: true }, passwordHash);
    await resetRateLimit(tx, rateLimitKey(user.email));
    return signIn(tx, user, caller);
  });
}

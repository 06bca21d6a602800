import type { Account } from '@csm/contract/schemas/accounts';

import { inTransaction, type Context } from '../../context';
import { onViolation } from '../../database/violations';
import { queueMail } from '../../mail/queue-mail';
import type { Actor } from '../../policies/actor';
import { conflict, invalid } from '../../support/refusal';
import { digestOf } from '../../support/secrets';
import { claimGuestOrders } from '../orders/claim-orders';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { asAccount } from './actor';
import { lockOwnAccount } from './lock-account';
import { readMailedToken, revokeMailedTokens, spendMailedToken } from './mailed-tokens';
import { emailTaken } from './sign-up';

/** Limited by recipient, since the address may be a stranger's, and by sender, who may try many. */
export async function askToConfirm(tx: Context, userId: string, to: string): Promise<void> {
  await enforceRateLimit(tx, { key: `confirmations to ${digestOf(to)}`, limit: 3, perSeconds: 3600 });
  await enforceRateLimit(tx, { key: `confirmations from ${userId}`, limit: 10, perSeconds: 86_400 });
  await queueMail(tx, 'verifyEmail', [{ userId, to }]);
}

export async function resendVerification(ctx: Context, actor: Actor): Promise<void> {
  if (actor.emailVerified && !actor.pendingEmail) throw conflict('already_verified');
  await inTransaction(ctx, (tx) => askToConfirm(tx, actor.id, actor.pendingEmail ?? actor.email));
}

/** Confirms the account's address, or moves it to the new one that the token went to. */
export const verifyEmail = (ctx: Context, actor: Actor, token: string): Promise<Account> =>
  inTransaction(ctx, async (tx) => {
    const before = await lockOwnAccount(tx, actor);
    const { id, purpose, sentTo } = await readMailedToken(tx, token, ['verify', 'move']);
    if (id !== actor.id) throw invalid('link_for_other_account');
    if (purpose === 'move' && before.emailVerified) await claimGuestOrders(tx, id, before.email);
    const user = await tx.db
      .updateTable('users')
      .set({ email: sentTo, emailVerified: true, ...(purpose === 'move' && { pendingEmail: null }) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(onViolation({ email_taken: emailTaken }));
    await spendMailedToken(tx, token);
    await revokeMailedTokens(tx, id, purpose, 'replaced');
    return asAccount(tx, user);
  });

import type { Account, EmailChange } from '@csm/contract/schemas/accounts';

import { inTransaction, type Context } from '../../context';
import { queueMail } from '../../mail/queue-mail';
import type { Actor } from '../../policies/actor';
import { conflict, invalid } from '../../support/refusal';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { asAccount } from './actor';
import { lockOwnAccount } from './lock-account';
import { revokeMailedTokens } from './mailed-tokens';
import { mayBeMailed } from './may-be-mailed';
import { confirmPassword } from './passwords';
import { emailTaken } from './sign-up';
import { askToConfirm } from './verify-email';

/** The account keeps its address until the link mailed to the new one is used. */
export async function changeEmail(
  ctx: Context,
  actor: Actor,
  { email, password }: EmailChange,
): Promise<Account> {
  if (email === actor.email) throw invalid('same_email', { field: 'email' });
  await confirmPassword(ctx, actor, password);
  await enforceRateLimit(ctx, { key: `address changes ${actor.id}`, limit: 10, perSeconds: 86_400 });

  return inTransaction(ctx, async (tx) => {
    const user = await lockOwnAccount(tx, actor);
    if (await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())
      throw emailTaken();
    if (user.pendingEmail !== email) await revokeMailedTokens(tx, user.id, 'move', 'replaced');
    await tx.db.updateTable('users').set({ pendingEmail: email }).where('id', '=', user.id).execute();
    await askToConfirm(tx, user.id, email);
    if (await mayBeMailed(tx, user)) {
      await queueMail(tx, 'emailChanging', [{ to: user.email, language: user.language, newEmail: email }]);
    }
    return asAccount(tx, { ...user, pendingEmail: email });
  });
}

/** Needs no password, since it leaves the account as it was. */
export const cancelEmailChange = (ctx: Context, actor: Actor, email: string): Promise<Account> =>
  inTransaction(ctx, async (tx) => {
    const user = await lockOwnAccount(tx, actor);
    if (user.email === email) throw conflict('email_change_done');
    if (user.pendingEmail && user.pendingEmail !== email) throw conflict('other_email_change');
    await revokeMailedTokens(tx, user.id, 'move', 'cancelled');
    await tx.db.updateTable('users').set({ pendingEmail: null }).where('id', '=', user.id).execute();
    return asAccount(tx, { ...user, pendingEmail: null });
  });

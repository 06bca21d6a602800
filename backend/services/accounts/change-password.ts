import type { PasswordChange } from '@csm/contract/schemas/accounts';

import { inTransaction, type Context } from '../../context';
import type { UserRow } from '../../database/tables/accounts';
import { queueMail } from '../../mail/queue-mail';
import type { Actor } from '../../policies/actor';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { endSessions } from './end-sessions';
import { resetGuesses } from './guesses';
import { lockOwnAccount } from './lock-account';
import { revokeMailedTokens } from './mailed-tokens';
import { mayBeMailed } from './may-be-mailed';
import { mustBeHardToGuess } from './password-strength';
import { confirmPassword, hashPassword } from './passwords';

/** Also undoes what someone with the old password may have left behind: sessions, and a change of address. */
export async function replacePassword(
  tx: Context,
  user: UserRow,
  passwordHash: string,
  keptSession?: string,
): Promise<UserRow> {
  await endSessions(tx, user.id, { except: keptSession, reason: 'password_changed' });
  await revokeMailedTokens(tx, user.id, 'reset', 'password_changed');
  await revokeMailedTokens(tx, user.id, 'move', 'password_changed');
  await resetGuesses(tx, user.email);
  if (await mayBeMailed(tx, user)) {
    await queueMail(tx, 'passwordChanged', [{ to: user.email, language: user.language }]);
  }
  return tx.db
    .updateTable('users')
    .set({ passwordHash, pendingEmail: null })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function changePassword(
  ctx: Context,
  actor: Actor,
  { password, newPassword }: PasswordChange,
): Promise<void> {
  await confirmPassword(ctx, actor, password);
  await mustBeHardToGuess(newPassword, actor, { source: actor.id, field: 'newPassword' });
  // Each change mails a notice.
  await enforceRateLimit(ctx, { key: `password changes ${actor.id}`, limit: 10, perSeconds: 86_400 });
  const passwordHash = await hashPassword(newPassword, actor.id);
  await inTransaction(ctx, async (tx) =>
    replacePassword(tx, await lockOwnAccount(tx, actor), passwordHash, actor.sessionId),
  );
}

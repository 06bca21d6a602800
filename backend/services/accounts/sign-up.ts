import type { SignedIn, SignUpInput } from '@csm/contract/schemas/accounts';
import type { Language } from '@csm/contract/schemas/codes';

import { inTransaction, type Context } from '../../context';
import { onViolation } from '../../database/violations';
import { queueMail } from '../../mail/queue-mail';
import { conflict, type Refusal } from '../../support/refusal';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { mayBeMailed } from './may-be-mailed';
import { mustBeHardToGuess } from './password-strength';
import { hashPassword } from './passwords';
import { signIn, type Caller } from './sign-in';

export const emailTaken = (): Refusal => conflict('email_taken', { field: 'email' });

export async function signUp(
  ctx: Context,
  { email, password, displayName, language, role }: SignUpInput & { language: Language },
  caller: Caller,
): Promise<SignedIn> {
  await mustBeHardToGuess(password, { email, displayName }, { source: caller.network });
  // A whole gym may share the address. A taken e-mail address counts too, which limits asking who has an account.
  await enforceRateLimit(ctx, { key: `sign-ups ${caller.network}`, limit: 60, perSeconds: 3600 });
  const passwordHash = await hashPassword(password, caller.network);

  return inTransaction(ctx, async (tx) => {
    const user = await tx.db
      .insertInto('users')
      .values({
        email,
        passwordHash,
        displayName,
        language,
        roles: role ? [role] : [],
        mainRole: role,
        createdAt: tx.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(onViolation({ email_taken: emailTaken }));
    if (await mayBeMailed(tx, user)) {
      await queueMail(tx, 'verifyEmail', [{ userId: user.id, to: email }]);
    }
    return signIn(tx, user, caller);
  });
}

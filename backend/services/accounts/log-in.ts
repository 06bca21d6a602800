import type { LoginInput, SignedIn } from '@csm/contract/schemas/accounts';

import type { Context } from '../../context';
import { unauthenticated } from '../../support/refusal';
import { lockAccount } from './lock-account';
import { ifPasswordFits } from './passwords';
import { signIn, type Caller } from './sign-in';

export async function logIn(
  ctx: Context,
  { email, password }: LoginInput,
  caller: Caller,
): Promise<SignedIn> {
  const found = await ctx.db
    .selectFrom('users')
    .leftJoin('knownNetworks', (known) =>
      known.onRef('userId', '=', 'users.id').on('network', '=', caller.network),
    )
    .select(['id', 'passwordHash', 'network'])
    .where('email', '=', email)
    .executeTakeFirst();
  const guess = { email, source: caller.network, familiar: Boolean(found?.network) };
  const signedIn = await ifPasswordFits(
    ctx,
    { ...guess, password, stored: found?.passwordHash },
    async (tx) => {
      const user = found && (await lockAccount(tx, found.id));
      // A reset may have come between the check and the lock.
      if (!user || user.passwordHash !== found?.passwordHash) throw unauthenticated('wrong_login');
      return signIn(tx, user, caller);
    },
  );
  return signedIn ?? Promise.reject(unauthenticated('wrong_login'));
}

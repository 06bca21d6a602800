import type { Context } from '../../context';
import type { UserRow } from '../../database/tables/accounts';
import type { Actor } from '../../policies/actor';
import { unauthenticated, type Refusal } from '../../support/refusal';

/** The first lock of every transaction that changes how an account is entered. */
export const lockAccount = (
  tx: Context,
  userId: string,
  ifGone: () => Refusal = unauthenticated,
): Promise<UserRow> =>
  tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => ifGone());

/** Also refuses a request whose session was ended while its password was being checked. */
export async function lockOwnAccount(tx: Context, actor: Actor): Promise<UserRow> {
  const user = await lockAccount(tx, actor.id);
  await tx.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', actor.sessionId)
    .executeTakeFirstOrThrow(() => unauthenticated());
  return user;
}

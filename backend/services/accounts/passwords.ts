import { hash, verify } from '@node-rs/argon2';

import type { Context } from '../../context';
import { invalid } from '../../support/refusal';
import type { Actor } from './actor';

export const hashPassword = (password: string): Promise<string> => hash(password);

/** For a change that needs the current password. Call it outside a transaction. */
export async function confirmPassword(ctx: Context, actor: Actor, password: string): Promise<void> {
  const user = await ctx.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  if (!(await verify(user.passwordHash, password))) throw invalid('wrong_password', { field: 'password' });
}

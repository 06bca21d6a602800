import type { Account, AccountChanges } from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import type { Actor } from '../../policies/actor';
import { forbidden, unauthenticated } from '../../support/refusal';
import { asAccount } from './actor';

export async function updateAccount(ctx: Context, actor: Actor, changes: AccountChanges): Promise<Account> {
  if (changes.mainRole && !actor.roles.includes(changes.mainRole)) throw forbidden('role_missing');
  if (Object.keys(changes).length === 0) return actor;
  const user = await inTransaction(ctx, (tx) =>
    tx.db
      .updateTable('users')
      .set(changes)
      .where('id', '=', actor.id)
      .returningAll()
      .executeTakeFirstOrThrow(() => unauthenticated()),
  );
  return asAccount(ctx, user);
}

/** The role also becomes the main one, as the last one used. */
export async function takeRole(ctx: Context, userId: string, role: Role): Promise<Account> {
  const user = await inTransaction(ctx, (tx) =>
    tx.db
      .updateTable('users')
      .set({
        roles: sql`case when ${role} = any (roles) then roles else array_append(roles, ${role}) end`,
        mainRole: role,
      })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow(() => unauthenticated()),
  );
  return asAccount(ctx, user);
}

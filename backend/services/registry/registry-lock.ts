import type { RegistryStatus } from '@csm/contract/schemas/registry';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { flagBlockedFighters } from '../board/flag-blocked';

const REGISTRY_LOCK = 0x726567;

/** Holds the registry still while a profile is checked against it, so that neither misses the other's commit. */
export async function holdRegistry(tx: Context): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${REGISTRY_LOCK})`.execute(tx.db);
}

export async function lockRegistry(tx: Context): Promise<void> {
  await sql`select pg_advisory_xact_lock(${REGISTRY_LOCK})`.execute(tx.db);
}

async function holdersOf({ db }: Context, licences: string[]): Promise<string[]> {
  const holders = await db
    .selectFrom('fighters')
    .select('id')
    .where('passport', '=', sql<string>`any(${licences})`)
    .execute();
  return holders.map(({ id }) => id);
}

/** One change to these licences at a time, all or nothing, after which the boards learn who is now blocked. */
export const changeRegistry = (
  ctx: Context,
  licences: string[],
  change: (tx: Context) => Promise<unknown>,
): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    await lockRegistry(tx);
    const formerHolders = await holdersOf(tx, licences);
    await change(tx);
    const updatedAt = tx.clock.now();
    await tx.db
      .insertInto('registryUpdates')
      .values({ updatedAt })
      .onConflict((known) => known.column('one').doUpdateSet({ updatedAt }))
      .execute();
    const holders = new Set([...formerHolders, ...(await holdersOf(tx, licences))]);
    if (holders.size > 0) await flagBlockedFighters(tx, [...holders]);
  });

export const readRegistryStatus = async (ctx: Context): Promise<RegistryStatus> =>
  (await ctx.db.selectFrom('registryUpdates').select('updatedAt').executeTakeFirst()) ?? { updatedAt: null };

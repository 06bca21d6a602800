import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { outsideJournal } from '../../database/journal';
import { registryFiles, type Licensed } from './registry-files';
import { lockRegistry } from './registry-lock';

/** The embedded database has one connection, so every request waits for a transaction. */
const ROWS_PER_TRANSACTION = 1000;

/** Oldest first, so that of two files the later one has the last word. */
const nextImport = ({ db }: Context) =>
  db
    .selectFrom('registryImports')
    .selectAll()
    .where('state', '<>', 'checking')
    .orderBy('changedAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();

/** Moves some staged rows into the registry, or drops them if their file was refused. */
async function finishSlice(tx: Context): Promise<void> {
  await lockRegistry(tx);
  const next = await nextImport(tx);
  if (!next) return;
  const { id, kind, state, slicesLeft } = next;
  const { rows } = await sql<{ entry: string }>`
    delete from registry_import_rows
    where ctid = any(array(
      select ctid from registry_import_rows where import_id = ${id} and slice = ${slicesLeft}
      limit ${ROWS_PER_TRANSACTION}))
    returning entry`.execute(tx.db);
  if (state === 'accepted') {
    const entries = rows.map(({ entry }) => JSON.parse(entry) as Licensed);
    await registryFiles[kind].save(tx, entries);
  }

  if (rows.length === ROWS_PER_TRANSACTION) return;
  await (
    slicesLeft > 1
      ? tx.db
          .updateTable('registryImports')
          .set({ slicesLeft: slicesLeft - 1 })
          .where('id', '=', id)
      : tx.db.deleteFrom('registryImports').where('id', '=', id)
  ).execute();
}

/** Safe beside itself, in any number of processes. */
export async function finishRegistryImports(ctx: Context): Promise<void> {
  while (await nextImport(ctx)) await outsideJournal(() => inTransaction(ctx, finishSlice));
}

/** Takes up what a killed process left. A file that it was still checking is dropped. */
export async function resumeRegistryImports(ctx: Context): Promise<void> {
  await ctx.db
    .updateTable('registryImports')
    .set({ state: 'refused' })
    .where('state', '=', 'checking')
    .where('changedAt', '<', subHours(ctx.clock.now(), 1).toISOString())
    .execute();
  await finishRegistryImports(ctx);
}

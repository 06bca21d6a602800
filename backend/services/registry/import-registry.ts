import { createHash } from 'node:crypto';

import type { RegistryImport, RegistryKind } from '@csm/contract/schemas/registry';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { rowsLike } from '../../database/rows';
import { tablesInFile } from '../../documents/read/table';
import { invalid, type Refusal } from '../../support/refusal';
import { finishRegistryImports } from './finish-imports';
import { firstUnknown } from './first-unknown';
import { readRegistryFile, type FileRow } from './read-registry-file';
import { registryFiles } from './registry-files';

/** Some 600 rows. */
const SLICE_BYTES = 32 * 1024;

interface Import {
  id: string;
  kind: RegistryKind;
  slices: number;
}

/** All rows of a licence share a slice, so that a fighter's bans change together and they hear of it once. */
const sliceOf = (licence: string, slices: number): number =>
  1 + (createHash('sha1').update(licence).digest().readUInt32BE() % slices);

const disagreement = (row: number, earlier: number): Refusal =>
  invalid('sheet_rows_disagree', { values: { row, earlier } });

async function mustHavePassports(ctx: Context, rows: FileRow[]): Promise<void> {
  const unknown = await firstUnknown(
    ctx,
    rows.map(({ entry }) => entry.licenceNumber),
  );
  const orphan = rows.find(({ entry }) => entry.licenceNumber === unknown);
  if (orphan)
    throw invalid('sheet_licence_unknown', {
      values: { row: orphan.row, value: orphan.entry.licenceNumber },
    });
}

/** Stores checked rows beside the registry, each key once, and answers how many are new. */
async function stageRows(ctx: Context, { id, kind, slices }: Import, rows: FileRow[]): Promise<number> {
  const { keyOf, needsPassport } = registryFiles[kind];
  if (needsPassport) await mustHavePassports(ctx, rows);

  const distinct = new Map<string, { key: string; slice: number; row: number; entry: string }>();
  for (const { row, entry } of rows) {
    const [key, text] = [keyOf(entry), JSON.stringify(entry)];
    const earlier = distinct.get(key);
    if (!earlier) distinct.set(key, { key, slice: sliceOf(entry.licenceNumber, slices), row, entry: text });
    else if (earlier.entry !== text) throw disagreement(row, earlier.row);
  }

  // The update changes nothing. It makes the statement answer the earlier rows that disagree, beside the new ones.
  const { rows: stored } = await sql<{ key: string; row: number }>`
    insert into registry_import_rows as staged (import_id, key, slice, row, entry)
    select ${id}, key, slice, row, entry from ${rowsLike('registryImportRows', [...distinct.values()])}
    on conflict (key, import_id) do update set row = staged.row where staged.entry <> excluded.entry
    returning key, row`.execute(ctx.db);
  for (const { key, row: earlier } of stored) {
    const row = distinct.get(key)?.row ?? earlier;
    if (row !== earlier) throw disagreement(row, earlier);
  }
  return stored.length;
}

const decide = (ctx: Context, id: string, state: 'accepted' | 'refused') =>
  ctx.db
    .updateTable('registryImports')
    .set({ state, changedAt: ctx.clock.now() })
    .where('id', '=', id)
    .where('state', '=', 'checking')
    .returning('id');

/** The whole file is checked before the registry changes. Once accepted it is written, also if the process is killed. */
export async function importRegistry(
  ctx: Context,
  kind: RegistryKind,
  file: Buffer,
): Promise<RegistryImport> {
  // This file may name passports that an interrupted one has yet to add.
  await finishRegistryImports(ctx);

  const tables = await tablesInFile(file);
  const slices = 1 + Math.floor((tables[0]?.size ?? 0) / SLICE_BYTES);
  const { id } = await ctx.db
    .insertInto('registryImports')
    .values({ kind, state: 'checking', slicesLeft: slices, changedAt: ctx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  let imported = 0;
  try {
    for await (const rows of readRegistryFile(tables, registryFiles[kind]))
      imported += await stageRows(ctx, { id, kind, slices }, rows);
  } catch (error) {
    await decide(ctx, id, 'refused').execute();
    throw error;
  }
  const accepted = await inTransaction(ctx, (tx) => decide(tx, id, 'accepted').executeTakeFirstOrThrow());
  // A repeated call gets its original's import, and drops its own.
  if (accepted.id !== id) await decide(ctx, id, 'refused').execute();
  await finishRegistryImports(ctx);
  return { imported };
}

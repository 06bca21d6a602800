import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';

import { sql } from 'kysely';

import type { Database } from './connect';
import type { RowPages } from './table-snapshot';

const ROWS_AT_A_TIME = 2000;

/** They tell of this installation, and would be untrue of one that is restored from it. */
const NOT_BACKED_UP = ['backup_state', 'unfinished_restore'];

/** Our own tables, from the catalogue, so that a new one is never left out of a backup. */
export async function tableNames(db: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely%' and tablename <> all (${NOT_BACKED_UP})
    order by 1`.execute(db);
  return rows.map(({ name }) => name);
}

/** Gives `write` a row per line, and counts them. */
export async function dumpTable(
  pages: RowPages,
  write: (lines: AsyncIterable<Buffer>) => Promise<void>,
): Promise<number> {
  let count = 0;
  async function* lines(): AsyncIterable<Buffer> {
    for await (const rows of pages) {
      // Only a `json` column can hold a line break, and there it is mere spacing.
      yield Buffer.from(rows.map((row) => `${row.replace(/[\r\n]/g, ' ')}\n`).join(''));
      count += rows.length;
    }
  }
  await write(lines());
  return count;
}

/** Bytes as Latin-1, because readline would also split at a Unicode line separator in a user's text. */
const linesOf = (path: string): AsyncIterable<string> => createInterface(createReadStream(path, 'latin1'));

export async function countRows(path: string): Promise<number> {
  let count = 0;
  for await (const line of linesOf(path)) if (line) count++;
  return count;
}

export async function loadTable(tx: Database, table: string, path: string): Promise<void> {
  const { rows: stored } = await sql<{ name: string }>`
    select column_name as name from information_schema.columns
    where table_schema = 'public' and table_name = ${table} and is_generated = 'NEVER'`.execute(tx);
  const columns = sql.join(stored.map(({ name }) => sql.id(name)));
  const insert = (lines: string[]): Promise<unknown> =>
    sql`insert into ${sql.id(table)} (${columns}) overriding system value
        select ${columns} from json_populate_recordset(null::${sql.id(table)}, ${`[${lines.join(',')}]`}::json)`.execute(
      tx,
    );

  await sql`alter table ${sql.id(table)} disable trigger user`.execute(tx);
  await sql`delete from ${sql.id(table)}`.execute(tx);
  const lines: string[] = [];
  for await (const line of linesOf(path)) {
    if (lines.push(Buffer.from(line, 'latin1').toString()) === ROWS_AT_A_TIME) await insert(lines.splice(0));
  }
  await insert(lines);
  await sql`alter table ${sql.id(table)} enable trigger user`.execute(tx);
}

/** Lifts the foreign keys while `load` runs, so that tables load in any order. Putting them back checks every row. */
export async function withoutForeignKeys(tx: Database, load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ lift: string; restore: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
           format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`.execute(tx);
  for (const { lift } of keys) await sql.raw(lift).execute(tx);
  await load();
  for (const { restore } of keys) await sql.raw(restore).execute(tx);
}

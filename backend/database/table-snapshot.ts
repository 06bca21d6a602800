import { sql } from 'kysely';

import type { Database } from './connect';

const ROWS_AT_A_TIME = 2000;
/** Half a megabyte. */
const BLOCKS_AT_A_TIME = 64;

/** A table's rows a page at a time, each as the JSON that PostgreSQL itself makes of it. */
export type RowPages = AsyncIterable<string[]>;

/** Reads a table as the open transaction sees it. */
export async function* readTable(tx: Database, table: string): RowPages {
  await sql`declare dump no scroll cursor for select to_json(t.*)::text as line from ${sql.id(table)} t`.execute(
    tx,
  );
  for (let more = true; more;) {
    const { rows } = await sql<{ line: string }>`fetch ${sql.lit(ROWS_AT_A_TIME)} from dump`.execute(tx);
    yield rows.map(({ line }) => line);
    more = rows.length === ROWS_AT_A_TIME;
  }
  await sql`close dump`.execute(tx);
}

// The embedded database has one session, so every request waits for an open transaction. Copying the tables within it
// is far quicker than reading them out, and the copies can then be read with other requests in between.

const copyOf = (table: string): string => `copy_of_${table}`;

/** The most disk that `copyTables` takes. */
export async function sizeOfTables(db: Database, tables: string[]): Promise<number> {
  const { rows } = await sql<{ bytes: number }>`
    select sum(pg_table_size(quote_ident(name)))::bigint as bytes from unnest(${tables}::text[]) name`.execute(
    db,
  );
  return rows[0]?.bytes ?? 0;
}

export async function dropCopies(db: Database): Promise<void> {
  await sql`discard temp`.execute(db);
}

export async function copyTables(tx: Database, tables: string[]): Promise<void> {
  await dropCopies(tx);
  const copies = tables.map(
    (table) => sql`create temp table ${sql.id(copyOf(table))} as table ${sql.id(table)}`,
  );
  await sql.join(copies, sql`; `).execute(tx);
}

export async function* readCopy(db: Database, table: string): RowPages {
  const { rows: sizes } = await sql<{ blocks: number }>`
    select pg_relation_size(quote_ident(${copyOf(table)})) / current_setting('block_size')::int as blocks`.execute(
    db,
  );
  for (let block = 0; block < (sizes[0]?.blocks ?? 0); block += BLOCKS_AT_A_TIME) {
    const { rows } = await sql<{ line: string }>`
      select to_json(t.*)::text as line from ${sql.id(copyOf(table))} t
      where ctid >= ${`(${block},0)`}::tid and ctid < ${`(${block + BLOCKS_AT_A_TIME},0)`}::tid`.execute(db);
    yield rows.map(({ line }) => line);
  }
}

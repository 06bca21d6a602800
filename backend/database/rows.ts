import { sql, type RawBuilder, type Selectable } from 'kysely';

import type { Database } from './connect';
import { PREPARED } from './prepared';
import type { Tables } from './tables';

export const snakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/**
 * Any number of rows as one parameter, to select from as if they were in that table. Building and planning a `values`
 * list costs more than writing its rows. Every row must have the fields of the first.
 */
export function rowsLike<Name extends keyof Tables>(
  table: Name,
  rows: Partial<Selectable<Tables[Name]>>[],
): RawBuilder<unknown> {
  const columns = Object.keys(rows[0] ?? {}).map((field) => [field, snakeCase(field)] as const);
  const renamed = rows.map((row: Record<string, unknown>) => {
    const record: Record<string, unknown> = {};
    for (const [field, column] of columns) record[column] = row[field];
    return record;
  });
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(renamed)})`;
}

/** Saves round trips. The writes run in no set order, and none sees what another wrote. */
export async function inOneStatement(
  db: Database,
  writes: RawBuilder<unknown>[],
  last = sql`select`,
): Promise<void> {
  const parts = writes.map((write, index) => sql`${sql.raw(`write${index}`)} as (${write})`);
  await sql`${sql.raw(PREPARED)} with ${sql.join(parts)} ${last}`.execute(db);
}

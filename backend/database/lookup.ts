import { sql, type Expression } from 'kysely';

import type { Database } from './connect';
import { PREPARED } from './prepared';

/** A query with what to make of its rows. They arrive as JSON, so it should select no moments. */
export interface Lookup<Result> {
  query: Expression<unknown>;
  read(rows: never[]): Result;
}

export const lookup = <Row, Result>(
  query: Expression<Row>,
  read: (rows: Row[]) => Result,
): Lookup<Result> => ({ query, read });

/** Runs them all in one round trip. */
export async function readTogether<const All extends Lookup<unknown>[]>(
  db: Database,
  ...lookups: All
): Promise<{ [Index in keyof All]: ReturnType<All[Index]['read']> }> {
  const lists = lookups.map(
    ({ query }) => sql`(select coalesce(json_agg(found), '[]') from (${query}) found)`,
  );
  const { rows } = await sql<{ lists: { rows: never[] }[] }>`
    ${sql.raw(PREPARED)} select json_build_array(${sql.join(lists.map((list) => sql`json_build_object('rows', ${list})`))}) as lists`.execute(
    db,
  );
  return lookups.map(({ read }, index) => read(rows[0]?.lists[index]?.rows ?? [])) as never;
}

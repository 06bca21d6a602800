import { sql } from 'kysely';

import type { Context } from '../../context';

type Columns<Row> = Record<string, [type: 'text' | 'date', valueOf: (row: Row) => string | null]>;

interface Target<Row> {
  table: string;
  key: Columns<Row>;
  rest: Columns<Row>;
}

/** Adds new rows and rewrites changed ones. The usual file repeats most of the registry, and those rows cost a read. */
export async function upsertRows<Row>(
  tx: Context,
  { table, key, rest }: Target<Row>,
  rows: Row[],
): Promise<void> {
  const all = { ...key, ...rest };
  const list = (columns: Columns<Row>, of?: string) =>
    sql.join(Object.keys(columns).map((name) => (of ? sql.id(of, name) : sql.id(name))));

  const arrays = Object.values(all).map(([type, valueOf]) => sql`${rows.map(valueOf)}::${sql.raw(type)}[]`);
  await sql`
    insert into ${sql.id(table)} (${list(all)})
    select * from unnest(${sql.join(arrays)}) given (${list(all)})
    where (select (${list(rest, 'saved')}) is distinct from (${list(rest, 'given')})
           from ${sql.id(table)} saved where (${list(key, 'saved')}) = (${list(key, 'given')})) is not false
    on conflict (${list(key)}) do update set (${list(rest)}) = (${list(rest, 'excluded')})`.execute(tx.db);
}

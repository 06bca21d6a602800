import type { Page, PageQuery } from '@csm/contract/schemas/common';
import { sql, type SelectQueryBuilder } from 'kysely';
import pg from 'pg';

import { invalid } from '../support/refusal';

interface SortOrder {
  /** Columns that are never null and together unique, such as `['events.startsAt', 'events.id']`. */
  by: string[];
  direction?: 'asc' | 'desc';
}

const DATA_EXCEPTION = '22';

/** One page of a query, continued from the last row's sort key so that a late page costs as little as the first. */
export async function readPage<DB, From extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, From, Row>,
  { by, direction = 'asc' }: SortOrder,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const columns = by.map((name) => sql.ref(name));
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query).limit(limit + 1);
  if (cursor) {
    const last = Buffer.from(cursor, 'base64url').toString().split('\n');
    if (last.length !== by.length) throw invalid('bad_cursor');
    page = page.where(
      sql<boolean>`(${sql.join(columns)}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(last)})`,
    );
  }
  const rows = (await page
    .select(sql`concat_ws(chr(10), ${sql.join(columns)})`.as('sortKey'))
    .execute()
    .catch((error: unknown) => {
      throw cursor && error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION)
        ? invalid('bad_cursor')
        : error;
    })) as unknown as (Row & { sortKey: string })[];
  const items = rows.slice(0, limit);
  const lastKey = rows.length > limit ? items.at(-1)?.sortKey : undefined;
  return { items, next: lastKey ? Buffer.from(lastKey).toString('base64url') : null };
}

import { sql } from 'kysely';

import type { Context } from '../../context';

/** The first licence without a passport. Passports are never deleted, so the others stay known. */
export async function firstUnknown(ctx: Context, licences: string[]): Promise<string | undefined> {
  const { rows } = await sql<{ licence: string }>`
    select licence from unnest(${licences}::text[]) with ordinality given (licence, position)
    where (select true from passports where licence_number = licence) is null
    order by position limit 1`.execute(ctx.db);
  return rows[0]?.licence;
}

import { sql } from 'kysely';

import type { Context } from '../../context';
import type { PromoterRow } from '../../database/tables/galas';
import type { InvoiceTables } from '../../database/tables/invoices';

/** Makes a promoter's documents take their numbers in turn. Orders never wait for this lock. */
export const lockSeries = (tx: Context, promoterId: string): Promise<PromoterRow> =>
  tx.db
    .selectFrom('promoters')
    .selectAll()
    .where('id', '=', promoterId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

/** Counted from the rows, since a sequence would leave a gap after a rollback. Needs `lockSeries`. */
export async function nextNumber(
  tx: Context,
  series: keyof InvoiceTables,
  promoterId: string,
): Promise<number> {
  const { last } = await tx.db
    .selectFrom(series)
    .select(sql<number>`coalesce(max(number), 0)`.as('last'))
    .where('promoterId', '=', promoterId)
    .executeTakeFirstOrThrow();
  return last + 1;
}

import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context';
import { inOneStatement } from '../../database/rows';
import { announcement } from '../../database/signals';
import type { GalaRow } from '../../database/tables/galas';
import { notFound } from '../../support/refusal';

const galasIn = ({ db }: Context, eventIds: string[]) =>
  db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', sql<string>`any(${eventIds})`)
    .orderBy('id');

/** A gala's outer lock, always taken in id order. It keeps out every change but new orders. */
async function lockBooks({ db }: Context, eventIds: string[]): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended(id::text, 0))
    from (select unnest(${eventIds}::uuid[]) as id order by 1) galas`.execute(db);
}

/** A gala's inner lock, which guards its figures. Only new orders take it without the outer one. */
export const lockStock = (tx: Context, eventIds: string[]): Promise<GalaRow[]> =>
  galasIn(tx, eventIds).forNoKeyUpdate().execute();

/** Lets new orders go on, for a change that needs no free seats. `lockStock` must follow before it moves a figure. */
export async function lockAllButStock(tx: Context, eventIds: string[]): Promise<GalaRow[]> {
  await lockBooks(tx, eventIds);
  return galasIn(tx, eventIds).execute();
}

/**
 * The first step of a transaction that changes a gala, its stock, its orders or its board. Answers the galas as they
 * are under the lock.
 */
export async function lockGalas(tx: Context, eventIds: string[]): Promise<GalaRow[]> {
  await lockBooks(tx, eventIds);
  return lockStock(tx, eventIds);
}

export const lockGala = async (tx: Context, eventId: string): Promise<GalaRow> =>
  (await lockGalas(tx, [eventId]))[0] ?? Promise.reject(notFound());

/**
 * Raises the ticket boxes' version, and wakes the live feed in every process at the commit. `writes` run in the same
 * statement, since the galas stay locked for every round trip.
 */
export async function figuresChanged(
  tx: Context,
  eventIds: string[],
  writes: RawBuilder<unknown>[] = [],
): Promise<void> {
  const raise = sql`update events set figures_version = figures_version + 1 where id = any(${eventIds})`;
  await inOneStatement(tx.db, [...writes, raise], announcement('figures', eventIds));
}

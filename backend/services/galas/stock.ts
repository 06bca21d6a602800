import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context';
import { announcement } from '../../database/signals';
import type { GalaRow } from '../../database/tables/galas';
import { absent } from '../../support/refusal';

/**
 * The first lock of every transaction that changes a gala, its stock, its orders or its board. Always in id order, so
 * that two of them never wait for each other. Answers the galas as they are under the lock.
 */
export const lockGalas = (tx: Context, eventIds: string[]): Promise<GalaRow[]> =>
  tx.db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', sql<string>`any(${eventIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

export const lockGala = async (tx: Context, eventId: string): Promise<GalaRow> =>
  (await lockGalas(tx, [eventId]))[0] ?? Promise.reject(absent());

/**
 * Raises the ticket boxes' version, and wakes the live feed in every process at the commit. `writes` run in the same
 * statement, since the galas stay locked for every round trip.
 */
export async function figuresChanged(tx: Context, eventIds: string[], writes: RawBuilder<unknown>[] = []): Promise<void> {
  const raise = sql`update events set figures_version = figures_version + 1 where id = any(${eventIds})`;
  const parts = [...writes, raise].map((write, index) => sql`${sql.raw(`write${index}`)} as (${write})`);
  await sql`with ${sql.join(parts)} ${announcement('figures', eventIds)}`.execute(tx.db);
}

import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

import type { Engine } from './engine';
import { DatabaseUnavailable, outageOf } from './outage';
import { sendPrepared } from './prepared';

/** pg-boss sends `BEGIN; …; COMMIT;` as one statement, so an error in it leaves the transaction open and aborted. */
async function leaveTransaction(client: pg.PoolClient): Promise<void> {
  // The driver reports an error before it hears the status. An empty statement waits for that, and cannot fail.
  await client.query(';');
  if (client.getTransactionStatus() !== 'I') await client.query('rollback');
}

function lend(engine: Engine, client: pg.PoolClient): PostgresPoolClient {
  let failed = false;
  // The driver words a lost connection in several ways, also for the rollback whose error replaces the first.
  let lost: DatabaseUnavailable | undefined;
  const noteLoss = (cause: Error): void => {
    lost ??= new DatabaseUnavailable(`The database connection was lost: ${cause.message}`, { cause });
  };
  client.on('error', noteLoss);
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    sendPrepared(client, text, values).catch((error: unknown) => {
      failed = true;
      if (outageOf(error) === 'disk_full') engine.outOfSpaceAt = performance.now();
      throw lost ?? error;
    });
  const release = (discard?: boolean): void => {
    client.off('error', noteLoss);
    if (discard || (!failed && client.getTransactionStatus() === 'I')) return client.release(discard);
    leaveTransaction(client).then(() => client.release(), client.release);
  };
  return { query, release } as unknown as PostgresPoolClient;
}

/** The engine's pool as Kysely uses it. No connection returns to it inside a transaction. */
export const kyselyPool = (engine: Engine): PostgresPool => ({
  async connect() {
    if (engine.state() === 'down') throw new DatabaseUnavailable('The database does not answer');
    const client = await engine.pool.connect().catch((cause: Error & { code?: string }) => {
      throw new DatabaseUnavailable(`No database connection: ${cause.message || cause.code}`, { cause });
    });
    return lend(engine, client);
  },
  end: () => engine.pool.end(),
});

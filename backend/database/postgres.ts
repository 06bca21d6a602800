import pg from 'pg';
import type { Logger } from 'pino';

import { StartupError } from '../support/startup-error';
import type { Engine } from './engine';
import { startHeartbeat } from './heartbeat';
import { DatabaseUnavailable } from './outage';
import { valueParsers } from './value-parsers';

const START_LOCK = 0x63736d;
const SLOW_AFTER_MS = 1200;
const DOWN_AFTER_MS = 5000;

export async function openPostgres(connectionString: string, log: Logger): Promise<Engine> {
  const config = {
    connectionString,
    types: valueParsers,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({ ...config, max: 10 });
  const clients = new Set<pg.PoolClient>();
  // Without the error listeners, a connection that drops would end the process.
  pool
    .on('error', () => undefined)
    .on('connect', (client) => {
      clients.add(client.on('error', (err) => log.warn({ err }, 'database connection lost')));
    })
    .on('remove', (client) => clients.delete(client));
  await pool.query('select 1').catch((error: Error & { code?: string }) => {
    throw new StartupError(`DATABASE_URL could not be opened: ${error.message || error.code}.`);
  });

  const heartbeat = startHeartbeat(config, log, () => {
    for (const { connection } of clients)
      connection.stream.destroy(new DatabaseUnavailable('The database does not answer'));
  });

  /** An advisory lock ends with its connection, also when the process is killed. */
  async function onOwnConnection<Result>(work: (client: pg.PoolClient) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    return work(client).finally(() => client.release(true));
  }

  return {
    pool,
    state() {
      const silentMs = heartbeat.silentMs();
      return silentMs > DOWN_AFTER_MS ? 'down' : silentMs > SLOW_AFTER_MS ? 'slow' : 'up';
    },
    listen: heartbeat.listen,
    exclusively: (work) =>
      onOwnConnection(async (client) => {
        await client.query('select pg_advisory_lock($1)', [START_LOCK]);
        return work();
      }),
    unlessRunning: (name, work) =>
      onOwnConnection(async (client) => {
        const { rows } = await client.query<{ taken: boolean }>(
          'select pg_try_advisory_lock($1, hashtext($2)) as taken',
          [START_LOCK, name],
        );
        // Closing the connection would free it too, but only a moment later.
        if (rows[0]?.taken) await work().finally(() => client.query('select pg_advisory_unlock_all()'));
      }),
    checkpoint: async () => undefined,
    async close() {
      await heartbeat.stop();
      await pool.end();
    },
  };
}

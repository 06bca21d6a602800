import pg from 'pg';
import type { Logger } from 'pino';

import { repeat, type Stop } from '../support/repeat';
import { StartupError } from '../support/startup-error';
import type { Engine } from './engine';
import { valueParsers } from './value-parsers';

const START_LOCK = 0x63736d;

export async function openPostgres(connectionString: string, log: Logger): Promise<Engine> {
  const config = { connectionString, types: valueParsers, connectionTimeoutMillis: 10_000, keepAlive: true };
  const lost = (err: Error): void => log.warn({ err }, 'database connection lost');
  const pool = new pg.Pool({ ...config, max: 10 });
  // Without these listeners, a connection that drops would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', lost));
  await pool.query('select 1').catch((error: Error & { code?: string }) => {
    throw new StartupError(`DATABASE_URL could not be opened: ${error.message || error.code}.`);
  });

  let listener: pg.Client | undefined;
  let stopWatching: Stop | undefined;

  return {
    pool,
    async listen(channel, hear, resumed) {
      const connect = async (): Promise<void> => {
        listener = new pg.Client({ ...config, query_timeout: 5000 });
        listener.on('error', lost).on('notification', ({ payload }) => hear(payload ?? ''));
        await listener.connect();
        await listener.query(`listen ${channel}`);
      };
      await connect();
      // Asking also finds a connection that died without a word.
      stopWatching = repeat(log, 1000, async () => {
        try {
          await listener?.query('select 1');
        } catch {
          void listener?.end();
          await connect();
          resumed();
        }
      });
    },
    async exclusively(work) {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [START_LOCK]);
        return await work();
      } finally {
        client.release(true);
      }
    },
    async close() {
      await stopWatching?.();
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}

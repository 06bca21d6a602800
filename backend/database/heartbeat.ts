import pg from 'pg';
import type { Logger } from 'pino';

import { repeat } from '../support/repeat';

const PAUSE_MS = 250;
const GIVE_UP_MS = 10_000;

export interface Heartbeat {
  /** For how long the server has owed an answer. */
  silentMs(): number;
  listen(channel: string, hear: (payload: string) => void, resumed: () => void): Promise<void>;
  stop(): Promise<void>;
}

/**
 * A connection outside the pool that keeps asking, so that a server that is silent can be told from one that is busy.
 * It also carries the notifications. `givenUp` follows a silence in which other connections will have died unnoticed.
 */
export function startHeartbeat(config: pg.ClientConfig, log: Logger, givenUp: () => void): Heartbeat {
  let client: pg.Client | undefined;
  let askedAt: number | undefined;
  let lost = false;
  let listener: { channel: string; hear(payload: string): void; resumed(): void } | undefined;
  const silentMs = (): number => (askedAt === undefined ? 0 : performance.now() - askedAt);

  async function open(): Promise<pg.Client> {
    const fresh = new pg.Client({ ...config, query_timeout: GIVE_UP_MS });
    fresh.on('error', () => undefined).on('notification', ({ payload }) => listener?.hear(payload ?? ''));
    client = fresh;
    await fresh.connect();
    if (listener) await fresh.query(`listen ${listener.channel}`);
    return fresh;
  }

  async function beat(): Promise<void> {
    askedAt ??= performance.now();
    try {
      await (client ?? (await open())).query('select 1');
    } catch (err) {
      if (!lost) log.error({ err }, 'the database does not answer');
      lost = true;
      client?.connection.stream.destroy();
      client = undefined;
      // A refusal, such as for too many connections, comes from a server that is alive.
      if (err instanceof pg.DatabaseError) askedAt = undefined;
      if (silentMs() > GIVE_UP_MS / 2) givenUp();
      return;
    }
    askedAt = undefined;
    if (!lost) return;
    lost = false;
    log.warn('the database answers again');
    listener?.resumed();
  }

  let beating = Promise.resolve();
  const stopBeating = repeat(log, PAUSE_MS, () => (beating = beat()));

  return {
    silentMs,
    async listen(channel, hear, resumed) {
      listener = { channel, hear, resumed };
      await beating;
      await client?.query(`listen ${channel}`);
    },
    async stop() {
      await stopBeating();
      await client?.end();
    },
  };
}

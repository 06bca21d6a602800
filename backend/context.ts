import type { Logger } from 'pino';

import type { Database } from './database/connect';
import type { Engine } from './database/engine';
import type { JobQueue } from './database/job-queue';
import { currentJournal } from './database/journal';
import type { Signals } from './database/signals';
import type { Settings } from './support/settings';

export interface Clock {
  now(): Date;
}

/** What every service is handed. Rules read the time from `clock`, never from SQL, so tests can move it. */
export interface Context {
  db: Database;
  engine: Engine;
  queue: JobQueue;
  signals: Signals;
  clock: Clock;
  settings: Settings;
  log: Logger;
  /** The account that an order's history names for a change. Missing for what a buyer or the clock does. */
  actorId?: string;
}

export const actingAs = (ctx: Context, actor: { id: string }): Context => ({ ...ctx, actorId: actor.id });

/**
 * Runs `work` in a transaction, or in the one that is already open. Use only the context that it receives, and no
 * network: the embedded database has one connection, so a query through the outer context would wait for ever.
 * In a repeated call it answers what `work` answered the first time, so `work` must pass on plain data, and only so.
 */
export function inTransaction<Result>(ctx: Context, work: (tx: Context) => Promise<Result>): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  const journal = currentJournal();
  return ctx.db.transaction().execute((db) => {
    const change = (): Promise<Result> => work({ ...ctx, db });
    return journal ? journal.record(db, change) : change();
  });
}

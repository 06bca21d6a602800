import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Database } from './connect';
import { PREPARED } from './prepared';

export type JobQueue = PgBoss;

/** Each lane has its own worker, so a reset or a ticket never waits behind a mailing. */
export const mailLanes = ['account', 'tickets', 'bulk'] as const;
export type MailLane = (typeof mailLanes)[number];

export const MAIL_BUNDLES = 'bundles';
export const queues = [...mailLanes, MAIL_BUNDLES] as const;

const DAY_SECONDS = 86_400;

/** Lets pg-boss write through this handle, and so inside its transaction. */
export const asQueueDb = (db: Database): PgBoss.Db => ({
  executeSql: (text, values) => db.withoutPlugins().executeQuery(CompiledQuery.raw(text, values)),
});

/** Inside a transaction, the jobs commit or vanish with it. */
export async function addJobs(queue: JobQueue, db: Database, jobs: PgBoss.JobInsert[]): Promise<void> {
  await queue.insert(jobs, {
    db: { executeSql: (text, values) => asQueueDb(db).executeSql(PREPARED + text, values) },
  });
}

export async function startJobQueue(db: Database, log: Logger): Promise<JobQueue> {
  const queue = new PgBoss({
    db: asQueueDb(db),
    schedule: false,
    maintenanceIntervalSeconds: 10,
    archiveCompletedAfterSeconds: 600,
    archiveFailedAfterSeconds: 7 * DAY_SECONDS,
    deleteAfterMinutes: 1,
  });
  queue.on('error', (err) => log.error({ err }, 'job queue failed'));
  await queue.start();
  for (const name of queues) {
    // The first retry comes within 20 s, and the doubling waits add up to about two days. A job that a killed
    // process left active is taken again once it expires.
    await queue.createQueue(name, {
      name,
      retryLimit: 14,
      retryDelay: 10,
      retryBackoff: true,
      expireInSeconds: 45,
    });
  }
  // pg-boss has no index in the order in which it hands out jobs, so each fetch would sort all that a rush left.
  await sql`create index if not exists job_turn on pgboss.job (created_on, id) where state < 'active'`.execute(
    db,
  );
  return queue;
}

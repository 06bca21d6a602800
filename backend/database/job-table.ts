// What pg-boss has no call for, on the job table that its documentation describes.
import { sql } from 'kysely';

import type { Database } from './connect';
import { queues, type MailLane } from './job-queue';

/** Puts jobs that were fetched but never tried back in their place in line. Unlike a failure, it uses up no retry. */
export async function releaseJobs(db: Database, lane: MailLane, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    update pgboss.job set state = 'created', started_on = null
    where name = ${lane} and id = any (${ids}::uuid[]) and state = 'active'`.execute(db);
}

/**
 * As `releaseJobs`, but to the end of the line, so that a mail which the server will not take yet holds up no other. The
 * job remembers since when.
 */
export async function requeue(db: Database, lane: MailLane, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    update pgboss.job
    set state = 'created', started_on = null, created_on = now(),
      output = jsonb_build_object('throttledSince', coalesce(output -> 'throttledSince', to_jsonb(now())))
    where name = ${lane} and id = any (${ids}::uuid[]) and state = 'active'`.execute(db);
}

const longThrottled = sql`(output ->> 'throttledSince')::timestamptz < now() - interval '30 minutes'`;

type MailCount = Record<'waiting' | 'failed', number>;

/**
 * `failed` counts mail whose last try failed, whether or not it will be tried again, and mail that the mail server has
 * throttled for half an hour. Mail that a recipient's hourly limit postponed is not `waiting`; a
 * notification that has yet to be sorted into push and mail is.
 */
export async function countMail(db: Database): Promise<MailCount | undefined> {
  const { rows } = await sql<MailCount>`
    select coalesce(sum(coalesce(jsonb_array_length(data -> 'items'), 1))
             filter (where state in ('retry', 'active') or (state = 'created' and start_after <= now())), 0)
             + (select count(*) from outbox) as waiting,
           count(*) filter (where state in ('retry', 'failed')
             or ${longThrottled}) as failed
    from pgboss.job`.execute(db);
  return rows[0];
}

/** Mail that has failed four times, which takes about two minutes, was given up within a day, or is long throttled. */
export async function countStuckMail(db: Database): Promise<number> {
  const { rows } = await sql<{ stuck: number }>`
    select count(*) as stuck from pgboss.job
    where (state in ('retry', 'active') and retry_count >= 3 + (state = 'active')::int)
       or (state = 'failed' and completed_on > now() - interval '1 day')
       or ${longThrottled}`.execute(db);
  return rows[0]?.stuck ?? 0;
}

interface OpenJob {
  name: (typeof queues)[number];
  data: Record<string, unknown>;
  startAfter: string;
}

export async function openJobs(db: Database): Promise<OpenJob[]> {
  const { rows } = await sql<OpenJob>`
    select name, data, start_after as "startAfter" from pgboss.job
    where state < 'completed' and name = any(${[...queues]}) order by created_on`.execute(db);
  return rows;
}

export const dropJobs = (db: Database): Promise<unknown> => sql`delete from pgboss.job`.execute(db);

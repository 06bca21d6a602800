import { defaultPref } from '@csm/contract/rules/notification-defaults';
import { subjects } from '@csm/contract/schemas/codes';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../context';
import { announce } from '../database/signals';
import type { MailData } from '../mail/kinds';
import { queueMail } from '../mail/queue-mail';
import { dueTallies, foldPayments } from './fold-payments';

/** Small enough that the embedded database soon serves a sale again. */
const BATCH = 500;
const DELIVERY_LOCK = 0x63736e;
const DEFAULTS = JSON.stringify(subjects.map(defaultPref));

/** One delivery at a time over all processes, so a user's `seq` is committed in the order in which it is given. */
const withDeliveryLock = <Result>(ctx: Context, work: (tx: Context) => Promise<Result>): Promise<Result> =>
  inTransaction(ctx, async (tx) => {
    await sql`select pg_advisory_xact_lock(${DELIVERY_LOCK})`.execute(tx.db);
    return work(tx);
  });

/** Moves a batch from the outbox to inboxes and the mail queue, as the switches now stand. Says if more may wait. */
async function deliverBatch(tx: Context, userId?: string): Promise<boolean> {
  const { rows } = await sql<MailData['notification'] & { push: boolean; email: boolean }>`
    with taken as (
      delete from outbox where ctid = any (array(
        select ctid from outbox ${userId ? sql`where user_id = ${userId}` : sql``}
        order by subject = 'event_reminder', id limit ${BATCH}))
      returning *
    ), routed as (
      select taken.*,
        account.id is not null and only_by is distinct from 'email' and coalesce(chosen.push, usual.push) as push,
        account.email_verified and only_by is distinct from 'push' and coalesce(chosen.email, usual.email) as email
      from taken
      join jsonb_to_recordset(${DEFAULTS}) usual(subject text, push boolean, email boolean) using (subject)
      left join notification_prefs chosen using (user_id, subject)
      left join lateral (select id, email_verified from users where id = taken.user_id for key share) account on true
    ), stored as (
      insert into notifications (user_id, seq, subject, message, link, created_at)
      select user_id,
        (select coalesce(max(seq), 0) from notifications where user_id = routed.user_id)
          + row_number() over (partition by user_id order by id),
        subject, message, link, created_at
      from routed where push
    )
    select user_id, subject, message, link, push, email from routed order by id`.execute(tx.db);

  await queueMail(
    tx,
    'notification',
    rows
      .filter((row) => row.email)
      .map(({ userId, subject, message, link }) => ({ userId, subject, message, link })),
  );
  await announce(tx.db, 'inbox', [...new Set(rows.filter((row) => row.push).map((row) => row.userId))]);
  return rows.length === BATCH;
}

/** Delivers a batch of what waits, for one user or for everyone, and says if more may wait. */
export async function deliverNext(ctx: Context, userId?: string): Promise<boolean> {
  const theirs = userId ? sql`user_id = ${userId}` : sql`true`;
  const { rows } = await sql<{ messages: boolean; payments: boolean }>`
    select exists (select from outbox where ${theirs}) as messages,
           exists (select from ${dueTallies(ctx.clock.now())} and ${theirs}) as payments`.execute(ctx.db);
  const [waiting] = rows;
  // In a transaction of its own, so that a sale never waits for a whole delivery.
  if (waiting?.payments) await withDeliveryLock(ctx, foldPayments);
  return waiting?.payments || waiting?.messages
    ? withDeliveryLock(ctx, (tx) => deliverBatch(tx, userId))
    : false;
}

export async function deliverAll(ctx: Context, userId?: string): Promise<void> {
  while (await deliverNext(ctx, userId));
}

import { links } from '@csm/contract/rules/links';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { sql, type RawBuilder } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { bundleMail } from '../../mail/bundles';
import { notify } from '../../notifications/notify';
import { notifyOrdersUnpaid, type OrderNotice } from '../../notifications/payments';
import { accountsWith } from '../../policies/members';
import { inSlices } from '../slices';

/** Whoever has only just ordered needs no reminder. */
const QUIET_HOURS = 12;
/** While a transfer can still be on time. */
const BUYER_HOURS_BEFORE_DUE = 24;
/** Orders expire at midnight, so this is the morning of their last day. Tickets are also needed before the doors open. */
const PROMOTER_HOURS_BEFORE = { expiry: 15, start: 6 };

const WAITING_SINCE = sql`coalesce(
  (jsonb_path_query_array(history, '$[*] ? (@.step == "reopened").at') ->> -1)::timestamptz, orders.created_at)`;

const waitingOrders = (now: Date): RawBuilder<unknown> => sql`
  orders join events on events.id = orders.event_id
    and orders.status = 'pending' and not needs_confirmation and expires_at > ${now}
    and events.status = 'published' and events.starts_at > ${now} and events.follow_up is null
    and ${WAITING_SINCE} <= ${subHours(now, QUIET_HOURS)}`;

const notYetAbout = (id: 'orders.id' | 'orders.event_id'): RawBuilder<boolean> => sql`
  not exists (select from payment_reminders sent where sent.about_id = ${sql.raw(id)} and sent.expires_at = orders.expires_at)`;

/** Only the orders whose row in `payment_reminders` this call adds are told, however many processes try. */
async function remindBuyers(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const due = sql`${waitingOrders(now)} and due_at <= ${addHours(now, BUYER_HOURS_BEFORE_DUE)}`;
  const { rows } = await sql<{ id: string }>`
    select orders.id from ${due} where ${notYetAbout('orders.id')} order by orders.id`.execute(ctx.db);
  await inSlices(ctx, rows, async (tx, slice) => {
    const { rows: orders } = await sql<OrderNotice>`
      with due as (select orders.* from ${due} where orders.id = any(${slice.map(({ id }) => id)})),
      first as (insert into payment_reminders select id, expires_at from due order by id on conflict do nothing returning about_id as id)
      select id, number, event_id, user_id, buyer_email, total_cents - received_cents + repaid_cents as cents
      from due join first using (id)`.execute(tx.db);
    const told = await notifyOrdersUnpaid(tx, orders);
    const guests = orders.filter(({ id, buyerEmail }) => buyerEmail && !told.has(id));
    await bundleMail(
      tx,
      'paymentReminder',
      guests.map(({ id }) => ({ orderId: id })),
    );
  });
}

/** Their transfers may be in the bank already. A gala gets one message for all orders that expire together. */
const remindPromoters = (ctx: Context): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const { rows } = await sql<{ userId: string; gala: string; count: number }>`
      with due as (
        select orders.event_id, orders.expires_at, orders.promoter_id, events.name as gala, count(*) as count
        from ${waitingOrders(now)}
        left join last_statements on last_statements.promoter_id = orders.promoter_id
        where orders.iban is not null and (imported_at is null or imported_at < ${WAITING_SINCE})
          and (expires_at <= ${addHours(now, PROMOTER_HOURS_BEFORE.expiry)} or starts_at <= ${addHours(now, PROMOTER_HOURS_BEFORE.start)})
          and ${notYetAbout('orders.event_id')}
        group by 1, 2, 3, 4
      ), first as (
        insert into payment_reminders select event_id, expires_at from due order by 1, 2
        on conflict do nothing returning about_id as event_id, expires_at
      )
      select user_id, gala, sum(count)::integer as count
      from due join first using (event_id, expires_at),
           lateral ${accountsWith('orders.manage', sql.ref('due.promoterId'))} team
      group by user_id, event_id, gala`.execute(tx.db);
    await notify(
      tx,
      'payment',
      rows.map(({ userId, ...facts }) => ({
        userId,
        message: { kind: 'statementNeeded', ...facts },
        link: links.statements(),
      })),
    );
  });

/** Reads who is due from the orders as they stand, so more time or a moved gala brings a new reminder. */
export async function remindOfPayments(ctx: Context): Promise<void> {
  await remindBuyers(ctx);
  await remindPromoters(ctx);
}

export async function purgePaymentReminders({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('paymentReminders')
    .where('expiresAt', '<', subDays(clock.now(), 1).toISOString())
    .execute();
}

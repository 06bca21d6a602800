import { sql } from 'kysely';
import { expect } from 'vitest';

import type { Database } from '../../database/connect';

/** Each pair must give the same rows: a running figure, and its recount from the orders, tickets, payments and refunds. */
const pairs = (eventId: string) => ({
  boxes: [
    sql`select id, sold, held, revenue_cents, refunded_cents from ticket_types where event_id = ${eventId}`,
    sql`
      with line as (
        select status, needs_confirmation, paid_at, line.*
        from orders, jsonb_to_recordset(lines) as line("ticketTypeId" uuid, qty int, "priceCents" bigint)
        where event_id = ${eventId}
      ), refund as (
        select line.* from refunds join orders on orders.id = order_id,
          jsonb_to_recordset(refunds.lines) as line("ticketTypeId" uuid, "amountCents" bigint)
        where event_id = ${eventId}
      )
      select id, counted.sold, counted.held, gross - counted.refunded_cents as revenue_cents, counted.refunded_cents
      from ticket_types, lateral (select
        (select count(*) from tickets where ticket_type_id = ticket_types.id and not void) as sold,
        (select coalesce(sum(qty), 0) from line where "ticketTypeId" = id and status = 'pending' and not needs_confirmation) as held,
        (select coalesce(sum(qty * "priceCents"), 0) from line where "ticketTypeId" = id and paid_at is not null) as gross,
        (select coalesce(sum("amountCents"), 0) from refund where "ticketTypeId" = id) as refunded_cents) counted
      where event_id = ${eventId}`,
  ],
  money: [
    sql`select id, received_cents, refunded_cents from orders where event_id = ${eventId}`,
    sql`select id,
          (select coalesce(sum(amount_cents), 0) from payments where order_id = orders.id) as received_cents,
          (select coalesce(sum(amount_cents), 0) from refunds where order_id = orders.id) as refunded_cents
        from orders where event_id = ${eventId}`,
  ],
  minutes: rollup(eventId, 'sales_by_minute', 'minute', "date_trunc('minute', paid_at)"),
  days: rollup(eventId, 'sales_by_day', 'day', '(paid_at at time zone time_zone)::date'),
  links: rollup(eventId, 'sales_by_link', 'fighter_link_id', 'fighter_link_id'),
});

const rollup = (eventId: string, table: string, column: string, key: string) => [
  sql`select ${sql.raw(column)} as id, tickets, revenue_cents from ${sql.raw(table)} where event_id = ${eventId}`,
  sql`select ${sql.raw(key)} as id, sum(total_cents - refunded_cents) as revenue_cents,
        sum((select count(*) from tickets where order_id = orders.id and not void)) as tickets
      from orders join events on events.id = event_id
      where event_id = ${eventId} and paid_at is not null and ${sql.raw(key)} is not null group by 1`,
];

export const expectFiguresToMatchOrders = (db: Database, eventId: string) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      for (const [name, queries] of Object.entries(pairs(eventId))) {
        const rows = [];
        for (const query of queries)
          rows.push((await sql`select * from (${query}) figures order by id`.execute(snapshot)).rows);
        expect(rows[0], name).toEqual(rows[1]);
      }
    });

import { sql } from 'kysely';
import { expect } from 'vitest';

import type { Database } from '../../database/connect';

const REVENUE = 'least(total_cents - refunded_cents, greatest(0, received_cents - repaid_cents))';
const VALID_TICKETS = '(select count(*) from tickets where order_id = orders.id and not void)';

/** Each pair must give the same rows: a running figure, and its recount from the orders, tickets, payments and refunds. */
const pairs = (eventId: string) => ({
  boxes: [
    sql`select id, sold, held, revenue_cents, refunded_cents from ticket_types where event_id = ${eventId}`,
    sql`
      with line as (
        select id as order_id, status, needs_confirmation, paid_at, line.*, total_cents - refunded_cents as charge,
          ${sql.raw(REVENUE)} as revenue, qty * "priceCents" - "refundedCents" as part
        from orders, rows from (jsonb_to_recordset(lines)
          as ("ticketTypeId" uuid, qty int, "priceCents" bigint, voided int, "refundedCents" bigint)) with ordinality line
        where event_id = ${eventId}
      ), short as (
        -- What a reversal left unpaid falls on the lines in proportion. The largest remainders keep the odd cents.
        select "ticketTypeId", part - revenue * part / charge - (
          row_number() over (partition by order_id order by revenue * part % charge desc, ordinality)
            <= revenue - sum(revenue * part / charge) over (partition by order_id))::int as cents
        from line where paid_at is not null and revenue < charge
      ), refund as (
        select line.* from refunds join orders on orders.id = order_id,
          jsonb_to_recordset(refunds.lines) as line("ticketTypeId" uuid, "amountCents" bigint)
        where event_id = ${eventId}
      )
      select id, counted.sold, counted.held, gross - counted.refunded_cents - unpaid as revenue_cents, counted.refunded_cents
      from ticket_types, lateral (select
        (select count(*) from tickets where ticket_type_id = ticket_types.id and not void) as sold,
        (select coalesce(sum(qty - voided), 0) from line where "ticketTypeId" = id and status = 'pending' and not needs_confirmation) as held,
        (select coalesce(sum(qty * "priceCents"), 0) from line where "ticketTypeId" = id and paid_at is not null) as gross,
        (select coalesce(sum(cents), 0) from short where "ticketTypeId" = id) as unpaid,
        (select coalesce(sum("amountCents"), 0) from refund where "ticketTypeId" = id) as refunded_cents) counted
      where event_id = ${eventId}`,
  ],
  money: [
    sql`select id, received_cents, refunded_cents from orders where event_id = ${eventId}`,
    sql`select id,
          (select coalesce(sum(amount_cents), 0) from payments where order_id = orders.id and reversed_at is null) as received_cents,
          (select coalesce(sum(amount_cents), 0) from refunds where order_id = orders.id) as refunded_cents
        from orders where event_id = ${eventId}`,
  ],
  amounts: [
    sql`select array[total_cents, revenue_cents] as id, orders from sales_by_amount where event_id = ${eventId} and orders <> 0`,
    sql`select array[total_cents, ${sql.raw(REVENUE)}] as id, count(*) as orders
        from orders where event_id = ${eventId} and paid_at is not null and ${sql.raw(REVENUE)} > 0 group by 1`,
  ],
  methods: [
    sql`select kind as id, cents from money_totals where event_id = ${eventId} and cents <> 0`,
    sql`select kind as id, sum(cents) as cents
        from orders, lateral (
          select method, amount_cents from payments where order_id = orders.id and reversed_at is null
          union all values ('repaid', repaid_cents), ('owed', owed_cents)) money (kind, cents)
        where event_id = ${eventId} and cents <> 0 group by 1`,
  ],
  minutes: rollup(eventId, 'sales_by_minute', 'minute', "date_trunc('minute', paid_at)"),
  days: rollup(eventId, 'sales_by_day', 'day', '(paid_at at time zone time_zone)::date'),
  links: rollup(eventId, 'sales_by_link', 'fighter_link_id', 'fighter_link_id'),
});

const rollup = (eventId: string, table: string, column: string, key: string) => [
  sql`select ${sql.raw(column)} as id, tickets, revenue_cents from ${sql.raw(table)}
      where event_id = ${eventId} and (tickets, revenue_cents) <> (0, 0)`,
  sql`select ${sql.raw(key)} as id, sum(${sql.raw(REVENUE)}) as revenue_cents,
        sum(${sql.raw(VALID_TICKETS)}) as tickets
      from orders join events on events.id = event_id
      where event_id = ${eventId} and paid_at is not null and ${sql.raw(key)} is not null group by 1
      having sum(${sql.raw(REVENUE)}) > 0 or sum(${sql.raw(VALID_TICKETS)}) > 0`,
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

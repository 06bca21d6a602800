import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { sql, type RawBuilder } from 'kysely';

import { inOneStatement, rowsLike, snakeCase } from '../../database/rows';
import { onViolation } from '../../database/violations';
import { conflict } from '../../support/refusal';
import { figuresChanged, lockStock } from '../galas/stock';
import { addBookTotals } from './book-totals';
import { known, SAVED_FIELDS, type Ledger } from './ledger';

type Write = RawBuilder<unknown>;

const OVERWRITE = sql.raw(
  SAVED_FIELDS.map(snakeCase)
    .map((column) => `${column} = excluded.${column}`)
    .join(', '),
);

const saveOrders = ({ orders }: Ledger): Write => sql`
  insert into orders select * from ${rowsLike('orders', [...orders])}
  on conflict (id) do update set ${OVERWRITE}`;

function moveStock({ moves }: Ledger): Write {
  return sql`
    update ticket_types as type
    set ordered = true, sold = type.sold + move.sold, held = type.held + move.held,
      revenue_cents = type.revenue_cents + move.revenue_cents, refunded_cents = type.refunded_cents + move.refunded_cents
    from ${rowsLike('ticketTypes', [...moves.values()])} move
    where type.id = move.id`;
}

function addTakings({ takings, galas }: Ledger): Write[] {
  const rows = [...takings.values()].map((taking) => ({
    ...taking,
    day: dayAtVenue(taking.minute, known(galas, taking.eventId).timeZone),
  }));
  const rollups = [
    ['salesByMinute', 'event_id, minute', rows],
    ['salesByDay', 'event_id, day', rows],
    ['salesByLink', 'event_id, fighter_link_id, gym_id', rows.filter((row) => row.fighterLinkId)],
  ] as const;
  return rollups
    .filter(([, , added]) => added.length > 0)
    .map(
      ([table, key, added]) => sql`
        insert into ${sql.table(table)} as rollup (${sql.raw(key)}, tickets, revenue_cents)
        select ${sql.raw(key)}, sum(tickets), sum(revenue_cents) from ${rowsLike(table, added)} group by ${sql.raw(key)}
        on conflict (${sql.raw(key)}) do update
        set tickets = rollup.tickets + excluded.tickets, revenue_cents = rollup.revenue_cents + excluded.revenue_cents`,
    );
}

function addRows({ tickets, payments, refunds, billing, keys }: Ledger): Write[] {
  const added = [
    ['tickets', tickets],
    ['payments', payments],
    ['refunds', refunds],
    ['billingDetails', billing],
    ['idempotencyKeys', keys],
  ] as const;
  return added
    .filter(([, rows]) => rows.length > 0)
    .map(([table, rows]) => sql`insert into ${sql.table(table)} select * from ${rowsLike(table, rows)}`);
}

function voidTickets({ voided: { ticketIds, orderIds }, reopened }: Ledger): Write[] {
  if (ticketIds.length + orderIds.length + reopened.length === 0) return [];
  return [
    sql`update tickets set void = true, superseded = order_id = any(${reopened})
        where not void and (id = any(${ticketIds}) or order_id = any(${[...orderIds, ...reopened]}))`,
  ];
}

function markReversed({ reversals }: Ledger): Write[] {
  if (reversals.length === 0) return [];
  return [
    sql`update payments
        set reversed_at = new.reversed_at, reversed_by = new.reversed_by, reversal_reason = new.reversal_reason
        from ${rowsLike('payments', reversals)} new
        where payments.id = any(${reversals.map(({ id }) => id)}) and payments.id = new.id`,
  ];
}

/** Whoever came in on a superseded ticket has used the one that replaces it. The scan moves, so it counts once. */
export async function carryOverScans({ tx, reissued }: Ledger): Promise<void> {
  if (reissued.length === 0) return;
  const numbered = (condition: string): Write => sql`
    select *, row_number() over (partition by order_id, ticket_type_id order by position) as place
    from tickets where order_id = any(${reissued}) and ${sql.raw(condition)}`;
  await sql`
    update tickets
    set scanned_at = case tickets.id when new.id then old.scanned_at end,
        scan_id = case tickets.id when new.id then old.scan_id end
    from (${numbered('superseded and scanned_at is not null')}) old
    join (${numbered('not void')}) new using (order_id, ticket_type_id, place)
    where tickets.order_id = any(${reissued}) and tickets.id in (old.id, new.id)`.execute(tx.db);
}

/** Without the stock lock, the bulk is written first, so that new orders wait only for the figures. */
export async function writeLedger(ledger: Ledger, stockLocked: boolean): Promise<void> {
  const { tx } = ledger;
  const eventIds = [...ledger.galas.keys()];
  const rows = [saveOrders(ledger), ...addRows(ledger), ...voidTickets(ledger), ...markReversed(ledger)];
  const figures = [moveStock(ledger), ...addTakings(ledger), ...addBookTotals(ledger.books)];
  if (!stockLocked) {
    await inOneStatement(tx.db, rows);
    await lockStock(tx, eventIds);
    return figuresChanged(tx, eventIds, figures);
  }
  await figuresChanged(tx, eventIds, [...rows, ...figures]).catch((error: unknown) => {
    // One key at once for two galas: no lock keeps those apart. A batch is halved until that order stands alone.
    if (ledger.keys.length > 1) throw error;
    return onViolation({ key_taken: () => conflict('key_reused') })(error);
  });
}

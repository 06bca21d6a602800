import { dayAtVenue } from '@csm/contract/rules/venue-time';
import { sql, type RawBuilder } from 'kysely';

import { rowsLike } from '../../database/rows';
import { onViolation } from '../../database/violations';
import { conflict } from '../../support/refusal';
import { figuresChanged } from '../galas/stock';
import { known, type Ledger } from './ledger';

type Write = RawBuilder<unknown>;

const CHANGING = `status, failure_reason, buyer_email, secret, search, network, lines, received_cents, refunded_cents,
  repaid_cents, owed_cents, due_at, expires_at, history, paid_at`;

const saveOrders = ({ orders }: Ledger): Write => sql`
  insert into orders select * from ${rowsLike('orders', [...orders])}
  on conflict (id) do update set (${sql.raw(CHANGING)}) = (${sql.raw(CHANGING.replace(/\w+/g, 'excluded.$&'))})`;

const saveStock = ({ types }: Ledger): Write => sql`
  update ticket_types
  set (sold, held, revenue_cents, refunded_cents, ordered) = (new.sold, new.held, new.revenue_cents, new.refunded_cents, true)
  from ${rowsLike('ticketTypes', [...types.values()])} new
  where ticket_types.id = new.id and new.ordered`;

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

function addRows({ tickets, payments, refunds, keys }: Ledger): Write[] {
  const added = [
    ['tickets', tickets],
    ['payments', payments],
    ['refunds', refunds],
    ['idempotencyKeys', keys],
  ] as const;
  return added
    .filter(([, rows]) => rows.length > 0)
    .map(([table, rows]) => sql`insert into ${sql.table(table)} select * from ${rowsLike(table, rows)}`);
}

const voidTickets = ({ voided: { ticketIds, orderIds } }: Ledger): Write[] =>
  ticketIds.length + orderIds.length > 0
    ? [sql`update tickets set void = true where id = any(${ticketIds}) or order_id = any(${orderIds})`]
    : [];

export async function writeLedger(ledger: Ledger): Promise<void> {
  const writes = [saveOrders(ledger), saveStock(ledger), ...addRows(ledger), ...voidTickets(ledger), ...addTakings(ledger)];
  await figuresChanged(ledger.tx, [...ledger.galas.keys()], writes).catch((error: unknown) => {
    // One key at once for two galas: no lock keeps those apart. A batch is halved until that order stands alone.
    if (ledger.keys.length > 1) throw error;
    return onViolation({ key_taken: () => conflict('key_reused') })(error);
  });
}

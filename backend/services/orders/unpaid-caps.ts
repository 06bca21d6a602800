import { sql } from 'kysely';

import { lookup, type Lookup } from '../../database/lookup';
import { throttled } from '../../support/refusal';

const ORDERS_PER_ADDRESS = 5;
const SEATS_PER_NETWORK = 100;

/** Room comes when an order is paid, which has no set time. */
const RETRY_SECONDS = 3600;

interface Buyer {
  buyerEmail: string;
  network: string;
}

/** Counts an order against its buyer's caps, or refuses it. */
type Tally = (buyer: Buyer, seats: number) => void;

function tallyFrom(rows: (Buyer & { ordered: number; seated: number })[]): Tally {
  const ordersOf = new Map(rows.map((row) => [row.buyerEmail, row.ordered]));
  const seatsOf = new Map(rows.map((row) => [row.network, row.seated]));
  return ({ buyerEmail, network }, seats) => {
    const ordered = (ordersOf.get(buyerEmail) ?? 0) + 1;
    const seated = (seatsOf.get(network) ?? 0) + seats;
    if (ordered > ORDERS_PER_ADDRESS) throw throttled(RETRY_SECONDS, 'too_many_unpaid_orders');
    if (seated > SEATS_PER_NETWORK) throw throttled(RETRY_SECONDS, 'too_many_unpaid_seats');
    ordersOf.set(buyerEmail, ordered);
    seatsOf.set(network, seated);
  };
}

/** Keeps one person from holding a hall without paying. */
export const unpaidCaps = (eventId: string, buyers: Buyer[]): Lookup<Tally> =>
  lookup(
    // A subquery per value makes the plan an index look-up each.
    sql<Buyer & { ordered: number; seated: number }>`
      select buyer.*,
        (select count(*) filter (where event_id = ${eventId} and network is not null)
         from orders where buyer_email = buyer.buyer_email and (status = 'pending' or total_cents = 0)) as ordered,
        (select coalesce(sum(seats) filter (where event_id = ${eventId}), 0)
         from orders where network = buyer.network) as seated
      from unnest(${buyers.map((buyer) => buyer.buyerEmail)}::text[], ${buyers.map((buyer) => buyer.network)}::text[])
        as buyer(buyer_email, network)`,
    tallyFrom,
  );

import { sql } from 'kysely';

import { throttled } from '../../support/refusal';
import type { Ledger } from './ledger';

const ORDERS_PER_ADDRESS = 5;
const SEATS_PER_NETWORK = 100;

/** Room comes when an order is paid, which has no set time. */
const RETRY_SECONDS = 3600;

interface Buyer {
  buyerEmail: string;
  network: string;
}

/**
 * Keeps one person from holding a hall without paying. Answers a function that counts an order against its buyer's
 * caps for this gala, or refuses it.
 */
export async function readCaps(
  { tx }: Ledger,
  eventId: string,
  buyers: Buyer[],
): Promise<(buyer: Buyer, seats: number) => void> {
  // A subquery per value makes the plan an index look-up each, whatever the statistics say at the start of a rush.
  const { rows } = await sql<{ ordered: number; seated: number }>`
    select
      (select count(*) filter (where event_id = ${eventId} and network is not null)
       from orders where buyer_email = buyer.address and (status = 'pending' or total_cents = 0)) as ordered,
      (select coalesce(sum(seats) filter (where event_id = ${eventId}), 0)
       from orders where network = buyer.network) as seated
    from unnest(${buyers.map((buyer) => buyer.buyerEmail)}::text[], ${buyers.map((buyer) => buyer.network)}::text[])
      with ordinality as buyer(address, network, place)
    order by place`.execute(tx.db);
  const ordersOf = new Map(buyers.map((buyer, index) => [buyer.buyerEmail, rows[index]?.ordered ?? 0]));
  const seatsOf = new Map(buyers.map((buyer, index) => [buyer.network, rows[index]?.seated ?? 0]));

  return ({ buyerEmail, network }, seats) => {
    const ordered = (ordersOf.get(buyerEmail) ?? 0) + 1;
    const seated = (seatsOf.get(network) ?? 0) + seats;
    if (ordered > ORDERS_PER_ADDRESS) throw throttled(RETRY_SECONDS, 'too_many_unpaid_orders');
    if (seated > SEATS_PER_NETWORK) throw throttled(RETRY_SECONDS, 'too_many_unpaid_seats');
    ordersOf.set(buyerEmail, ordered);
    seatsOf.set(network, seated);
  };
}

import { networkShareOf } from '@csm/contract/rules/holds';
import { mailboxOf } from '@csm/contract/rules/mailbox';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import { lookup, type Lookup } from '../../database/lookup';
import type { GalaRow } from '../../database/tables/galas';
import type { OrderRow } from '../../database/tables/orders';
import { throttled, type Refusal } from '../../support/refusal';
import { digestOf } from '../../support/secrets';
import { known, type Ledger } from './ledger';
import type { Viewer } from './present-order';

const PER_MAILBOX = { orders: 5, seats: 50 };

/** Each one is a mail to an address that nobody has proved. Those that were confirmed since do not count. */
export const UNCONFIRMED_AN_HOUR = 3000;

/** Room comes when an order is paid or confirmed, which has no set time. */
const RETRY_SECONDS = { mailbox: 3600, network: 600 };

/** A digest, because an order may count against the mailbox of an account that it does not name, and outlive it. */
export const mailboxKeyOf = (address: string): string => digestOf(mailboxOf(address));

/** A mailbox's unpaid and free orders at one gala. */
interface MailboxUse {
  mailbox: string;
  orders: number;
  seats: number;
  unconfirmedOrders: number;
}

interface NetworkUse {
  network: string;
  seats: number;
  /** In the last hour, at any gala. */
  unconfirmedOrders: number;
}

// A subquery per value, with the gala left out of its condition, is an index look-up whatever the statistics say.
export const mailboxUses = (eventId: string, mailboxes: string[]): Lookup<Map<string, MailboxUse>> =>
  lookup(
    sql<MailboxUse>`
      select wanted as mailbox, used.* from unnest(${[...new Set(mailboxes)]}::text[]) wanted, lateral (
        select count(*) filter (where event_id = ${eventId} and not needs_confirmation) as orders,
          coalesce(sum(seats) filter (where event_id = ${eventId} and not needs_confirmation), 0) as seats,
          count(*) filter (where event_id = ${eventId} and needs_confirmation) as unconfirmed_orders
        from orders where mailbox = wanted) used`,
    (rows) => new Map(rows.map((use) => [use.mailbox, use])),
  );

const networkUses = (eventId: string, networks: string[], now: string): Lookup<Map<string, NetworkUse>> =>
  lookup(
    sql<NetworkUse>`
      select wanted as network,
        (select coalesce(sum(seats) filter (where event_id = ${eventId}), 0)
         from orders where network = wanted and not needs_confirmation) as seats,
        (select count(*) from orders
         where network = wanted and needs_confirmation and created_at > ${subHours(now, 1)}) as unconfirmed_orders
      from unnest(${[...new Set(networks)]}::text[]) wanted`,
    (rows) => new Map(rows.map((use) => [use.network, use])),
  );

/** Why a mailbox with so many orders and seats cannot have one more order of `wanted` seats, if it cannot. */
export function mailboxRefusal(use: Pick<MailboxUse, 'orders' | 'seats'>, wanted: number): Refusal | null {
  if (use.orders >= PER_MAILBOX.orders) return throttled(RETRY_SECONDS.mailbox, 'too_many_unpaid_orders');
  if (use.seats + wanted > PER_MAILBOX.seats)
    return throttled(RETRY_SECONDS.mailbox, 'too_many_unpaid_seats');
  return null;
}

interface Claim {
  buyer: Viewer;
  buyerEmail: string;
  network: string;
}

const provedMailboxOf = (buyer: Viewer): string | undefined =>
  buyer?.emailVerified ? mailboxKeyOf(buyer.email) : undefined;

/** What `holdCounter` needs to know about a batch of orders. */
export const holdLookups = (
  { now }: Ledger,
  eventId: string,
  claims: Claim[],
): [Lookup<Map<string, MailboxUse>>, Lookup<Map<string, NetworkUse>>] => [
  mailboxUses(
    eventId,
    claims.flatMap(({ buyer, buyerEmail }) =>
      [mailboxKeyOf(buyerEmail), provedMailboxOf(buyer) ?? []].flat(),
    ),
  ),
  networkUses(
    eventId,
    claims.map((claim) => claim.network),
    now,
  ),
];

/** Counts an order and says whether it must be confirmed first, or refuses it. */
type HoldCounter = (claim: Claim, seats: number) => Pick<OrderRow, 'mailbox' | 'needsConfirmation'>;

/** Keeps one person from holding a hall without paying, and turns no crowd away. */
export function holdCounter(
  { types }: Ledger,
  gala: GalaRow,
  mailboxes: Map<string, MailboxUse>,
  networks: Map<string, NetworkUse>,
): HoldCounter {
  const share = gala.confirmByMail ? 0 : networkShareOf([...types.values()]);

  return ({ buyer, buyerEmail, network }, seats) => {
    const own = known(mailboxes, mailboxKeyOf(buyerEmail));
    const origin = known(networks, network);
    const full = mailboxRefusal(own, seats);
    if (full) throw full;

    // An account that skips the step answers for the order, or it could hold a hall under made-up addresses.
    const holder = origin.seats + seats <= share ? own : mailboxes.get(provedMailboxOf(buyer) ?? '');
    if (holder && !mailboxRefusal(holder, seats)) {
      holder.orders++;
      holder.seats += seats;
      origin.seats += seats;
      return { mailbox: holder.mailbox, needsConfirmation: false };
    }

    // Unconfirmed orders count only here, so that a stranger who types an address cannot shut its owner out.
    const flooded = mailboxRefusal({ ...own, orders: own.orders + own.unconfirmedOrders }, seats);
    if (flooded) throw flooded;
    if (origin.unconfirmedOrders >= UNCONFIRMED_AN_HOUR)
      throw throttled(RETRY_SECONDS.network, 'too_many_unconfirmed');
    own.unconfirmedOrders++;
    origin.unconfirmedOrders++;
    return { mailbox: own.mailbox, needsConfirmation: true };
  };
}

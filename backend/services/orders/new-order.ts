import { randomUUID } from 'node:crypto';

import { fold } from '@csm/contract/rules/folding';
import { formatMoney } from '@csm/contract/rules/money';
import { ORDER_NUMBER_LENGTH } from '@csm/contract/rules/order-codes';
import { seatsOf, totalOf } from '@csm/contract/rules/order-money';
import type { OrderInput } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import { lookup, type Lookup } from '../../database/lookup';
import type { GalaRow, TicketTypeRow } from '../../database/tables/galas';
import type { OrderRow, StoredLine } from '../../database/tables/orders';
import { conflict, invalid, type Refusal } from '../../support/refusal';
import { newSecret, newShortCode } from '../../support/secrets';
import { enter, remainingOf, type Ledger } from './ledger';

type Credit = Pick<OrderRow, 'fighterLinkId' | 'gymId'>;
type LinkCode = OrderInput['fighterLinkCode'];

/**
 * Gives a function that says whom one of these link codes credits, and refuses a code that the gala does not have.
 * The code of an entry with a former gym credits the one that the fighter is on the board with.
 */
export const linkCredits = (eventId: string, linkCodes: LinkCode[]): Lookup<(linkCode: LinkCode) => Credit> =>
  lookup(
    sql<{ linkCode: string; id: string; gymId: string }>`
      select named.link_code, coalesce(present.id, named.id) as id, coalesce(present.gym_id, named.gym_id) as gym_id
      from registrations named
      left join registrations present on (present.event_id, present.fighter_id) = (named.event_id, named.fighter_id)
        and present.state in ('entered', 'matched', 'confirmed') and not present.duplicate
      where named.event_id = ${eventId} and named.link_code = any(${linkCodes.filter(Boolean)})`,
    (entries) => (linkCode) => {
      const entry = entries.find((each) => each.linkCode === linkCode);
      if (linkCode && !entry) throw invalid('unknown_link_code', { field: 'fighterLinkCode' });
      return { fighterLinkId: entry?.id ?? null, gymId: entry?.gymId ?? null };
    },
  );

export const shopClosed = (gala: GalaRow): Refusal =>
  conflict(gala.status === 'cancelled' ? 'gala_cancelled' : 'sales_closed');

export function mustBeOnSale(
  ledger: Ledger,
  { id, name, paused, hidden }: TicketTypeRow,
  qty: number,
  channel: OrderRow['channel'],
): void {
  if (channel === 'online' && (paused || hidden)) throw conflict('type_paused', { values: { name } });
  const remaining = remainingOf(ledger, id);
  if (qty > remaining) throw conflict('sold_out', { values: { name, remaining } });
}

/**
 * The wanted lines at today's prices, if their seats are free. The box office also sells hidden and paused types.
 * For a sender who saw them on sale, a type that is gone is a change and not a mistake.
 */
export const priceLines = (
  ledger: Ledger,
  wanted: OrderInput['lines'],
  channel: OrderRow['channel'],
  sawPrices = false,
): StoredLine[] =>
  wanted.map(({ ticketTypeId, qty }, index) => {
    const type = ledger.types.get(ticketTypeId);
    if (!type || (channel === 'online' && type.hidden)) {
      if (sawPrices) throw conflict('type_withdrawn');
      throw invalid('unknown_ticket_type', { field: `lines.${index}.ticketTypeId` });
    }
    mustBeOnSale(ledger, type, qty, channel);
    const { name, priceCents } = type;
    return { ticketTypeId, name, qty, priceCents, voided: 0, refundedCents: 0 };
  });

export function mustCost(
  expectedCents: number | undefined,
  lines: StoredLine[],
  { currency }: GalaRow,
): void {
  const totalCents = totalOf(lines);
  if (expectedCents === undefined || expectedCents === totalCents) return;
  throw conflict('price_changed', {
    values: (language) => ({
      total: formatMoney(totalCents, currency, language),
      expected: formatMoney(expectedCents, currency, language),
    }),
  });
}

/** The leading space lets a search ask for the start of any word. */
export const searchTextOf = (order: Pick<OrderRow, 'number' | 'buyerName' | 'buyerEmail'>): string =>
  ` ${fold(`${order.number} ${order.buyerName} ${order.buyerEmail}`)}`;

type Particulars = Credit &
  Partial<Pick<OrderRow, 'mailbox' | 'needsConfirmation'>> &
  Pick<
    OrderRow,
    | 'channel'
    | 'userId'
    | 'buyerName'
    | 'buyerEmail'
    | 'language'
    | 'network'
    | 'lines'
    | 'iban'
    | 'accountHolder'
    | 'dueAt'
    | 'expiresAt'
  >;

/** A pending order, which holds its seats from this moment unless it needs confirmation. */
export function openOrder(ledger: Ledger, gala: GalaRow, particulars: Particulars): OrderRow {
  const { lines, buyerName, buyerEmail } = particulars;
  const number = newShortCode(ORDER_NUMBER_LENGTH);
  const order: OrderRow = {
    id: randomUUID(),
    number,
    eventId: gala.id,
    promoterId: gala.promoterId,
    status: 'pending',
    failureReason: null,
    mailbox: null,
    needsConfirmation: false,
    cancelledUnpaid: false,
    secret: newSecret(),
    search: searchTextOf({ number, buyerName, buyerEmail }),
    seats: seatsOf(lines),
    totalCents: totalOf(lines),
    receivedCents: 0,
    refundedCents: 0,
    repaidCents: 0,
    owedCents: 0,
    history: [{ step: 'placed', at: ledger.now }],
    createdAt: ledger.now,
    paidAt: null,
    mailRefusedAt: null,
    ...particulars,
  };
  enter(ledger, order);
  return order;
}

import { epcPayload } from '@csm/contract/rules/epc-qr';
import { referenceOf } from '@csm/contract/rules/order-codes';
import { needsInstantTransfer } from '@csm/contract/rules/order-deadlines';
import { dueOn, shortfallOn } from '@csm/contract/rules/order-money';
import { atVenue } from '@csm/contract/rules/venue-time';
import type { Order, OrderFacts, PaymentInstructions, Ticket } from '@csm/contract/schemas/orders';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import type { OrderRow, TicketRow } from '../../database/tables/orders';
import type { Actor } from '../../policies/actor';
import { isBuyerOf } from '../../policies/orders';
import { factsOf } from '../galas/event-facts';
import { publicProfileOf, type PublicProfile } from '../promoters/public-profile';
import { showsMailRefused } from './resendable';

export type Viewer = Actor | null;

/** Names each field, so that the secret cannot slip into a reply. */
export const orderFactsOf = (
  order: OrderRow,
  gala: Pick<GalaRow, 'currency' | 'startsAt'>,
  now: Date,
): OrderFacts => ({
  id: order.id,
  number: order.number,
  eventId: order.eventId,
  status: order.status,
  failureReason: order.failureReason,
  needsConfirmation: order.needsConfirmation && order.status === 'pending',
  cancelledUnpaid: order.cancelledUnpaid,
  channel: order.channel,
  buyerName: order.buyerName,
  buyerEmail: order.buyerEmail,
  mailRefused: showsMailRefused(order, gala, now),
  lines: order.lines,
  currency: gala.currency,
  totalCents: order.totalCents,
  receivedCents: order.receivedCents,
  dueCents: dueOn(order),
  refundedCents: order.refundedCents,
  repaidCents: order.repaidCents,
  owedCents: order.owedCents,
  shortfallCents: shortfallOn(order),
  fighterLinkId: order.fighterLinkId,
  gymId: order.gymId,
  paymentRef: referenceOf(order.number),
  createdAt: order.createdAt,
  paidAt: order.paidAt,
});

const ticketsIn = ({ lines }: OrderRow, tickets: TicketRow[]): Ticket[] =>
  lines.flatMap(({ ticketTypeId, name, priceCents }) =>
    tickets
      .filter((ticket) => ticket.ticketTypeId === ticketTypeId)
      .map((ticket) => ({ ...ticket, typeName: name, priceCents })),
  );

type Presenter = (order: OrderRow, tickets: TicketRow[], viewer: Viewer) => Order;

/** Shows the orders of one gala. Converting a time to the venue's is dear, so they share that work. */
export function presenterFor({ clock, settings }: Context, gala: GalaRow, seller: PublicProfile): Presenter {
  const now = clock.now();
  const event = factsOf(gala, now);
  const promoter = publicProfileOf(seller);
  const instantTransfer = needsInstantTransfer(gala, now);
  const simulated = settings.mode === 'demo';
  const localTimes = new Map<string, string>();

  function instructionsFor(
    { iban, accountHolder, dueAt, needsConfirmation }: OrderRow,
    facts: OrderFacts,
  ): PaymentInstructions | null {
    if (!iban || needsConfirmation) return null;
    const { paymentRef: reference, dueCents: euroCents, currency } = facts;
    const dueAtLocal = localTimes.get(dueAt) ?? atVenue(dueAt, gala.timeZone);
    localTimes.set(dueAt, dueAtLocal);
    const epcQr =
      currency === 'EUR' && euroCents > 0 ? epcPayload({ iban, accountHolder, reference, euroCents }) : null;
    return { iban, accountHolder, reference, dueAt, dueAtLocal, epcQr, instantTransfer, simulated };
  }

  return (order, tickets, viewer) => {
    const facts = orderFactsOf(order, gala, now);
    return Object.assign(facts, {
      event,
      promoter,
      tickets: ticketsIn(order, tickets),
      payment: instructionsFor(order, facts),
      mine: isBuyerOf(viewer, order),
    });
  };
}

import { deadlinesFor, deadlinesOnReopening, deadlinesUntil } from '@csm/contract/rules/order-deadlines';
import { extendedUntil, reopenedAt } from '@csm/contract/rules/order-history';
import { chargeOf, isOpen, revenueOf } from '@csm/contract/rules/order-money';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import type { OrderRow, TicketRow } from '../../database/tables/orders';
import { bookRefund } from './book-refund';
import { amend, known, moveOrder, newLedger, type Ledger } from './ledger';

/** Frees the seats, and answers how much more is owed back for its tickets. */
export function callOff(ledger: Ledger, order: OrderRow): number {
  const cents = revenueOf(order);
  if (order.paidAt) bookRefund(ledger, order, chargeOf(order), 'all');
  moveOrder(ledger, order, 'cancel', {}, { step: 'cancelled' });
  return cents;
}

/** Brings an order in line with a gala that was cancelled or moved, unless it already is. */
export function catchUp(ledger: Ledger, order: OrderRow): void {
  const gala = known(ledger.galas, order.eventId);
  if (gala.followUp?.change === 'cancelled' && isOpen(order)) {
    // It bears the moment of the gala's cancellation, by which the follow-up knows whom to mail.
    const cents = callOff({ ...ledger, now: gala.followUp.at, by: gala.followUp.by }, order);
    // The buyer is mailed about the gala, and not again about each order.
    if (cents > 0) ledger.news.refunded.push({ order, cents, onlyBy: 'push' });
  } else if (gala.followUp && order.status === 'pending') {
    const reopened = reopenedAt(order);
    const usual = reopened ? deadlinesOnReopening(reopened, gala) : deadlinesFor(order.createdAt, gala);
    const until = extendedUntil(order);
    const { dueAt, expiresAt } = until && until > usual.dueAt ? deadlinesUntil(new Date(until), gala) : usual;
    if (dueAt !== order.dueAt || expiresAt !== order.expiresAt) amend(ledger, order, { dueAt, expiresAt });
  }
}

/** The order as it will be once the gala's follow-up has reached it. Nothing is saved. */
export function asCaughtUp(ctx: Context, gala: GalaRow, order: OrderRow): OrderRow {
  if (!gala.followUp) return order;
  const copy = structuredClone(order);
  catchUp(newLedger(ctx, [gala], []), copy);
  return copy;
}

/** A cancelled gala's tickets are void from the first moment, also those that the follow-up has yet to reach. */
export const isVoid = (ticket: TicketRow, gala: GalaRow): boolean =>
  ticket.void || gala.status === 'cancelled';

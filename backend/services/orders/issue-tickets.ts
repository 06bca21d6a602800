import { randomUUID } from 'node:crypto';

import { SHORT_CODE_LENGTH, TICKET_CODE_LENGTH } from '@csm/contract/rules/order-codes';

import type { OrderRow, TicketRow } from '../../database/tables/orders';
import { newShortCode } from '../../support/secrets';
import { moveOrder, type Ledger } from './ledger';

export function newTicketCodes(): Pick<TicketRow, 'code' | 'shortCode'> {
  const code = newShortCode(TICKET_CODE_LENGTH);
  return { code, shortCode: code.slice(0, SHORT_CODE_LENGTH) };
}

/** Makes the order paid, and its seats sold. */
export function issueTickets(ledger: Ledger, order: OrderRow): TicketRow[] {
  const cleared = { failureReason: null, needsConfirmation: false, cancelledUnpaid: false };
  moveOrder(ledger, order, 'pay', { ...cleared, paidAt: ledger.now }, { step: 'paid' });
  const tickets = order.lines
    .flatMap((line) => Array<string>(line.qty).fill(line.ticketTypeId))
    .map((ticketTypeId, position) => ({
      id: randomUUID(),
      orderId: order.id,
      eventId: order.eventId,
      ticketTypeId,
      position,
      void: false,
      scannedAt: null,
      scanId: null,
      ...newTicketCodes(),
    }));
  ledger.tickets.push(...tickets);
  ledger.news.paid.push(order);
  return tickets;
}

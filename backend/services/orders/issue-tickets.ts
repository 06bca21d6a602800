import { randomUUID } from 'node:crypto';

import { SHORT_CODE_LENGTH, TICKET_CODE_LENGTH } from '@csm/contract/rules/order-codes';
import { timesPaid } from '@csm/contract/rules/order-history';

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
  const earlier = timesPaid(order) * order.seats;
  if (earlier > 0) ledger.reissued.push(order.id);
  moveOrder(ledger, order, 'pay', { ...cleared, paidAt: ledger.now }, { step: 'paid' });
  const tickets = order.lines
    .flatMap((line) => Array<string>(line.qty - line.voided).fill(line.ticketTypeId))
    .map((ticketTypeId, index) => ({
      id: randomUUID(),
      orderId: order.id,
      eventId: order.eventId,
      ticketTypeId,
      position: earlier + index,
      void: false,
      superseded: false,
      scannedAt: null,
      scanId: null,
      ...newTicketCodes(),
    }));
  ledger.tickets.push(...tickets);
  ledger.news.paid.push(order);
  return tickets;
}

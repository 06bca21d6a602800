import { randomUUID } from 'node:crypto';

import { splitRefund } from '@csm/contract/rules/order-money';

import type { OrderRow, TicketRow } from '../../database/tables/orders';
import { amend, type Ledger } from './ledger';

export type RefundedTickets = Pick<TicketRow, 'id' | 'ticketTypeId'>[];

/** Books a refund, which is owed from now on, and frees the seats of the tickets that it voids. The caller moves the status. */
export function bookRefund(
  ledger: Ledger,
  order: OrderRow,
  amountCents: number,
  voids: RefundedTickets | 'all',
): void {
  const affected = order.lines.map((line) => {
    const voiding =
      voids === 'all'
        ? line.qty - line.voided
        : voids.filter((each) => each.ticketTypeId === line.ticketTypeId).length;
    const leftCents = line.qty * line.priceCents - line.refundedCents;
    return { line, voiding, leftCents, voidedCents: voiding * line.priceCents };
  });
  const shares = splitRefund(amountCents, affected);
  const lines = affected.map(({ line, voiding }, index) => ({
    ...line,
    voided: line.voided + voiding,
    refundedCents: line.refundedCents + (shares[index] ?? 0),
  }));
  const refundedCents = order.refundedCents + amountCents;
  amend(
    ledger,
    order,
    { lines, refundedCents },
    amountCents > 0 ? { step: 'refund', amountCents } : undefined,
  );

  if (voids === 'all') ledger.voided.orderIds.push(order.id);
  else ledger.voided.ticketIds.push(...voids.map((ticket) => ticket.id));
  if (amountCents === 0) return;
  ledger.refunds.push({
    id: randomUUID(),
    orderId: order.id,
    amountCents,
    lines: lines
      .map(({ ticketTypeId }, index) => ({ ticketTypeId, amountCents: shares[index] ?? 0 }))
      .filter((line) => line.amountCents > 0),
    createdAt: ledger.now,
    sentAt: null,
  });
}

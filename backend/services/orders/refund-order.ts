import { randomUUID } from 'node:crypto';

import { formatMoney } from '@csm/contract/rules/money';
import { revenueOf, splitRefund } from '@csm/contract/rules/order-money';
import type { RefundInput } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { OrderRow, TicketRow } from '../../database/tables/sales';
import { conflict, invalid } from '../../support/refusal';
import { idempotently, type IdempotencyKey } from './idempotency';
import { amend, known, moveOrder, type Ledger } from './ledger';
import { withOrders, type OrderRef } from './open-ledger';

type Chosen = Pick<TicketRow, 'id' | 'ticketTypeId'>[];

/** Books a refund, which is owed from now on, and frees the seats of the tickets that it voids. The caller moves the status. */
export function bookRefund(
  ledger: Ledger,
  order: OrderRow,
  amountCents: number,
  voids: Chosen | 'all',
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

async function chosenTickets({ tx }: Ledger, orderId: string, ticketIds: string[]): Promise<Chosen> {
  const tickets = await tx.db
    .selectFrom('tickets')
    .select(['id', 'ticketTypeId', 'void'])
    .where('orderId', '=', orderId)
    .where('id', '=', sql<string>`any(${ticketIds})`)
    .execute();
  if (tickets.length < new Set(ticketIds).size) throw invalid('unknown_ticket', { field: 'ticketIds' });
  if (tickets.some((ticket) => ticket.void)) throw conflict('ticket_already_void', { field: 'ticketIds' });
  return tickets;
}

export const refundOrder = (
  ctx: Context,
  ref: OrderRef,
  { amountCents, ticketIds = [] }: RefundInput,
  idempotencyKey?: IdempotencyKey,
): Promise<string> =>
  withOrders(ctx, [ref], (ledger, orders) =>
    idempotently(ledger, idempotencyKey, async () => {
      const order = known(orders, ref.id);
      const limit = revenueOf(order);
      if (!order.paidAt) throw conflict('not_paid');
      if (amountCents > limit) {
        const { currency } = known(ledger.galas, order.eventId);
        throw conflict('refund_over_limit', {
          field: 'amountCents',
          values: (language) => ({ limit: formatMoney(limit, currency, language) }),
        });
      }
      const chosen = await chosenTickets(ledger, order.id, ticketIds);
      const full = amountCents === limit;
      bookRefund(ledger, order, amountCents, full ? 'all' : chosen);
      moveOrder(ledger, order, full ? 'refundAll' : 'refundPart', {});
      ledger.news.refunded.push({ order, cents: amountCents });
      return order;
    }),
  );

import type { Context } from '../../context';
import { conflict, notFound } from '../../support/refusal';
import { amend, known } from './ledger';
import { withOrders, type OrderRef } from './open-ledger';

/** Frees the ticket's seat and moves no money. It works at any time, also after the start. */
export const voidTicket = (ctx: Context, ref: OrderRef, ticketId: string): Promise<string> =>
  withOrders(ctx, [ref], async (ledger, orders) => {
    const order = known(orders, ref.id);
    const ticket = await ledger.tx.db
      .selectFrom('tickets')
      .selectAll()
      .where('id', '=', ticketId)
      .where('orderId', '=', order.id)
      .executeTakeFirstOrThrow(notFound);
    if (ticket.void) throw conflict('ticket_void');

    const lines = order.lines.map((line) =>
      line.ticketTypeId === ticket.ticketTypeId ? { ...line, voided: line.voided + 1 } : line,
    );
    amend(ledger, order, { lines }, { step: 'ticket_voided', note: ticket.shortCode });
    ledger.voided.ticketIds.push(ticket.id);
    ledger.news.voided.push({ order, shortCode: ticket.shortCode });
    return order.id;
  });

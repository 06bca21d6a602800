import { formatMoney } from '@csm/contract/rules/money';
import { chargeOf, shortfallOn } from '@csm/contract/rules/order-money';
import type { RefundInput } from '@csm/contract/schemas/orders';
import { sql } from 'kysely';

import type { Context } from '../../context';
import { conflict, invalid } from '../../support/refusal';
import { bookRefund, type RefundedTickets } from './book-refund';
import { mustHaveExpectedMoney } from './expected-money';
import { idempotently, type IdempotencyKey } from './idempotency';
import { known, moveOrder, type Ledger } from './ledger';
import { withOrders, type OrderRef } from './open-ledger';

async function chosenTickets({ tx }: Ledger, orderId: string, ticketIds: string[]): Promise<RefundedTickets> {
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
  { amountCents, ticketIds = [], expected }: RefundInput,
  idempotencyKey?: IdempotencyKey,
): Promise<string> =>
  withOrders(ctx, [ref], (ledger, orders) =>
    idempotently(ledger, idempotencyKey, async () => {
      const order = known(orders, ref.id);
      mustHaveExpectedMoney(ledger, [order], { [order.id]: expected });
      const limit = chargeOf(order);
      if (!order.paidAt) throw conflict('not_paid');
      if (shortfallOn(order) > 0) throw conflict('refund_with_shortfall');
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

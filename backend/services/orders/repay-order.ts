import { formatMoney } from '@csm/contract/rules/money';
import { standingRepayments } from '@csm/contract/rules/order-history';
import { dueOn, holdsSeats } from '@csm/contract/rules/order-money';
import type { RepaymentInput, UndoRepaymentInput } from '@csm/contract/schemas/orders';

import type { Context } from '../../context';
import { conflict } from '../../support/refusal';
import { mustHaveExpectedMoney } from './expected-money';
import { idempotently, type IdempotencyKey } from './idempotency';
import { issueTickets } from './issue-tickets';
import { amend, known } from './ledger';
import { withOrders, type OrderRef } from './open-ledger';

/** Notes that the promoter has sent back all that the order is owed. */
export const repayOrder = (
  ctx: Context,
  ref: OrderRef,
  { amountCents }: RepaymentInput,
  idempotencyKey?: IdempotencyKey,
): Promise<string> =>
  withOrders(ctx, [ref], (ledger, orders) =>
    idempotently(ledger, idempotencyKey, async () => {
      const order = known(orders, ref.id);
      if (amountCents !== order.owedCents) {
        const { currency } = known(ledger.galas, order.eventId);
        throw conflict('owed_differs', {
          values: (language) => ({ owed: formatMoney(order.owedCents, currency, language) }),
        });
      }
      amend(ledger, order, { repaidCents: order.repaidCents + amountCents }, { step: 'repaid', amountCents });
      await ledger.tx.db
        .updateTable('refunds')
        .set({ sentAt: ledger.now })
        .where('orderId', '=', order.id)
        .where('sentAt', 'is', null)
        .execute();
      return order;
    }),
  );

/** Takes back the last "Mark as sent", so that the promoter holds that money again. */
export const undoRepayment = (
  ctx: Context,
  ref: OrderRef,
  { amountCents, expected }: UndoRepaymentInput,
): Promise<string> =>
  withOrders(ctx, [ref], async (ledger, orders) => {
    const order = known(orders, ref.id);
    const last = standingRepayments(order).at(-1);
    if (last?.amountCents !== amountCents) throw conflict('no_such_repayment');
    mustHaveExpectedMoney(ledger, [order], { [order.id]: expected });

    const repaidCents = order.repaidCents - amountCents;
    amend(ledger, order, { repaidCents }, { step: 'repayment_undone', amountCents });
    await ledger.tx.db
      .updateTable('refunds')
      .set({ sentAt: null })
      .where('orderId', '=', order.id)
      .where('sentAt', '=', last.at)
      .execute();
    // A reversal reopened the order because this money seemed to be gone.
    if (holdsSeats(order) && dueOn(order) <= 0) issueTickets(ledger, order);
    else if (holdsSeats(order)) ledger.news.due.push(order);
    return order.id;
  });

import { formatMoney } from '@csm/contract/rules/money';
import type { RepaymentInput } from '@csm/contract/schemas/orders';

import type { Context } from '../../context';
import { conflict } from '../../support/refusal';
import { idempotently, type IdempotencyKey } from './idempotency';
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

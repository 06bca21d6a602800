import { formatMoney } from '@csm/contract/rules/money';
import { moneyChange } from '@csm/contract/rules/order-money';
import type { OrderSelection } from '@csm/contract/schemas/orders';

import type { OrderRow } from '../../database/tables/orders';
import { conflict } from '../../support/refusal';
import { known, type Ledger } from './ledger';

const NAMED_AT_MOST = 5;

const REFUSALS = [
  ['payment', 'paid_meanwhile', 'receivedCents'],
  ['refund', 'refunded_meanwhile', 'owedCents'],
] as const;

/** Refuses, and names the money, if it has moved on any of these orders since the sender saw them. */
export function mustHaveExpectedMoney(
  { galas }: Ledger,
  orders: OrderRow[],
  expected: Partial<OrderSelection['expected']> = {},
): void {
  for (const [change, code, figure] of REFUSALS) {
    const moved = orders.filter((order) => moneyChange(expected[order.id] ?? {}, order) === change);
    if (moved.length === 0) continue;
    throw conflict(code, {
      values(language) {
        const named = moved.slice(0, NAMED_AT_MOST).map((order) => {
          const { currency } = known(galas, order.eventId);
          return `${formatMoney(order[figure], currency, language)} (${order.number})`;
        });
        if (moved.length > named.length) named.push(`+${moved.length - named.length}`);
        return { amounts: named.join(', ') };
      },
    });
  }
}

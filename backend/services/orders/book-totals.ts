import { revenueOf } from '@csm/contract/rules/order-money';
import { sql, type RawBuilder } from 'kysely';

import { rowsLike } from '../../database/rows';
import type { MoneyTotalRow, SalesByAmountRow } from '../../database/tables/books';
import type { OrderRow, PaymentRow } from '../../database/tables/orders';

/** What a ledger adds to the running totals behind a report's VAT and its split by means of payment. */
export interface BookTotals {
  sales: Map<string, SalesByAmountRow>;
  money: Map<string, MoneyTotalRow>;
}

export const newBookTotals = (): BookTotals => ({ sales: new Map(), money: new Map() });

function countMoney(
  { money }: BookTotals,
  { eventId }: OrderRow,
  kind: MoneyTotalRow['kind'],
  cents: number,
): void {
  if (cents === 0) return;
  const key = `${eventId} ${kind}`;
  money.set(key, { eventId, kind, cents: cents + (money.get(key)?.cents ?? 0) });
}

/** Adds an order to the totals, or takes it out. */
export function countOrder(totals: BookTotals, order: OrderRow, sign: 1 | -1): void {
  countMoney(totals, order, 'repaid', sign * order.repaidCents);
  countMoney(totals, order, 'owed', sign * order.owedCents);
  const { eventId, totalCents } = order;
  const revenueCents = revenueOf(order);
  if (revenueCents === 0) return;
  const key = `${eventId} ${totalCents} ${revenueCents}`;
  totals.sales.set(key, {
    eventId,
    totalCents,
    revenueCents,
    orders: sign + (totals.sales.get(key)?.orders ?? 0),
  });
}

/** A payment as it is received, or with the sign -1 as it is reversed. */
export const countPayment = (
  totals: BookTotals,
  order: OrderRow,
  { method, amountCents }: PaymentRow,
  sign: 1 | -1,
): void => countMoney(totals, order, method, sign * amountCents);

export function addBookTotals({ sales, money }: BookTotals): RawBuilder<unknown>[] {
  const rollups = [
    ['salesByAmount', 'event_id, total_cents, revenue_cents', 'orders', [...sales.values()]],
    ['moneyTotals', 'event_id, kind', 'cents', [...money.values()]],
  ] as const;
  return rollups
    .filter(([, , , rows]) => rows.length > 0)
    .map(
      ([table, key, figure, rows]) => sql`
        insert into ${sql.table(table)} as rollup select * from ${rowsLike(table, [...rows])}
        on conflict (${sql.raw(key)}) do update set ${sql.raw(`${figure} = rollup.${figure} + excluded.${figure}`)}`,
    );
}

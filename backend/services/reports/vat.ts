import { revenueOf } from '@csm/contract/rules/order-money';
import { sum } from '@csm/contract/rules/split';
import { vatOnRevenue } from '@csm/contract/rules/vat';
import { sql } from 'kysely';

import type { SalesByAmountRow } from '../../database/tables/books';
import { IS_CURRENT_INVOICE } from '../invoices/current-invoice';

type Invoiced = Parameters<typeof revenueOf>[0] & { vatPercent: number; orders: number };

/**
 * For a select over `events`: the orders whose invoice was issued at another rate than the gala has now. Two ranges, so
 * that the index skips all others. Only whether `paidAt` is set matters, so a group has any one.
 */
export const INVOICED_AT_OTHER_RATES = sql<Invoiced[]>`(
  select coalesce(json_agg(invoiced), '[]') from (
    select invoices.vat_percent, total_cents, received_cents, refunded_cents, repaid_cents, min(paid_at) as paid_at, count(*) as orders
    from (select order_id, sale, vat_percent from invoices where event_id = events.id and vat_percent < events.vat_percent
          union all
          select order_id, sale, vat_percent from invoices where event_id = events.id and vat_percent > events.vat_percent) invoices
    join orders on ${IS_CURRENT_INVOICE}
    group by 1, 2, 3, 4, 5) invoiced)`;

/** Rounded per order, at the rate of its invoice if it has one, so that it equals the invoices less the credit notes. */
export function vatOfGala(
  percent: number,
  sales: Omit<SalesByAmountRow, 'eventId'>[],
  atOtherRates: Invoiced[],
): number {
  const corrections = atOtherRates.map((group) => {
    const order = { totalCents: group.totalCents, revenueCents: revenueOf(group) };
    return group.orders * (vatOnRevenue(order, group.vatPercent) - vatOnRevenue(order, percent));
  });
  return sum(sales.map((group) => group.orders * vatOnRevenue(group, percent))) + sum(corrections);
}

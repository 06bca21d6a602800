import { countSteps } from '@csm/contract/rules/order-history';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import type { Invoice } from '../../documents/invoice-pdf';
import { notFound } from '../../support/refusal';
import { uploadPath } from '../uploads/store-upload';

/** The issued invoices of those sales that a reversal undid, oldest first. */
export async function reversedInvoicesOf(ctx: Context, orders: OrderRow[]): Promise<Invoice[]> {
  const undone = new Map(
    orders
      .map((order) => [order.id, countSteps(order, 'reopened')] as const)
      .filter(([, sales]) => sales > 0),
  );
  if (undone.size === 0) return [];
  const invoices = await ctx.db
    .selectFrom('invoices')
    .selectAll()
    .where('orderId', '=', sql<string>`any(${[...undone.keys()]})`)
    .orderBy('sale')
    .execute();
  return invoices
    .filter(({ orderId, sale }) => sale <= (undone.get(orderId) ?? 0))
    .map((invoice) => ({ ...invoice, logoPath: invoice.logo && uploadPath(ctx, invoice.logo) }));
}

export async function reversedInvoice(ctx: Context, order: OrderRow, number: number): Promise<Invoice> {
  const invoice = (await reversedInvoicesOf(ctx, [order])).find((each) => each.number === number);
  if (!invoice) throw notFound();
  return invoice;
}

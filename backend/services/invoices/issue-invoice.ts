import { timesPaid } from '@csm/contract/rules/order-history';

import { inTransaction, type Context } from '../../context';
import type { InvoiceFacts, InvoiceRow } from '../../database/tables/invoices';
import type { OrderRow } from '../../database/tables/orders';
import type { Invoice } from '../../documents/invoice-pdf';
import { conflict } from '../../support/refusal';
import { uploadPath } from '../uploads/store-upload';
import { readBilling } from './billing';
import { lockSeries, nextNumber } from './series';

/** The profile of a deleted account has no name left, and a box-office sale never had one. */
async function lastNameOnOrders({ db }: Context, promoterId: string): Promise<string> {
  const order = await db
    .selectFrom('orders')
    .select('accountHolder')
    .where('promoterId', '=', promoterId)
    .where('accountHolder', '<>', '')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return order?.accountHolder ?? '';
}

async function findOrIssue(tx: Context, order: OrderRow, paidAt: string): Promise<InvoiceRow> {
  const {
    id: promoterId,
    accountHolder,
    address,
    vatNumber,
    ticketLogo,
  } = await lockSeries(tx, order.promoterId);
  const issued = await tx.db
    .selectFrom('invoices')
    .selectAll()
    .where('orderId', '=', order.id)
    .where('sale', '=', timesPaid(order))
    .executeTakeFirst();
  if (issued) return issued;

  const facts: InvoiceFacts = {
    seller: { name: accountHolder || (await lastNameOnOrders(tx, promoterId)), address, vatNumber },
    gala: await tx.db
      .selectFrom('events')
      .select(['name', 'startsAt', 'timeZone', 'venueName', 'city', 'currency', 'vatPercent'])
      .where('id', '=', order.eventId)
      .executeTakeFirstOrThrow(),
    buyerName: order.buyerName,
    billing: (await readBilling(tx, order.id)).details ?? undefined,
    netPrices: true,
    orderNumber: order.number,
    paidAt,
    lines: order.lines.map(({ ticketTypeId, name, qty, priceCents }) => ({
      ticketTypeId,
      name,
      qty,
      priceCents,
    })),
  };
  return tx.db
    .insertInto('invoices')
    .values({
      orderId: order.id,
      sale: timesPaid(order),
      promoterId,
      number: await nextNumber(tx, 'invoices', promoterId),
      eventId: order.eventId,
      vatPercent: facts.gala.vatPercent,
      logo: ticketLogo,
      facts: JSON.stringify(facts),
      issuedAt: tx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Issued when it is first asked for, which keeps the numbering off the order path. After that it never changes. */
export async function issueInvoice(ctx: Context, order: OrderRow): Promise<Invoice> {
  const { paidAt } = order;
  if (!paidAt) throw conflict('no_invoice_yet');
  const invoice = await inTransaction(ctx, (tx) => findOrIssue(tx, order, paidAt));
  return { ...invoice, logoPath: invoice.logo && uploadPath(ctx, invoice.logo) };
}

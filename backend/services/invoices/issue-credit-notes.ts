import { totalOf } from '@csm/contract/rules/order-money';
import { sumOf } from '@csm/contract/rules/split';
import { vatIn } from '@csm/contract/rules/vat';

import { inTransaction, type Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import type { CreditNote, Invoice } from '../../documents/invoice-pdf';
import { conflict } from '../../support/refusal';
import { issueInvoice } from './issue-invoice';
import { reversedInvoicesOf } from './reversed-invoices';
import { lockSeries, nextNumber } from './series';

async function creditRefunds(tx: Context, invoice: Invoice): Promise<CreditNote[]> {
  const { orderId, promoterId, facts } = invoice;
  const refunds = await tx.db
    .selectFrom('refunds')
    .leftJoin('creditNotes', 'creditNotes.refundId', 'refunds.id')
    .select(['refunds.id', 'amountCents', 'lines', 'number', 'vatCents', 'issuedAt'])
    .where('orderId', '=', orderId)
    .orderBy('number')
    .orderBy('createdAt')
    .execute();

  const notes: CreditNote[] = [];
  let creditedCents = 0;
  for (const { id: refundId, amountCents, lines, number, vatCents, issuedAt } of refunds) {
    creditedCents += amountCents;
    const note = {
      number: number ?? (await nextNumber(tx, 'creditNotes', promoterId)),
      // Rounded over all refunds so far, so that refunding everything gives back exactly the invoice's VAT.
      vatCents: vatCents ?? vatIn(creditedCents, facts.gala.vatPercent) - sumOf(notes, 'vatCents'),
      issuedAt: issuedAt ?? tx.clock.now().toISOString(),
    };
    if (number === null)
      await tx.db
        .insertInto('creditNotes')
        .values({ ...note, refundId, promoterId })
        .execute();
    notes.push({ ...note, lines, invoice });
  }
  return notes;
}

/** Takes back the whole invoice. */
async function creditInvoice(tx: Context, invoice: Invoice): Promise<CreditNote> {
  const { promoterId, number: invoiceNumber, facts } = invoice;
  const note =
    (await tx.db
      .selectFrom('creditNotes')
      .selectAll()
      .where('promoterId', '=', promoterId)
      .where('invoiceNumber', '=', invoiceNumber)
      .executeTakeFirst()) ??
    (await tx.db
      .insertInto('creditNotes')
      .values({
        promoterId,
        invoiceNumber,
        number: await nextNumber(tx, 'creditNotes', promoterId),
        vatCents: vatIn(totalOf(facts.lines), facts.gala.vatPercent),
        issuedAt: tx.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow());
  const lines = facts.lines.map(({ ticketTypeId, qty, priceCents }) => ({
    ticketTypeId,
    amountCents: qty * priceCents,
  }));
  return { ...note, lines, invoice };
}

/** One for each invoice that a reversal undid, and one for each refund. */
export async function issueCreditNotes(ctx: Context, order: OrderRow): Promise<CreditNote[]> {
  const reversed = await reversedInvoicesOf(ctx, [order]);
  const refunded = order.refundedCents > 0 && (await issueInvoice(ctx, order));
  if (!refunded && reversed.length === 0) throw conflict('nothing_refunded');
  return inTransaction(ctx, async (tx) => {
    await lockSeries(tx, order.promoterId);
    const notes = [];
    for (const invoice of reversed) notes.push(await creditInvoice(tx, invoice));
    return refunded ? [...notes, ...(await creditRefunds(tx, refunded))] : notes;
  });
}

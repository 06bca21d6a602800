import { sumOf } from '@csm/contract/rules/split';
import { vatIn } from '@csm/contract/rules/vat';

import { inTransaction, type Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import type { CreditNote, Invoice } from '../../documents/invoice-pdf';
import { conflict } from '../../support/refusal';
import { issueInvoice } from './issue-invoice';
import { lockSeries, nextNumber } from './series';

async function creditRefunds(tx: Context, { orderId, promoterId, facts }: Invoice): Promise<CreditNote[]> {
  await lockSeries(tx, promoterId);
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
    notes.push({ ...note, lines });
  }
  return notes;
}

/** One for each refund, with the invoice that they correct. */
export async function issueCreditNotes(
  ctx: Context,
  order: OrderRow,
): Promise<{ invoice: Invoice; notes: CreditNote[] }> {
  if (order.refundedCents === 0) throw conflict('nothing_refunded');
  const invoice = await issueInvoice(ctx, order);
  return { invoice, notes: await inTransaction(ctx, (tx) => creditRefunds(tx, invoice)) };
}

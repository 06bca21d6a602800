import { revenueByLine, totalOf } from '@csm/contract/rules/order-money';
import { sumOf } from '@csm/contract/rules/split';
import { vatIn } from '@csm/contract/rules/vat';

import { inTransaction, type Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import type { CreditNote, Invoice } from '../../documents/invoice-pdf';
import { conflict } from '../../support/refusal';
import { orderById } from '../orders/read-orders';
import { issueInvoice } from './issue-invoice';
import { reversedInvoicesOf } from './reversed-invoices';
import { lockSeries, nextNumber } from './series';

type Lines = CreditNote['lines'];

const centsIn = (lines: Lines): number => sumOf(lines, 'amountCents');

/** What is neither refunded nor revenue, because a reversal left it unpaid. */
function unpaidLines(order: OrderRow): Lines {
  const revenues = revenueByLine(order);
  return order.lines
    .map(({ ticketTypeId, qty, priceCents, refundedCents }, index) => ({
      ticketTypeId,
      amountCents: qty * priceCents - refundedCents - (revenues[index] ?? 0),
    }))
    .filter(({ amountCents }) => amountCents > 0);
}

/**
 * Brings the invoice down to its order's revenue, with a note for each refund and one for a shortfall. An issued note
 * never changes, so that of a shortfall which has changed since is withdrawn by another.
 */
async function creditParts(tx: Context, invoice: Invoice): Promise<CreditNote[]> {
  const { orderId, promoterId, facts } = invoice;
  const refunds = await tx.db
    .selectFrom('refunds')
    .leftJoin('creditNotes', 'creditNotes.refundId', 'refunds.id')
    .select(['refunds.id', 'refunds.lines', 'number', 'vatCents', 'issuedAt'])
    .where('refunds.orderId', '=', orderId)
    .orderBy('createdAt')
    .execute();
  const shortfalls = await tx.db
    .selectFrom('creditNotes')
    .select(['lines', 'number', 'vatCents', 'issuedAt'])
    .where('orderId', '=', orderId)
    .orderBy('number')
    .execute();
  // Read after the refunds, so that a cancellation in between cannot credit the shortfall twice.
  const unpaid = unpaidLines(await orderById(tx, orderId));

  const notes = [...refunds, ...shortfalls]
    .flatMap(({ lines, number, vatCents, issuedAt }): CreditNote[] =>
      lines && number && vatCents !== null && issuedAt
        ? [{ lines, number, vatCents, issuedAt, invoice }]
        : [],
    )
    .sort((a, b) => a.number - b.number);

  async function issue(lines: Lines, refundId?: string): Promise<void> {
    const creditedCents = centsIn([...notes.flatMap((note) => note.lines), ...lines]);
    const note = {
      number: await nextNumber(tx, 'creditNotes', promoterId),
      // Rounded over all notes so far, so that crediting everything gives back exactly the invoice's VAT.
      vatCents: vatIn(creditedCents, facts.gala.vatPercent) - sumOf(notes, 'vatCents'),
      issuedAt: tx.clock.now().toISOString(),
    };
    const cause = refundId ? { refundId } : { orderId, lines: JSON.stringify(lines) };
    await tx.db
      .insertInto('creditNotes')
      .values({ ...note, ...cause, promoterId })
      .execute();
    notes.push({ ...note, lines, invoice });
  }

  const standing = (shortfalls.at(-1)?.lines ?? []).filter(({ amountCents }) => amountCents > 0);
  const changed = centsIn(standing) !== centsIn(unpaid);
  if (changed && standing.length > 0)
    await issue(standing.map((line) => ({ ...line, amountCents: -line.amountCents })));
  for (const { id, lines, number } of refunds) if (number === null) await issue(lines, id);
  if (changed && unpaid.length > 0) await issue(unpaid);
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

/** One for each invoice that a reversal undid, one for each refund, and those of a shortfall. */
export async function issueCreditNotes(ctx: Context, order: OrderRow): Promise<CreditNote[]> {
  const reversed = await reversedInvoicesOf(ctx, [order]);
  const refunded = order.refundedCents > 0 && (await issueInvoice(ctx, order));
  if (!refunded && reversed.length === 0) throw conflict('nothing_refunded');
  return inTransaction(ctx, async (tx) => {
    await lockSeries(tx, order.promoterId);
    const notes = [];
    for (const invoice of reversed) notes.push(await creditInvoice(tx, invoice));
    return refunded ? [...notes, ...(await creditParts(tx, refunded))] : notes;
  });
}

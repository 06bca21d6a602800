import { formatMoney, inMajorUnits, minorDigits } from '@csm/contract/rules/money';
import { totalOf } from '@csm/contract/rules/order-money';
import { splitInProportion, sumOf } from '@csm/contract/rules/split';
import { vatIn } from '@csm/contract/rules/vat';
import type { Language } from '@csm/contract/schemas/codes';
import type { BillingDetails } from '@csm/contract/schemas/documents';

import type { InvoiceRow } from '../database/tables/invoices';
import type { RefundRow } from '../database/tables/orders';
import { textsIn, type Translate } from '../support/texts';
import { galaLine } from './list-pdf';
import { drawLogo, LOGO_BOX } from './logo';
import { closePdf, MARGIN, openPdf, startUnderBanner, type Bytes, type Pdf } from './pdf';
import { drawBlocks, drawTotals, linesOf, type Block, type Total } from './pdf-blocks';
import { drawTable } from './pdf-table';
import { moneyColumn, type Column, type Table } from './table';

export type Invoice = InvoiceRow & { logoPath: string | null };
export type CreditNote = Pick<RefundRow, 'lines'> & {
  /** The one that it corrects. */
  invoice: Invoice;
  number: number;
  vatCents: number;
  issuedAt: string;
};

/** What an invoice and a credit note each put in their common frame. */
interface Bill {
  invoice: Invoice;
  title: string;
  number: string;
  issuedAt: string;
  reference: [label: string, value: string];
  table: Table;
  totalCents: number;
  vatCents: number;
}

const UNIT_PRICE_EXTRA_DIGITS = 2;

export const serial = (series: 'INV' | 'CN', number: number): string =>
  `${series}-${String(number).padStart(6, '0')}`;

const dayOf = (moment: string, { facts }: Invoice, language: Language): string =>
  new Date(moment).toLocaleDateString(language === 'en' ? 'en-GB' : language, {
    dateStyle: 'long',
    timeZone: facts.gala.timeZone,
  });

function drawParties(pdf: Pdf, { invoice, issuedAt, reference }: Bill): void {
  const t = textsIn(pdf.language);
  const { seller, billing, buyerName, orderNumber } = invoice.facts;
  const details = ({ address, vatNumber = '' }: Omit<BillingDetails, 'company'>): string[] => [
    ...linesOf(address),
    vatNumber && `${t('documents.invoice.vatNumber')} ${vatNumber}`,
  ];
  const parties: Block[] = [[t('documents.invoice.from'), seller.name, ...details(seller)]];
  const to = t('documents.invoice.to');
  if (billing)
    parties.push([to, billing.company, buyerName === billing.company ? '' : buyerName, ...details(billing)]);
  else if (buyerName) parties.push([to, buyerName]);
  drawBlocks(pdf, parties, [
    [t('documents.invoice.date'), dayOf(issuedAt, invoice, pdf.language)],
    [t('documents.column.order'), orderNumber],
    reference,
  ]);
}

function totalsOf({ invoice, totalCents, vatCents }: Bill, language: Language): Total[] {
  const t = textsIn(language);
  const { currency, vatPercent } = invoice.facts.gala;
  const money = (cents: number): string => formatMoney(cents, currency, language);
  return [
    ['body', t('documents.invoice.net'), money(totalCents - vatCents)],
    ['body', t('documents.invoice.vat', { percent: vatPercent.toLocaleString(language) }), money(vatCents)],
    ['strong', t('documents.invoice.total'), money(totalCents)],
  ];
}

/** Without VAT, the net prices are the prices. */
const showsNetPrices = ({ facts }: Invoice): boolean => !!facts.netPrices && facts.gala.vatPercent > 0;

/** The VAT is rounded once and then shared out, so that the lines add up to the net total. */
function withNet<Line extends { amountCents: number }>(
  lines: Line[],
  vatCents: number,
): (Line & { netCents: number })[] {
  const shares = splitInProportion(
    Math.abs(vatCents),
    lines.map(({ amountCents }) => Math.abs(amountCents)),
  );
  return lines.map((line, index) => ({
    ...line,
    netCents: line.amountCents - Math.sign(vatCents) * (shares[index] ?? 0),
  }));
}

const amountColumns = (invoice: Invoice, share: number, t: Translate): Column[] =>
  (showsNetPrices(invoice) ? (['net', 'withVat'] as const) : (['amount'] as const)).map((name) =>
    moneyColumn(t(`documents.column.${name}`), share, invoice.facts.gala.currency),
  );

const amountCells = (invoice: Invoice, netCents: number, grossCents: number): number[] =>
  (showsNetPrices(invoice) ? [netCents, grossCents] : [grossCents]).map((cents) =>
    inMajorUnits(cents, invoice.facts.gala.currency),
  );

function invoiceTable(invoice: Invoice, vatCents: number, t: Translate): Table {
  const { currency } = invoice.facts.gala;
  const net = showsNetPrices(invoice);
  const lines = withNet(
    invoice.facts.lines.map((line) => ({ ...line, amountCents: line.qty * line.priceCents })),
    vatCents,
  );
  // In whole cents, a net price times its quantity would miss the line's amount.
  const uneven = net && lines.some(({ netCents, qty }) => netCents % qty !== 0);
  const digits = minorDigits(currency) + (uneven ? UNIT_PRICE_EXTRA_DIGITS : 0);
  const columns = [
    { title: t('documents.column.ticketType'), share: net ? 3.2 : 5 },
    { title: t('documents.column.quantity'), share: net ? 1.2 : 1.5, digits: 0 },
    { ...moneyColumn(t(net ? 'documents.column.netPrice' : 'documents.column.price'), 2, currency), digits },
    ...amountColumns(invoice, 2, t),
  ];
  const rows = lines.map(({ name, qty, priceCents, netCents, amountCents }) => [
    name,
    qty,
    inMajorUnits(net ? netCents / qty : priceCents, currency),
    ...amountCells(invoice, netCents, amountCents),
  ]);
  return { columns, batches: [rows] };
}

function creditNoteTable({ invoice, lines, vatCents }: CreditNote, t: Translate): Table {
  const names = new Map(invoice.facts.lines.map((line) => [line.ticketTypeId, line.name]));
  const ticketType = { title: t('documents.column.ticketType'), share: showsNetPrices(invoice) ? 3 : 4 };
  const rows = withNet(lines, vatCents).map(({ ticketTypeId, netCents, amountCents }) => [
    names.get(ticketTypeId) ?? '',
    ...amountCells(invoice, 0 - netCents, 0 - amountCents),
  ]);
  return { columns: [ticketType, ...amountColumns(invoice, 1, t)], batches: [rows] };
}

async function* writeBills(bills: Bill[], language: Language): Bytes {
  const logos: Record<string, Promise<Buffer>> = {};
  const pdf = await openPdf(bills.map(({ number }) => number).join(', '), language, 'portrait');
  const { doc } = pdf;
  for (const bill of bills) {
    const { invoice } = bill;
    const { logoPath } = invoice;
    const logo = logoPath && (await (logos[logoPath] ??= drawLogo(logoPath, 'left')));
    Object.assign(pdf, { foot: `${bill.number} · ${invoice.facts.seller.name}`, pages: 0 });
    yield* startUnderBanner(pdf, `${bill.title} ${bill.number}`, galaLine(invoice.facts.gala, language));
    if (logo) {
      const top = doc.y;
      doc.image(logo, MARGIN, top, { fit: LOGO_BOX }).y = top + LOGO_BOX[1] + 18;
    }
    drawParties(pdf, bill);
    yield* drawTable(pdf, bill.table);
    yield* drawTotals(pdf, totalsOf(bill, language));
  }
  yield* closePdf(pdf);
}

export function writeInvoice(invoice: Invoice, language: Language): Bytes {
  const t = textsIn(language);
  const { lines, gala, paidAt } = invoice.facts;
  const totalCents = totalOf(lines);
  const vatCents = vatIn(totalCents, gala.vatPercent);
  const bill: Bill = {
    invoice,
    title: t('documents.invoice.title'),
    number: serial('INV', invoice.number),
    issuedAt: invoice.issuedAt,
    reference: [t('documents.invoice.paidOn'), dayOf(paidAt, invoice, language)],
    table: invoiceTable(invoice, vatCents, t),
    totalCents,
    vatCents,
  };
  return writeBills([bill], language);
}

/** One file, in which each credit note starts a page. */
export function writeCreditNotes(notes: CreditNote[], language: Language): Bytes {
  const t = textsIn(language);
  const bills = notes.map((note): Bill => {
    const { invoice, number, issuedAt, lines, vatCents } = note;
    return {
      invoice,
      title: t('documents.invoice.creditNote'),
      number: serial('CN', number),
      issuedAt,
      reference: [t('documents.invoice.corrects'), serial('INV', invoice.number)],
      table: creditNoteTable(note, t),
      totalCents: -sumOf(lines, 'amountCents'),
      // Not negated, which would print no VAT as -0.00.
      vatCents: 0 - vatCents,
    };
  });
  return writeBills(bills, language);
}

import { formatMoney, inMajorUnits } from '@csm/contract/rules/money';
import { totalOf } from '@csm/contract/rules/order-money';
import { sumOf } from '@csm/contract/rules/split';
import { vatIn } from '@csm/contract/rules/vat';
import type { Language } from '@csm/contract/schemas/codes';

import type { InvoiceRow } from '../database/tables/invoices';
import type { RefundRow } from '../database/tables/orders';
import { palette } from '../support/palette';
import { textsIn } from '../support/texts';
import { galaLine } from './list-pdf';
import { drawLogo, LOGO_BOX } from './logo';
import {
  closePdf,
  fits,
  MARGIN,
  openPdf,
  pen,
  startUnderBanner,
  turnPage,
  type Bytes,
  type Pdf,
} from './pdf';
import { drawTable } from './pdf-table';
import { moneyColumn, type Table } from './table';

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

const COLUMN = 235;
const TOTALS_HEIGHT = 76;

const serial = (series: 'INV' | 'CN', number: number): string =>
  `${series}-${String(number).padStart(6, '0')}`;

const dayOf = (moment: string, { facts }: Invoice, language: Language): string =>
  new Date(moment).toLocaleDateString(language === 'en' ? 'en-GB' : language, {
    dateStyle: 'long',
    timeZone: facts.gala.timeZone,
  });

function drawParties(pdf: Pdf, invoice: Invoice, bill: Bill): void {
  const { doc, language } = pdf;
  const t = textsIn(language);
  const { seller, buyerName, orderNumber } = invoice.facts;
  function block(x: number, caption: string, name: string, ...lines: string[]): void {
    pen(pdf, 'caption').text(caption.toLocaleUpperCase(language), x, doc.y, {
      width: COLUMN,
      paragraphGap: 3,
    });
    pen(pdf, 'strong').text(name, { width: COLUMN, paragraphGap: 2 });
    for (const line of lines.filter(Boolean)) pen(pdf, 'body').text(line, { width: COLUMN, lineGap: 2 });
    doc.y += 12;
  }

  const top = doc.y;
  const vatNumber = seller.vatNumber && `${t('documents.invoice.vatNumber')} ${seller.vatNumber}`;
  block(MARGIN, t('documents.invoice.from'), seller.name, ...seller.address.split(/\s*\n\s*/), vatNumber);
  if (buyerName) block(MARGIN, t('documents.invoice.to'), buyerName);
  const bottom = doc.y;

  doc.y = top;
  const right = MARGIN + pdf.width - COLUMN;
  block(right, t('documents.invoice.date'), dayOf(bill.issuedAt, invoice, language));
  block(right, t('documents.column.order'), orderNumber);
  block(right, ...bill.reference);
  doc.y = Math.max(bottom, doc.y) + 6;
}

function drawTotals(pdf: Pdf, { facts: { gala } }: Invoice, { totalCents, vatCents }: Bill): void {
  const { doc, language } = pdf;
  const t = textsIn(language);
  const [x, top] = [MARGIN + pdf.width - COLUMN, doc.y];
  doc.roundedRect(x, top, COLUMN, TOTALS_HEIGHT, 10).fill(palette.inset);
  const totals = [
    ['body', t('documents.invoice.net'), totalCents - vatCents],
    ['body', t('documents.invoice.vat', { percent: gala.vatPercent.toLocaleString(language) }), vatCents],
    ['strong', t('documents.invoice.total'), totalCents],
  ] as const;
  totals.forEach(([style, label, cents], row) => {
    const y = top + 13 + row * 19;
    pen(pdf, style)
      .text(label, x + 14, y)
      .text(formatMoney(cents, gala.currency, language), x, y, { width: COLUMN - 14, align: 'right' });
  });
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
    drawParties(pdf, invoice, bill);
    yield* drawTable(pdf, bill.table);
    doc.y += 16;
    if (!fits(pdf, TOTALS_HEIGHT)) yield* turnPage(pdf);
    drawTotals(pdf, invoice, bill);
  }
  yield* closePdf(pdf);
}

export function writeInvoice(invoice: Invoice, language: Language): Bytes {
  const t = textsIn(language);
  const { lines, gala, paidAt } = invoice.facts;
  const { currency } = gala;
  const totalCents = totalOf(lines);
  const columns = [
    { title: t('documents.column.ticketType'), share: 5 },
    { title: t('documents.column.quantity'), share: 1.5, digits: 0 },
    moneyColumn(t('documents.column.price'), 2, currency),
    moneyColumn(t('documents.column.amount'), 2, currency),
  ];
  const rows = lines.map(({ name, qty, priceCents }) => [
    name,
    qty,
    inMajorUnits(priceCents, currency),
    inMajorUnits(qty * priceCents, currency),
  ]);
  const bill: Bill = {
    invoice,
    title: t('documents.invoice.title'),
    number: serial('INV', invoice.number),
    issuedAt: invoice.issuedAt,
    reference: [t('documents.invoice.paidOn'), dayOf(paidAt, invoice, language)],
    table: { columns, batches: [rows] },
    totalCents,
    vatCents: vatIn(totalCents, gala.vatPercent),
  };
  return writeBills([bill], language);
}

/** One file, in which each credit note starts a page. */
export function writeCreditNotes(notes: CreditNote[], language: Language): Bytes {
  const t = textsIn(language);
  const bills = notes.map(({ invoice, number, issuedAt, lines, vatCents }): Bill => {
    const { currency } = invoice.facts.gala;
    const names = new Map(invoice.facts.lines.map((line) => [line.ticketTypeId, line.name]));
    const columns = [
      { title: t('documents.column.ticketType'), share: 4 },
      moneyColumn(t('documents.column.amount'), 1, currency),
    ];
    const rows = lines.map((line) => [
      names.get(line.ticketTypeId) ?? '',
      inMajorUnits(-line.amountCents, currency),
    ]);
    return {
      invoice,
      title: t('documents.invoice.creditNote'),
      number: serial('CN', number),
      issuedAt,
      reference: [t('documents.invoice.corrects'), serial('INV', invoice.number)],
      table: { columns, batches: [rows] },
      totalCents: -sumOf(lines, 'amountCents'),
      // Not negated, which would print no VAT as -0.00.
      vatCents: 0 - vatCents,
    };
  });
  return writeBills(bills, language);
}

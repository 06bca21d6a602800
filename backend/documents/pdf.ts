import { createRequire } from 'node:module';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Language } from '@csm/contract/schemas/codes';

import { palette } from '../support/palette';
import { textsIn } from '../support/texts';

export const MARGIN = 40;
const BAND = 84;
const FOOT = 56;

const fontFile = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

const styles = {
  title: { font: 'bold', size: 20, colour: palette.onAccent },
  subtitle: { font: 'regular', size: 9.5, colour: palette.onAccent },
  strong: { font: 'bold', size: 10, colour: palette.text },
  body: { font: 'regular', size: 8.5, colour: palette.text },
  caption: { font: 'bold', size: 7.5, colour: palette.accentText },
  faint: { font: 'regular', size: 7.5, colour: palette.faint },
};
export type Style = keyof typeof styles;

export interface Pdf {
  doc: PDFKit.PDFDocument;
  language: Language;
  /** Between the margins. */
  width: number;
  /** What the foot of each page says before its number. */
  foot: string;
  pages: number;
}

export type Bytes = AsyncGenerator<Uint8Array>;

export async function openPdf(
  title: string,
  language: Language,
  layout: 'portrait' | 'landscape',
): Promise<Pdf> {
  // Loaded at first use, to keep the server's start quick.
  const { default: Document } = await import('pdfkit');
  const doc = new Document({
    size: 'A4',
    layout,
    margin: 0,
    lang: language,
    info: { Title: title, Creator: textsIn(language)('codes.appName') },
    autoFirstPage: false,
  });
  doc.registerFont('regular', fontFile('DejaVuSans')).registerFont('bold', fontFile('DejaVuSans-Bold'));
  return { doc, language, width: (layout === 'portrait' ? 595 : 842) - 2 * MARGIN, foot: title, pages: 0 };
}

export function pen({ doc }: Pdf, style: Style): PDFKit.PDFDocument {
  const { font, size, colour } = styles[style];
  return doc.font(font).fontSize(size).fillColor(colour);
}

export const fits = ({ doc }: Pdf, height: number): boolean => doc.y + height <= doc.page.height - FOOT;

/** Starts a page, hands on the finished ones, and gives other requests a turn. */
export async function* turnPage(pdf: Pdf): Bytes {
  const { doc, width } = pdf;
  const y = doc.addPage().page.height - MARGIN;
  const number = textsIn(pdf.language)('documents.page', { number: ++pdf.pages });
  pen(pdf, 'faint')
    .text(pdf.foot, MARGIN, y, { width: width - 80, height: 10, ellipsis: true })
    .text(number, MARGIN, y, { width, align: 'right' });
  doc.y = MARGIN;
  if (doc.readableLength > 0) yield doc.read() as Uint8Array;
  await nextTurn();
}

/** A first page, under the app's page banner. */
export async function* startUnderBanner(pdf: Pdf, title: string, subtitle: string): Bytes {
  yield* turnPage(pdf);
  const { doc, width } = pdf;
  const right = doc.page.width;
  doc.save().rect(0, 0, right, BAND).clip().rect(0, 0, right, BAND).fill(palette.accent);
  doc
    .fillOpacity(0.14)
    .circle(right - 40, 6, 64)
    .fill(palette.card)
    .circle(right - 150, BAND + 8, 40)
    .fill(palette.card);
  doc.restore();
  pen(pdf, 'title').text(title, MARGIN, 20, { width });
  pen(pdf, 'subtitle').text(subtitle, MARGIN, 48, { width, height: 26, ellipsis: true });
  doc.y = BAND + 22;
}

export async function* closePdf({ doc }: Pdf): Bytes {
  doc.end();
  yield* doc as AsyncIterable<Uint8Array>;
}

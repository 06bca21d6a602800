import { palette } from '../support/palette';
import { fits, MARGIN, pen, turnPage, type Bytes, type Pdf, type Style } from './pdf';

const COLUMN = 235;
const TOTALS_ROW = 19;

export type Block = [caption: string, heading: string, ...lines: string[]];
export type Total = [style: Style, label: string, amount: string];

export const linesOf = (address: string): string[] => address.split(/\s*\n\s*/);

/** Two columns of short facts, such as the parties and the dates. */
export function drawBlocks(pdf: Pdf, left: Block[], right: Block[]): void {
  const { doc, language } = pdf;
  const top = doc.y;
  function column(x: number, blocks: Block[]): number {
    doc.y = top;
    for (const [caption, heading, ...lines] of blocks) {
      pen(pdf, 'caption').text(caption.toLocaleUpperCase(language), x, doc.y, {
        width: COLUMN,
        paragraphGap: 3,
      });
      pen(pdf, 'strong').text(heading, { width: COLUMN, paragraphGap: 2 });
      for (const line of lines.filter(Boolean)) pen(pdf, 'body').text(line, { width: COLUMN, lineGap: 2 });
      doc.y += 12;
    }
    return doc.y;
  }
  doc.y = Math.max(column(MARGIN, left), column(MARGIN + pdf.width - COLUMN, right)) + 6;
}

/** The box of sums under a table. */
export async function* drawTotals(pdf: Pdf, totals: Total[], width = COLUMN): Bytes {
  const { doc } = pdf;
  const height = (totals.length + 1) * TOTALS_ROW;
  doc.y += 16;
  if (!fits(pdf, height)) yield* turnPage(pdf);
  const [x, top] = [MARGIN + pdf.width - width, doc.y];
  doc.roundedRect(x, top, width, height, 10).fill(palette.inset);
  totals.forEach(([style, label, amount], row) => {
    const y = top + 13 + row * TOTALS_ROW;
    pen(pdf, style)
      .text(label, x + 14, y)
      .text(amount, x, y, { width: width - 14, align: 'right' });
  });
  doc.y = top + height;
}

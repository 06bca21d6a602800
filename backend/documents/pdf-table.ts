import { sumOf } from '@csm/contract/rules/split';

import { palette } from '../support/palette';
import { fits, MARGIN, pen, turnPage, type Bytes, type Pdf, type Style } from './pdf';
import type { Table } from './table';

const PADDING = 5;

/** Long cells wrap, and every page repeats the titles. */
export async function* drawTable(pdf: Pdf, { columns, batches }: Table): Bytes {
  const { doc } = pdf;
  const unit = pdf.width / sumOf(columns, 'share');
  const slots = columns.map(({ share, digits, distinct }, index) => ({
    x: MARGIN + unit * sumOf(columns.slice(0, index), 'share') + PADDING,
    width: unit * share - 2 * PADDING,
    align: digits === undefined ? ('left' as const) : ('right' as const),
    // pdfkit keeps the shape of every word that it sets, unless it is given font features.
    features: distinct ? [] : undefined,
    numbers: new Intl.NumberFormat(pdf.language, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
  }));

  /** Most cells are one line, and pdfkit's line breaking is the dear part. */
  function setRow(texts: string[], style: Style): { height: number; draw: () => void } {
    pen(pdf, style);
    const cells = slots.map(({ x, width, align, features }, index) => {
      const text = texts[index] ?? '';
      const room = width - doc.widthOfString(text, { features });
      return room >= 0
        ? {
            text,
            x: align === 'right' ? x + room : x,
            options: { lineBreak: false, features },
            height: doc.currentLineHeight(),
          }
        : { text, x, options: { width, align }, height: doc.heightOfString(text, { width }) };
    });
    const height = Math.max(...cells.map((cell) => cell.height)) + 2 * PADDING;
    function draw(): void {
      const top = doc.y;
      if (style === 'caption') doc.roundedRect(MARGIN, top, pdf.width, height, 5).fill(palette.inset);
      else doc.rect(MARGIN, top + height, pdf.width, 0.5).fill(palette.line);
      pen(pdf, style);
      for (const { text, x, options } of cells) if (text) doc.text(text, x, top + PADDING, options);
      doc.y = top + height;
    }
    return { height, draw };
  }

  const head = setRow(
    columns.map(({ title }) => title),
    'caption',
  );
  head.draw();
  for await (const rows of batches) {
    for (const cells of rows) {
      const texts = cells.map((cell, index) =>
        typeof cell === 'number'
          ? (slots[index]?.numbers.format(cell) ?? '')
          : (cell ?? '').replace(/[,\s]*\n\s*/g, ', '),
      );
      const row = setRow(texts, 'body');
      if (!fits(pdf, row.height)) {
        yield* turnPage(pdf);
        head.draw();
      }
      row.draw();
    }
  }
}

import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { extractText } from 'unpdf';

/** The text of each page, with all spacing as single spaces. */
export const pagesOf = async (pdf: Buffer) =>
  (await extractText(new Uint8Array(pdf))).text.map((page) => page.replace(/\s+/g, ' '));

export const textOf = async (pdf: Buffer) => (await pagesOf(pdf)).join(' ');

/** An English CSV, as a record per row. */
export const rowsOf = (csv: Buffer) => parse<Record<string, string>>(csv, { bom: true, columns: true });

export const filesOf = (zip: Buffer) => unzipSync(zip);

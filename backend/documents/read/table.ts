import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { fold } from '@csm/contract/rules/folding';
import { sumOf } from '@csm/contract/rules/split';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';

import { invalid } from '../../support/refusal';
import { decodeText } from './decode-text';
import { filesInZip, isWorkbook, isZip } from './unzip';
import { textFromWorker } from './worker-process';

const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_BYTES = 32 * 1024;
const FIRST_ROWS = 200;
/** Decoding takes some 40 ms per megabyte, in which no other request is served. */
const DECODED_IN_PLACE_BYTES = 2 ** 20;
/** Unpacked. Reading it takes some fifteen times as much memory. */
const MAX_WORKBOOK_BYTES = 10 * 2 ** 20;

export const HEADER_WITHIN_ROWS = 40;

const LENIENT: Options = {
  bom: true,
  trim: true,
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 64 * 1024,
};

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed. */
  cells: string[];
}

/** A text under one delimiter. Only whoever knows what the table should hold can tell which is the right one. */
export interface Table {
  /** Of the text, in bytes. */
  size: number;
  firstRows: string[][];
  /** The rows below a header, without the empty ones. Refuses one with more filled cells than `width`. */
  rowsBelow(header: { row: number; width: number }): AsyncGenerator<TableRow>;
}

/** A heading without what exports change: case, accents, spaces and punctuation. */
export const headingKey = (heading: string): string => fold(heading).replace(/[^\p{L}\p{N}]/gu, '');

const trimmed = (cells: string[]): string[] => cells.map((cell) => cell.trim());

/** Lets other requests through between slices. */
async function* slicesOf(text: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < text.length; at += SLICE_BYTES)
    yield await setImmediate(text.subarray(at, at + SLICE_BYTES));
}

function tableOf(text: Buffer, delimiter: string): Table {
  const options = { ...LENIENT, delimiter };
  const start = text.subarray(0, SLICE_BYTES);
  const firstRows = parseAtOnce(start, { ...options, to: FIRST_ROWS, skip_records_with_error: true });
  // The slice may end inside its last row.
  if (text.length > SLICE_BYTES && firstRows.length > 1) firstRows.pop();
  return {
    size: text.length,
    firstRows: firstRows.map(trimmed),
    async *rowsBelow(header) {
      const records: AsyncIterable<string[]> = Readable.from(slicesOf(text)).pipe(parse(options));
      let row = 0;
      try {
        for await (const record of records) {
          if (++row <= header.row) continue;
          const cells = trimmed(record);
          const filled = cells.findLastIndex(Boolean) + 1;
          if (filled > header.width) throw invalid('sheet_extra_cells', { values: { row } });
          if (filled > 0) yield { row, cells };
        }
      } catch (error) {
        throw error instanceof CsvError
          ? invalid('sheet_open_quote', { values: { row: Number(error.records) + 1 } })
          : error;
      }
    },
  };
}

/** UTF-8 text, such as pasted cells, under each delimiter that spreadsheets use. */
export const tablesInText = (text: Buffer): Table[] =>
  DELIMITERS.map((delimiter) => tableOf(text, delimiter));

async function textOf(file: Buffer): Promise<Buffer | undefined> {
  if (isZip(file)) {
    const parts = await filesInZip(file);
    if (!isWorkbook(parts)) return undefined;
    if (sumOf(parts, 'size') > MAX_WORKBOOK_BYTES) throw invalid('sheet_too_large');
    return textFromWorker(file);
  }
  if (file.length > DECODED_IN_PLACE_BYTES) return textFromWorker(file);
  const text = await decodeText(file);
  return text === undefined ? undefined : Buffer.from(text);
}

/** A CSV file in any usual encoding, or the first sheet of an XLSX file. */
export async function tablesInFile(file: Buffer): Promise<Table[]> {
  const text = await textOf(file);
  if (!text || text.includes(0)) throw invalid('sheet_unreadable');
  return tablesInText(text);
}

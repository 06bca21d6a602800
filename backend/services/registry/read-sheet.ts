import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';

import { invalid } from '../../support/refusal';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 20;
const SLICE_BYTES = 32 * 1024;

const LENIENT: Options = {
  bom: true,
  trim: true,
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 64 * 1024,
};

interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed, in the order of the wanted columns. */
  cells: string[];
}

function mustBeUtf8(file: Buffer): void {
  if (isUtf8(file) && !file.includes(0)) return;
  const text = file.toString();
  throw invalid('sheet_not_utf8', {
    values: { row: text.slice(0, text.search(/[\0\uFFFD]/)).split(/\r\n|\n|\r/).length },
  });
}

const headingKey = (heading: string): string => heading.toLowerCase().replace(/[\s_"-]/g, '');

/** The header is the row, under any delimiter, that names the most of the wanted columns. */
function findHeader(file: Buffer, columns: readonly string[]) {
  const start = file.subarray(0, SLICE_BYTES);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseAtOnce(start, { ...LENIENT, delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true }).map(
      (cells, index) => {
        const headings = cells.map(headingKey);
        const missing = columns.filter((column) => !headings.includes(headingKey(column)));
        return { delimiter, row: index + 1, headings, missing };
      },
    ),
  );
  const [best] = candidates.toSorted((one, other) => one.missing.length - other.missing.length);
  if (!best || best.missing.length > 0) {
    throw invalid('sheet_columns_missing', {
      values: { row: best?.row ?? 1, columns: (best?.missing ?? columns).join(', ') },
    });
  }

  const { delimiter, row, headings } = best;
  const positions = columns.map((column) => {
    const position = headings.indexOf(headingKey(column));
    if (position !== headings.lastIndexOf(headingKey(column)))
      throw invalid('sheet_column_twice', { values: { row, column } });
    return position;
  });
  return { delimiter, row, positions, width: headings.findLastIndex(Boolean) + 1 };
}

/** Lets other requests through between slices. */
async function* slicesOf(file: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < file.length; at += SLICE_BYTES)
    yield await setImmediate(file.subarray(at, at + SLICE_BYTES));
}

/** The rows of a CSV file as spreadsheets save it, below its header and without the empty ones. */
export async function* readSheet(file: Buffer, columns: readonly string[]): AsyncGenerator<SheetRow> {
  mustBeUtf8(file);
  const header = findHeader(file, columns);
  const records: AsyncIterable<string[]> = Readable.from(slicesOf(file)).pipe(
    parse({ ...LENIENT, delimiter: header.delimiter }),
  );
  let row = 0;
  try {
    for await (const record of records) {
      if (++row <= header.row) continue;
      const cells = record.map((cell) => cell.trim());
      if (!cells.some(Boolean)) continue;
      if (cells.slice(header.width).some(Boolean)) throw invalid('sheet_extra_cells', { values: { row } });
      yield { row, cells: header.positions.map((position) => cells[position] ?? '') };
    }
  } catch (error) {
    throw error instanceof CsvError
      ? invalid('sheet_open_quote', { values: { row: Number(error.records) + 1 } })
      : error;
  }
}

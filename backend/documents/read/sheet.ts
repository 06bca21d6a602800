import { invalid } from '../../support/refusal';
import { HEADER_WITHIN_ROWS, headingKey, type Table, type TableRow } from './table';

/** The header is the row, under any delimiter, that names the most of the wanted columns. */
function findHeader(tables: Table[], columns: readonly string[]) {
  const candidates = tables.flatMap((table) =>
    table.firstRows.slice(0, HEADER_WITHIN_ROWS).map((cells, index) => {
      const headings = cells.map(headingKey);
      const missing = columns.filter((column) => !headings.includes(headingKey(column)));
      return { table, row: index + 1, width: cells.findLastIndex(Boolean) + 1, headings, missing };
    }),
  );
  const [best] = candidates.toSorted((one, other) => one.missing.length - other.missing.length);
  if (!best || best.missing.length > 0) {
    throw invalid('sheet_columns_missing', {
      values: { row: best?.row ?? 1, columns: (best?.missing ?? columns).join(', ') },
    });
  }

  const { row, headings } = best;
  const positions = columns.map((column) => {
    const position = headings.indexOf(headingKey(column));
    if (position !== headings.lastIndexOf(headingKey(column)))
      throw invalid('sheet_column_twice', { values: { row, column } });
    return position;
  });
  return { ...best, positions };
}

/** The rows of a table whose headings are prescribed, with their cells in the order of `columns`. */
export async function* readSheet(tables: Table[], columns: readonly string[]): AsyncGenerator<TableRow> {
  const { table, positions, ...header } = findHeader(tables, columns);
  for await (const { row, cells } of table.rowsBelow(header))
    yield { row, cells: positions.map((position) => cells[position] ?? '') };
}

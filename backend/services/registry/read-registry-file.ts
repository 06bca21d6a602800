import { fieldFault } from '@csm/contract/locales/field-text';
import { readWrittenDay } from '@csm/contract/rules/written-day';
import type { core, ZodType } from 'zod';

import { invalid, type Refusal } from '../../support/refusal';
import { textsIn } from '../../support/texts';
import { readSheet } from './read-sheet';

const DAY_COLUMNS = ['birth_date', 'licence_valid_until', 'from', 'to', 'date'];
const CODE_COLUMNS = ['gender', 'medical_status', 'result'];

export interface FileFormat<Entry> {
  columns: readonly string[];
  schema: ZodType<Entry>;
  /** What makes two rows the same passport, ban or result. */
  keyOf: (entry: Entry) => string;
}

export interface Numbered<Entry> {
  row: number;
  entry: Entry;
}

interface Place {
  row: number;
  column: string;
  value: string;
}

const fieldOf = (column: string): string =>
  column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

function readCell({ row, column, value }: Place): string | undefined {
  if (value === '') return undefined;
  if (CODE_COLUMNS.includes(column)) return value.toLowerCase();
  if (!DAY_COLUMNS.includes(column)) return value;
  const day = readWrittenDay(value);
  if (day === null) throw invalid('sheet_ambiguous_date', { values: { row, column, value } });
  return day;
}

function refusalOf(issue: core.$ZodIssue, { row, column, value }: Place): Refusal {
  const place = { row, column, value: value.slice(0, 40) };
  if (value === '') return invalid('sheet_empty_cell', { values: place });
  if (issue.code === 'invalid_value')
    return invalid('sheet_bad_code', { values: { ...place, codes: issue.values.join(', ') } });
  if (issue.code === 'invalid_format') return invalid('sheet_bad_date', { values: place });
  const { key, values } = fieldFault(issue);
  return invalid('sheet_bad_cell', {
    values: (language) => ({ ...place, cause: textsIn(language)(key, values) }),
  });
}

/** Every entry of a registry file once, or a refusal that names the first row at fault and the cause. */
export async function readRegistryFile<Entry>(
  file: Buffer,
  { columns, schema, keyOf }: FileFormat<Entry>,
): Promise<Numbered<Entry>[]> {
  const fields = columns.map(fieldOf);
  const found = new Map<string, Numbered<Entry>>();
  for await (const { row, cells } of readSheet(file, columns)) {
    const placeAt = (index: number): Place => ({
      row,
      column: columns[index] ?? '',
      value: cells[index] ?? '',
    });
    const parsed = schema.safeParse(
      Object.fromEntries(fields.map((field, index) => [field, readCell(placeAt(index))])),
    );
    if (!parsed.success) {
      const [issue] = parsed.error.issues as [core.$ZodIssue];
      throw refusalOf(issue, placeAt(fields.indexOf(String(issue.path[0]))));
    }

    const key = keyOf(parsed.data);
    const earlier = found.get(key);
    if (!earlier) found.set(key, { row, entry: parsed.data });
    else if (JSON.stringify(earlier.entry) !== JSON.stringify(parsed.data)) {
      throw invalid('sheet_rows_disagree', { values: { row, earlier: earlier.row } });
    }
  }
  return [...found.values()];
}

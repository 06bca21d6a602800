import { fieldFault } from '@csm/contract/locales/field-text';
import { readWrittenDay } from '@csm/contract/rules/written-day';
import type { core } from 'zod';

import { readSheet } from '../../documents/read/sheet';
import type { Table } from '../../documents/read/table';
import { invalid, type Refusal } from '../../support/refusal';
import { textsIn } from '../../support/texts';
import type { Licensed, RegistryFile } from './registry-files';

const DAY_COLUMNS = ['birth_date', 'licence_valid_until', 'from', 'to', 'date'];
const CODE_COLUMNS = ['gender', 'medical_status', 'result'];
const ROWS_AT_A_TIME = 500;

export interface FileRow {
  row: number;
  entry: Licensed;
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

/** The entries of a registry file in batches, up to a refusal that names the row at fault and the cause. */
export async function* readRegistryFile(
  tables: Table[],
  { columns, schema }: RegistryFile,
): AsyncGenerator<FileRow[]> {
  const fields = columns.map(fieldOf);
  const batch: FileRow[] = [];
  for await (const { row, cells } of readSheet(tables, columns)) {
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
    if (batch.push({ row, entry: parsed.data }) === ROWS_AT_A_TIME) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

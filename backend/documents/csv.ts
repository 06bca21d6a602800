import type { Language } from '@csm/contract/schemas/codes';
import { stringify, type Options } from 'csv-stringify/sync';

import type { Table } from './table';

/** Text such as the phone number 0612345678, which a spreadsheet would turn into 612345678. */
const LIKE_A_NUMBER = /^\d+([.,]\d+)?(e\d+)?$/i;

/** As Excel in that language opens it with a double click. */
export async function* writeCsv({ columns, batches }: Table, language: Language): AsyncGenerator<string> {
  const [delimiter, decimalMark] = language === 'en' ? [',', '.'] : [';', ','];
  const options: Options = {
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: {
      number: (value, { index }) => value.toFixed(columns[index]?.digits).replace('.', decimalMark),
      string: (value) => ({
        value: LIKE_A_NUMBER.test(value) ? `'${value}` : value,
        quoted: /[,;\t\r\n]/.test(value),
      }),
    },
  };
  yield stringify([columns.map(({ title }) => title)], { ...options, bom: true });
  for await (const rows of batches) yield stringify(rows, options);
}

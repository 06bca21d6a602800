import { STATEMENT_MEGABYTES } from '@csm/contract/schemas/statements';

import { tablesInFile } from '../../../documents/read/table';
import { filesInZip, isWorkbook, isZip, type ZippedFile } from '../../../documents/read/unzip';
import { invalid, Refusal, tooLarge } from '../../../support/refusal';
import { refusalText } from '../../../support/texts';
import { findBankTable, type BankTable } from './bank-table';
import { readCamt } from './read-camt';
import { decodeXml } from './read-xml';
import type { Statement } from './statement';

const startOf = (file: Buffer): string => decodeXml(file.subarray(0, 2048));
const isXml = (file: Buffer): boolean => startOf(file).trimStart().startsWith('<');
const isMt940 = (file: Buffer): boolean => /^:20:[^]*^:25:/m.test(startOf(file));

/** Banks add PDF copies and covering notes, and a Mac its own folder. Those are passed over. */
async function camtIn(files: ZippedFile[]): Promise<Statement[]> {
  const statements: Statement[] = [];
  const wanted = files.filter(({ name }) => !/\/$|\.(pdf|html?)$|^__MACOSX\//i.test(name));
  for (const { name, size, read } of wanted.toSorted((one, other) => one.name.localeCompare(other.name))) {
    if (size > STATEMENT_MEGABYTES * 2 ** 20) throw tooLarge(`${STATEMENT_MEGABYTES} MB`);
    const file = await read();
    try {
      if (isXml(file)) statements.push(await readCamt(file));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'statement_missing') continue;
      throw invalid('statement_in_zip', {
        values: (language) => ({ name: name.slice(-100), cause: refusalText(error, language) }),
      });
    }
  }
  if (statements.length === 0) throw invalid('statement_zip_empty');
  return statements;
}

/** Tells a file by its bytes, whatever its name and content type. CAMT is read at once, and a table needs a layout. */
export async function openUpload(file: Buffer): Promise<Statement[] | BankTable> {
  if (isZip(file)) {
    const files = await filesInZip(file);
    if (!isWorkbook(files)) return camtIn(files);
  } else if (isXml(file)) return [await readCamt(file)];
  else if (isMt940(file)) throw invalid('statement_mt940');
  return findBankTable(await tablesInFile(file));
}

import type { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';
import { readSheet } from 'read-excel-file/node';
import { ZipFile } from 'yazl';

import { filesInZip } from './unzip';

/** The XLSX library unpacks whatever it meets, listed or not. So it gets a new archive of the parts that were measured. */
async function repacked(file: Buffer): Promise<Readable> {
  const zip = new ZipFile();
  for (const part of await filesInZip(file)) {
    if (/\.(xml|rels)$/.test(part.name)) zip.addBuffer(await part.read(), part.name, { compressionLevel: 1 });
  }
  zip.end();
  return zip.outputStream as Readable;
}

/** The first sheet, with days as `YYYY-MM-DD` and numbers to the 15 digits that a spreadsheet shows. */
export const workbookAsCsv = async (file: Buffer): Promise<string> =>
  stringify(await readSheet(await repacked(file)), {
    cast: {
      date: (date) => date.toISOString().replace('T00:00:00.000Z', ''),
      number: (number) => String(Number(number.toPrecision(15))),
      boolean: String,
    },
  });

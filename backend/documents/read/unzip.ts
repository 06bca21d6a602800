import { buffer } from 'node:stream/consumers';

import { sumOf } from '@csm/contract/rules/split';
import { fromBufferPromise, type Entry } from 'yauzl';

import { invalid } from '../../support/refusal';

const MAX_ENTRIES = 2000;
const MAX_UNPACKED_MB = 40;

export interface ZippedFile {
  name: string;
  size: number;
  read(): Promise<Buffer>;
}

/** XLSX files are ZIP files too. */
export const isZip = (file: Buffer): boolean => ['504b0304', '504b0506'].includes(file.toString('hex', 0, 4));

function broken(): never {
  throw invalid('zip_unreadable');
}

/** Refuses a bomb by its declared sizes, before anything is unpacked. A file that outgrows its size fails as it is read. */
export async function filesInZip(file: Buffer): Promise<ZippedFile[]> {
  const tooLarge = invalid('zip_too_large', { values: { megabytes: MAX_UNPACKED_MB, files: MAX_ENTRIES } });
  const zip = await fromBufferPromise(file).catch(broken);
  if (zip.entryCount > MAX_ENTRIES) throw tooLarge;

  const entries: Entry[] = [];
  try {
    for await (const entry of zip.eachEntry()) entries.push(entry);
  } catch {
    broken();
  }
  const files = entries.map((entry) => ({
    name: entry.fileName,
    size: entry.uncompressedSize,
    read: () => zip.openReadStreamPromise(entry).then(buffer).catch(broken),
  }));
  if (sumOf(files, 'size') > MAX_UNPACKED_MB * 2 ** 20) throw tooLarge;
  return files;
}

export const isWorkbook = (files: ZippedFile[]): boolean =>
  files.some(({ name }) => name === 'xl/workbook.xml');

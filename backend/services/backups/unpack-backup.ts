import { createReadStream } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { UnpackSync } from 'tar';

import { migrations } from '../../database/migrations';
import { outageOf } from '../../database/outage';
import { countRows } from '../../database/table-dump';
import { StartupError } from '../../support/startup-error';
import { manifest, type Manifest } from './manifest';

export const damagedBackup = (file: string, reason: string): StartupError =>
  new StartupError(`${file} is not a whole csm backup: ${reason}.`);

export const tableFile = (folder: string, table: string): string => join(folder, 'tables', `${table}.jsonl`);

async function extract(file: string, folder: string): Promise<void> {
  // Each piece is written as it comes, so that after a failure nothing is still writing into the folder.
  const plainFiles = new UnpackSync({
    cwd: folder,
    strict: true,
    preserveOwner: false,
    filter: (_path, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
  });
  await pipeline(createReadStream(file), createGunzip(), plainFiles).catch((error: NodeJS.ErrnoException) => {
    if (outageOf(error)) throw error;
    throw damagedBackup(file, `it is cut off or damaged (${error.message})`);
  });
}

async function checkCounts(file: string, folder: string, { tables, uploads }: Manifest): Promise<void> {
  for (const [table, expected] of Object.entries(tables)) {
    const found = await countRows(tableFile(folder, table)).catch(() => undefined);
    if (found === undefined) throw damagedBackup(file, `the table ${table} is missing`);
    if (found !== expected)
      throw damagedBackup(file, `the table ${table} has ${found} rows instead of ${expected}`);
  }
  const found = await readdir(join(folder, 'uploads')).catch(() => undefined);
  if (!found) throw damagedBackup(file, 'the uploads are missing');
  if (uploads !== undefined && found.length !== uploads)
    throw damagedBackup(file, `it has ${found.length} uploads instead of ${uploads}`);
}

/** Unpacks into the folder, and refuses a file that does not hold all that its manifest promises. */
export async function unpackBackup(file: string, folder: string): Promise<Manifest> {
  await extract(file, folder);
  const contents = await readFile(join(folder, 'manifest.json'), 'utf8')
    .then((text) => manifest.parse(JSON.parse(text)))
    .catch(() => Promise.reject(damagedBackup(file, 'its manifest is missing or unreadable')));
  if (!(contents.migration in migrations))
    throw new StartupError(`${file} was made by a newer version of csm. Upgrade csm to restore it.`);
  await checkCounts(file, folder, contents);
  return contents;
}

import { createReadStream } from 'node:fs';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { sql } from 'kysely';
import type { Logger } from 'pino';
import { extract } from 'tar';

import type { Database } from '../../database/connect';
import { startJobQueue, through } from '../../database/job-queue';
import { madeBy, migrate } from '../../database/migrate';
import { migrations } from '../../database/migrations';
import { loadTable, withoutForeignKeys } from '../../database/table-dump';
import type { StorageSettings } from '../../support/settings';
import { StartupError } from '../../support/startup-error';
import { uploadsFolder } from '../uploads/store-upload';
import { manifest, type Manifest } from './manifest';
import { withScratchFolder } from '../../support/scratch-folder';

async function unpack(file: string, folder: string): Promise<Manifest> {
  try {
    const plainFiles = extract({
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
    });
    await pipeline(createReadStream(file), createGunzip(), plainFiles);
    return manifest.parse(JSON.parse(await readFile(join(folder, 'manifest.json'), 'utf8')));
  } catch (error) {
    throw new StartupError(`${file} is not a whole csm backup: ${(error as Error).message.split('\n')[0]}`);
  }
}

async function moveUploads(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true });
  for (const name of await readdir(from)) await rename(join(from, name), join(to, name));
}

/** Into an empty database only. The rows go in together or not at all. */
export const restoreBackup = (
  db: Database,
  settings: StorageSettings,
  file: string,
  log: Logger,
): Promise<void> =>
  withScratchFolder(settings, async (folder) => {
    if (await madeBy(db))
      throw new StartupError('This database is not empty. Restore into a new DATA_DIR or DATABASE_URL.');
    const { migration, tables, sequences, jobs } = await unpack(file, folder);
    if (!(migration in migrations))
      throw new StartupError(`${file} was made by a newer version of csm. Upgrade csm to restore it.`);

    await migrate(db, migration);
    const queue = await startJobQueue(db, log);
    await db
      .withoutPlugins()
      .transaction()
      .execute(async (tx) => {
        await withoutForeignKeys(tx, async () => {
          for (const table of Object.keys(tables))
            await loadTable(tx, table, join(folder, 'tables', `${table}.jsonl`));
        });
        for (const { name, value } of sequences) await sql`select setval(${name}, ${value})`.execute(tx);
        await queue.insert(jobs, { db: through(tx) });
        await moveUploads(join(folder, 'uploads'), uploadsFolder(settings));
        await sql`analyze`.execute(tx);
      })
      .finally(() => queue.stop({ graceful: false, close: false }));
  });

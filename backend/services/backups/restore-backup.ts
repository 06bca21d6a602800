import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';
import type { Logger } from 'pino';

import type { Database } from '../../database/connect';
import { startJobQueue, asQueueDb, type JobQueue } from '../../database/job-queue';
import { madeBy, withSchemaAt } from '../../database/migrate';
import { loadTable, tableNames, withoutForeignKeys } from '../../database/table-dump';
import { isBadData } from '../../database/violations';
import type { StorageSettings } from '../../support/settings';
import { StartupError } from '../../support/startup-error';
import { uploadsFolder } from '../uploads/store-upload';
import type { Manifest } from './manifest';
import { markDatabase, unmarkDatabase, unmarkFolder } from './unfinished-restore';
import { damagedBackup, tableFile, unpackBackup } from './unpack-backup';

interface Unpacked extends Manifest {
  file: string;
  folder: string;
}

async function moveUploads(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true });
  for (const name of await readdir(from)) await rename(join(from, name), join(to, name));
}

async function loadRows(tx: Database, queue: JobQueue, backup: Unpacked): Promise<void> {
  const { file, folder, tables, sequences, jobs } = backup;
  await withoutForeignKeys(tx, async () => {
    for (const table of await tableNames(tx)) {
      if (!(table in tables)) throw damagedBackup(file, `the table ${table} is missing`);
      await loadTable(tx, table, tableFile(folder, table));
    }
  }).catch((error: unknown) => {
    throw isBadData(error) ? damagedBackup(file, error.message) : error;
  });
  for (const { name, value } of sequences) await sql`select setval(${name}, ${value})`.execute(tx);
  await queue.insert(jobs, { db: asQueueDb(tx) });
  await sql`analyze`.execute(tx);
}

/** Into an empty database only. Tables and rows go in together or not at all, so a restore can always be repeated. */
export async function restoreBackup(
  db: Database,
  settings: StorageSettings,
  file: string,
  log: Logger,
): Promise<void> {
  if (await madeBy(db)) {
    await unmarkFolder(settings);
    throw new StartupError('This database is not empty. Restore into a new DATA_DIR or DATABASE_URL.');
  }
  await markDatabase(db);

  // Always the same folder, so that the next try frees what a killed one left.
  const folder = join(settings.dataDir, 'scratch-restore');
  const removeFolder = (): Promise<void> => rm(folder, { recursive: true, force: true });
  await removeFolder();
  await mkdir(folder, { mode: 0o700 });
  try {
    const backup = { ...(await unpackBackup(file, folder)), file, folder };
    const queue = await startJobQueue(db, log);
    await withSchemaAt(db, backup.migration, async (tx) => {
      await loadRows(tx.withoutPlugins(), queue, backup);
      await moveUploads(join(folder, 'uploads'), uploadsFolder(settings));
      await unmarkDatabase(tx);
    }).finally(() => queue.stop({ graceful: false, close: false }));
  } finally {
    await removeFolder();
  }
  await unmarkFolder(settings);
}

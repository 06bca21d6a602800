import { constants, existsSync, statSync } from 'node:fs';
import { access } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import type { Logger } from 'pino';

import { connect, makeDataDir, type Connection, type Database } from '../database/connect';
import { hasTable, madeBy } from '../database/migrate';
import { recordBackup, recordFailedBackup } from '../services/backups/backup-state';
import { restoreBackup } from '../services/backups/restore-backup';
import { markFolder } from '../services/backups/unfinished-restore';
import { writeBackup } from '../services/backups/write-backup';
import { uploadsFolder } from '../services/uploads/store-upload';
import { createLog } from '../support/log';
import { readStorageSettings, type StorageSettings } from '../support/settings';
import { StartupError } from '../support/startup-error';

async function withDatabase(
  settings: StorageSettings,
  work: (connection: Connection, log: Logger) => Promise<void>,
): Promise<void> {
  const log = createLog('warn');
  const connection = await connect(settings, log);
  await work(connection, log).finally(() => connection.engine.close());
}

const mustAllow = (path: string, mode: number, fault: string): Promise<void> =>
  access(path, mode).catch(() => Promise.reject(new StartupError(fault)));

async function backUp(db: Database, settings: StorageSettings, file: string): Promise<void> {
  // The backup before an upgrade finds a database that has yet to be migrated.
  const keepsState = await hasTable(db, 'backup_state');
  const missing = await writeBackup(db, settings, file, { besideServer: false }).catch(
    async (error: unknown) => {
      if (keepsState) await recordFailedBackup(db, error);
      throw error;
    },
  );
  if (keepsState) await recordBackup(db, new Date(), missing);
  for (const name of missing)
    console.error(
      `The backup lacks ${join(uploadsFolder(settings), name)}, which cannot be read. Check DATA_DIR.`,
    );
}

export async function runBackup(file: string): Promise<void> {
  const settings = readStorageSettings('serve', process.env);
  const nothing = new StartupError(
    `There is nothing to back up in ${settings.databaseUrl ? 'DATABASE_URL' : `DATA_DIR ${settings.dataDir}`}.`,
  );
  if (!settings.databaseUrl && !existsSync(join(settings.dataDir, 'database'))) throw nothing;
  await mustAllow(
    dirname(resolve(file)),
    constants.W_OK,
    `${file} cannot be written: its folder is missing or closed.`,
  );
  // The finished backup takes the place of whatever has its name.
  if (statSync(file, { throwIfNoEntry: false })?.isFile() === false)
    throw new StartupError(`${file} is not a file. Name one, such as backup.tar.gz.`);

  await withDatabase(settings, async ({ db }) => {
    if (!(await madeBy(db))) throw nothing;
    await backUp(db, settings, resolve(file));
  });
  console.log(`Wrote ${file}.`);
}

export async function runRestore(file: string): Promise<void> {
  const settings = readStorageSettings('serve', process.env);
  await mustAllow(file, constants.R_OK, `${file} cannot be read.`);
  await makeDataDir(settings.dataDir);
  await markFolder(settings);
  await withDatabase(settings, ({ db, engine }, log) =>
    engine.exclusively(() => restoreBackup(db, settings, file, log)),
  );
  console.log(`Restored ${file}.`);
}

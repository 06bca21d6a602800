import { constants, existsSync, statSync } from 'node:fs';
import { access } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import type { Logger } from 'pino';

import { connect, type Connection } from '../database/connect';
import { madeBy } from '../database/migrate';
import { restoreBackup } from '../services/backups/restore-backup';
import { writeBackup } from '../services/backups/write-backup';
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
    await writeBackup(db, settings, resolve(file));
  });
  console.log(`Wrote ${file}.`);
}

export async function runRestore(file: string): Promise<void> {
  const settings = readStorageSettings('serve', process.env);
  await mustAllow(file, constants.R_OK, `${file} cannot be read.`);
  await withDatabase(settings, ({ db, engine }, log) =>
    engine.exclusively(() => restoreBackup(db, settings, file, log)),
  );
  console.log(`Restored ${file}.`);
}

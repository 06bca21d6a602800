import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';

import type { Database } from '../../database/connect';
import { hasTable, madeBy } from '../../database/migrate';
import type { StorageSettings } from '../../support/settings';
import { StartupError } from '../../support/startup-error';

// A restore that stops half-way leaves an empty database, and a server must not start selling from that. So a restore
// first leaves a mark: a table, and for an embedded database, which takes seconds to make, a file before that.

const markFile = ({ dataDir }: StorageSettings): string => join(dataDir, 'unfinished-restore');

export async function markFolder(settings: StorageSettings): Promise<void> {
  if (!settings.databaseUrl) await writeFile(markFile(settings), '', { flush: true });
}

export const unmarkFolder = (settings: StorageSettings): Promise<void> =>
  rm(markFile(settings), { force: true });

export const markDatabase = (db: Database): Promise<unknown> =>
  sql`create table if not exists unfinished_restore ()`.execute(db);

/** Belongs in the transaction that loads the rows. */
export const unmarkDatabase = (tx: Database): Promise<unknown> =>
  sql`drop table unfinished_restore`.execute(tx);

/** A mark beside a database that is in use means nothing: that restore was refused, or had just finished. */
export async function refuseUnfinishedRestore(db: Database, settings: StorageSettings): Promise<void> {
  if (await madeBy(db)) return;
  const folderMarked = !settings.databaseUrl && existsSync(markFile(settings));
  if (folderMarked || (await hasTable(db, 'unfinished_restore'))) {
    throw new StartupError(
      'A restore into this database did not finish. Run csm restore again, or start empty with another DATA_DIR or DATABASE_URL.',
    );
  }
}

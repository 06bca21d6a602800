import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { link, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'kysely';
import { create } from 'tar';

import type { Database } from '../../database/connect';
import { openJobs } from '../../database/job-table';
import { lastMigration } from '../../database/migrate';
import { dumpTable, tableNames } from '../../database/table-dump';
import type { StorageSettings } from '../../support/settings';
import { StartupError } from '../../support/startup-error';
import { inUse } from '../uploads/discard-uploads';
import { uploadsFolder } from '../uploads/store-upload';
import type { Manifest } from './manifest';
import { withScratchFolder } from '../../support/scratch-folder';

/** Hard links cost no space, and keep a file that is deleted while the archive is being written. */
async function gatherUploads(tx: Database, from: string, to: string): Promise<void> {
  for (const { name, used } of await tx
    .selectFrom('uploads')
    .select(['name', inUse.as('used')])
    .execute()) {
    if (!used) continue;
    await link(join(from, name), join(to, name)).catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `The upload ${join(from, name)} cannot be read (${error.code}). Check DATA_DIR, and try again.`,
      );
    });
  }
}

async function gather(tx: Database, settings: StorageSettings, folder: string): Promise<void> {
  await Promise.all(['tables', 'uploads'].map((name) => mkdir(join(folder, name))));
  await gatherUploads(tx, uploadsFolder(settings), join(folder, 'uploads'));

  const tables: Manifest['tables'] = {};
  for (const table of await tableNames(tx))
    tables[table] = await dumpTable(tx, table, join(folder, 'tables', `${table}.jsonl`));
  const sequences = await sql<Manifest['sequences'][number]>`
    select sequencename as name, last_value as value from pg_sequences
    where schemaname = 'public' and last_value is not null`.execute(tx);

  const contents: Manifest = {
    format: 1,
    createdAt: new Date().toISOString(),
    migration: await lastMigration(tx),
    tables,
    sequences: sequences.rows,
    jobs: await openJobs(tx),
  };
  await writeFile(join(folder, 'manifest.json'), JSON.stringify(contents));
}

/** All data and uploads as of one moment. `file` appears only once it is whole. */
export const writeBackup = (db: Database, settings: StorageSettings, file: string): Promise<void> =>
  withScratchFolder(settings, async (folder) => {
    await db
      .withoutPlugins()
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((tx) => gather(tx, settings, folder));

    const partial = `${file}.${randomUUID()}.partial`;
    try {
      await pipeline(
        create({ cwd: folder, portable: true }, ['manifest.json', 'tables', 'uploads']),
        createGzip(),
        createWriteStream(partial, { mode: 0o600, flush: true }),
      );
      await rename(partial, file);
    } finally {
      await rm(partial, { force: true });
    }
  });

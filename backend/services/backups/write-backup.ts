import { randomUUID } from 'node:crypto';
import { constants, createWriteStream } from 'node:fs';
import { access, copyFile, link, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'kysely';
import { create } from 'tar';

import type { Database } from '../../database/connect';
import { openJobs } from '../../database/job-table';
import { lastMigration } from '../../database/migrate';
import { dumpTable, tableNames } from '../../database/table-dump';
import { requireRoom } from '../../support/disk-space';
import { withScratchFolder } from '../../support/scratch-folder';
import type { StorageSettings } from '../../support/settings';
import { inUse } from '../uploads/discard-uploads';
import { uploadsFolder } from '../uploads/store-upload';
import type { Manifest } from './manifest';

export const PARTIAL = '.partial';

interface Options {
  /** Beside a running server, the backup fails before it takes the space that the database needs. */
  keepReserve: boolean;
}

async function* within<Chunk extends Buffer>(
  folder: string,
  { keepReserve }: Options,
  chunks: AsyncIterable<Chunk>,
): AsyncIterable<Chunk> {
  for await (const chunk of chunks) {
    if (keepReserve) requireRoom(folder, chunk.length);
    yield chunk;
  }
}

const isReadable = (path: string): Promise<boolean> =>
  access(path, constants.R_OK).then(
    () => true,
    () => false,
  );

/** Hard links cost no space, and keep a file that is deleted while the archive is being written. Answers the missing. */
async function gatherUploads(tx: Database, from: string, to: string): Promise<string[]> {
  const missing: string[] = [];
  for (const { name, used } of await tx
    .selectFrom('uploads')
    .select(['name', inUse.as('used')])
    .execute()) {
    if (!used) continue;
    const [source, target] = [join(from, name), join(to, name)];
    if (await isReadable(source)) await link(source, target).catch(() => copyFile(source, target));
    else missing.push(name);
  }
  return missing;
}

async function gather(
  tx: Database,
  settings: StorageSettings,
  folder: string,
  options: Options,
): Promise<string[]> {
  await Promise.all(['tables', 'uploads'].map((name) => mkdir(join(folder, name))));
  const missing = await gatherUploads(tx, uploadsFolder(settings), join(folder, 'uploads'));

  const tables: Manifest['tables'] = {};
  for (const table of await tableNames(tx)) {
    tables[table] = await dumpTable(tx, table, (lines) =>
      writeFile(join(folder, 'tables', `${table}.jsonl`), within(folder, options, lines)),
    );
  }
  const sequences = await sql<Manifest['sequences'][number]>`
    select sequencename as name, last_value as value from pg_sequences
    where schemaname = 'public' and last_value is not null`.execute(tx);

  const contents: Manifest = {
    format: 1,
    createdAt: new Date().toISOString(),
    migration: await lastMigration(tx),
    tables,
    uploads: (await readdir(join(folder, 'uploads'))).length,
    sequences: sequences.rows,
    jobs: await openJobs(tx),
  };
  await writeFile(join(folder, 'manifest.json'), JSON.stringify(contents));
  return missing;
}

async function pack(folder: string, file: string, options: Options): Promise<void> {
  const partial = `${file}.${randomUUID()}${PARTIAL}`;
  try {
    await pipeline(
      create({ cwd: folder, portable: true }, ['manifest.json', 'tables', 'uploads']),
      createGzip(),
      (bytes: AsyncIterable<Buffer>) => within(dirname(file), options, bytes),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/**
 * All data and uploads as of one moment. `file` appears only once it is whole. An upload that cannot be read does not
 * cost the rest: their names are the answer.
 */
export const writeBackup = (
  db: Database,
  settings: StorageSettings,
  file: string,
  options: Options,
): Promise<string[]> =>
  withScratchFolder(settings, async (folder) => {
    const missing = await db
      .withoutPlugins()
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((tx) => gather(tx, settings, folder, options));
    await pack(folder, file, options);

    // One that its owner removed just after the snapshot is no loss.
    const lost = await db
      .selectFrom('uploads')
      .select('name')
      .where(sql<boolean>`name = any(${missing})`)
      .orderBy('name')
      .execute();
    return lost.map(({ name }) => name);
  });

import { randomUUID } from 'node:crypto';
import { constants, createWriteStream } from 'node:fs';
import { access, copyFile, link, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'kysely';
import { create } from 'tar';

import type { Database } from '../../database/connect';
import { openJobs } from '../../database/job-table';
import { lastMigration } from '../../database/migrate';
import { dumpTable, tableNames } from '../../database/table-dump';
import {
  copyTables,
  dropCopies,
  readCopy,
  readTable,
  sizeOfTables,
  type RowPages,
} from '../../database/table-snapshot';
import { requireRoom } from '../../support/disk-space';
import { withScratchFolder } from '../../support/scratch-folder';
import type { StorageSettings } from '../../support/settings';
import { inUse } from '../uploads/discard-uploads';
import { uploadsFolder } from '../uploads/store-upload';
import type { Manifest } from './manifest';

export const PARTIAL = '.partial';

interface Options {
  /** The backup then fails before it takes the space that the database needs, and lets requests through as it goes. */
  besideServer: boolean;
}

/** What the database held at one moment, but for its rows. */
interface Snapshot extends Pick<Manifest, 'migration' | 'sequences' | 'jobs'> {
  tables: string[];
  uploads: string[];
}

async function* within<Chunk extends Buffer>(
  folder: string,
  { besideServer }: Options,
  chunks: AsyncIterable<Chunk>,
): AsyncIterable<Chunk> {
  for await (const chunk of chunks) {
    if (besideServer) requireRoom(folder, chunk.length);
    yield chunk;
  }
}

const isReadable = (path: string): Promise<boolean> =>
  access(path, constants.R_OK).then(
    () => true,
    () => false,
  );

/** Hard links cost no space, and keep a file that is deleted while the archive is being written. Answers the missing. */
async function gatherUploads(names: string[], from: string, to: string): Promise<string[]> {
  const missing: string[] = [];
  for (const name of names) {
    const [source, target] = [join(from, name), join(to, name)];
    if (await isReadable(source)) await link(source, target).catch(() => copyFile(source, target));
    else missing.push(name);
  }
  return missing;
}

async function readSnapshot(tx: Database): Promise<Snapshot> {
  const uploads = await tx
    .selectFrom('uploads')
    .select(['name', inUse.as('used')])
    .execute();
  const sequences = await sql<Manifest['sequences'][number]>`
    select sequencename as name, last_value as value from pg_sequences
    where schemaname = 'public' and last_value is not null`.execute(tx);
  return {
    migration: await lastMigration(tx),
    tables: await tableNames(tx),
    uploads: uploads.filter(({ used }) => used).map(({ name }) => name),
    sequences: sequences.rows,
    jobs: await openJobs(tx),
  };
}

async function withSnapshot<Result>(
  db: Database,
  { databaseUrl, dataDir }: StorageSettings,
  { besideServer }: Options,
  use: (snapshot: Snapshot, rowsOf: (table: string) => RowPages) => Promise<Result>,
): Promise<Result> {
  const moment = db.transaction().setIsolationLevel('repeatable read');
  if (databaseUrl || !besideServer)
    return moment.execute(async (tx) => use(await readSnapshot(tx), (table) => readTable(tx, table)));

  const snapshot = await moment.execute(async (tx) => {
    const taken = await readSnapshot(tx);
    requireRoom(dataDir, await sizeOfTables(tx, taken.tables));
    await copyTables(tx, taken.tables);
    return taken;
  });
  return use(snapshot, (table) => readCopy(db, table)).finally(() => dropCopies(db));
}

const gather = (
  db: Database,
  settings: StorageSettings,
  folder: string,
  options: Options,
): Promise<string[]> =>
  withSnapshot(db, settings, options, async (snapshot, rowsOf) => {
    await Promise.all(['tables', 'uploads'].map((name) => mkdir(join(folder, name))));
    const missing = await gatherUploads(snapshot.uploads, uploadsFolder(settings), join(folder, 'uploads'));

    const tables: Manifest['tables'] = {};
    for (const table of snapshot.tables) {
      tables[table] = await dumpTable(rowsOf(table), (lines) =>
        writeFile(join(folder, 'tables', `${table}.jsonl`), within(folder, options, lines)),
      );
    }
    const contents: Manifest = {
      format: 1,
      createdAt: new Date().toISOString(),
      ...snapshot,
      tables,
      uploads: snapshot.uploads.length - missing.length,
    };
    await writeFile(join(folder, 'manifest.json'), JSON.stringify(contents));
    return missing;
  });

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
    const missing = await gather(db.withoutPlugins(), settings, folder, options);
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

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

/** With this set, the tests run on that PostgreSQL server, each in a database of its own. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export const CACHE = join(process.cwd(), 'node_modules/.cache/csm');

/** A new embedded database, copied to spare each test file the seconds that making one takes. */
export const EMPTY_DATABASE = join(CACHE, 'empty-database');

export async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

interface StorageOptions {
  embedded?: boolean;
  /** Where the data folder is made. */
  within?: string;
  /** The data folder to copy and, on PostgreSQL, the database. Without it, the storage has no tables. */
  template?: { folder: string; database: string };
}

export async function newStorage({
  embedded = !postgresUrl,
  within = tmpdir(),
  template,
}: StorageOptions = {}) {
  const dataDir = await mkdtemp(join(within, 'csm-'));
  const database = `csm_${randomUUID().replaceAll('-', '')}`;
  const env: { DATA_DIR: string } & Record<string, string> = { DATA_DIR: dataDir };
  if (template) await cp(template.folder, dataDir, { recursive: true });
  if (!embedded) {
    await administer(`create database ${database} template ${template?.database ?? 'default'}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl!), { pathname: database }).href;
  } else if (!template && existsSync(EMPTY_DATABASE)) {
    await cp(EMPTY_DATABASE, join(dataDir, 'database'), { recursive: true });
  }
  return {
    env,
    database,
    async remove() {
      if (!embedded) await administer(`drop database ${database} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

/** With this set, the tests run on that PostgreSQL server, each in a database of its own. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

/** A new embedded database, copied to spare each test file the seconds that making one takes. */
export const EMPTY_DATABASE = join(process.cwd(), 'node_modules/.cache/csm/empty-database');

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function newStorage({ embedded = !postgresUrl } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'csm-'));
  const name = `csm_${randomUUID().replaceAll('-', '')}`;
  const env: Record<string, string> = { DATA_DIR: dataDir };
  if (!embedded) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl!), { pathname: name }).href;
  } else if (existsSync(EMPTY_DATABASE)) {
    await cp(EMPTY_DATABASE, join(dataDir, 'database'), { recursive: true });
  }
  return {
    env,
    async remove() {
      if (!embedded) await administer(`drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

import { mkdir } from 'node:fs/promises';

import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Logger } from 'pino';

import type { StorageSettings } from '../support/settings';
import { StartupError } from '../support/startup-error';
import { openEmbedded } from './embedded/open-embedded';
import type { Engine } from './engine';
import { kyselyPool } from './kysely-pool';
import { openPostgres } from './postgres';
import type { Tables } from './tables';

/** Columns are snake_case in SQL and camelCase in TypeScript, also the keys inside a JSON result. */
export type Database = Kysely<Tables>;

export interface Connection {
  db: Database;
  engine: Engine;
}

export async function makeDataDir(dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`DATA_DIR ${dataDir} cannot be used as a folder (${error.code}).`);
  });
}

export async function connect({ dataDir, databaseUrl }: StorageSettings, log: Logger): Promise<Connection> {
  await makeDataDir(dataDir);
  const engine = await (databaseUrl ? openPostgres(databaseUrl, log) : openEmbedded(dataDir, log));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: kyselyPool(engine) }),
    plugins: [new CamelCasePlugin()],
  });
  return { db, engine };
}

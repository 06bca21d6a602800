import { Migrator, sql } from 'kysely';

import type { Mode } from '../support/settings';
import { StartupError } from '../support/startup-error';
import type { Database } from './connect';
import { migrations } from './migrations';

/** Applies the migrations in one transaction: all of them, or those up to `target`. */
export async function migrate(db: Database, target?: string): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, text]) => [name, { up: async (on: Database) => void (await sql.raw(text).execute(on)) }] as const,
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(steps) } });
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new StartupError('This database was made by a newer version of csm. Upgrade csm to open it.');
  }
  if (error) throw error;
}

export async function lastMigration(db: Database): Promise<string> {
  const { rows } = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(db);
  return rows[0]?.name ?? '';
}

/** The command that first ran on this database, if one has. */
export async function madeBy(db: Database): Promise<Mode | undefined> {
  const { rows } =
    await sql`select from pg_tables where schemaname = 'public' and tablename = 'installation'`.execute(db);
  return rows.length === 0
    ? undefined
    : (await db.selectFrom('installation').select('mode').executeTakeFirst())?.mode;
}

/** Keeps simulated payments away from real orders, and sample accounts off a real server. */
export async function migrateFor(db: Database, mode: Mode): Promise<void> {
  const maker = await madeBy(db);
  if (maker && maker !== mode) {
    throw new StartupError(
      `This database belongs to csm ${maker}. Give csm ${mode} another DATA_DIR or DATABASE_URL.`,
    );
  }
  await migrate(db);
  if (!maker) await db.insertInto('installation').values({ mode }).execute();
}

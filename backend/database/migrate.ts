import { Migrator, sql } from 'kysely';

import type { Mode } from '../support/settings';
import { StartupError } from '../support/startup-error';
import type { Database } from './connect';
import { migrations } from './migrations';

async function apply(db: Database, target: string | undefined, disableTransactions: boolean): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, text]) => [name, { up: async (on: Database) => void (await sql.raw(text).execute(on)) }] as const,
  );
  const migrator = new Migrator({
    db,
    disableTransactions,
    provider: { getMigrations: async () => Object.fromEntries(steps) },
  });
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new StartupError('This database was made by a newer version of csm. Upgrade csm to open it.');
  }
  if (error) throw error;
}

/** Applies the migrations in one transaction: all of them, or those up to `target`. */
export const migrate = (db: Database, target?: string): Promise<void> => apply(db, target, false);

/** Migrates up to `target` and runs `work`, in one transaction. Kysely's own cannot hold a migrator. */
export const withSchemaAt = (
  db: Database,
  target: string,
  work: (tx: Database) => Promise<void>,
): Promise<void> =>
  db.connection().execute(async (tx) => {
    // After a failure, the pool rolls it back.
    await sql`begin`.execute(tx);
    await apply(tx, target, true);
    await work(tx);
    await sql`commit`.execute(tx);
  });

export async function hasTable(db: Database, name: string): Promise<boolean> {
  const { rows } =
    await sql`select from pg_tables where schemaname = 'public' and tablename = ${name}`.execute(db);
  return rows.length > 0;
}

export async function lastMigration(db: Database): Promise<string> {
  const { rows } = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(db);
  return rows[0]?.name ?? '';
}

/** The command that first ran on this database, if one has. */
export async function madeBy(db: Database): Promise<Mode | undefined> {
  if (!(await hasTable(db, 'installation'))) return undefined;
  return (await db.selectFrom('installation').select('mode').executeTakeFirst())?.mode;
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

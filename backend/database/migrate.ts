import { Migrator, sql } from 'kysely';

import type { Mode } from '../support/settings';
import { StartFault } from '../support/start-fault';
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
    throw new StartFault('This database was made by a newer version of csm. Upgrade csm to open it.');
  }
  if (error) throw error;
}

/** Keeps simulated payments away from real orders, and sample accounts off a real server. */
export async function claimFor(db: Database, mode: Mode): Promise<void> {
  await db
    .insertInto('installation')
    .values({ mode })
    .onConflict((taken) => taken.doNothing())
    .execute();
  const made = await db.selectFrom('installation').select('mode').executeTakeFirstOrThrow();
  if (made.mode !== mode) {
    throw new StartFault(
      `This database belongs to csm ${made.mode}. Give csm ${mode} another DATA_DIR or DATABASE_URL.`,
    );
  }
}

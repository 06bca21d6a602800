import type { ServerStatus } from '@csm/contract/schemas/server';

import type { Database } from '../../database/connect';

type BackupState = ServerStatus['backup'];

const NEVER_TRIED: BackupState = { lastGoodAt: null, failure: null, missingUploads: [] };

export const readBackupState = async (db: Database): Promise<BackupState> =>
  (await db
    .selectFrom('backupState')
    .select(['lastGoodAt', 'failure', 'missingUploads'])
    .executeTakeFirst()) ?? NEVER_TRIED;

async function record(db: Database, change: Partial<BackupState>): Promise<void> {
  await db
    .insertInto('backupState')
    .values(change)
    .onConflict((conflict) => conflict.column('one').doUpdateSet(change))
    .execute();
}

export const recordBackup = (db: Database, at: Date, missingUploads: string[]): Promise<void> =>
  record(db, { lastGoodAt: at.toISOString(), failure: null, missingUploads });

export const recordFailedBackup = (db: Database, error: unknown): Promise<void> =>
  record(db, { failure: error instanceof Error ? error.message : String(error) });

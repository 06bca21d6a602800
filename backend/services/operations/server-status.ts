import type { ServerProblem, ServerStatus } from '@csm/contract/schemas/server';

import type { Context } from '../../context';
import { countMail, countStuckMail } from '../../database/job-table';
import { readBackupState } from '../backups/backup-state';
import { isLow, readDisk, wasPostgresFull } from './disk';

/** A full disk refuses only some writes, so the operators' notice stays for longer than health's. */
const POSTGRES_FULL_FOR_MS = 600_000;

/** The part that needs no database. */
export function readDiskStatus(ctx: Context): Pick<ServerStatus, 'problems' | 'disk'> {
  const disk = readDisk(ctx.settings);
  const problems: ServerProblem[] = [];
  if (isLow(disk)) problems.push('disk');
  if (wasPostgresFull(ctx, POSTGRES_FULL_FOR_MS)) problems.push('database_disk');
  return { problems, disk };
}

export async function readServerStatus(ctx: Context): Promise<ServerStatus> {
  const { db } = ctx;
  const { problems, disk } = readDiskStatus(ctx);
  const backup = await readBackupState(db);
  const mail = { waiting: 0, failed: 0, ...(await countMail(db)), stuck: await countStuckMail(db) };
  if (backup.failure !== null || backup.missingUploads.length > 0) problems.push('backup');
  if (mail.stuck > 0) problems.push('mail');
  return { problems, disk, backup, mail };
}

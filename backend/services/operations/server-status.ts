import { serverProblems, type ServerStatus } from '@csm/contract/schemas/server';

import type { Context } from '../../context';
import { countMail, countStuckMail } from '../../database/job-table';
import { readBackupState } from '../backups/backup-state';
import { isLow, readDisk } from './disk';

export async function readServerStatus({ db, settings }: Context): Promise<ServerStatus> {
  const disk = readDisk(settings);
  const backup = await readBackupState(db);
  const mail = { waiting: 0, failed: 0, ...(await countMail(db)), stuck: await countStuckMail(db) };
  const troubled = {
    disk: isLow(disk),
    backup: backup.failure !== null || backup.missingUploads.length > 0,
    mail: mail.stuck > 0,
  };
  return { problems: serverProblems.filter((problem) => troubled[problem]), disk, backup, mail };
}

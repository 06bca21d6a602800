import type { Health } from '@csm/contract/schemas/server';

import type { Context } from '../context';
import { countMail } from '../database/job-table';
import { sharedRead } from '../database/shared-read';
import { whileAnswering } from '../database/watchdog';
import { freeBytes, MB } from '../support/disk-space';
import { readBackupState } from './backups/backup-state';
import { hasRoomToWrite } from './operations/disk';

/** Anyone may ask, so it gives whole megabytes and a time, and no path, file or cause. */
export function healthReader({ db, engine, settings, log }: Context): () => Promise<Health> {
  const { mode } = settings;
  const readDatabase = sharedRead<void, Pick<Health, 'mail' | 'backup'>>(async () => ({
    mail: await countMail(db),
    backup: { lastGoodAt: (await readBackupState(db)).lastGoodAt },
  }));

  return async () => {
    const disk = { freeBytes: Math.floor(freeBytes(settings.dataDir) / MB) * MB };
    try {
      const stored = await whileAnswering(engine, readDatabase());
      return { status: hasRoomToWrite(settings) ? 'ok' : 'disk_full', mode, disk, ...stored };
    } catch (err) {
      log.error({ err }, 'the database does not answer');
      return { status: 'down', mode, disk };
    }
  };
}

import type { Health } from '@csm/contract/schemas/server';

import type { Context } from '../context';
import { countMail } from '../database/job-table';
import { sharedRead } from '../database/shared-read';
import { whileAnswering } from '../database/watchdog';
import { readBackupState } from './backups/backup-state';
import { isDatabaseFull, readDisk } from './operations/disk';

/** Anyone may ask, so it gives figures, and no path, file or cause. */
export function healthReader(ctx: Context): () => Promise<Health> {
  const { db, engine, settings, log } = ctx;
  const { mode, privacyUrl } = settings;
  const readDatabase = sharedRead<void, Pick<Health, 'mail' | 'backup'>>(async () => ({
    mail: await countMail(db),
    backup: { lastGoodAt: (await readBackupState(db)).lastGoodAt },
  }));

  return async () => {
    const disk = { freeBytes: readDisk(settings).freeBytes };
    try {
      const stored = await whileAnswering(engine, readDatabase());
      return { status: isDatabaseFull(ctx) ? 'disk_full' : 'ok', mode, privacyUrl, disk, ...stored };
    } catch (err) {
      log.error({ err }, 'the database does not answer');
      return { status: 'down', mode, privacyUrl, disk };
    }
  };
}

import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { format } from 'date-fns/format';
import { subHours } from 'date-fns/subHours';

import type { Context } from '../../context';
import { recordBackup, recordFailedBackup } from './backup-state';
import { PARTIAL, writeBackup } from './write-backup';

const AT_HOUR = 4;
const KEPT = 7;
const NIGHTLY = /^\d{4}-\d\d-\d\d\.tar\.gz$/;

/** What a killed process left of a nightly backup. */
const isAbandoned = (file: string): boolean =>
  file.endsWith(PARTIAL) && NIGHTLY.test(file.split('.', 3).join('.'));

async function backUpIfDue({ db, settings, clock, log }: Context): Promise<void> {
  const folder = settings.backupDir;
  const name = `${format(subHours(clock.now(), AT_HOUR), 'yyyy-MM-dd')}.tar.gz`;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const files = await readdir(folder);
  if (files.includes(name)) return;
  for (const file of files.filter(isAbandoned)) await rm(join(folder, file));

  const missingUploads = await writeBackup(db, settings, join(folder, name), { keepReserve: true });
  if (missingUploads.length > 0) log.warn({ missingUploads }, 'uploads are missing from the backup');
  await recordBackup(db, clock.now(), missingUploads);
  const earlier = files.filter((file) => NIGHTLY.test(file)).sort();
  for (const old of earlier.slice(0, 1 - KEPT)) await rm(join(folder, old));
}

/** Writes one at 04:00 on the server's clock, or at the first chance after a night that was missed or failed. */
export const backUpNightly = (ctx: Context): Promise<void> =>
  ctx.engine.unlessRunning('nightly backup', () =>
    backUpIfDue(ctx).catch(async (err: unknown) => {
      ctx.log.error({ err }, 'the nightly backup failed');
      await recordFailedBackup(ctx.db, err);
    }),
  );

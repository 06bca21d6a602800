import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { addHours } from 'date-fns/addHours';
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

/** Doors and tills are busy from this long before a gala's start until this long after it. */
const BUSY_HOURS = { before: 3, after: 6 };

/** The embedded database stands still while its tables are copied. At the usual hour that is borne, so no night is lost. */
async function mustWaitForGala({ db, settings, clock }: Context): Promise<boolean> {
  const now = clock.now();
  if (settings.databaseUrl || now.getHours() === AT_HOUR) return false;
  const gala = await db
    .selectFrom('events')
    .select('id')
    .where('status', '=', 'published')
    .where('startsAt', '>', subHours(now, BUSY_HOURS.after).toISOString())
    .where('startsAt', '<', addHours(now, BUSY_HOURS.before).toISOString())
    .executeTakeFirst();
  return gala !== undefined;
}

async function backUpIfDue(ctx: Context): Promise<void> {
  const { db, settings, clock, log } = ctx;
  const folder = settings.backupDir;
  const name = `${format(subHours(clock.now(), AT_HOUR), 'yyyy-MM-dd')}.tar.gz`;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const files = await readdir(folder);
  if (files.includes(name) || (await mustWaitForGala(ctx))) return;
  for (const file of files.filter(isAbandoned)) await rm(join(folder, file));

  const missingUploads = await writeBackup(db, settings, join(folder, name), { besideServer: true });
  if (missingUploads.length > 0) log.warn({ missingUploads }, 'uploads are missing from the backup');
  await recordBackup(db, clock.now(), missingUploads);
  const earlier = files.filter((file) => NIGHTLY.test(file)).sort();
  for (const old of earlier.slice(0, 1 - KEPT)) await rm(join(folder, old));
}

/** Writes one at 04:00 on the server's clock, or at the first quiet moment after a night that was missed or failed. */
export const backUpNightly = (ctx: Context): Promise<void> =>
  ctx.engine.unlessRunning('nightly backup', () =>
    backUpIfDue(ctx).catch(async (err: unknown) => {
      ctx.log.error({ err }, 'the nightly backup failed');
      await recordFailedBackup(ctx.db, err);
    }),
  );

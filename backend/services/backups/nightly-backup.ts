import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { format } from 'date-fns/format';
import { subHours } from 'date-fns/subHours';

import type { Context } from '../../context';
import { writeBackup } from './write-backup';

const AT_HOUR = 4;
const KEPT = 7;
const NIGHTLY = /^\d{4}-\d\d-\d\d\.tar\.gz$/;

/**
 * A running server holds the embedded database, so nothing else can back it up. Writes one at 04:00 on the server's
 * clock, or at the first chance after a night that was missed.
 */
export async function backUpNightly(ctx: Context): Promise<void> {
  const folder = join(ctx.settings.dataDir, 'backups');
  const name = `${format(subHours(ctx.clock.now(), AT_HOUR), 'yyyy-MM-dd')}.tar.gz`;
  await mkdir(folder, { recursive: true });
  const earlier = (await readdir(folder)).filter((file) => NIGHTLY.test(file)).sort();
  if (earlier.includes(name)) return;

  await writeBackup(ctx.db, ctx.settings, join(folder, name));
  for (const old of earlier.slice(0, 1 - KEPT)) await rm(join(folder, old));
}

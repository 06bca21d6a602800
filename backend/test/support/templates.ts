import { existsSync, statfsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { lock } from 'proper-lockfile';

import { hashOf } from '../../../scripts/stamps.mjs';
import type { Mode } from '../../support/settings';
import { OPERATOR } from './environment';
import { spawnServer } from './process';
import { administer, CACHE, newStorage, postgresUrl } from './storage';

const TEMPLATES = join(CACHE, 'templates');
const HOUR_MS = 3_600_000;

/** In memory an embedded database waits for no disk. A container's /dev/shm is often too small. */
function fastestFolder() {
  const memory = existsSync('/dev/shm') ? statfsSync('/dev/shm') : undefined;
  return memory && memory.bavail * memory.bsize > 2 ** 31 ? '/dev/shm' : tmpdir();
}

/** Changes with all that shapes the template. The sample is dated from now, so it also changes each half hour. */
function nameFor(mode: Mode) {
  const [source, period] =
    mode === 'demo' ? ['dist/csm.js', Math.floor(Date.now() / (HOUR_MS / 2))] : ['backend/database', 0];
  return `csm_${mode}_${hashOf([source, 'package-lock.json'], `${postgresUrl} ${period}`).slice(0, 16)}`;
}

/** Test workers and test runners work side by side, and only the first should make what all of them need. */
export async function exclusively(path: string, work: () => Promise<void>) {
  await mkdir(TEMPLATES, { recursive: true });
  const retries = { retries: 3000, factor: 1, minTimeout: 100 };
  const unlock = await lock(path, { realpath: false, stale: 60_000, retries });
  await work().finally(unlock);
}

async function discard(name: string) {
  if (postgresUrl) await administer(`drop database if exists "${name}"`);
  await rm(join(TEMPLATES, name), { recursive: true, force: true });
}

async function discardUnused(mode: Mode) {
  for (const name of (await readdir(TEMPLATES)).filter((found) => found.startsWith(`csm_${mode}_`))) {
    if (Date.now() - (await stat(join(TEMPLATES, name))).mtimeMs > HOUR_MS) await discard(name);
  }
}

const isMade = async (name: string) =>
  existsSync(join(TEMPLATES, name)) &&
  (!postgresUrl || (await administer(`select from pg_database where datname = '${name}'`)).rowCount === 1);

/** A template is what the built server leaves after its first start. */
async function make(mode: Mode, name: string) {
  await discardUnused(mode);
  await discard(name);
  const { env, database, remove } = await newStorage({ within: TEMPLATES });
  try {
    const unused = { PUBLIC_URL: 'http://127.0.0.1:0', SMTP_URL: 'smtp://127.0.0.1:0' };
    await (await spawnServer(mode, { ...env, ...unused, PORT: '0', OPERATOR_EMAILS: OPERATOR })).stop();
  } catch (error) {
    await remove();
    throw error;
  }
  await rm(join(env.DATA_DIR, 'backups'), { recursive: true, force: true });
  if (postgresUrl) await administer(`alter database ${database} rename to ${name}`);
  await rename(env.DATA_DIR, join(TEMPLATES, name));
}

/** Storage that is migrated already and, for the demo, holds the sample. */
export async function storageFor(mode: Mode) {
  const name = nameFor(mode);
  await exclusively(join(TEMPLATES, mode), async () => {
    if (!(await isMade(name))) await make(mode, name);
    await utimes(join(TEMPLATES, name), new Date(), new Date());
  });
  return newStorage({ within: fastestFolder(), template: { folder: join(TEMPLATES, name), database: name } });
}

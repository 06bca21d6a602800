import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { StorageSettings } from './settings';

const PREFIX = 'scratch-';
const ABANDONED_MS = 86_400_000;

/** What a killed process left behind. */
async function removeAbandoned(dataDir: string): Promise<void> {
  for (const name of (await readdir(dataDir)).filter((entry) => entry.startsWith(PREFIX))) {
    const touched = await stat(join(dataDir, name)).then(({ mtimeMs }) => mtimeMs, Date.now);
    if (Date.now() - touched > ABANDONED_MS) await rm(join(dataDir, name), { recursive: true, force: true });
  }
}

/** Inside the data folder: it is as private, and on the same disk as the uploads. */
export async function withScratchFolder<Result>(
  { dataDir }: StorageSettings,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await removeAbandoned(dataDir);
  const folder = await mkdtemp(join(dataDir, PREFIX));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { StorageSettings } from '../../support/settings';

/** Inside the data folder: it is as private, and on the same disk as the uploads. */
export async function withScratchFolder<Result>(
  { dataDir }: StorageSettings,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(dataDir, 'scratch-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

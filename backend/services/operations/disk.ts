import type { ServerStatus } from '@csm/contract/schemas/server';

import type { Context } from '../../context';
import { freeBytes, hasRoom, MB, requireRoom } from '../../support/disk-space';
import type { StorageSettings } from '../../support/settings';

type Disk = ServerStatus['disk'];

const LOW_BYTES = 500 * MB;
const FULL_FOR_MS = 10_000;

/** In whole megabytes, since anyone may read it. */
export const readDisk = ({ dataDir }: StorageSettings): Disk => ({
  freeBytes: Math.floor(freeBytes(dataDir) / MB) * MB,
  full: !hasRoom(dataDir),
});

export const isLow = (disk: Disk): boolean => disk.freeBytes < LOW_BYTES;

/** The disk of a PostgreSQL server cannot be measured from here, so it counts as full for a while after it said so. */
export const wasPostgresFull = ({ settings, engine }: Context, withinMs: number): boolean =>
  settings.databaseUrl !== undefined && performance.now() - (engine.outOfSpaceAt ?? -Infinity) < withinMs;

export const isDatabaseFull = (ctx: Context): boolean =>
  ctx.settings.databaseUrl ? wasPostgresFull(ctx, FULL_FOR_MS) : !hasRoom(ctx.settings.dataDir);

/** A PostgreSQL server has a disk of its own, so there a full `DATA_DIR` stops only uploads and backups. */
export function requireRoomToWrite({ databaseUrl, dataDir }: StorageSettings): void {
  if (databaseUrl === undefined) requireRoom(dataDir);
}

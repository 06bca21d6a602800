import type { ServerStatus } from '@csm/contract/schemas/server';

import { freeBytes, hasRoom, MB, requireRoom } from '../../support/disk-space';
import type { StorageSettings } from '../../support/settings';

type Disk = ServerStatus['disk'];

const LOW_BYTES = 500 * MB;

/** In whole megabytes, since anyone may read it. */
export const readDisk = ({ dataDir }: StorageSettings): Disk => ({
  freeBytes: Math.floor(freeBytes(dataDir) / MB) * MB,
  full: !hasRoom(dataDir),
});

export const isLow = (disk: Disk): boolean => disk.freeBytes < LOW_BYTES;

/** A PostgreSQL server has a disk of its own, so there a full `DATA_DIR` stops only uploads and backups. */
export const hasRoomToWrite = ({ databaseUrl, dataDir }: StorageSettings): boolean =>
  databaseUrl !== undefined || hasRoom(dataDir);

export function requireRoomToWrite({ databaseUrl, dataDir }: StorageSettings): void {
  if (databaseUrl === undefined) requireRoom(dataDir);
}

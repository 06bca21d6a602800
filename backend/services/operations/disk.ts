import { hasRoom, requireRoom } from '../../support/disk-space';
import type { StorageSettings } from '../../support/settings';

/** A PostgreSQL server has a disk of its own, so there a full `DATA_DIR` stops only uploads and backups. */
export const hasRoomToWrite = ({ databaseUrl, dataDir }: StorageSettings): boolean =>
  databaseUrl !== undefined || hasRoom(dataDir);

export function requireRoomToWrite({ databaseUrl, dataDir }: StorageSettings): void {
  if (databaseUrl === undefined) requireRoom(dataDir);
}

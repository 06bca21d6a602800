import { statfsSync } from 'node:fs';

export const MB = 1_000_000;

/** Left to the embedded database, which cannot go on without room for its log. That grows by 16 MB at a time. */
const RESERVE_BYTES = 50 * MB;

/** Not through the thread pool, where the question would wait behind password hashes and pictures. */
export function freeBytes(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

/** Whether so much can be written without touching the reserve. */
export const hasRoom = (folder: string, bytes = 0): boolean => freeBytes(folder) - bytes >= RESERVE_BYTES;

/** Fails as a write to a full disk does, but while the reserve is still there. */
export function requireRoom(folder: string, bytes = 0): void {
  if (!hasRoom(folder, bytes))
    throw Object.assign(new Error(`The disk of ${folder} is full`), { code: 'ENOSPC' });
}

import pg from 'pg';

/** The database cannot be reached just now. What was sent to it may or may not have been committed. */
export class DatabaseUnavailable extends Error {}

const DISK_FULL = ['53100', 'ENOSPC', 'EDQUOT'];

/** SQLSTATEs of a server that is shutting down, has crashed or is still starting. */
const SERVER_GONE = /^57P0[123]$/;

/** Whether a fault is one that passes without a change to the request, and which. */
export function outageOf(error: unknown): 'disk_full' | 'unavailable' | undefined {
  if (error instanceof DatabaseUnavailable) return 'unavailable';
  if (error instanceof pg.DatabaseError && SERVER_GONE.test(error.code ?? '')) return 'unavailable';
  if (error instanceof Error && 'code' in error && DISK_FULL.includes(String(error.code))) return 'disk_full';
  return undefined;
}

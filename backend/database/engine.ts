import type pg from 'pg';

/** What differs between the embedded database and a PostgreSQL server. Both speak through the `pg` driver. */
export interface Engine {
  pool: pg.Pool;
  /** `slow`: it has not answered for a second, which a busy one still does. `down`: it is not worth waiting for. */
  state(): 'up' | 'slow' | 'down';
  /** When a statement last failed for lack of space, by `performance.now`. */
  outOfSpaceAt?: number;
  /** Calls `hear` for every NOTIFY on the channel, and `resumed` after a gap in which some may have been lost. */
  listen(channel: string, hear: (payload: string) => void, resumed: () => void): Promise<void>;
  /** Runs `work` while no other process does. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs `work`, unless another process is running the work of that name. */
  unlessRunning(name: string, work: () => Promise<void>): Promise<void>;
  /** Writes out what a start has changed. A server does that in the background; the embedded database stands still. */
  checkpoint(): Promise<void>;
  close(): Promise<void>;
}

import { once } from 'node:events';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { connect } from '../database/connect';
import { startPglite } from '../database/embedded/start-pglite';
import { createUpkeep } from '../database/embedded/upkeep';
import { WorkerSocket } from '../database/embedded/worker-socket';
import { createLog } from '../support/log';
import { newStorage } from './support/storage';

async function newFolder() {
  const storage = await newStorage({ embedded: true });
  onTestFinished(storage.remove);
  return storage.env.DATA_DIR;
}

async function open(dataDir: string) {
  const { engine } = await connect({ dataDir, databaseUrl: undefined }, createLog('error'));
  onTestFinished(() => engine.close());
  return engine.pool;
}

describe('the embedded database', () => {
  it('syncs each commit to the disk', async () => {
    const pglite = await startPglite(join(await newFolder(), 'database'));
    await pglite.exec('create table scores (points int)');
    const fsync = vi.spyOn(fs, 'fsyncSync');
    syncBuiltinESMExports();
    for (let round = 0; round < 5; round++) await pglite.query('insert into scores values (10)');
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(5);
    fsync.mockRestore();
    syncBuiltinESMExports();
    await pglite.close();
  });

  it('refuses to be opened twice', async () => {
    const folder = await newFolder();
    await open(folder);
    await expect(open(folder)).rejects.toThrow(/is in use by another csm process/);
  });

  it('leaves the event loop free during a query', async () => {
    const pool = await open(await newFolder());
    let turns = 0;
    const counting = setInterval(() => turns++, 1);
    await pool.query('select count(*) from generate_series(1, 3000000)');
    clearInterval(counting);
    expect(turns).toBeGreaterThan(5);
  });

  it('keeps no row that it has answered with', async () => {
    const worker = new Worker('./dist/pglite-worker.js', {
      workerData: join(await newFolder(), 'database'),
      resourceLimits: { maxOldGenerationSizeMb: 64 },
    });
    onTestFinished(async () => void (await worker.terminate()));
    await once(worker, 'message');
    const client = new pg.Client({ stream: () => new WorkerSocket(worker), user: 'postgres', ssl: false });
    await client.connect();
    onTestFinished(() => client.end());

    const outOfMemory = new Promise<never>((_, reject) => worker.once('error', reject));
    for (let megabytes = 0; megabytes < 150; megabytes++) {
      const read = client.query("select repeat('x', 10000) from generate_series(1, 100)");
      expect((await Promise.race([read, outOfMemory])).rowCount).toBe(100);
    }
  });

  it('vacuums, analyses and checkpoints in its upkeep', async () => {
    const pool = await open(await newFolder());
    const state = async () =>
      (
        await pool.query(
          "select reltuples, redo_lsn, pg_relation_size(oid) as bytes from pg_class, pg_control_checkpoint() where relname = 'scores'",
        )
      ).rows[0];
    const { redo_lsn: firstCheckpoint } = (await pool.query('select redo_lsn from pg_control_checkpoint()'))
      .rows[0];
    await pool.query(
      "create table scores as select n, repeat('x', 500) from generate_series(1, 50000) n; delete from scores where n > 100",
    );

    await createUpkeep(pool)();
    const after = await state();
    expect(after.reltuples).toBe(100);
    expect(after.bytes).toBeLessThan(100_000);
    expect(after.redo_lsn).not.toBe(firstCheckpoint);
  });
});

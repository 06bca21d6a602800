import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { appendFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { create, extract } from 'tar';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { startServer } from '../../console/start-server';
import { connect, type Connection } from '../../database/connect';
import { hasTable } from '../../database/migrate';
import { restoreBackup } from '../../services/backups/restore-backup';
import { createLog } from '../../support/log';
import { readSettings, readStorageSettings } from '../../support/settings';
import { OPERATOR } from '../support/environment';
import { eventually } from '../support/eventually';
import { runCsm } from '../support/process';
import { newStorage } from '../support/storage';

const WHOLE = join(import.meta.dirname, '../formats/backup-1.tar.gz');
const log = createLog('silent');

describe('a restore refuses, and leaves no table behind', () => {
  let storage: Awaited<ReturnType<typeof newStorage>>;
  let connection: Connection;
  const settings = () => readStorageSettings('serve', storage.env);
  const restore = (file: string) => restoreBackup(connection.db, settings(), file, log);

  beforeAll(async () => {
    storage = await newStorage();
    connection = await connect(settings(), log);
  });
  afterAll(async () => {
    await connection.engine.close();
    await storage.remove();
  });

  async function expectRefusal(file: string, reason: RegExp) {
    await expect(restore(file)).rejects.toThrow(new RegExp(`is not a whole csm backup: .*${reason.source}`));
    expect(await hasTable(connection.db, 'orders')).toBe(false);
  }

  const edit = async (path: string, change: (text: string) => string) =>
    writeFile(path, change(await readFile(path, 'utf8')));

  it.each<[string, RegExp, (at: (name: string) => string) => Promise<unknown>]>([
    [
      'fewer tickets than the manifest counts',
      /the table tickets has 1 rows instead of \d/,
      (at) => edit(at('tables/tickets.jsonl'), (text) => `${text.split('\n')[0]}\n`),
    ],
    [
      'more rows than it counts',
      /the table orders has/,
      (at) => appendFile(at('tables/orders.jsonl'), '{}\n'),
    ],
    ['a table without its file', /the table refunds is missing/, (at) => rm(at('tables/refunds.jsonl'))],
    [
      'a table that the manifest leaves out',
      /the table tickets is missing/,
      (at) => edit(at('manifest.json'), (text) => text.replace(/"tickets":\d+,/, '')),
    ],
    [
      'fewer uploads than it counts',
      /uploads instead of 99/,
      (at) => edit(at('manifest.json'), (text) => text.replace('{', '{"uploads":99,')),
    ],
    ['a garbled row', /json/, (at) => edit(at('tables/tickets.jsonl'), (text) => text.slice(5))],
    ['no manifest', /manifest/, (at) => rm(at('manifest.json'))],
  ])('%s', async (_name, reason, damage) => {
    const cwd = await mkdtemp(join(storage.env.DATA_DIR, 'damaged-'));
    await extract({ file: WHOLE, cwd });
    await damage((name) => join(cwd, name));
    await create({ file: `${cwd}.tar.gz`, cwd, gzip: true }, ['.']);
    await expectRefusal(`${cwd}.tar.gz`, reason);
  });

  it('a file that is cut off anywhere', async () => {
    const bytes = await readFile(WHOLE);
    const file = join(storage.env.DATA_DIR, 'cut.tar.gz');
    for (const share of [0, 0.1, 0.5, 0.9, 0.999]) {
      await writeFile(file, bytes.subarray(0, Math.floor(bytes.length * share)));
      await expectRefusal(file, /cut off/);
    }
  });

  it('so that the whole file can follow', async () => {
    await restore(WHOLE);
    expect(await connection.db.selectFrom('tickets').select('id').execute()).not.toHaveLength(0);
  });
});

it.skipIf(process.platform === 'win32')(
  'after a restore was killed, the server refuses to start until it is repeated',
  async () => {
    const { env, remove } = await newStorage();
    onTestFinished(remove);
    const serve = () =>
      startServer(
        readSettings('serve', {
          ...env,
          PORT: '0',
          PUBLIC_URL: 'http://127.0.0.1:0',
          SMTP_URL: 'smtp://127.0.0.1:0',
          OPERATOR_EMAILS: OPERATOR,
          LOG_LEVEL: 'silent',
        }),
      );
    // A pipe that nobody writes to holds the restore half-way.
    const pipe = join(env.DATA_DIR, 'pipe');
    execFileSync('mkfifo', [pipe]);
    const killed = runCsm(['restore', pipe], env);
    await eventually('the restore to begin', () => existsSync(join(env.DATA_DIR, 'scratch-restore')));
    killed.child.kill('SIGKILL');
    await killed.exited;

    await expect(serve()).rejects.toThrow(/^A restore into this database did not finish/);
    expect(await runCsm(['restore', WHOLE], env).exited).toMatchObject({ code: 0 });
    const { ctx, stop } = await serve();
    onTestFinished(stop);
    expect(await ctx.db.selectFrom('events').select('name').execute()).toEqual([
      { name: 'Harbour Fight Night' },
    ]);
  },
);

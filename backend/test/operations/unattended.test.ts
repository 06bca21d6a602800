import { mkdtempSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { sql } from 'kysely';
import { list } from 'tar';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { startWatchingServer } from '../../jobs/watch-server';
import { smtpMailer } from '../../mail/smtp';
import { backUpNightly } from '../../services/backups/nightly-backup';
import { tableFile, unpackBackup } from '../../services/backups/unpack-backup';
import { writeBackup } from '../../services/backups/write-backup';
import { operatorAlerter } from '../../services/operations/alert-operators';
import { picture } from '../access/table';
import { makeAccount, makeOperator } from '../support/accounts';
import { ok } from '../support/client';
import { leaveFreeSpace } from '../support/disk';
import { OPERATOR } from '../support/environment';
import { eventually } from '../support/eventually';
import { backdateGala, makeGala, makePromoter } from '../support/galas';
import { useServer } from '../support/server';
import { postgresUrl } from '../support/storage';

const folder = mkdtempSync(join(tmpdir(), 'csm-backups-'));
afterAll(() => rm(folder, { recursive: true, force: true }));
const server = useServer('serve', { BACKUP_DIR: folder, LOG_LEVEL: 'silent' });

const kept = async () => (await readdir(folder)).sort();
const health = () => ok(server.guest().get('/health'));
const status = async () => ok((await makeOperator(server)).get('/operator/server'));
const alerts = (pattern: RegExp) => server.mail.to(OPERATOR).filter(({ text }) => pattern.test(text ?? ''));

async function backUpOn(day: number) {
  server.clock.set(new Date(2090, 0, day, 4, 1));
  await backUpNightly(server.ctx);
}

/** As two processes that have just started would, side by side. */
async function look() {
  const { send, close } = smtpMailer(server.mail.url);
  await Promise.all([1, 2].map(() => startWatchingServer(server.ctx, send)()));
  close();
}

/** The server's own watcher may be the one that is sending the last of them. */
async function expectAlerts(pattern: RegExp, count: number) {
  await eventually(`${count} alerts matching ${pattern}`, async () => {
    await look();
    return alerts(pattern).length >= count;
  });
  expect(alerts(pattern)).toHaveLength(count);
}

const lockIsFree = () =>
  eventually('the backup to let go of its lock', async () => {
    const locks = await sql`
      select from pg_locks join pg_database on database = oid
      where locktype = 'advisory' and objsubid = 2 and datname = current_database()`.execute(server.ctx.db);
    return locks.rows.length === 0;
  });

beforeAll(async () => {
  await eventually('the night that was missed', async () =>
    (await kept()).some((name) => name.endsWith('.gz')),
  );
  await lockIsFree();
});

describe('the nightly backup', () => {
  it('goes to BACKUP_DIR, where seven are kept and what a killed one left is removed', async () => {
    await writeFile(join(folder, '2090-01-10.tar.gz.0123.partial'), 'half');
    for (let day = 11; day <= 19; day++) await backUpOn(day);
    server.clock.set(new Date(2090, 0, 20, 3, 50));
    await backUpNightly(server.ctx);
    expect(await kept()).toEqual([13, 14, 15, 16, 17, 18, 19].map((day) => `2090-01-${day}.tar.gz`));
  });

  it('shows in health, which tells a stranger figures and no more', async () => {
    expect(await health()).toEqual({
      status: 'ok',
      mode: 'serve',
      mail: { waiting: 0, failed: 0 },
      disk: { freeBytes: expect.any(Number) },
      backup: { lastGoodAt: expect.stringMatching(/^2090-01-1[89]T/) },
    });
    expect((await status()).problems).toEqual([]);
  });

  it.runIf(postgresUrl)('is left to the process that is writing it', async () => {
    await server.ctx.engine.unlessRunning('nightly backup', () => backUpOn(20));
    expect(await kept()).not.toContain('2090-01-20.tar.gz');
    await backUpOn(20);
    expect(await kept()).toContain('2090-01-20.tar.gz');
  });

  it('fails before it takes the reserve, tells the operators, and is made up for', async () => {
    const { backup } = await health();
    leaveFreeSpace(49);
    await backUpOn(21);
    leaveFreeSpace(5000);
    expect((await kept()).join()).not.toContain('2090-01-21');
    expect(await status()).toMatchObject({
      problems: ['backup'],
      backup: { ...backup, failure: expect.stringContaining('is full') },
    });
    await expectAlerts(/The backup failed/, 1);

    await backUpOn(21);
    expect((await status()).problems).toEqual([]);
  });

  it('goes on without a poster that is missing, and names it to the operators', async () => {
    const promoter = await makePromoter(server);
    const [lost, safe] = [
      await ok(promoter.post('/pictures', picture)),
      await ok(promoter.post('/pictures', picture)),
    ];
    for (const { url } of [lost, safe]) await makeGala(server, promoter, { posterUrl: url });
    await rm(join(server.env.DATA_DIR, 'uploads', basename(lost.url)));
    await backUpOn(23);

    const paths: string[] = [];
    await list({ file: join(folder, '2090-01-23.tar.gz'), onReadEntry: ({ path }) => paths.push(path) });
    expect(paths).toEqual(expect.arrayContaining(['tables/events.jsonl', `uploads/${basename(safe.url)}`]));
    expect(await status()).toMatchObject({
      problems: ['backup'],
      backup: { failure: null, missingUploads: [basename(lost.url)] },
    });
    await expectAlerts(new RegExp(basename(lost.url)), 1);
  });
});

describe.skipIf(postgresUrl)('on the embedded database', () => {
  it('a missed backup waits until a gala is over', async () => {
    server.clock.set(new Date(2090, 0, 24, 20));
    await backdateGala(server, await makeGala(server, await makePromoter(server)));
    await backUpNightly(server.ctx);
    expect(await kept()).not.toContain('2090-01-24.tar.gz');

    server.clock.advance({ hours: 6 });
    await backUpNightly(server.ctx);
    expect(await kept()).toContain('2090-01-24.tar.gz');
  });

  it('writes go on during a backup, which holds the rows of one moment', async () => {
    const { db, settings } = server.ctx;
    await sql`create table scores as select n, repeat('x', 200) from generate_series(1, 10000) n`.execute(db);
    onTestFinished(async () => void (await sql`drop table scores`.execute(db)));
    const cwd = await mkdtemp(join(settings.dataDir, 'unpacked-'));
    const file = join(cwd, 'backup.tar.gz');

    const writing = writeBackup(db, settings, file, { besideServer: true });
    const copies = async () =>
      (await sql`select from pg_class where relpersistence = 't'`.execute(db)).rows.length;
    await expect.poll(copies, { interval: 1, timeout: 45_000 }).toBeGreaterThan(0);
    await sql`delete from scores`.execute(db);
    await writing;

    expect((await unpackBackup(file, cwd)).tables.scores).toBe(10_000);
    expect(await copies()).toBe(0);
    const events = await sql<{ line: string }>`select to_json(events)::text as line from events`.execute(db);
    expect((await readFile(tableFile(cwd, 'events'), 'utf8')).trimEnd().split('\n').sort()).toEqual(
      events.rows.map(({ line }) => line).sort(),
    );
  });
});

describe('the operators are mailed', () => {
  it('when space is low, once a day, also over a restart', async () => {
    server.clock.advance({ days: 2 });
    leaveFreeSpace(300);
    await look();
    await server.mail.waitFor(OPERATOR, /Disk space is low/);
    server.clock.advance({ hours: 23 });
    await server.stop();
    await server.start();
    await expectAlerts(/Disk space is low: 300\sMB/, 1);
    expect((await status()).problems).toContain('disk');

    server.clock.advance({ hours: 2 });
    await expectAlerts(/Disk space is low/, 2);
  });

  it('when mail keeps failing, but not after one failure', async () => {
    server.mail.state.refusing = true;
    await ok((await makeAccount(server, { verified: false })).post('/auth/verify/resend'));
    await eventually('a failure', async () => (await health()).mail.failed > 0);
    server.mail.state.refusing = false;
    await sql`update pgboss.job set start_after = now() + interval '1 hour' where state = 'retry'`.execute(
      server.ctx.db,
    );
    expect((await status()).problems).not.toContain('mail');

    await sql`update pgboss.job set retry_count = 3 where state = 'retry'`.execute(server.ctx.db);
    expect((await status()).problems).toContain('mail');
    await expectAlerts(/Mail keeps failing/, 1);
    await sql`delete from pgboss.job`.execute(server.ctx.db);
  });

  it('as soon as the mail server takes an alert that it had refused', async () => {
    server.clock.advance({ days: 2 });
    server.mail.state.refusing = true;
    leaveFreeSpace(200);
    await look();
    server.mail.state.refusing = false;
    await expectAlerts(/Disk space is low: 200\sMB/, 1);
  });

  it.runIf(postgresUrl)('when PostgreSQL’s own disk is too full even to note the alert', async () => {
    const { db } = server.ctx;
    await sql`
      create function fill() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
      create trigger fill before insert on throttles execute function fill()`.execute(db);
    onTestFinished(async () => void (await sql`drop function fill cascade`.execute(db)));
    await expect(sql`insert into throttles default values`.execute(db)).rejects.toThrow('disk_full');

    const send = vi.fn(async () => undefined);
    const check = operatorAlerter(server.ctx, send);
    await check();
    await check();
    expect(send.mock.calls).toMatchObject([
      [OPERATOR, { problems: expect.arrayContaining(['database_disk']) }],
    ]);
    await look();
    expect(alerts(/The disk of the PostgreSQL server is full/)).not.toEqual([]);
  });

  it.skipIf(postgresUrl)('when a full disk has stopped the database', async () => {
    leaveFreeSpace(0);
    const state = vi.spyOn(server.ctx.engine, 'state').mockReturnValue('down');
    onTestFinished(() => state.mockRestore());
    const send = vi.fn(async () => undefined);
    await startWatchingServer(server.ctx, send)();
    expect(send.mock.calls).toMatchObject([
      [{ to: { address: OPERATOR }, text: expect.stringContaining('The disk is full') }],
    ]);
  });
});

import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { connect } from '../../database/connect';
import { tableNames } from '../../database/table-dump';
import { createLog } from '../../support/log';
import { readStorageSettings } from '../../support/settings';
import { makeAccount, PASSWORD } from '../support/accounts';
import { Client, ok } from '../support/client';
import { OPERATOR } from '../support/environment';
import { promoterFields } from '../support/galas';
import { runCsm, spawnServer } from '../support/process';
import { TestServer } from '../support/server';
import { newStorage } from '../support/storage';

async function emptyStorage(options?: { embedded: boolean }) {
  const storage = await newStorage(options);
  onTestFinished(storage.remove);
  return storage.env;
}

async function succeed(args: string[], env: Record<string, string>) {
  expect(await runCsm(args, env).exited).toMatchObject({ code: 0 });
}

/** Every row and every uploaded file. */
async function contents(env: Record<string, string>) {
  const { db, engine } = await connect(readStorageSettings('serve', env), createLog('error'));
  const found: Record<string, unknown> = {};
  for (const table of await tableNames(db)) {
    const { rows } = await sql<{
      row: string;
    }>`select to_jsonb(t.*)::text as row from ${sql.id(table)} t`.execute(db);
    found[table] = rows.map(({ row }) => row).sort();
  }
  await engine.close();
  const uploads = join(env.DATA_DIR, 'uploads');
  for (const name of await readdir(uploads))
    found[name] = (await readFile(join(uploads, name))).toString('base64');
  return found;
}

describe('a backup', () => {
  it('carries every row and upload of an embedded database into an empty one of the kind under test', async () => {
    const source = await emptyStorage({ embedded: true });
    const demo = await spawnServer('demo', { ...source, PORT: '0' });
    const promoter = new Client(demo.url);
    const { password } = await ok(promoter.get('/demo/accounts'));
    const { accessToken } = await ok(
      promoter.post('/auth/login', { email: 'promoter@example.com', password }),
    );
    const terms = 'Two\nlines\u2028with "quotes", a \\ and 🥊';
    await ok(
      promoter.put('/promoter', { ...promoterFields, terms }, { authorization: `Bearer ${accessToken}` }),
    );
    await demo.stop();

    const file = join(source.DATA_DIR, 'copy.tar.gz');
    await succeed(['backup', file], source);
    const target = await emptyStorage();
    const bytes = await readFile(file);
    const damaged = join(source.DATA_DIR, 'damaged.tar.gz');
    await writeFile(damaged, bytes.subarray(0, bytes.length - 2000));
    expect(await runCsm(['restore', damaged], target).exited).toMatchObject({
      code: 1,
      output: expect.stringContaining('is not a whole csm backup'),
    });

    await succeed(['restore', file], target);
    const original = await contents(source);
    expect((original.events as string[]).length).toBeGreaterThan(5);
    expect(await contents(target)).toEqual(original);
    expect(await runCsm(['restore', file], target).exited).toMatchObject({
      code: 1,
      output: expect.stringContaining('is not empty'),
    });
  }, 300_000);

  it('goes to a file and not a folder, and keeps mail that was still waiting', async () => {
    const server = await new TestServer().open();
    onTestFinished(() => server.close());
    server.ctx.log.level = 'silent';
    server.mail.state.refusing = true;
    const promoter = await makeAccount(server, { roles: ['promoter'] });
    await ok(promoter.put('/promoter', promoterFields));
    await server.stop();

    expect(await runCsm(['backup', server.env.DATA_DIR], server.env).exited).toEqual({
      code: 1,
      output: `${server.env.DATA_DIR} is not a file. Name one, such as backup.tar.gz.\n`,
    });
    const file = join(server.env.DATA_DIR, 'copy.tar.gz');
    await succeed(['backup', file], server.env);
    Object.assign(server.env, await emptyStorage());
    await succeed(['restore', file], server.env);
    server.mail.state.refusing = false;
    await server.start();
    expect((await server.mail.waitFor(OPERATOR)).text).toContain(promoter.email);
    await server.stop();
  });

  // Never write this file again: it stands for the backups that users hold.
  it('of the first format opens whole', async () => {
    const env = await emptyStorage();
    await succeed(['restore', join(import.meta.dirname, '../formats/backup-1.tar.gz')], env);
    const server = await new TestServer('serve', env).open();
    onTestFinished(() => server.close());

    const signIn = async (email: string) => {
      const { accessToken } = await ok(server.guest().post('/auth/login', { email, password: PASSWORD }));
      return server.guest({ authorization: `Bearer ${accessToken}` });
    };
    const promoter = await signIn('promoter@example.org');
    const [gala] = (await ok(promoter.get('/galas'))).items;
    expect(gala).toMatchObject({ name: 'Harbour Fight Night', sold: 2, revenueCents: 4000 });
    expect((await server.guest().get(gala.posterUrl.replace('/api', ''))).headers.get('content-type')).toBe(
      'image/jpeg',
    );

    const [order] = (await ok(promoter.get('/orders?q=cagri'))).items;
    expect(order).toMatchObject({ buyerName: 'Çağrı Müller', status: 'partially_refunded' });
    const { tickets } = await ok((await signIn('buyer@example.org')).get(`/orders/${order.id}`));
    const { scannerCode } = await ok(promoter.get('/promoter'));
    const scan = { scannerCode, eventId: gala.id, ticketCode: tickets[0].code, scanId: 'first' };
    expect((await ok(server.guest().post('/door/scans', scan))).result).toBe('ok');
    expect((await ok(promoter.get(`/galas/${gala.id}/report`))).gyms).toMatchObject([
      { commissionCents: 400 },
    ]);
    expect((await ok(promoter.get(`/registrations?eventId=${gala.id}`))).items).toMatchObject([
      { state: 'confirmed' },
      { state: 'confirmed' },
    ]);
  });

  it('is refused where there is no database', async () => {
    const { DATA_DIR } = await emptyStorage({ embedded: true });
    expect(
      await runCsm(['backup', join(DATA_DIR, 'copy')], { DATA_DIR: join(DATA_DIR, 'mistyped') }).exited,
    ).toMatchObject({
      code: 1,
      output: expect.stringMatching(/^There is nothing to back up in DATA_DIR/),
    });
  });
});

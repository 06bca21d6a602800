import { once } from 'node:events';
import { connect } from 'node:net';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { Client, ok, refusal } from './support/client';
import { serverEnvironment } from './support/environment';
import { runCsm, spawnServer } from './support/process';
import { startSmtpSink, type SmtpSink } from './support/smtp-sink';
import { newStorage, postgresUrl } from './support/storage';

let mail: SmtpSink;
beforeAll(async () => void (mail = await startSmtpSink()));
afterAll(() => mail.close());

async function freshEnvironment() {
  const storage = await newStorage();
  onTestFinished(storage.remove);
  return { ...serverEnvironment(mail), ...storage.env };
}

async function started(mode: 'demo' | 'serve', env: Record<string, string>) {
  const server = await spawnServer(mode, env);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

describe('csm', () => {
  it('stops with one line that names a wrong setting', async () => {
    expect(await runCsm(['serve'], {}).exited).toEqual({
      code: 1,
      output: 'csm serve needs PUBLIC_URL, SMTP_URL, OPERATOR_EMAILS.\n',
    });
    const taken = new URL(mail.url).port;
    expect(await runCsm(['demo'], { PORT: taken }).exited).toEqual({
      code: 1,
      output: `PORT ${taken} is already in use.\n`,
    });
  });

  it('explains itself when asked, and takes --help for no file name', async () => {
    expect(await runCsm(['backup', '--help'], {}).exited).toEqual({
      code: 0,
      output: expect.stringMatching(/^Usage: csm COMMAND[^]*DATABASE_URL/),
    });
  });

  it('serves none of the demo’s routes for real, ends on SIGTERM despite an idle connection, and keeps its database from the demo', async () => {
    const env = await freshEnvironment();
    const server = await started('serve', env);
    const guest = new Client(server.url);
    expect(await ok(guest.get('/health'))).toMatchObject({ status: 'ok', mode: 'serve' });
    expect(await refusal(guest.get('/demo/mailbox'))).toBe('404 not_found');
    expect((await ok(guest.get('/events'))).items).toEqual([]);

    const idle = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => undefined);
    await once(idle, 'connect');
    expect((await server.stop()).code).toBe(0);

    expect(await runCsm(['demo'], env).exited).toMatchObject({
      code: 1,
      output: expect.stringMatching(/^This database belongs to csm serve\./),
    });
  });

  it('keeps the demo’s data over a restart, and asks its key when the demo is reachable from elsewhere', async () => {
    const env = await freshEnvironment();
    const first = await started('demo', env);
    const events = await ok(new Client(first.url).get('/events'));
    expect(new Set(events.items.map(({ country }) => country)).size).toBeGreaterThan(3);
    await ok(new Client(first.url).get('/demo/mailbox'));
    await first.stop();

    const port = new URL(first.url).port;
    const second = await started('demo', { ...env, PORT: port, PUBLIC_URL: 'https://demo.example.org' });
    const guest = new Client(first.url);
    expect((await ok(guest.get('/events'))).items.map(({ id }) => id)).toEqual(
      events.items.map(({ id }) => id),
    );
    expect(await refusal(guest.get('/demo/mailbox'))).toBe('403 demo_key_needed');
    expect(await refusal(guest.put('/demo/faults', { outage: true }, { 'demo-key': 'guess' }))).toBe(
      '403 demo_key_needed',
    );
    await ok(guest.get('/demo/mailbox', { 'demo-key': /Demo key: (\S+)/.exec(second.printed.output)![1] }));
  });

  it.runIf(postgresUrl)('migrates and samples once when three processes start together', async () => {
    const env = await freshEnvironment();
    const servers = await Promise.all([1, 2, 3].map(() => started('demo', env)));
    const names = (await ok(new Client(servers[2].url).get('/events'))).items.map(({ name }) => name);
    expect(names.length).toBeGreaterThan(3);
    expect(new Set(names).size).toBe(names.length);
  });
});

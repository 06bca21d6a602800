import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { freePort } from '../../scripts/free-port.mjs';
import { Client, ok, refusal } from './support/client';
import { eventually } from './support/eventually';
import { makeGala, makePromoter } from './support/galas';
import { listen } from './support/live';
import { orderFields, stockOf, withKey } from './support/orders';
import { spawnServer } from './support/process';
import { TestServer } from './support/server';
import { linkIn } from './support/smtp-sink';
import { postgresUrl } from './support/storage';

/** The shipped settings with loopback addresses and a throwaway certificate, and a plain port beside the TLS one. */
async function startNginx(upstreams: string[]) {
  const folder = await mkdtemp(join(tmpdir(), 'csm-nginx-'));
  await chmod(folder, 0o755);
  const newCertificate =
    'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=csm -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', newCertificate.split(' '), { cwd: folder, stdio: 'ignore' });

  const [redirecting, secure, plain] = [await freePort(), await freePort(), await freePort()];
  const settings = (await readFile('deploy/nginx.conf', 'utf8'))
    .replace(/api-(\d):3000/g, (_name, number) => new URL(upstreams[number - 1]).host)
    .replace('worker_processes auto', 'worker_processes 1')
    .replace('listen [::]:80;', '')
    .replace('listen [::]:443 ssl http2;', '')
    .replace('listen 80;', `listen 127.0.0.1:${redirecting};`)
    .replace('listen 443', `listen 127.0.0.1:${plain}; listen 127.0.0.1:${secure}`)
    .replace(/\/etc\/csm\/tls|\/var\/log\/nginx/g, folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${folder}/${kind};`,
  );
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; pid ${folder}/pid;\n${settings.replace('http {', `http { ${scratch.join(' ')}`)}`,
  );

  const nginx = spawn('nginx', ['-c', join(folder, 'nginx.conf'), '-e', join(folder, 'error.log')]);
  await once(nginx, 'spawn');
  onTestFinished(async () => {
    nginx.kill();
    await once(nginx, 'close');
    await rm(folder, { recursive: true });
  });
  const url = `http://127.0.0.1:${plain}`;
  await eventually('nginx', () => fetch(`${url}/api/health`).catch(() => undefined));
  return { url, folder, secureUrl: `https://127.0.0.1:${secure}` };
}

describe.runIf(postgresUrl)('nginx in front of two processes', () => {
  it('passes 600 live feeds on at once, loses no order when one process stops, and logs no secret', async () => {
    const maker = await new TestServer().open();
    onTestFinished(() => maker.close());
    const owner = await makePromoter(maker);
    const gala = await makeGala(maker, owner, {
      ticketTypes: [{ name: 'Standing', priceCents: 3000, capacity: 2000 }],
    });
    await maker.stop();

    const env = { ...maker.env, PORT: '0', PUBLIC_URL: 'http://127.0.0.1:0', LOG_LEVEL: 'info' };
    const processes = await Promise.all([spawnServer('serve', env), spawnServer('serve', env)]);
    onTestFinished(async () => void (await Promise.all(processes.map((process) => process.stop()))));
    const nginx = await startNginx(processes.map(({ url }) => url));
    const [guest, promoter] = [new Client(nginx.url), new Client(nginx.url, owner.headers)];

    const ca = await readFile(join(nginx.folder, 'fullchain.pem'));
    const [overTls] = await once(get(`${nginx.secureUrl}/api/health`, { ca }), 'response');
    expect(overTls.resume().statusCode).toBe(200);
    expect(await refusal(promoter.post('/pictures', Buffer.alloc(11 * 1024 * 1024)))).toBe('413 too_large');

    // Half on each process. A snapshot is far smaller than nginx's buffer, so it would never come if buffered.
    const feeds = [];
    while (feeds.length < 600) feeds.push(await listen(promoter, { query: `?gala=${gala.id}` }));
    for (const feed of feeds) await feed.waitFor('boxes');

    // As the app does: the same key again, until there is an answer from the API.
    const orders = [];
    const buy = async () => {
      const [fields, key] = [orderFields(gala, { qty: 1 }), withKey()];
      const answer = await eventually('an answer', () =>
        guest.post('/orders', fields, key).then((reply) => reply.status < 500 && reply),
      );
      orders.push(await ok(Promise.resolve(answer)));
    };
    const buying = Promise.all(
      Array.from({ length: 6 }, async () => {
        for (let turn = 0; turn < 10; turn++) await buy();
      }),
    );
    await eventually('the first orders', () => orders.length >= 6);
    expect((await processes[0].stop()).code).toBe(0);
    await buying;

    expect(new Set(orders.map(({ id }) => id)).size).toBe(60);
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 60 });
    await eventually('the last figures', () =>
      feeds.some((feed) => feed.heard('boxes').at(-1).boxes[0].held === 60),
    );
    for (const { buyerEmail } of orders) await maker.mail.waitFor(buyerEmail);
    await Promise.all(feeds.map((feed) => feed.close()));

    await ok(promoter.get('/orders?q=Duinhoven'));
    await ok(promoter.post('/me/notification-prefs/payment/test'));
    const { pathname: unsubscribe } = linkIn(
      await maker.mail.waitFor(owner.email, /unsubscribe/),
      '/api/unsubscribe',
    );
    expect((await fetch(nginx.url + unsubscribe)).status).toBe(200);
    await processes[1].stop();
    expect((await fetch(nginx.url + unsubscribe)).status).toBe(502);

    const nginxLog = (name: string) => readFile(join(nginx.folder, name), 'utf8');
    expect(await nginxLog('error.log')).not.toContain(unsubscribe);
    const logs = [await nginxLog('access.log'), ...processes.map(({ printed }) => printed.output)];
    for (const log of logs) expect(log).toContain('/api/orders');
    for (const secret of [
      unsubscribe,
      owner.headers.authorization.slice(7),
      orders[0].secret,
      orders[0].buyerEmail,
      'Duinhoven',
    ]) {
      expect(logs.join()).not.toContain(secret);
    }
  });
});

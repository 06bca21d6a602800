// Installs the project outside the checkout, from the packed file and from its git URL, and sells a ticket with each.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { addressOf } from '@csm/contract/endpoints/address';
import type { EndpointName, ReplyOf, RequestOf } from '@csm/contract/endpoints/types';

import { eventually } from '../backend/test/support/eventually';
import { spawnServer } from '../backend/test/support/process';
import { name, version } from '../package.json';

async function call<Name extends EndpointName>(
  origin: string,
  name: Name,
  request: RequestOf<Name>,
): Promise<ReplyOf<Name>> {
  const { params, headers, body } = request as { params?: object; headers?: object; body?: object };
  const { method, url } = addressOf(name, params);
  const response = await fetch(`${origin}/api${url}`, {
    method,
    headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
    body: JSON.stringify(body),
  });
  assert.ok(response.ok, `${name} answered ${response.status}`);
  return (await response.json()) as ReplyOf<Name>;
}

async function sellTicket(url: string): Promise<void> {
  const script = /<script src="([^"]+)"/.exec(await (await fetch(`${url}/events`)).text())?.[1];
  assert.match((await fetch(`${url}${script}`)).headers.get('content-type') ?? '', /javascript/);

  const { items } = await call(url, 'GET /events', {});
  const eventId = items.find((item) => item.ticketsOnSale)?.id ?? assert.fail('Nothing is on sale');
  const { ticketTypes } = await call(url, 'GET /events/:id', { params: { id: eventId } });
  const lines = ticketTypes.slice(0, 1).map(({ id }) => ({ ticketTypeId: id, qty: 1 }));
  const { id, secret } = await call(url, 'POST /orders', {
    body: { eventId, buyerName: 'Anouk Duinhoven', buyerEmail: 'anouk@example.org', lines },
  });
  await eventually('the ticket', async () => {
    const order = await call(url, 'GET /orders/:id', { params: { id }, headers: { 'order-secret': secret } });
    return order.tickets.length === 1;
  });
}

const npm = (cwd: string, ...args: string[]): unknown =>
  execFileSync('npm', [...args, '--loglevel=error', '--prefer-offline', '--no-audit', '--no-fund'], {
    cwd,
    stdio: 'inherit',
  });

const scratch = await mkdtemp(join(tmpdir(), 'csm-install-'));
try {
  npm('.', 'pack', '--pack-destination', scratch);
  const sources = { packed: join(scratch, `${name}-${version}.tgz`), git: `git+${pathToFileURL('.').href}` };
  for (const [kind, source] of Object.entries(sources)) {
    const folder = join(scratch, kind);
    await mkdir(folder);
    await writeFile(join(folder, 'package.json'), '{}');
    npm(folder, 'install', source);
    assert.ok(!existsSync(join(folder, 'node_modules/expo')), 'Expo came along');

    const env = { PORT: '0', DATA_DIR: join(folder, 'data'), DEMO_PAY_MS: '0' };
    const demo = await spawnServer('demo', env, join(folder, 'node_modules/.bin/csm'));
    await sellTicket(demo.url).finally(() => demo.stop());
    console.log(`The ${kind} install serves the app and sells a ticket.`);
  }
} finally {
  await rm(scratch, { recursive: true });
}

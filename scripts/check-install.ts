// Installs the project outside the checkout, from the packed file and from its git URL, and sells a ticket with each.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@csm/contract/schemas/common';
import type { EventDetail, EventSummary } from '@csm/contract/schemas/events';

import { eventually } from '../backend/test/support/eventually';
import { spawnServer } from '../backend/test/support/process';
import { name, version } from '../package.json';

async function call<Reply>(url: string, init?: RequestInit): Promise<Reply> {
  const response = await fetch(url, init);
  assert.ok(response.ok, `${url} answered ${response.status}`);
  return (await response.json()) as Reply;
}

async function sellTicket(url: string): Promise<void> {
  const script = /<script src="([^"]+)"/.exec(await (await fetch(`${url}/events`)).text())?.[1];
  assert.match((await fetch(`${url}${script}`)).headers.get('content-type') ?? '', /javascript/);

  const { items } = await call<Page<EventSummary>>(`${url}/api/events`);
  const event = await call<EventDetail>(`${url}/api/events/${items.find((item) => item.ticketsOnSale)?.id}`);
  const lines = [{ ticketTypeId: event.ticketTypes[0]?.id, qty: 1 }];
  const { id, secret } = await call<{ id: string; secret: string }>(`${url}/api/orders`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      eventId: event.id,
      buyerName: 'Anouk Duinhoven',
      buyerEmail: 'anouk@example.org',
      lines,
    }),
  });
  await eventually('the ticket', async () => {
    const order = await call<{ tickets: unknown[] }>(`${url}/api/orders/${id}`, {
      headers: { 'order-secret': secret },
    });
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

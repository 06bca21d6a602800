import { execFileSync, spawnSync } from 'node:child_process';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { picture } from '../access/table';
import { PASSWORD } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { leaveFreeSpace } from '../support/disk';
import { eventually } from '../support/eventually';
import { orderFields } from '../support/orders';
import { startPausableProxy } from '../support/pausable-proxy';
import { spawnServer } from '../support/process';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';
import { postgresUrl } from '../support/storage';

const server = useServer('serve', { LOG_LEVEL: 'silent' });
const shop = useShop(server);

const health = () => server.guest().get('/health');
const order = () => server.guest().post('/orders', orderFields(shop.gala, { qty: 1 }));
const healthy = () => eventually('health', async () => (await health()).status === 200);

describe('after an error', () => {
  it('in the job queue’s maintenance, the next requests work', async () => {
    const { db, queue } = server.ctx;
    await sql`
      create function refuse() returns trigger language plpgsql as $$ begin raise 'not now'; end $$;
      create trigger refuse before insert on pgboss.archive execute function refuse()`.execute(db);
    await expect(queue.maintain()).rejects.toThrow('not now');
    const reads = await Promise.all(Array.from({ length: 30 }, () => shop.promoter.get('/galas')));
    expect(new Set(reads.map(({ status }) => status))).toEqual(new Set([200]));
    await sql`drop function refuse cascade`.execute(db);
    await queue.maintain();
  });

  it('that costs the pool its connection, as a failed vacuum does, orders still go through', async () => {
    await shop.place();
    await expect(server.ctx.engine.pool.query('begin; vacuum')).rejects.toThrow(/inside a transaction/);
    await shop.sell();
    expect(await shop.stock()).toEqual({ sold: 2, held: 2 });
  });

  it.runIf(postgresUrl)('that ends the connection in a transaction, the buyer can order again', async () => {
    const { db } = server.ctx;
    await sql`
      create function hang_up() returns trigger language plpgsql as $$
        begin perform pg_terminate_backend(pg_backend_pid()), pg_sleep(5); end $$;
      create trigger hang_up before insert on orders execute function hang_up()`.execute(db);
    expect(await refusal(order())).toBe('503 unavailable');
    await sql`drop function hang_up cascade`.execute(db);
    await ok(order());
  });

  it('of a full disk in the database, the buyer is told so and can order again', async () => {
    const { db } = server.ctx;
    await sql`
      create function fill() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
      create trigger fill before insert on orders execute function fill()`.execute(db);
    expect(await refusal(order())).toBe('503 disk_full');
    if (postgresUrl) expect(await health()).toMatchObject({ status: 503, body: { status: 'disk_full' } });
    await sql`drop function fill cascade`.execute(db);
    await ok(order());
    await healthy();
  });
});

describe('with 14 MB left in the data folder', () => {
  it.skipIf(postgresUrl)(
    'orders are refused until there is room, while reading, signing in and the door go on',
    async () => {
      const { tickets } = await shop.read(await shop.sell());
      leaveFreeSpace(14);
      const refused = await order();
      expect([refused.status, refused.body.code, refused.headers.get('retry-after')]).toEqual([
        503,
        'disk_full',
        '60',
      ]);
      expect(await health()).toMatchObject({
        status: 503,
        body: { status: 'disk_full', disk: { freeBytes: 14e6 } },
      });

      await ok(server.guest().get(`/events/${shop.gala.id}`));
      await ok(server.guest().post('/auth/login', { email: shop.promoter.email, password: PASSWORD }));
      const scan = { scannerCode: shop.promoter.scannerCode, eventId: shop.gala.id, scanId: 'first' };
      expect(
        (await ok(server.guest().post('/door/scans', { ...scan, ticketCode: tickets[0].code }))).result,
      ).toBe('ok');

      leaveFreeSpace(64);
      await ok(order());
      expect((await ok(health())).status).toBe('ok');
    },
  );

  it.runIf(postgresUrl)('only uploads are refused, since PostgreSQL has a disk of its own', async () => {
    leaveFreeSpace(14);
    expect(await refusal(shop.promoter.post('/pictures', picture))).toBe('503 disk_full');
    await ok(order());
    expect(await ok(health())).toMatchObject({ status: 'ok', disk: { freeBytes: 14e6 } });
  });
});

// A limit on the size of its files makes the writes of a process fail for real, and needs no root.
it.runIf(!postgresUrl && !spawnSync('prlimit', ['--version']).error)(
  'an embedded database that crashes on a failed write comes back by itself, or else the process exits, and no order is lost',
  async () => {
    await server.stop();
    // Such a write also raises a signal, which a full disk does not.
    const NODE_OPTIONS = "--import=data:text/javascript,process.on('SIGXFSZ',()=>{})";
    const csm = await spawnServer('serve', { ...server.env, LOG_LEVEL: 'warn', NODE_OPTIONS });
    const limitFiles = (bytes: string) => execFileSync('prlimit', [`--pid=${csm.pid}`, `--fsize=${bytes}:`]);
    async function crash() {
      // Tables can still grow, which would be an ordinary error. The log is further along, so its write fails.
      limitFiles('1000000');
      expect(await refusal(order())).toBe('503 unavailable');
      expect(await health()).toMatchObject({ status: 503, body: { status: 'down' } });
    }
    try {
      await ok(order());
      await crash();
      limitFiles('unlimited');
      await healthy();
      await ok(order());
      await eventually('the log', () => /database crashed[^]*has recovered/.test(csm.printed.output));

      await crash();
      expect(await csm.exited).toEqual({ code: 1, output: expect.stringContaining('does not recover') });
    } finally {
      await csm.stop();
      await server.start();
    }
    expect(await shop.stock()).toEqual({ sold: 0, held: 2 });
  },
);

it.runIf(postgresUrl)(
  'while PostgreSQL is silent, health and orders answer 503, and afterwards sales resume',
  async () => {
    const { DATABASE_URL } = server.env;
    const proxy = await startPausableProxy(DATABASE_URL);
    onTestFinished(proxy.close);
    await server.stop();
    server.env.DATABASE_URL = proxy.url;
    await server.start();
    await ok(order());

    proxy.pause(true);
    try {
      const caught = refusal(order());
      expect(await health()).toMatchObject({ status: 503, body: { status: 'down' } });
      expect(await caught).toBe('503 unavailable');
      expect(await refusal(order())).toBe('503 unavailable');
    } finally {
      proxy.pause(false);
    }
    await healthy();
    await ok(order());
    expect(await shop.stock()).toEqual({ sold: 0, held: 2 });
  },
);

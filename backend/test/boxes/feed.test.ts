import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';

import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { startBoxFeed } from '../../services/boxes/box-feed';
import { makeAccount } from '../support/accounts';
import { Client, ok, refusal } from '../support/client';
import { eventually } from '../support/eventually';
import { makeGala, makePromoter } from '../support/galas';
import { listen, type LiveStream } from '../support/live';
import { paidOrder, placeOrder } from '../support/orders';
import { spawnServer } from '../support/process';
import { useServer } from '../support/server';
import { postgresUrl } from '../support/storage';

const server = useServer();

async function scene(changes = {}) {
  const promoter = await makePromoter(server);
  const gala = await makeGala(server, promoter, changes);
  return {
    promoter,
    gala,
    watch: (caller: Client = promoter) => listen(caller, { query: `?gala=${gala.id}` }),
  };
}

const showing = (stream: LiveStream, figures: object) =>
  vi.waitFor(() => expect(stream.heard('boxes').at(-1)).toMatchObject(figures), { timeout: 45_000 });

describe('the live feed', () => {
  it('sends the whole snapshot on connecting and after each change, in rising versions', async () => {
    const { promoter, gala, watch } = await scene();
    const stream = await watch();
    await showing(stream, { totals: { held: 0 } });
    await Promise.all(Array.from({ length: 20 }, () => placeOrder(server, gala, { qty: 1 })));
    await showing(stream, { totals: { held: 20 } });

    const read = await ok(promoter.get(`/galas/${gala.id}/boxes`));
    expect(stream.heard('boxes').at(-1)).toEqual({ ...read, readAt: expect.any(String) });
    const versions = stream.heard('boxes').map(({ version }) => version);
    expect(versions).toEqual([...new Set(versions)].sort((a, b) => a - b));
    await stream.close();
  });

  it('is only for the gala’s promoter', async () => {
    const { gala } = await scene();
    const path = `/live?gala=${gala.id}`;
    expect(await refusal(server.guest().get(path))).toBe('401 not_signed_in');
    expect(await refusal((await makeAccount(server, { roles: ['matchmaker'] })).get(path))).toBe(
      '403 role_missing',
    );
    expect(await refusal((await makePromoter(server)).get(path))).toBe('404 not_found');
  });

  it('reads and serialises once for all listeners, and forgets those who left', async () => {
    const { gala } = await scene();
    const feed = startBoxFeed(server.ctx);
    const [staying, leaving] = [new AbortController(), new AbortController()];
    const heard = Array.from({ length: 10 }, (): Buffer[] => []);
    heard.forEach((frames, place) =>
      feed.watch(gala.id, (frame) => frames.push(frame), (place ? staying : leaving).signal),
    );
    await eventually('the first snapshot', () => heard.every((frames) => frames.length === 1));
    leaving.abort();
    await placeOrder(server, gala, { qty: 1 });
    await eventually('the second', () => heard[1]!.length === 2);
    expect(heard[0]).toHaveLength(1);
    expect(new Set(heard.slice(1).map((frames) => frames[1])).size).toBe(1);
    staying.abort();
    await feed.stop();
  });

  it('sends a new version when only the clock changed the figures', async () => {
    const { promoter, gala, watch } = await scene();
    await paidOrder(server, promoter, gala, { qty: 1 });
    const stream = await watch();
    const [{ version }] = (await stream.waitFor('boxes')) as any[];
    server.clock.advance({ days: 2 });
    await showing(stream, { today: { tickets: 0 }, lastHour: { tickets: 0 }, totals: { sold: 1 } });
    expect(stream.heard('boxes').at(-1).version).toBeGreaterThan(version);
    await stream.close();
  });

  it('keeps only the newest snapshot for a listener who does not read, and delays nobody for them', async () => {
    const { promoter, gala, watch } = await scene();
    const { db } = server.ctx;
    const request = get(`${server.url}/api/live?gala=${gala.id}`, { headers: promoter.headers });
    const [slow] = (await once(request, 'response')) as [IncomingMessage];
    const quick = await watch();

    // Snapshots of 3 MB fill the socket's buffers in a few steps, where real ones would take an hour.
    await db
      .updateTable('events')
      .set({ city: 'x'.repeat(3e6) })
      .where('id', '=', gala.id)
      .execute();
    const changes = 15;
    for (let held = 1; held <= changes; held++) {
      await placeOrder(server, gala, { qty: 1 });
      await eventually('the quick listener', () => quick.heard('boxes').at(-1)?.totals.held === held);
    }

    let text = '';
    slow.setEncoding('utf8').on('data', (chunk) => (text += chunk));
    await eventually(
      'the slow listener to catch up or be cut off',
      () => slow.destroyed || text.slice(-5000).includes(`"held":${changes},`),
    );
    expect(text.split('event: boxes').length - 1).toBeLessThan(changes / 2);
    request.destroy();
    await quick.close();
  });
});

describe.runIf(postgresUrl)('the live feed on PostgreSQL', () => {
  it('carries a sale from one process to the listeners of another', async () => {
    server.clock.set(new Date());
    const { promoter, gala, watch } = await scene();
    const other = await spawnServer('serve', { ...server.env, PORT: '0', PUBLIC_URL: 'http://127.0.0.1:0' });
    try {
      const stream = await watch(new Client(other.url, promoter.headers));
      await showing(stream, { totals: { sold: 0 } });
      await paidOrder(server, promoter, gala, { qty: 2 });
      await showing(stream, { totals: { sold: 2, revenueCents: 6000 } });
    } finally {
      await other.stop();
    }
  });

  it('heals after every database connection was lost, with what changed meanwhile', async () => {
    const { gala, watch } = await scene();
    const stream = await watch();
    await showing(stream, { totals: { capacity: 110 } });
    const resumed = once(server.ctx.signals, 'resumed');
    await server.ctx.db.transaction().execute(async (tx) => {
      // Announced to nobody, like any change that is made while this process does not listen.
      await tx.updateTable('ticketTypes').set({ capacity: 500 }).where('eventId', '=', gala.id).execute();
      await tx.updateTable('events').set({ figuresVersion: 100 }).where('id', '=', gala.id).execute();
      await sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`.execute(tx);
    });
    await resumed;
    await showing(stream, { totals: { capacity: 1000 } });
    await placeOrder(server, gala, { qty: 1 });
    await showing(stream, { totals: { held: 1 } });
    await stream.close();
  });
});

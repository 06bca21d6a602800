import { sql } from 'kysely';
import pLimit from 'p-limit';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { Client, ok } from '../support/client';
import { eventually } from '../support/eventually';
import { makeGala, makePromoter } from '../support/galas';
import { orderFields, placeOrder, stockOf, withKey } from '../support/orders';
import { spawnServer } from '../support/process';
import { expectFiguresToMatchOrders } from '../support/recount';
import { TestServer } from '../support/server';
import { postgresUrl } from '../support/storage';

const LONG_MS = 600_000;

let server: TestServer;
let processes: Awaited<ReturnType<typeof spawnServer>>[];
beforeEach(async () => {
  server = await new TestServer().open();
  processes = [];
});
afterEach(async () => {
  await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
  await server.close();
});

async function spawn(env: Record<string, string> = {}) {
  const started = await spawnServer('serve', { ...server.env, ...env });
  processes.push(started);
  return started;
}

async function openHall(capacity: number) {
  const promoter = await makePromoter(server);
  const ticketTypes = [{ name: 'Standing', priceCents: 3000, capacity }];
  return { promoter, gala: await makeGala(server, promoter, { ticketTypes }) };
}

const ticketMailsTo = (address: string) =>
  server.mail.to(address).filter(({ subject }) => subject?.startsWith('Your tickets')).length;

it.runIf(postgresUrl)(
  '2,000 parallel buyers for 1,500 seats, over two processes, end with exactly 1,500 held or sold',
  async () => {
    const { promoter, gala } = await openHall(1500);
    const urls = [server.url, (await spawn({ PORT: '0', PUBLIC_URL: 'http://127.0.0.1:0' })).url];
    const answers = await Promise.all(
      Array.from({ length: 2000 }, async (_, buyer) => {
        const answer = await new Client(urls[buyer % 2]!).post('/orders', orderFields(gala, { qty: 1 }));
        if (answer.status === 200 && buyer % 21 === 0) {
          await ok(promoter.post('/orders/payments', { orderIds: [answer.body.id] }));
        }
        return answer;
      }),
    );

    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1500);
    expect(answers.filter(({ body }) => body.code === 'sold_out')).toHaveLength(500);
    const { sold, held } = await stockOf(promoter, gala);
    expect([sold + held, sold > 0]).toEqual([1500, true]);
    await expectFiguresToMatchOrders(server.ctx.db, gala.id);
  },
  LONG_MS,
);

it('the mail of a rush is counted as waiting, and each buyer gets their tickets once', async () => {
  const { promoter, gala } = await openHall(100);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await server.mailSent();
  server.mail.state.holdUp = () => held;
  const orders = await Promise.all(Array.from({ length: 40 }, () => placeOrder(server, gala)));

  expect((await ok(server.guest().get('/health'))).mail.waiting).toBe(40);

  await ok(promoter.post('/orders/payments', { orderIds: orders.map(({ id }) => id) }));
  release();
  await server.mailSent();
  expect(orders.map(({ buyerEmail }) => ticketMailsTo(buyerEmail))).toEqual(orders.map(() => 1));
});

it(
  'kill -9 during a rush, ten times, loses no acknowledged order and no ticket mail',
  async () => {
    const { promoter, gala } = await openHall(100_000);
    const { url } = server;
    await server.stop();

    const placed = new Map<string, string>();
    const paid = new Set<string>();
    const unanswered: [body: object, key: Record<string, string>][] = [];
    const cutOff = (error: unknown) => {
      // What fetch throws when the connection breaks. A refusal is a plain Error, and fails the test.
      if (!(error instanceof TypeError)) throw error;
    };

    async function buyUntilCutOff() {
      for (;;) {
        const attempt = unanswered.pop() ?? [orderFields(gala, { qty: 1 }), withKey()];
        const order = await ok(new Client(url).post('/orders', ...attempt)).catch(cutOff);
        if (!order) return void unanswered.push(attempt);
        placed.set(order.id, order.buyerEmail);
        if (!(await ok(promoter.post(`/orders/${order.id}/payments`, { amountCents: 3000 })).catch(cutOff)))
          return;
        paid.add(order.id);
      }
    }

    for (let round = 0; round < 10; round++) {
      const { stop } = await spawn();
      const enough = paid.size + 10 + 3 * round;
      const buyers = Promise.all(Array.from({ length: 16 }, buyUntilCutOff));
      await Promise.race([buyers, eventually('the rush to get going', () => paid.size >= enough)]);
      await stop('SIGKILL');
      await buyers;
    }

    await server.start();
    await pLimit(8).map(unanswered, async (attempt) => {
      const { id, buyerEmail } = await ok(new Client(url).post('/orders', ...attempt));
      placed.set(id, buyerEmail);
    });
    const orders = await server.ctx.db.selectFrom('orders').select(['id', 'status', 'buyerEmail']).execute();
    const sold = orders.filter(({ status }) => status === 'paid');
    expect(orders.map(({ id }) => id).sort()).toEqual([...placed.keys()].sort());
    expect(sold.map(({ id }) => id)).toEqual(expect.arrayContaining([...paid]));
    await expectFiguresToMatchOrders(server.ctx.db, gala.id);

    // Mail that a killed process had taken comes back after about a minute. Ageing the queue spares that wait.
    // Waiting for the rows that a sender has locked could deadlock with it.
    await eventually(
      'the mail queue to empty',
      async () => {
        await sql`update pgboss.job set started_on = started_on - interval '5 seconds', start_after = start_after - interval '5 seconds'
          where id in (select id from pgboss.job for update skip locked)`.execute(server.ctx.db);
        return (await ok(server.guest().get('/health'))).mail.waiting === 0;
      },
      LONG_MS,
    );
    expect(sold.filter(({ buyerEmail }) => ticketMailsTo(buyerEmail) === 0)).toEqual([]);
  },
  LONG_MS,
);

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { inTransaction } from '../../context';
import { makeAccount } from '../support/accounts';
import { Client, ok } from '../support/client';
import { makeGala, makePromoter } from '../support/galas';
import { listen } from '../support/live';
import { numbered, raise, setSwitches } from '../support/notifications';
import { paidOrder } from '../support/orders';
import { spawnServer } from '../support/process';
import { useServer } from '../support/server';
import { postgresUrl } from '../support/storage';

// The embedded database serves one process.
describe.runIf(postgresUrl)('on PostgreSQL', () => {
  const server = useServer();

  test('with two API processes, 1,000 messages and a listener that is cut off at random, each arrives once and in order', async () => {
    const second = await spawnServer('serve', { ...server.env, PORT: '0', PUBLIC_URL: 'http://127.0.0.1:0' });
    const through = (person: Client, turn: number) =>
      new Client(turn % 2 ? second.url : server.url, person.headers);
    const buyer = await makeAccount(server);
    await setSwitches(buyer, 'payment', true, false);
    const cents = Array.from({ length: 99 }, (_, place) => place + 1);

    // Ten promoters at once each take a payment and make 99 refunds, in turn through both processes.
    const selling = Promise.all(
      numbered(10).map(async () => {
        const promoter = await makePromoter(server);
        const order = await paidOrder(buyer, promoter, await makeGala(server, promoter));
        for (const amountCents of cents) {
          await ok(through(promoter, amountCents).post(`/orders/${order.id}/refund`, { amountCents }));
        }
        return order.id;
      }),
    );

    const heard: any[] = [];
    const cuts = fc.sample(fc.integer({ min: 1, max: 40 }), { numRuns: 1000, seed: 5 });
    let connections = 0;
    async function hearAll() {
      while (heard.length < 1000) {
        const stream = await listen(through(buyer, connections), { after: heard.at(-1)?.seq ?? 0 });
        const wanted = Math.min(cuts[connections++]!, 1000 - heard.length);
        // Whatever came beyond these is lost with the connection.
        heard.push(...(await stream.waitFor('notification', wanted)).slice(0, wanted));
        await stream.close();
      }
    }
    const [orderIds] = await Promise.all([selling, hearAll()]).finally(() => second.stop());

    expect(connections).toBeGreaterThan(20);
    expect(heard.map(({ seq }) => `/${seq}`)).toEqual(numbered(1000));
    for (const id of orderIds) {
      const amounts = heard
        .filter(({ link }) => link.endsWith(id))
        .map(({ body }) => /€(\d+)\.(\d+)/.exec(body)!);
      expect(amounts.map(([, euros, rest]) => Number(euros! + rest))).toEqual([6000, ...cents]);
    }
    expect((await ok(buyer.get('/notifications/unread'))).lastSeq).toBe(1000);
  }, 300_000);

  test('a message whose transaction began first and commits last is not skipped, and the two do not wait for each other', async () => {
    const [coach, fighter] = [await makeAccount(server), await makeAccount(server)];
    const stream = await listen(coach);
    await inTransaction(server.ctx, async (slow) => {
      await raise(slow, coach.id, ['/slow']);
      await inTransaction(server.ctx, async (quick) => {
        for (const { id } of [fighter, coach]) await raise(quick, id, ['/quick']);
      });
      await raise(slow, fighter.id, ['/slow']);
      await stream.waitFor('notification');
    });
    expect(await stream.waitFor('notification', 2)).toMatchObject([
      { seq: 1, link: '/quick' },
      { seq: 2, link: '/slow' },
    ]);
    await stream.close();
  });
});

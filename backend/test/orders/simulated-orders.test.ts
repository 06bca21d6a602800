import { describe, expect, it } from 'vitest';

import { ok, refusal } from '../support/client';
import { eventually } from '../support/eventually';
import { makeAccount } from '../support/accounts';
import { makeGala, promoterFields } from '../support/galas';
import { openOrder, placeOrder, stockOf } from '../support/orders';
import { expectFiguresToMatchOrders } from '../support/recount';
import { useServer } from '../support/server';

// So long that an order is only paid once a test moves the clock.
const server = useServer('demo', { DEMO_PAY_MS: '600000' });

async function openShop(changes?: object) {
  const promoter = await makeAccount(server, { roles: ['promoter'] });
  await ok(promoter.put('/promoter', promoterFields));
  return { promoter, gala: await makeGala(server, promoter, changes) };
}

const settled = (order: { id: string; secret: string }) =>
  eventually('the simulated payment', async () => {
    const { body } = await openOrder(server, order);
    return body.status !== 'pending' && body.status && body;
  });

describe('a simulated payment', () => {
  it('comes after DEMO_PAY_MS, also across a restart, and fails for an address that starts with fail', async () => {
    const { promoter, gala } = await openShop();
    const [good, bad] = [
      await placeOrder(server, gala),
      await placeOrder(server, gala, { buyerEmail: 'fail.me@example.org' }),
    ];
    expect(good).toMatchObject({ status: 'pending', payment: { simulated: true } });

    await server.stop();
    server.clock.advance({ minutes: 11 });
    await server.start();

    expect(await settled(good)).toMatchObject({ status: 'paid', tickets: [{}, {}] });
    expect(await settled(bad)).toMatchObject({ status: 'failed', failureReason: 'declined', tickets: [] });
    expect(await stockOf(promoter, gala)).toEqual({ sold: 2, held: 0 });
    await server.mailSent();
    expect(server.mail.to(good.buyerEmail).map((mail) => mail.subject)).toEqual([
      `Your tickets for ${gala.name}`,
    ]);
  });
});

describe('the simulated buyers', () => {
  const setBuyers = (body: object) => server.guest().put('/demo/buyers', body);

  it('rush a gala until it is sold out, and then go home', async () => {
    const { promoter, gala } = await openShop({
      ticketTypes: [{ name: 'Standing', priceCents: 3000, capacity: 40 }],
    });
    expect(await ok(setBuyers({ pace: 'rush', eventId: gala.id }))).toEqual({
      pace: 'rush',
      eventId: gala.id,
    });

    await eventually(
      'the rush to end',
      async () => (await ok(server.guest().get('/demo/buyers'))).pace === 'off',
    );
    expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 40 });
    expect(await refusal(setBuyers({ pace: 'trickle', eventId: gala.id }))).toBe('409 sales_closed');
  });

  it('come to the sample promoter’s next gala until they are switched off', async () => {
    const { eventId } = await ok(setBuyers({ pace: 'trickle' }));

    expect((await ok(server.guest().get(`/events/${eventId}`))).name).toBe('Harbour Fight Night');
    expect(await ok(setBuyers({ pace: 'off' }))).toEqual({ pace: 'off' });
  });
});

it('the sample has orders in every open state and money to pay back, and its figures add up', async () => {
  const orders = await server.ctx.db
    .selectFrom('orders')
    .selectAll()
    .where('createdAt', '<', new Date(Date.now() - 3_600_000).toISOString())
    .execute();

  expect(new Set(orders.map((order) => order.status))).toEqual(
    new Set(['pending', 'paid', 'failed', 'cancelled', 'partially_refunded']),
  );
  expect(orders.some((order) => order.owedCents > 0)).toBe(true);
  expect(orders.some((order) => order.fighterLinkId)).toBe(true);
  for (const eventId of new Set(orders.map((order) => order.eventId))) {
    await expectFiguresToMatchOrders(server.ctx.db, eventId);
  }
});

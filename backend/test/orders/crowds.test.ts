import { sql } from 'kysely';
import pLimit from 'p-limit';
import { beforeAll, expect, it } from 'vitest';

import { confirmTokenOf } from '../../services/orders/confirm-orders';
import { UNCONFIRMED_AN_HOUR } from '../../services/orders/hold-limits';
import { makeAccount } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { makeGala, makePromoter } from '../support/galas';
import { orderFields, placeOrder, stockOf } from '../support/orders';
import { expectFiguresToMatchOrders } from '../support/recount';
import { useServer } from '../support/server';

const server = useServer();
let promoter: Awaited<ReturnType<typeof makePromoter>>;
beforeAll(async () => void (promoter = await makePromoter(server)));

const hall = () =>
  makeGala(server, promoter, { ticketTypes: [{ name: 'Standing', priceCents: 3000, capacity: 3000 }] });
const times = <Result>(count: number, act: (index: number) => Promise<Result>) =>
  pLimit(64).map(Array(count).keys(), act);

it('400 phones on one Wi-Fi all open the gala', async () => {
  const gala = await hall();
  const wifi = server.guest();
  const statuses = await times(400, async () => [
    (await wifi.get('/events')).status,
    (await wifi.get(`/events/${gala.id}`)).status,
  ]);

  expect(new Set(statuses.flat())).toEqual(new Set([200]));
});

it('a network’s confirmation mails have a limit, which an account with a confirmed address passes', async () => {
  const gala = await hall();
  await ok(promoter.put(`/galas/${gala.id}/holds`, { confirmByMail: true }));
  const wifi = server.guest();
  const { id } = await placeOrder(wifi, gala);
  await sql`
    insert into orders
    select copy.* from orders, generate_series(3, ${sql.lit(UNCONFIRMED_AN_HOUR)}) place,
      jsonb_populate_record(orders, jsonb_build_object('id', gen_random_uuid(), 'number', place)) copy
    where orders.id = ${id}`.execute(server.ctx.db);
  await placeOrder(wifi, gala);

  expect(await refusal(wifi.post('/orders', orderFields(gala)))).toBe('429 too_many_unconfirmed');
  await ok((await makeAccount(server)).post('/orders', orderFields(gala), wifi.headers));
  await placeOrder(server, gala);
});

it('1,200 buyers behind four addresses all get their seats', { timeout: 120_000 }, async () => {
  const gala = await hall();
  const carriers = Array.from({ length: 4 }, () => server.guest());
  const orders = await times(1200, (buyer) => placeOrder(carriers[buyer % 4]!, gala));
  const waiting = orders.filter((order) => order.needsConfirmation);
  expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 4 * 150 });

  // The benchmark `crowds` reads each token from its mail.
  await times(waiting.length, async (buyer) => {
    const token = await confirmTokenOf(server.ctx, waiting[buyer]);
    await ok(carriers[buyer % 4]!.post(`/orders/${waiting[buyer].id}/confirm`, { token }));
  });
  expect(await stockOf(promoter, gala)).toEqual({ sold: 0, held: 2400 });
  await expectFiguresToMatchOrders(server.ctx.db, gala.id);
});

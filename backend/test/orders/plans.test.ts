import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { inTransaction } from '../../context';
import { createOrderQueue } from '../../services/orders/place-orders';
import { payInFull } from '../../services/orders/record-payments';
import { makeGala, makePromoter } from '../support/galas';
import { orderFields, paidOrder, placeOrder } from '../support/orders';
import { useServer } from '../support/server';

const server = useServer();

it('a sale stops reading the whole table of orders once that has outgrown its statistics', async () => {
  const promoter = await makePromoter(server);
  const gala = await makeGala(server, promoter, {
    ticketTypes: [{ name: 'Standing', priceCents: 3000, capacity: 5000 }],
  });
  await paidOrder(server, promoter, gala);
  await sql`alter table orders set (autovacuum_enabled = false); analyze orders`.execute(server.ctx.db);
  for (let sale = 0; sale < 6; sale++) await paidOrder(server, promoter, gala);
  await Promise.all(Array.from({ length: 400 }, () => placeOrder(server, gala)));

  const scans = sql<{ count: number }>`select pg_stat_get_xact_numscans('orders'::regclass) as count`;
  const scansOfSale = () =>
    inTransaction(server.ctx, async (tx) => {
      const before = await scans.execute(tx.db);
      const fields = orderFields(gala);
      const order = await createOrderQueue(tx)({
        ...fields,
        buyer: null,
        language: 'en',
        network: fields.buyerEmail,
      });
      await payInFull(tx, [order], 'transfer');
      return (await scans.execute(tx.db)).rows[0]!.count - before.rows[0]!.count;
    });

  await expect.poll(scansOfSale, { interval: 200, timeout: 30_000 }).toBe(0);
});

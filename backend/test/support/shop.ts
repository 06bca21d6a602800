import { afterEach, beforeEach } from 'vitest';

import { ok } from './client';
import { makeGala, makePromoter } from './galas';
import { openOrder, paidOrder, placeOrder, stockOf } from './orders';
import { expectFiguresToMatchOrders } from './recount';
import type { TestServer } from './server';

type Wish = Parameters<typeof placeOrder>[2];
type Identified = { id: string };

async function openShop(server: TestServer) {
  const promoter = await makePromoter(server);
  const gala = await makeGala(server, promoter);
  const act = (order: Identified, action: string, body?: object, headers?: Record<string, string>) =>
    promoter.post(`/orders/${order.id}/${action}`, body, headers);
  return {
    promoter,
    gala,
    act,
    place: (wish?: Wish) => placeOrder(server, gala, wish),
    sell: (wish?: Wish) => paidOrder(server, promoter, gala, wish),
    pay: (order: Identified, amountCents: number) => ok(act(order, 'payments', { amountCents })),
    read: (order: Identified & { secret: string }) => ok(openOrder(server, order)),
    stock: (type?: number) => stockOf(promoter, gala, type),
    revenues: async () =>
      (
        await server.ctx.db
          .selectFrom('ticketTypes')
          .select('revenueCents')
          .where('eventId', '=', gala.id)
          .orderBy('position')
          .execute()
      ).map((type) => type.revenueCents),
    /** A week on, every order that is pending now has expired. */
    async letOrdersExpire() {
      server.clock.advance({ days: 8 });
      await server.sweep();
    },
  };
}

/** A new promoter and gala for each test, whose figures must equal a recount when the test ends. */
export function useShop(server: TestServer) {
  const shop = {} as Awaited<ReturnType<typeof openShop>>;
  beforeEach(async () => void Object.assign(shop, await openShop(server)));
  afterEach(() => expectFiguresToMatchOrders(server.ctx.db, shop.gala.id));
  return shop;
}

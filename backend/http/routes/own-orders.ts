import type { FastifyRequest } from 'fastify';

import { shownTo, visibleOrder } from '../../policies/orders';
import { createConfirmQueue } from '../../services/orders/confirm-orders';
import { createOrderQueue } from '../../services/orders/place-orders';
import { listOwnOrders, readOrder, readPromoterOrder } from '../../services/orders/read-orders';
import { siteOf } from '../../support/network-address';
import { digestOf } from '../../support/secrets';
import { actorOf, languageOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';
import { idempotencyKeyOf } from '../idempotency';

/** A hall shares one Wi-Fi, so this counts per order. A stranger who knows its id cannot use up the buyer's share. */
const polling = {
  max: 120,
  keyGenerator: ({ params, actor, headers }: FastifyRequest) =>
    digestOf(JSON.stringify([params, actor?.id ?? headers['order-secret']])),
};

export const ownOrderRoutes: Routes = (api, ctx) => {
  const placeOrder = createOrderQueue(ctx);
  const confirmOrder = createConfirmQueue(ctx);

  route(api, 'POST /orders', (request) =>
    placeOrder({
      buyer: request.actor,
      language: languageOf(request),
      network: siteOf(request.ip),
      idempotencyKey: idempotencyKeyOf(request),
      ...request.body,
    }),
  );

  route(api, 'POST /orders/:id/confirm', ({ params, body, actor }) =>
    confirmOrder(params.id, body.token, actor),
  );

  route(
    api,
    'GET /orders/:id',
    async ({ actor, params, headers }) => {
      const { order, seller } = await visibleOrder(ctx, actor, params.id, headers['order-secret']);
      return seller
        ? shownTo(seller.role, await readPromoterOrder(ctx, order, seller.actor))
        : readOrder(ctx, order, actor);
    },
    { rateLimit: polling },
  );

  route(api, 'GET /me/orders', (request) => listOwnOrders(ctx, actorOf(request), request.query));
};

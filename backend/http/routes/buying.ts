import { idParams, pageOf, pageQuery } from '@csm/contract/schemas/common';
import {
  idempotencyHeader,
  order,
  orderForCaller,
  orderInput,
  placedOrder,
  secretHeader,
} from '@csm/contract/schemas/orders';
import type { FastifyRequest } from 'fastify';

import { visibleOrder } from '../../policies/orders';
import { createOrderQueue } from '../../services/orders/place-orders';
import { listOwnOrders, readOrder, readPromoterOrder } from '../../services/orders/read-orders';
import { digestOf } from '../../support/secrets';
import { actorOf, languageOf, networkAddressOf } from '../access';
import type { Routes } from '../api';
import { idempotencyKeyOf } from '../idempotency';

/** A hall shares one Wi-Fi, so this counts per order. A stranger who knows its id cannot use up the buyer's share. */
const polling = {
  max: 120,
  keyGenerator: ({ params, actor, headers }: FastifyRequest) =>
    digestOf(JSON.stringify([params, actor?.id ?? headers['order-secret']])),
};

export const buyingRoutes: Routes = (api, ctx) => {
  const placeOrder = createOrderQueue(ctx);

  api.post(
    '/orders',
    {
      config: { access: 'optional' },
      schema: {
        summary: 'Order tickets, which holds their seats until the order is paid or expires',
        headers: idempotencyHeader,
        body: orderInput,
        response: { 200: placedOrder },
      },
    },
    (request) =>
      placeOrder({
        buyer: request.actor,
        language: languageOf(request),
        network: networkAddressOf(request),
        idempotencyKey: idempotencyKeyOf(request),
        ...request.body,
      }),
  );

  api.get(
    '/orders/:id',
    {
      config: { access: 'optional', rateLimit: polling },
      schema: {
        summary: 'An order, with its history, payments and refunds for its promoter',
        params: idParams,
        headers: secretHeader,
        response: { 200: orderForCaller },
      },
    },
    async ({ actor, params, headers }) => {
      const { order, promoter } = await visibleOrder(ctx, actor, params.id, headers['order-secret']);
      return promoter ? readPromoterOrder(ctx, order, promoter) : readOrder(ctx, order, actor);
    },
  );

  api.get(
    '/me/orders',
    {
      config: { access: 'account' },
      schema: {
        summary: 'The account’s orders, and guest orders made with its verified address',
        querystring: pageQuery,
        response: { 200: pageOf(order) },
      },
    },
    (request) => listOwnOrders(ctx, actorOf(request), request.query),
  );
};

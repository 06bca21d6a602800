import { idParams, pageOf } from '@csm/contract/schemas/common';
import {
  bulkOutcome,
  idempotencyHeader,
  orderNumberParams,
  orderSelection,
  ordersQuery,
  orderSummary,
  owedOrder,
  owedQuery,
  paymentInput,
  promoterOrder,
  refundInput,
  repaymentInput,
  resendInput,
  saleInput,
  type BulkOutcome,
  type PromoterOrder,
} from '@csm/contract/schemas/orders';
import type { FastifyRequest } from 'fastify';

import { ownGala } from '../../policies/galas';
import { soldOrders } from '../../policies/orders';
import { cancelOrder, cancelUnpaid } from '../../services/orders/cancel-orders';
import type { OrderRef } from '../../services/orders/open-ledger';
import { orderById, ordersOfGala, readPromoterOrder } from '../../services/orders/read-orders';
import { payInFull, payOrder } from '../../services/orders/record-payments';
import { refundOrder } from '../../services/orders/refund-order';
import { repayOrder } from '../../services/orders/repay-order';
import { resendOrder } from '../../services/orders/resend-order';
import { listOwed, orderByNumber, searchOrders } from '../../services/orders/search-orders';
import { sellAtBoxOffice } from '../../services/orders/sell-at-box-office';
import { actorOf, languageOf } from '../access';
import type { Routes } from '../api';
import { idempotencyKeyOf } from '../idempotency';

const config = { access: ['promoter'] } as const;
const oneOrder = { params: idParams, response: { 200: promoterOrder } };
const repeatable = { ...oneOrder, headers: idempotencyHeader };
const manyOrders = { body: orderSelection, response: { 200: bulkOutcome } };

const outcomeOf = (refs: OrderRef[], changed: number): BulkOutcome => ({
  changed,
  skipped: refs.length - changed,
});

export const orderRoutes: Routes = (api, ctx) => {
  const show = async (request: FastifyRequest, orderId: string): Promise<PromoterOrder> =>
    readPromoterOrder(ctx, await orderById(ctx, orderId), actorOf(request));

  async function change(
    request: FastifyRequest & { params: { id: string } },
    service: (ref: OrderRef) => Promise<string>,
  ): Promise<PromoterOrder> {
    const [ref] = await soldOrders(ctx, actorOf(request), [request.params.id]);
    return show(request, await service(ref));
  }

  api.get(
    '/orders',
    {
      config,
      schema: {
        summary: 'Search the promoter’s orders by number, name or address',
        querystring: ordersQuery,
        response: { 200: pageOf(orderSummary) },
      },
    },
    (request) => searchOrders(ctx, actorOf(request), request.query),
  );

  api.get(
    '/promoter/owed',
    {
      config,
      schema: {
        summary: 'Orders with money to pay back',
        querystring: owedQuery,
        response: { 200: pageOf(owedOrder) },
      },
    },
    (request) => listOwed(ctx, actorOf(request), request.query),
  );

  api.post(
    '/orders/:id/payments',
    { config, schema: { summary: 'Record a payment', body: paymentInput, ...repeatable } },
    (request) => change(request, (ref) => payOrder(ctx, ref, request.body, idempotencyKeyOf(request))),
  );

  api.post(
    '/orders/:id/refund',
    { config, schema: { summary: 'Refund all or a part', body: refundInput, ...repeatable } },
    (request) => change(request, (ref) => refundOrder(ctx, ref, request.body, idempotencyKeyOf(request))),
  );

  api.post(
    '/orders/:id/repayments',
    { config, schema: { summary: 'Mark what is owed as sent back', body: repaymentInput, ...repeatable } },
    (request) => change(request, (ref) => repayOrder(ctx, ref, request.body, idempotencyKeyOf(request))),
  );

  api.post(
    '/orders/:id/cancel',
    { config, schema: { summary: 'Cancel an order and refund the rest', ...oneOrder } },
    (request) => change(request, (ref) => cancelOrder(ctx, ref)),
  );

  api.post(
    '/orders/:id/resend',
    {
      config,
      schema: { summary: 'Mail an order again, also to a corrected address', body: resendInput, ...oneOrder },
    },
    (request) => change(request, (ref) => resendOrder(ctx, ref, request.body)),
  );

  api.post(
    '/orders/payments',
    { config, schema: { summary: 'Mark the chosen pending orders as paid by transfer', ...manyOrders } },
    async (request) => {
      const refs = await soldOrders(ctx, actorOf(request), request.body.orderIds);
      return outcomeOf(refs, await payInFull(ctx, refs, 'transfer'));
    },
  );

  api.post(
    '/orders/cancellations',
    { config, schema: { summary: 'Cancel the chosen pending orders', ...manyOrders } },
    async (request) => {
      const refs = await soldOrders(ctx, actorOf(request), request.body.orderIds);
      return outcomeOf(refs, await cancelUnpaid(ctx, refs));
    },
  );

  api.post(
    '/galas/:id/cancel-unpaid',
    {
      config,
      schema: {
        summary: 'Cancel all pending orders of a gala',
        params: idParams,
        response: { 200: bulkOutcome },
      },
    },
    async (request) => {
      const { id } = await ownGala(ctx, actorOf(request), request.params.id);
      const refs = await ordersOfGala(ctx, id, ['pending']);
      return outcomeOf(refs, await cancelUnpaid(ctx, refs));
    },
  );

  api.post(
    '/galas/:id/sales',
    { config, schema: { summary: 'Sell at the box office', body: saleInput, ...repeatable } },
    async (request) => {
      const { id } = await ownGala(ctx, actorOf(request), request.params.id);
      const sale = { ...request.body, eventId: id, language: languageOf(request) };
      return show(request, await sellAtBoxOffice(ctx, sale, idempotencyKeyOf(request)));
    },
  );

  api.get(
    '/galas/:id/orders/:number',
    {
      config,
      schema: { summary: 'An order by its number or reference', ...oneOrder, params: orderNumberParams },
    },
    async (request) => {
      const { id } = await ownGala(ctx, actorOf(request), request.params.id);
      return readPromoterOrder(ctx, await orderByNumber(ctx, id, request.params.number), actorOf(request));
    },
  );
};

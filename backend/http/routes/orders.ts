import type { PromoterRole } from '@csm/contract/rules/permissions';
import type { Page } from '@csm/contract/schemas/common';
import type { BulkOutcome, OwedOrder, PromoterOrder } from '@csm/contract/schemas/orders';
import type { FastifyRequest } from 'fastify';

import { ownGala } from '../../policies/galas';
import { mustTakeMoneyBy, shownTo, soldOrders, usualMethodOf } from '../../policies/orders';
import { makeDocument } from '../../services/downloads/make-document';
import { cancelOrder, cancelUnpaid } from '../../services/orders/cancel-orders';
import { extendOrder } from '../../services/orders/extend-order';
import type { OrderRef } from '../../services/orders/open-ledger';
import { writeOwedCsv } from '../../services/orders/owed-csv';
import { orderById, readPromoterOrder } from '../../services/orders/read-orders';
import { payInFull, payOrder } from '../../services/orders/record-payments';
import { refundOrder } from '../../services/orders/refund-order';
import { repayOrder, undoRepayment } from '../../services/orders/repay-order';
import { resendOrder } from '../../services/orders/resend-order';
import { reverseOrderPayment } from '../../services/orders/reverse-payment';
import { listOwed, orderByNumber, searchOrders } from '../../services/orders/search-orders';
import { sellAtBoxOffice } from '../../services/orders/sell-at-box-office';
import { voidTicket } from '../../services/orders/void-ticket';
import { actorOf, contextOf, languageOf } from '../access';
import type { Routes } from '../api';
import { sendDocument } from '../files';
import { route } from '../route';
import { idempotencyKeyOf } from '../idempotency';

const outcomeOf = (refs: OrderRef[], changed: number): BulkOutcome => ({
  changed,
  skipped: refs.length - changed,
});

export const orderRoutes: Routes = (api, ctx) => {
  const show = async (request: FastifyRequest, role: PromoterRole, orderId: string): Promise<PromoterOrder> =>
    shownTo(role, await readPromoterOrder(ctx, await orderById(ctx, orderId), actorOf(request)));

  async function change(
    request: FastifyRequest & { params: { id: string } },
    service: (ref: OrderRef, role: PromoterRole) => Promise<string>,
  ): Promise<PromoterOrder> {
    const [ref] = await soldOrders(ctx, actorOf(request), [request.params.id]);
    return show(request, ref.actorRole, await service(ref, ref.actorRole));
  }

  route(api, 'GET /orders', (request) => searchOrders(ctx, actorOf(request), request.query));

  route(api, 'GET /promoter/owed', (request) => listOwed(ctx, actorOf(request), request.query));

  route(api, 'GET /promoter/owed.csv', (request, reply) => {
    const readOwed = (cursor?: string): Promise<Page<OwedOrder>> =>
      listOwed(ctx, actorOf(request), { ...request.query, cursor, limit: 200 });
    return sendDocument(reply, 'owed.csv', (reader) =>
      makeDocument(ctx, reader, writeOwedCsv(readOwed, languageOf(request))),
    );
  });

  route(api, 'POST /orders/:id/payments', (request) =>
    change(request, (ref, role) => {
      const { method = usualMethodOf(role) } = request.body;
      mustTakeMoneyBy(role, method);
      return payOrder(contextOf(request), ref, { ...request.body, method }, idempotencyKeyOf(request));
    }),
  );

  route(api, 'POST /orders/:id/payments/:paymentId/reverse', (request) =>
    change(request, (ref) =>
      reverseOrderPayment(contextOf(request), ref, request.params.paymentId, request.body ?? {}),
    ),
  );

  route(api, 'POST /orders/:id/tickets/:ticketId/void', (request) =>
    change(request, (ref) => voidTicket(contextOf(request), ref, request.params.ticketId)),
  );

  route(api, 'POST /orders/:id/refund', (request) =>
    change(request, (ref) => refundOrder(contextOf(request), ref, request.body, idempotencyKeyOf(request))),
  );

  route(api, 'POST /orders/:id/repayments', (request) =>
    change(request, (ref) => repayOrder(contextOf(request), ref, request.body, idempotencyKeyOf(request))),
  );

  route(api, 'POST /orders/:id/repayments/undo', (request) =>
    change(request, (ref) => undoRepayment(contextOf(request), ref, request.body)),
  );

  route(api, 'POST /orders/:id/cancel', (request) =>
    change(request, (ref) => cancelOrder(contextOf(request), ref, request.body?.expected)),
  );

  route(api, 'POST /orders/:id/extend', (request) =>
    change(request, (ref) => extendOrder(contextOf(request), ref, request.body)),
  );

  route(api, 'POST /orders/:id/resend', (request) =>
    change(request, (ref) => resendOrder(contextOf(request), ref, request.body)),
  );

  route(api, 'POST /orders/payments', async (request) => {
    const refs = await soldOrders(ctx, actorOf(request), request.body.orderIds);
    return outcomeOf(refs, await payInFull(contextOf(request), refs, 'transfer', request.body.expected));
  });

  route(api, 'POST /orders/cancellations', async (request) => {
    const refs = await soldOrders(ctx, actorOf(request), request.body.orderIds);
    return outcomeOf(refs, await cancelUnpaid(contextOf(request), refs, request.body.expected));
  });

  route(api, 'POST /galas/:id/sales', async (request) => {
    const { id, actorRole } = await ownGala(ctx, actorOf(request), request.params.id);
    mustTakeMoneyBy(actorRole, request.body.method);
    const sale = { ...request.body, eventId: id, language: languageOf(request) };
    return show(
      request,
      actorRole,
      await sellAtBoxOffice(contextOf(request), sale, idempotencyKeyOf(request)),
    );
  });

  route(api, 'GET /galas/:id/orders/:number', async (request) => {
    const { id, actorRole } = await ownGala(ctx, actorOf(request), request.params.id);
    return show(request, actorRole, (await orderByNumber(ctx, id, request.params.number)).id);
  });
};

import { writeCreditNotes, writeInvoice } from '../../documents/invoice-pdf';
import { ownGala } from '../../policies/galas';
import { visibleOrder } from '../../policies/orders';
import { readArchiveSizes } from '../../services/downloads/archives';
import { makeDocument } from '../../services/downloads/make-document';
import { openDownload } from '../../services/downloads/open-download';
import { readBilling, saveBilling } from '../../services/invoices/billing';
import { issueCreditNotes } from '../../services/invoices/issue-credit-notes';
import { issueInvoice } from '../../services/invoices/issue-invoice';
import { reversedInvoice } from '../../services/invoices/reversed-invoices';
import { actorOf, languageOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';
import { sendDocument } from '../files';

export const documentRoutes: Routes = (api, ctx) => {
  route(api, 'GET /orders/:id/invoice', async (request, reply) => {
    const { order } = await visibleOrder(
      ctx,
      request.actor,
      request.params.id,
      request.headers['order-secret'],
    );
    const { number } = request.query;
    const invoice = await (number ? reversedInvoice(ctx, order, number) : issueInvoice(ctx, order));
    return sendDocument(reply, `invoice-${order.number}.pdf`, (reader) =>
      makeDocument(ctx, reader, writeInvoice(invoice, languageOf(request))),
    );
  });

  route(api, 'GET /orders/:id/credit-note', async (request, reply) => {
    const { order } = await visibleOrder(
      ctx,
      request.actor,
      request.params.id,
      request.headers['order-secret'],
    );
    const notes = await issueCreditNotes(ctx, order);
    return sendDocument(reply, `credit-note-${order.number}.pdf`, (reader) =>
      makeDocument(ctx, reader, writeCreditNotes(notes, languageOf(request))),
    );
  });

  route(api, 'GET /orders/:id/billing', async ({ actor, params, headers }) => {
    const { order } = await visibleOrder(ctx, actor, params.id, headers['order-secret']);
    return readBilling(ctx, order.id);
  });

  route(api, 'PUT /orders/:id/billing', async ({ actor, params, headers, body }) => {
    const { order } = await visibleOrder(ctx, actor, params.id, headers['order-secret']);
    return saveBilling(ctx, order, body);
  });

  route(api, 'DELETE /orders/:id/billing', async ({ actor, params, headers }) => {
    const { order } = await visibleOrder(ctx, actor, params.id, headers['order-secret']);
    return saveBilling(ctx, order, null);
  });

  route(api, 'GET /galas/:id/downloads', async (request) =>
    readArchiveSizes(ctx, (await ownGala(ctx, actorOf(request), request.params.id)).id),
  );

  route(api, 'GET /galas/:id/downloads/:name', async (request, reply) => {
    const { id, name } = request.params;
    const gala = await ownGala(ctx, actorOf(request), id);
    return sendDocument(reply, name, (reader) => openDownload(ctx, reader, gala, name, languageOf(request)));
  });
};

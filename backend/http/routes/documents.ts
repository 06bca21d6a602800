import { idParams } from '@csm/contract/schemas/common';
import { archiveSizes, downloadParams } from '@csm/contract/schemas/downloads';
import { secretHeader } from '@csm/contract/schemas/orders';

import { writeCreditNotes, writeInvoice } from '../../documents/invoice-pdf';
import { ownGala } from '../../policies/galas';
import { visibleOrder } from '../../policies/orders';
import { readArchiveSizes } from '../../services/downloads/archives';
import { openDownload } from '../../services/downloads/open-download';
import { issueCreditNotes } from '../../services/invoices/issue-credit-notes';
import { issueInvoice } from '../../services/invoices/issue-invoice';
import { actorOf, languageOf } from '../access';
import type { Routes } from '../api';
import { sendDocument } from '../files';

const ofOrder = (summary: string) => ({
  config: { access: 'optional' as const },
  schema: { summary, params: idParams, headers: secretHeader },
});

export const documentRoutes: Routes = (api, ctx) => {
  api.get('/orders/:id/invoice', ofOrder('A paid order’s invoice, as a PDF'), async (request, reply) => {
    const { order } = await visibleOrder(
      ctx,
      request.actor,
      request.params.id,
      request.headers['order-secret'],
    );
    const invoice = await issueInvoice(ctx, order);
    return sendDocument(reply, `invoice-${order.number}.pdf`, writeInvoice(invoice, languageOf(request)));
  });

  api.get(
    '/orders/:id/credit-note',
    ofOrder('A credit note for each refund, in one PDF'),
    async (request, reply) => {
      const { order } = await visibleOrder(
        ctx,
        request.actor,
        request.params.id,
        request.headers['order-secret'],
      );
      const { invoice, notes } = await issueCreditNotes(ctx, order);
      return sendDocument(
        reply,
        `credit-note-${order.number}.pdf`,
        writeCreditNotes(invoice, notes, languageOf(request)),
      );
    },
  );

  api.get(
    '/galas/:id/downloads',
    {
      config: { access: ['promoter'] },
      schema: {
        summary: 'How many photos and walk-out songs a gala has to download',
        params: idParams,
        response: { 200: archiveSizes },
      },
    },
    async (request) => readArchiveSizes(ctx, (await ownGala(ctx, actorOf(request), request.params.id)).id),
  );

  api.get(
    '/galas/:id/downloads/:name',
    {
      config: { access: ['promoter'] },
      schema: {
        summary: 'A gala’s list as CSV or PDF, or its photos or songs as ZIP',
        params: downloadParams,
      },
    },
    async (request, reply) => {
      const { id, name } = request.params;
      const gala = await ownGala(ctx, actorOf(request), id);
      return sendDocument(reply, name, await openDownload(ctx, gala, name, languageOf(request)));
    },
  );
};

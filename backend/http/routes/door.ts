import { pageOf, pageQuery } from '@csm/contract/schemas/common';
import {
  doorSignIn,
  orderTicketParams,
  scanInput,
  scanOutcome,
  type DoorSignIn,
} from '@csm/contract/schemas/door';
import { eventFacts } from '@csm/contract/schemas/events';
import { promoterProfile } from '@csm/contract/schemas/promoters';
import type { FastifyContextConfig } from 'fastify';

import { doorOwner, mustBeDoorOf } from '../../policies/door';
import { soldOrders } from '../../policies/orders';
import { admitTicket } from '../../services/door/admit-ticket';
import { listDoorGalas } from '../../services/door/door-galas';
import { replaceScannerCode } from '../../services/door/replace-scanner-code';
import { scanTicket } from '../../services/door/scan-ticket';
import { ensurePromoter } from '../../services/promoters/promoter-profile';
import { actorOf, networkAddressOf } from '../access';
import type { Routes } from '../api';

/** Counted per scanner code, because all doors and guests of a hall share one network address. */
const perScannerCode = (aMinute: number): FastifyContextConfig => ({
  access: 'public',
  rateLimit: {
    max: aMinute,
    hook: 'preHandler',
    keyGenerator: ({ body }) => (body as DoorSignIn).scannerCode,
  },
});

export const doorRoutes: Routes = (api, ctx) => {
  api.post(
    '/door/galas',
    {
      config: perScannerCode(300),
      schema: {
        summary: 'The running and coming galas that a scanner code opens',
        querystring: pageQuery,
        body: doorSignIn,
        response: { 200: pageOf(eventFacts) },
      },
    },
    async (request) =>
      listDoorGalas(
        ctx,
        await doorOwner(ctx, request.body.scannerCode, networkAddressOf(request)),
        request.query,
      ),
  );

  api.post(
    '/door/scans',
    {
      config: perScannerCode(3000),
      schema: { summary: 'Scan a ticket at the door', body: scanInput, response: { 200: scanOutcome } },
    },
    async (request) => {
      const { scannerCode, eventId } = request.body;
      await mustBeDoorOf(ctx, await doorOwner(ctx, scannerCode, networkAddressOf(request)), eventId);
      return scanTicket(ctx, request.body);
    },
  );

  api.post(
    '/orders/:id/tickets/:ticketId/admit',
    {
      config: { access: ['promoter'] },
      schema: {
        summary: 'Let a ticket in without its code',
        params: orderTicketParams,
        response: { 200: scanOutcome },
      },
    },
    async (request) => {
      const [{ id }] = await soldOrders(ctx, actorOf(request), [request.params.id]);
      return admitTicket(ctx, id, request.params.ticketId);
    },
  );

  api.post(
    '/promoter/scanner-code',
    {
      config: { access: ['promoter'] },
      schema: { summary: 'Replace the scanner code', response: { 200: promoterProfile } },
    },
    async (request) => replaceScannerCode(ctx, (await ensurePromoter(ctx, actorOf(request))).id),
  );
};

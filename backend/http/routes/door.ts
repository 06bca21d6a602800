import type { DoorSignIn } from '@csm/contract/schemas/door';
import type { RateLimitOptions } from '@fastify/rate-limit';

import { mustBeDoorOf } from '../../policies/door';
import { soldOrders } from '../../policies/orders';
import { admitTicket } from '../../services/door/admit-ticket';
import { listDoorGalas } from '../../services/door/door-galas';
import { doorOwner } from '../../services/door/door-owner';
import { replaceScannerCodes } from '../../services/door/replace-scanner-code';
import { scanTicket } from '../../services/door/scan-ticket';
import { ensurePromoter, readProfile } from '../../services/promoters/promoter-profile';
import { actorOf, networkAddressOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

/** Counted per scanner code, because all doors and guests of a hall share one network address. */
const perScannerCode = (aMinute: number): RateLimitOptions => ({
  max: aMinute,
  hook: 'preHandler',
  keyGenerator: ({ body }) => (body as DoorSignIn).scannerCode,
});

export const doorRoutes: Routes = (api, ctx) => {
  route(
    api,
    'POST /door/galas',
    async (request) =>
      listDoorGalas(
        ctx,
        await doorOwner(ctx, request.body.scannerCode, networkAddressOf(request)),
        request.query,
      ),
    { rateLimit: perScannerCode(300) },
  );

  route(
    api,
    'POST /door/scans',
    async (request) => {
      const { scannerCode, eventId } = request.body;
      await mustBeDoorOf(ctx, await doorOwner(ctx, scannerCode, networkAddressOf(request)), eventId);
      return scanTicket(ctx, request.body);
    },
    { rateLimit: perScannerCode(3000) },
  );

  route(api, 'POST /orders/:id/tickets/:ticketId/admit', async (request) => {
    const [{ id }] = await soldOrders(ctx, actorOf(request), [request.params.id]);
    return admitTicket(ctx, id, request.params.ticketId);
  });

  route(api, 'POST /promoter/scanner-code', async (request) => {
    const actor = actorOf(request);
    await replaceScannerCodes(ctx, (await ensurePromoter(ctx, actor)).id);
    return readProfile(ctx, actor, await ensurePromoter(ctx, actor));
  });
};

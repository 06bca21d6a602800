import type { FastifyRequest } from 'fastify';

import type { GalaRow } from '../../database/tables/galas';
import { ownGala } from '../../policies/galas';
import { readHolds } from '../../services/holds/read-holds';
import { cancelAllUnpaid, cancelOrigin, expireUnpaid } from '../../services/holds/release-holds';
import { saveHoldSettings } from '../../services/holds/save-hold-settings';
import { actorOf, contextOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const holdRoutes: Routes = (api, ctx) => {
  const galaOf = (request: FastifyRequest & { params: { id: string } }): Promise<GalaRow> =>
    ownGala(ctx, actorOf(request), request.params.id);

  route(api, 'GET /galas/:id/holds', async (request) => readHolds(ctx, await galaOf(request)));

  route(api, 'PUT /galas/:id/holds', async (request) =>
    saveHoldSettings(ctx, (await galaOf(request)).id, request.body),
  );

  route(api, 'POST /galas/:id/holds/:origin/cancel', async (request) =>
    cancelOrigin(contextOf(request), (await galaOf(request)).id, request.params.origin, request.body),
  );

  route(api, 'POST /galas/:id/cancel-unpaid', async (request) =>
    cancelAllUnpaid(contextOf(request), (await galaOf(request)).id),
  );

  route(api, 'POST /galas/:id/expire-unpaid', async (request) =>
    expireUnpaid(contextOf(request), await galaOf(request)),
  );
};

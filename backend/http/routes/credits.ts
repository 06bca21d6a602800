import type { FastifyRequest } from 'fastify';

import { ensurePromoter } from '../../services/promoters/promoter-profile';
import { listCredits } from '../../services/statements/list-credits';
import {
  assignCredit,
  dismissCredit,
  keepAsSeparate,
  reopenCredit,
  takeBackCredit,
  type CreditRef,
} from '../../services/statements/review-credits';
import { actorOf, contextOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const creditRoutes: Routes = (api, ctx) => {
  const promoterId = async (request: FastifyRequest): Promise<string> =>
    (await ensurePromoter(ctx, actorOf(request))).id;

  const creditIn = async (request: FastifyRequest & { params: { id: string } }): Promise<CreditRef> => ({
    promoterId: await promoterId(request),
    id: request.params.id,
  });

  route(api, 'GET /promoter/credits', async (request) =>
    listCredits(ctx, await promoterId(request), request.query),
  );

  route(api, 'POST /promoter/credits/:id/assign', async (request) =>
    assignCredit(contextOf(request), await creditIn(request), request.body),
  );

  route(api, 'POST /promoter/credits/:id/dismiss', async (request) =>
    dismissCredit(contextOf(request), await creditIn(request)),
  );

  route(api, 'POST /promoter/credits/:id/separate', async (request) =>
    keepAsSeparate(contextOf(request), await creditIn(request)),
  );

  route(api, 'POST /promoter/credits/:id/take-back', async (request) =>
    takeBackCredit(contextOf(request), await creditIn(request), request.body.creditId),
  );

  route(api, 'POST /promoter/credits/:id/reopen', async (request) =>
    reopenCredit(contextOf(request), await creditIn(request), request.body?.settledAt),
  );
};

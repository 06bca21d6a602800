import type { FastifyRequest } from 'fastify';

import { ensurePromoter } from '../../services/promoters/promoter-profile';
import { importStatement } from '../../services/statements/import-statement';
import { previewStatement } from '../../services/statements/read/preview-statement';
import { actorOf, contextOf, languageOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';
import { receiveBytes } from '../uploads';

export const statementRoutes: Routes = (api, ctx) => {
  const promoterId = async (request: FastifyRequest): Promise<string> =>
    (await ensurePromoter(ctx, actorOf(request))).id;

  route(api, 'POST /promoter/statements', (request) =>
    receiveBytes(ctx, request, async (file) =>
      importStatement(contextOf(request), await promoterId(request), file, request.query.layout),
    ),
  );

  route(api, 'POST /promoter/statements/preview', (request) =>
    receiveBytes(ctx, request, async (file) =>
      previewStatement(ctx, await promoterId(request), file, {
        given: request.query.layout,
        language: languageOf(request),
      }),
    ),
  );
};

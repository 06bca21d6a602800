import { idParams, pageOf, pageQuery } from '@csm/contract/schemas/common';
import {
  bankCredit,
  creditAssignment,
  importOutcome,
  STATEMENT_MEGABYTES,
} from '@csm/contract/schemas/statements';
import type { FastifyRequest } from 'fastify';

import { ensurePromoter } from '../../services/promoters/promoter-profile';
import { importStatement } from '../../services/statements/import-statement';
import { assignCredit, dismissCredit, listOpenCredits } from '../../services/statements/review-credits';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { fileOf, withFileBodies } from '../files';

export const statementRoutes: Routes = (api, ctx) => {
  const config = { access: ['promoter'] } as const;
  const response = { 200: bankCredit };
  const promoterId = async (request: FastifyRequest): Promise<string> =>
    (await ensurePromoter(ctx, actorOf(request))).id;

  withFileBodies(api, (files) =>
    files.post(
      '/promoter/statements',
      {
        config,
        bodyLimit: STATEMENT_MEGABYTES * 2 ** 20,
        schema: {
          summary: 'Import a CAMT.053 statement, sent as the request body',
          response: { 200: importOutcome },
        },
      },
      async (request) => importStatement(ctx, await promoterId(request), fileOf(request)),
    ),
  );

  api.get(
    '/promoter/credits',
    {
      config,
      schema: {
        summary: 'Bank credits that wait for review',
        querystring: pageQuery,
        response: { 200: pageOf(bankCredit) },
      },
    },
    async (request) => listOpenCredits(ctx, await promoterId(request), request.query),
  );

  api.post(
    '/promoter/credits/:id/assign',
    {
      config,
      schema: { summary: 'Let a credit pay an order', params: idParams, body: creditAssignment, response },
    },
    async (request) => assignCredit(ctx, await promoterId(request), request.params.id, request.body.orderId),
  );

  api.post(
    '/promoter/credits/:id/dismiss',
    { config, schema: { summary: 'Take a credit off the review list', params: idParams, response } },
    async (request) => dismissCredit(ctx, await promoterId(request), request.params.id),
  );
};

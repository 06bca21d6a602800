import { idParams, pageOf } from '@csm/contract/schemas/common';
import { gala, galaInput, galasQuery, galaSummary, galaUpdate } from '@csm/contract/schemas/galas';

import { ownGala } from '../../policies/galas';
import { cancelGala } from '../../services/galas/cancel-gala';
import { listGalas, readGala } from '../../services/galas/read-galas';
import { createGala, updateGala } from '../../services/galas/save-gala';
import { actorOf } from '../access';
import type { Routes } from '../api';

export const galaRoutes: Routes = (api, ctx) => {
  const config = { access: ['promoter'] } as const;
  const response = { 200: gala };

  api.get(
    '/galas',
    {
      config,
      schema: {
        summary: 'The promoter’s galas with their totals',
        querystring: galasQuery,
        response: { 200: pageOf(galaSummary) },
      },
    },
    (request) => listGalas(ctx, actorOf(request), request.query),
  );

  api.post('/galas', { config, schema: { summary: 'Create a gala', body: galaInput, response } }, (request) =>
    createGala(ctx, actorOf(request), request.body),
  );

  api.get(
    '/galas/:id',
    { config, schema: { summary: 'A gala as its promoter edits it', params: idParams, response } },
    async (request) => readGala(ctx, await ownGala(ctx, actorOf(request), request.params.id)),
  );

  api.put(
    '/galas/:id',
    {
      config,
      schema: { summary: 'Save a gala, all or nothing', params: idParams, body: galaUpdate, response },
    },
    async (request) => {
      const { id } = await ownGala(ctx, actorOf(request), request.params.id);
      return updateGala(ctx, actorOf(request), id, request.body);
    },
  );

  api.post(
    '/galas/:id/cancel',
    {
      config,
      schema: {
        summary: 'Cancel a gala with its orders, bouts and registrations',
        params: idParams,
        response,
      },
    },
    async (request) => cancelGala(ctx, (await ownGala(ctx, actorOf(request), request.params.id)).id),
  );
};

import { idParams, pageOf, pageQuery } from '@csm/contract/schemas/common';
import { promoterForReview, promoterInput, promoterProfile } from '@csm/contract/schemas/promoters';

import { asProfile, ensurePromoter } from '../../services/promoters/promoter-profile';
import { approvePromoter, listWaitingPromoters } from '../../services/promoters/review-promoters';
import { savePromoter } from '../../services/promoters/save-promoter';
import { actorOf } from '../access';
import type { Routes } from '../api';

export const promoterRoutes: Routes = (api, ctx) => {
  api.get(
    '/promoter',
    {
      config: { access: ['promoter'] },
      schema: { summary: 'The promoter’s own profile', response: { 200: promoterProfile } },
    },
    async (request) => asProfile(await ensurePromoter(ctx, actorOf(request))),
  );

  api.put(
    '/promoter',
    {
      config: { access: ['promoter'] },
      schema: {
        summary: 'Save the promoter’s profile',
        body: promoterInput,
        response: { 200: promoterProfile },
      },
    },
    (request) => savePromoter(ctx, actorOf(request), request.body),
  );

  api.get(
    '/operator/promoters',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Promoters who wait for approval',
        querystring: pageQuery,
        response: { 200: pageOf(promoterForReview) },
      },
    },
    (request) => listWaitingPromoters(ctx, request.query),
  );

  api.post(
    '/operator/promoters/:id/approve',
    {
      config: { access: 'operator' },
      schema: { summary: 'Let a promoter publish', params: idParams, response: { 200: promoterForReview } },
    },
    (request) => approvePromoter(ctx, request.params.id),
  );
};

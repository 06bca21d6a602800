import { listWorkplaces } from '../../services/promoters/list-workplaces';
import { ensurePromoter, readProfile } from '../../services/promoters/promoter-profile';
import {
  approvePromoter,
  listWaitingPromoters,
  refusePromoter,
} from '../../services/promoters/review-promoters';
import { savePromoter } from '../../services/promoters/save-promoter';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const promoterRoutes: Routes = (api, ctx) => {
  route(api, 'GET /promoter', async (request) =>
    readProfile(ctx, actorOf(request), await ensurePromoter(ctx, actorOf(request))),
  );

  route(api, 'GET /me/promoters', (request) => listWorkplaces(ctx, actorOf(request)));

  route(api, 'PUT /promoter', (request) => savePromoter(ctx, actorOf(request), request.body));

  route(api, 'GET /operator/promoters', (request) => listWaitingPromoters(ctx, request.query));

  route(api, 'POST /operator/promoters/:id/approve', ({ params, body }) =>
    approvePromoter(ctx, params.id, body),
  );

  route(api, 'POST /operator/promoters/:id/refuse', ({ params, body }) =>
    refusePromoter(ctx, params.id, body),
  );
};

import { ownGala } from '../../policies/galas';
import { mustManageGym } from '../../policies/gyms';
import { readReport } from '../../services/reports/gala-report';
import { listCommission } from '../../services/reports/gym-commission';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const reportRoutes: Routes = (api, ctx) => {
  route(api, 'GET /galas/:id/report', async (request) =>
    readReport(ctx, (await ownGala(ctx, actorOf(request), request.params.id)).id),
  );

  route(api, 'GET /gyms/:id/commission', async (request) => {
    await mustManageGym(ctx, actorOf(request), request.params.id);
    return listCommission(ctx, request.params.id, request.query);
  });
};

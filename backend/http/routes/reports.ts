import { idParams, pageOf, pageQuery } from '@csm/contract/schemas/common';
import { galaReport, gymCommission } from '@csm/contract/schemas/reports';

import { ownGala } from '../../policies/galas';
import { mustManageGym } from '../../policies/gyms';
import { readReport } from '../../services/reports/gala-report';
import { listCommission } from '../../services/reports/gym-commission';
import { actorOf } from '../access';
import type { Routes } from '../api';

export const reportRoutes: Routes = (api, ctx) => {
  api.get(
    '/galas/:id/report',
    {
      config: { access: ['promoter'] },
      schema: {
        summary: 'A gala’s sales by day, fighter and gym',
        params: idParams,
        response: { 200: galaReport },
      },
    },
    async (request) => readReport(ctx, (await ownGala(ctx, actorOf(request), request.params.id)).id),
  );

  api.get(
    '/gyms/:id/commission',
    {
      config: { access: ['gym_manager'] },
      schema: {
        summary: 'A gym’s ticket commission per gala',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(gymCommission) },
      },
    },
    async (request) => {
      await mustManageGym(ctx, actorOf(request), request.params.id);
      return listCommission(ctx, request.params.id, request.query);
    },
  );
};

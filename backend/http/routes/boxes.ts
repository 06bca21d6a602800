import { boxChange, boxesSnapshot, boxParams } from '@csm/contract/schemas/boxes';
import { idParams } from '@csm/contract/schemas/common';

import { ownGala } from '../../policies/galas';
import { changeBox } from '../../services/boxes/change-box';
import { readBoxes } from '../../services/boxes/read-boxes';
import { actorOf } from '../access';
import type { Routes } from '../api';

export const boxRoutes: Routes = (api, ctx) => {
  const config = { access: ['promoter'] } as const;
  const response = { 200: boxesSnapshot };

  api.get(
    '/galas/:id/boxes',
    {
      config,
      schema: { summary: 'A gala’s ticket boxes, totals and latest orders', params: idParams, response },
    },
    async (request) => readBoxes(ctx, (await ownGala(ctx, actorOf(request), request.params.id)).id),
  );

  api.patch(
    '/galas/:id/boxes/:ticketTypeId',
    {
      config,
      schema: {
        summary: 'Pause or resume a ticket type, or change its capacity',
        params: boxParams,
        body: boxChange,
        response,
      },
    },
    async (request) => {
      const { id } = await ownGala(ctx, actorOf(request), request.params.id);
      return changeBox(ctx, id, request.params.ticketTypeId, request.body);
    },
  );
};

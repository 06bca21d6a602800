import { ownGala } from '../../policies/galas';
import { changeBox } from '../../services/boxes/change-box';
import { readBoxes } from '../../services/boxes/read-boxes';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const boxRoutes: Routes = (api, ctx) => {
  // The till's reply schema drops the takings.
  for (const name of ['GET /galas/:id/boxes', 'GET /galas/:id/till'] as const)
    route(api, name, async (request) =>
      readBoxes(ctx, (await ownGala(ctx, actorOf(request), request.params.id)).id),
    );

  route(api, 'PATCH /galas/:id/boxes/:ticketTypeId', async (request) => {
    const { id } = await ownGala(ctx, actorOf(request), request.params.id);
    return changeBox(ctx, id, request.params.ticketTypeId, request.body);
  });
};

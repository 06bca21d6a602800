import { ownGala } from '../../policies/galas';
import { cancelGala } from '../../services/galas/cancel-gala';
import { listGalas, readGala } from '../../services/galas/read-galas';
import { createGala, updateGala } from '../../services/galas/save-gala';
import { actorOf, contextOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const galaRoutes: Routes = (api, ctx) => {
  route(api, 'GET /galas', (request) => listGalas(ctx, actorOf(request), request.query));

  route(api, 'POST /galas', async (request) => {
    const gala = await createGala(ctx, actorOf(request), request.body);
    // A repeat may come from someone who has since left the team.
    await ownGala(ctx, actorOf(request), gala.id);
    return gala;
  });

  route(api, 'GET /galas/:id', async (request) =>
    readGala(ctx, await ownGala(ctx, actorOf(request), request.params.id)),
  );

  route(api, 'PUT /galas/:id', async (request) => {
    const { id } = await ownGala(ctx, actorOf(request), request.params.id);
    return updateGala(contextOf(request), actorOf(request), id, request.body);
  });

  route(api, 'POST /galas/:id/cancel', async (request) =>
    cancelGala(
      contextOf(request),
      (await ownGala(ctx, actorOf(request), request.params.id)).id,
      request.body,
    ),
  );
};

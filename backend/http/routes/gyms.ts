import { managedGymIds, mustManageGym } from '../../policies/gyms';
import { listGyms, readGym, searchGyms } from '../../services/gyms/read-gyms';
import { certifyGym, createGym, editGym } from '../../services/gyms/save-gym';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const gymRoutes: Routes = (api, ctx) => {
  route(api, 'GET /gyms', (request) => searchGyms(ctx, request.query));

  route(api, 'POST /gyms', async (request) => {
    const gym = await createGym(ctx, actorOf(request), request.body);
    // A repeat may come from someone who has since been removed.
    await mustManageGym(ctx, actorOf(request), gym.id);
    return gym;
  });

  route(api, 'GET /me/gyms', async (request) =>
    listGyms(ctx, await managedGymIds(ctx, actorOf(request)), request.query),
  );

  route(api, 'GET /gyms/:id', async (request) => {
    await mustManageGym(ctx, actorOf(request), request.params.id);
    return readGym(ctx, request.params.id);
  });

  route(api, 'PUT /gyms/:id', async (request) => {
    await mustManageGym(ctx, actorOf(request), request.params.id);
    return editGym(ctx, request.params.id, request.body);
  });

  route(api, 'GET /operator/gyms', (request) => searchGyms(ctx, request.query));

  route(api, 'PUT /operator/gyms/:id/certification', (request) =>
    certifyGym(ctx, request.params.id, request.body.certifiedUntil, request.body),
  );
};

import { mustManageGym } from '../../policies/gyms';
import { decideOnMember } from '../../services/roster/decide-on-member';
import { importFighter, searchRegistry } from '../../services/roster/import-fighter';
import { listRoster } from '../../services/roster/list-roster';
import { refreshRoster } from '../../services/roster/refresh-roster';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const rosterRoutes: Routes = (api, ctx) => {
  api.addHook<{ Params: { id: string } }>('preHandler', (request) =>
    mustManageGym(ctx, actorOf(request), request.params.id),
  );

  route(api, 'GET /gyms/:id/roster', (request) => listRoster(ctx, request.params.id, request.query));

  route(api, 'POST /gyms/:id/roster/:fighterId/confirm', ({ params, body }) =>
    decideOnMember(ctx, params.id, params.fighterId, 'confirm', body),
  );

  route(api, 'POST /gyms/:id/roster/:fighterId/reject', ({ params, body }) =>
    decideOnMember(ctx, params.id, params.fighterId, 'reject', body),
  );

  route(api, 'DELETE /gyms/:id/roster/:fighterId', ({ params, body }) =>
    decideOnMember(ctx, params.id, params.fighterId, 'remove', body),
  );

  route(api, 'GET /gyms/:id/registry', (request) =>
    searchRegistry(ctx, request.params.id, request.query.licenceNumber),
  );

  route(api, 'POST /gyms/:id/roster/import', (request) =>
    importFighter(ctx, actorOf(request).id, request.params.id, request.body),
  );

  route(api, 'POST /gyms/:id/roster/refresh', (request) => refreshRoster(ctx, request.params.id));
};

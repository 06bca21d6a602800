import { idParams, pageOf } from '@csm/contract/schemas/common';
import {
  memberParams,
  membership,
  registryHit,
  registrySearch,
  rosterFighter,
  rosterImport,
  rosterQuery,
  rosterRefresh,
} from '@csm/contract/schemas/roster';

import { mustManageGym } from '../../policies/gyms';
import { decideOnMember } from '../../services/roster/decide-on-member';
import { importFighter, searchRegistry } from '../../services/roster/import-fighter';
import { listRoster } from '../../services/roster/list-roster';
import { refreshRoster } from '../../services/roster/refresh-roster';
import { actorOf } from '../access';
import type { Routes } from '../api';

const config = { access: ['gym_manager'] } as const;

const decisions = [
  ['confirm', 'POST', '/confirm', 'Take on a fighter who asked to join'],
  ['reject', 'POST', '/reject', 'Turn down a fighter who asked to join'],
  ['remove', 'DELETE', '', 'Remove a fighter from the roster'],
] as const;

export const rosterRoutes: Routes = (api, ctx) => {
  api.addHook<{ Params: { id: string } }>('preHandler', (request) =>
    mustManageGym(ctx, actorOf(request), request.params.id),
  );

  api.get(
    '/gyms/:id/roster',
    {
      config,
      schema: {
        summary: 'A gym’s pending and active fighters',
        params: idParams,
        querystring: rosterQuery,
        response: { 200: pageOf(rosterFighter) },
      },
    },
    (request) => listRoster(ctx, request.params.id, request.query),
  );

  for (const [decision, method, ending, summary] of decisions) {
    api.route({
      method,
      url: `/gyms/:id/roster/:fighterId${ending}`,
      config,
      schema: { summary, params: memberParams, response: { 200: membership } },
      handler: ({ params }) => decideOnMember(ctx, params.id, params.fighterId, decision),
    });
  }

  api.get(
    '/gyms/:id/registry',
    {
      config,
      schema: {
        summary: 'The initials on a licence, for a certified gym',
        params: idParams,
        querystring: registrySearch,
        response: { 200: registryHit },
      },
    },
    (request) => searchRegistry(ctx, request.params.id, request.query.licenceNumber),
  );

  api.post(
    '/gyms/:id/roster/import',
    {
      config,
      schema: {
        summary: 'Add a fighter from the passport registry',
        params: idParams,
        body: rosterImport,
        response: { 200: membership },
      },
    },
    (request) => importFighter(ctx, actorOf(request).id, request.params.id, request.body),
  );

  api.post(
    '/gyms/:id/roster/refresh',
    {
      config,
      schema: {
        summary: 'Update imported fighters from the registry',
        params: idParams,
        response: { 200: rosterRefresh },
      },
    },
    (request) => refreshRoster(ctx, request.params.id),
  );
};

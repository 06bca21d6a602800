import type { Match } from '@csm/contract/schemas/matches';
import type { FastifyRequest } from 'fastify';

import type { MatchRow } from '../../database/tables/board';
import { ANY_RELATION, openBoard, ownMatch } from '../../policies/board';
import { mustManageGym } from '../../policies/gyms';
import { cancelMatch } from '../../services/board/cancel-bouts';
import { listGymMatches, listOwnMatches, readMatch } from '../../services/board/read-matches';
import { confirmMatch, editMatch, proposeMatch } from '../../services/board/save-match';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const matchRoutes: Routes = (api, ctx) => {
  async function change(
    request: FastifyRequest<{ Params: { id: string } }>,
    work: (bout: MatchRow) => Promise<void>,
  ): Promise<Match> {
    await work(await ownMatch(ctx, actorOf(request), request.params.id, ['board']));
    return readMatch(ctx, request.params.id);
  }

  route(api, 'GET /fighter/matches', (request) => listOwnMatches(ctx, actorOf(request), request.query));

  route(api, 'GET /gyms/:id/matches', async (request) => {
    await mustManageGym(ctx, actorOf(request), request.params.id);
    return listGymMatches(ctx, request.params.id, request.query);
  });

  route(api, 'GET /matches/:id', async (request) =>
    readMatch(ctx, (await ownMatch(ctx, actorOf(request), request.params.id, ANY_RELATION)).id),
  );

  route(api, 'POST /matches', async (request) => {
    await openBoard(ctx, actorOf(request), request.body.eventId);
    return readMatch(ctx, await proposeMatch(ctx, request.body));
  });

  route(api, 'PUT /matches/:id', (request) => change(request, (bout) => editMatch(ctx, bout, request.body)));

  route(api, 'POST /matches/:id/confirm', (request) =>
    change(request, (bout) => confirmMatch(ctx, bout, request.body)),
  );

  route(api, 'POST /matches/:id/cancel', (request) =>
    change(request, (bout) => cancelMatch(ctx, bout, request.body)),
  );
};

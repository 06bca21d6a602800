import { roles } from '@csm/contract/schemas/codes';
import { idParams, pageOf, pageQuery } from '@csm/contract/schemas/common';
import { match, matchInput, matchTerms, type Match } from '@csm/contract/schemas/matches';
import type { FastifyRequest } from 'fastify';

import type { MatchRow } from '../../database/tables/board';
import { ANY_TIE, BOARD_ROLES, openBoard, ownMatch } from '../../policies/board';
import { mustManageGym } from '../../policies/gyms';
import { cancelMatch } from '../../services/board/cancel-bouts';
import { listGymMatches, listOwnMatches, readMatch } from '../../services/board/read-matches';
import { confirmMatch, editMatch, proposeMatch } from '../../services/board/save-match';
import { actorOf } from '../access';
import type { Routes } from '../api';

export const matchRoutes: Routes = (api, ctx) => {
  const config = { access: BOARD_ROLES };
  const response = { 200: match };
  const list = { querystring: pageQuery, response: { 200: pageOf(match) } };

  async function change(
    request: FastifyRequest<{ Params: { id: string } }>,
    work: (bout: MatchRow) => Promise<void>,
  ): Promise<Match> {
    await work(await ownMatch(ctx, actorOf(request), request.params.id, ['board']));
    return readMatch(ctx, request.params.id);
  }

  api.get(
    '/fighter/matches',
    { config: { access: ['fighter'] }, schema: { summary: 'The fighter’s bouts', ...list } },
    (request) => listOwnMatches(ctx, actorOf(request), request.query),
  );

  api.get(
    '/gyms/:id/matches',
    { config: { access: ['gym_manager'] }, schema: { summary: 'A gym’s bouts', params: idParams, ...list } },
    async (request) => {
      await mustManageGym(ctx, actorOf(request), request.params.id);
      return listGymMatches(ctx, request.params.id, request.query);
    },
  );

  api.get(
    '/matches/:id',
    { config: { access: roles }, schema: { summary: 'A bout', params: idParams, response } },
    async (request) => readMatch(ctx, (await ownMatch(ctx, actorOf(request), request.params.id, ANY_TIE)).id),
  );

  api.post(
    '/matches',
    { config, schema: { summary: 'Propose a bout', body: matchInput, response } },
    async (request) => {
      await openBoard(ctx, actorOf(request), request.body.eventId);
      return readMatch(ctx, await proposeMatch(ctx, request.body));
    },
  );

  api.put(
    '/matches/:id',
    { config, schema: { summary: 'Change a proposed bout', params: idParams, body: matchTerms, response } },
    (request) => change(request, (bout) => editMatch(ctx, bout, request.body)),
  );

  api.post(
    '/matches/:id/confirm',
    { config, schema: { summary: 'Confirm a bout', params: idParams, response } },
    (request) => change(request, (bout) => confirmMatch(ctx, bout)),
  );

  api.post(
    '/matches/:id/cancel',
    { config, schema: { summary: 'Cancel a bout and both its registrations', params: idParams, response } },
    (request) => change(request, (bout) => cancelMatch(ctx, bout)),
  );
};

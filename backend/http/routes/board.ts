import {
  board,
  boardSummary,
  wantedFighter,
  wantedMailReceipt,
  wantedQuery,
} from '@csm/contract/schemas/board';
import { idParams, pageOf } from '@csm/contract/schemas/common';
import { galasQuery } from '@csm/contract/schemas/galas';

import { mustBeVerified } from '../../policies/accounts';
import { BOARD_ROLES, openBoard } from '../../policies/board';
import { listFightersWanted } from '../../services/board/fighters-wanted';
import { mailFightersWanted } from '../../services/board/mail-fighters-wanted';
import { listBoards, readBoard } from '../../services/board/read-board';
import { actorOf } from '../access';
import type { Routes } from '../api';

export const boardRoutes: Routes = (api, ctx) => {
  const config = { access: BOARD_ROLES };

  api.get(
    '/boards',
    {
      config,
      schema: {
        summary: 'The galas whose board is open to the caller',
        querystring: galasQuery,
        response: { 200: pageOf(boardSummary) },
      },
    },
    (request) => listBoards(ctx, actorOf(request), request.query),
  );

  api.get(
    '/galas/:id/board',
    { config, schema: { summary: 'A gala’s whole board', params: idParams, response: { 200: board } } },
    async (request) => readBoard(ctx, await openBoard(ctx, actorOf(request), request.params.id)),
  );

  api.post(
    '/galas/:id/fighters-wanted',
    {
      config,
      schema: {
        summary: 'Mail gyms that fighters are wanted',
        params: idParams,
        response: { 200: wantedMailReceipt },
      },
    },
    async (request) => {
      const gala = await openBoard(ctx, actorOf(request), request.params.id);
      mustBeVerified(actorOf(request));
      return mailFightersWanted(ctx, gala.id);
    },
  );

  api.get(
    '/fighters-wanted',
    {
      config: { access: ['gym_manager'] },
      schema: {
        summary: 'Other gyms’ fighters who have no opponent yet, without names',
        querystring: wantedQuery,
        response: { 200: pageOf(wantedFighter) },
      },
    },
    (request) => listFightersWanted(ctx, actorOf(request), request.query),
  );
};

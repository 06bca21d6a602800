import { mustBeVerified } from '../../policies/accounts';
import { openBoard } from '../../policies/board';
import { listFightersWanted } from '../../services/board/fighters-wanted';
import { mailFightersWanted } from '../../services/board/mail-fighters-wanted';
import { listBoards, readBoard } from '../../services/board/read-board';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const boardRoutes: Routes = (api, ctx) => {
  route(api, 'GET /boards', (request) => listBoards(ctx, actorOf(request), request.query));

  route(api, 'GET /galas/:id/board', async (request) =>
    readBoard(ctx, await openBoard(ctx, actorOf(request), request.params.id)),
  );

  route(api, 'POST /galas/:id/fighters-wanted', async (request) => {
    const gala = await openBoard(ctx, actorOf(request), request.params.id);
    mustBeVerified(actorOf(request));
    return mailFightersWanted(ctx, gala.id);
  });

  route(api, 'GET /fighters-wanted', (request) => listFightersWanted(ctx, actorOf(request), request.query));
};

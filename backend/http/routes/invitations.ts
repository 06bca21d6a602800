import { memberKinds } from '@csm/contract/rules/permissions';
import type { Team } from '@csm/contract/schemas/invitations';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import type { Actor } from '../../policies/actor';
import { ownGala } from '../../policies/galas';
import { mustManageGym } from '../../policies/gyms';
import { acceptInvitation } from '../../services/invitations/accept-invitation';
import { readEmailPrefs, saveEmailPrefs } from '../../services/invitations/email-prefs';
import { invite } from '../../services/invitations/invite';
import { readInvitation } from '../../services/invitations/read-invitation';
import { leaveTeam, listMemberships, revokeMembership } from '../../services/invitations/memberships';
import { ensurePromoter } from '../../services/promoters/promoter-profile';
import { actorOf } from '../access';
import type { Api, Routes } from '../api';
import { route } from '../route';

interface TeamKind {
  path: '/gyms/:id/managers' | '/galas/:id/matchmakers';
  role: 'gym_manager' | 'matchmaker';
  policy: (ctx: Context, actor: Actor, placeId: string) => Promise<unknown>;
}

function addTeamRoutes(api: Api, ctx: Context, { path, role, policy }: TeamKind): void {
  async function teamOf(request: FastifyRequest<{ Params: { id: string } }>): Promise<Team> {
    await policy(ctx, actorOf(request), request.params.id);
    return { place: memberKinds[role].place, placeId: request.params.id };
  }

  route(api, `GET ${path}`, async (request) => listMemberships(ctx, await teamOf(request), request.query));

  route(api, `POST ${path}`, async (request) =>
    invite(ctx, actorOf(request), (await teamOf(request)).placeId, { ...request.body, role }),
  );

  route(api, `DELETE ${path}/:membershipId`, async (request) =>
    revokeMembership(ctx, await teamOf(request), request.params.membershipId),
  );
}

export const invitationRoutes: Routes = (api, ctx) => {
  addTeamRoutes(api, ctx, {
    path: '/gyms/:id/managers',
    role: 'gym_manager',
    policy: mustManageGym,
  });
  addTeamRoutes(api, ctx, {
    path: '/galas/:id/matchmakers',
    role: 'matchmaker',
    policy: ownGala,
  });

  const promotersTeam = async (request: FastifyRequest): Promise<Team> => ({
    place: 'promoter',
    placeId: (await ensurePromoter(ctx, actorOf(request))).id,
  });

  route(api, 'GET /promoter/team', async (request) =>
    listMemberships(ctx, await promotersTeam(request), request.query),
  );

  route(api, 'POST /promoter/team', async (request) =>
    invite(ctx, actorOf(request), (await promotersTeam(request)).placeId, request.body),
  );

  route(api, 'DELETE /promoter/team/:id', async (request) =>
    revokeMembership(ctx, await promotersTeam(request), request.params.id),
  );

  route(api, 'DELETE /me/promoters/:id', (request) =>
    leaveTeam(ctx, actorOf(request).id, { place: 'promoter', placeId: request.params.id }),
  );

  route(api, 'POST /invitations/preview', (request) =>
    readInvitation(ctx, actorOf(request).id, request.body.token),
  );

  route(api, 'POST /invitations/accept', (request) =>
    acceptInvitation(ctx, actorOf(request), request.body.token),
  );

  route(api, 'GET /gyms/:id/email-prefs', (request) =>
    readEmailPrefs(ctx, actorOf(request).id, request.params.id),
  );

  route(api, 'PUT /gyms/:id/email-prefs', (request) =>
    saveEmailPrefs(ctx, actorOf(request).id, request.params.id, request.body),
  );
};

import type { InvitedRole, Team } from '@csm/contract/schemas/invitations';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import type { Actor } from '../../policies/actor';
import { ownGala } from '../../policies/galas';
import { mustManageGym } from '../../policies/gyms';
import { acceptInvitation } from '../../services/invitations/accept-invitation';
import { readEmailPrefs, saveEmailPrefs } from '../../services/invitations/email-prefs';
import { invite } from '../../services/invitations/invite';
import { readInvitation } from '../../services/invitations/read-invitation';
import { listMemberships, revokeMembership } from '../../services/invitations/memberships';
import { actorOf } from '../access';
import type { Api, Routes } from '../api';
import { route } from '../route';

interface TeamKind {
  path: '/gyms/:id/managers' | '/galas/:id/matchmakers';
  role: InvitedRole;
  policy: (ctx: Context, actor: Actor, placeId: string) => Promise<unknown>;
}

function addTeamRoutes(api: Api, ctx: Context, { path, role, policy }: TeamKind): void {
  async function teamOf(request: FastifyRequest<{ Params: { id: string } }>): Promise<Team> {
    await policy(ctx, actorOf(request), request.params.id);
    return { role, placeId: request.params.id };
  }

  route(api, `GET ${path}`, async (request) => listMemberships(ctx, await teamOf(request), request.query));

  route(api, `POST ${path}`, async (request) =>
    invite(ctx, actorOf(request), await teamOf(request), request.body.email),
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

import { account, mailedToken } from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';
import { idParams, pageOf, pageQuery } from '@csm/contract/schemas/common';
import {
  invitation,
  invitationInput,
  managerEmailPrefs,
  membership,
  membershipParams,
  type InvitedRole,
  type Team,
} from '@csm/contract/schemas/invitations';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import { ownGala } from '../../policies/galas';
import { mustManageGym } from '../../policies/gyms';
import type { Actor } from '../../services/accounts/actor';
import { acceptInvitation } from '../../services/invitations/accept-invitation';
import { readEmailPrefs, saveEmailPrefs } from '../../services/invitations/email-prefs';
import { invite } from '../../services/invitations/invite';
import { readInvitation } from '../../services/invitations/read-invitation';
import { listMemberships, revokeMembership } from '../../services/invitations/memberships';
import { actorOf } from '../access';
import type { Api, Routes } from '../api';

interface TeamKind {
  path: string;
  noun: string;
  role: InvitedRole;
  runBy: Role;
  policy: (ctx: Context, actor: Actor, placeId: string) => Promise<unknown>;
}

function addTeamRoutes(api: Api, ctx: Context, { path, noun, role, runBy, policy }: TeamKind): void {
  const config = { access: [runBy] };
  const response = { 200: membership };

  async function teamOf(request: FastifyRequest<{ Params: { id: string } }>): Promise<Team> {
    await policy(ctx, actorOf(request), request.params.id);
    return { role, placeId: request.params.id };
  }

  api.get(
    path,
    {
      config,
      schema: {
        summary: `The invited and accepted ${noun}s`,
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(membership) },
      },
    },
    async (request) => listMemberships(ctx, await teamOf(request), request.query),
  );

  api.post(
    path,
    {
      config,
      schema: { summary: `Invite a ${noun} by e-mail`, params: idParams, body: invitationInput, response },
    },
    async (request) => invite(ctx, actorOf(request), await teamOf(request), request.body.email),
  );

  api.delete(
    `${path}/:seatId`,
    {
      config,
      schema: { summary: `Revoke a ${noun} or their invitation`, params: membershipParams, response },
    },
    async (request) => revokeMembership(ctx, await teamOf(request), request.params.seatId),
  );
}

export const invitationRoutes: Routes = (api, ctx) => {
  addTeamRoutes(api, ctx, {
    path: '/gyms/:id/managers',
    noun: 'manager',
    role: 'gym_manager',
    runBy: 'gym_manager',
    policy: mustManageGym,
  });
  addTeamRoutes(api, ctx, {
    path: '/galas/:id/matchmakers',
    noun: 'matchmaker',
    role: 'matchmaker',
    runBy: 'promoter',
    policy: ownGala,
  });

  api.post(
    '/invitations/preview',
    {
      config: { access: 'account' },
      schema: {
        summary: 'What an invitation is for, without using it',
        body: mailedToken,
        response: { 200: invitation },
      },
    },
    (request) => readInvitation(ctx, request.body.token),
  );

  api.post(
    '/invitations/accept',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Accept an invitation and get its role',
        body: mailedToken,
        response: { 200: account },
      },
    },
    (request) => acceptInvitation(ctx, actorOf(request), request.body.token),
  );

  const config = { access: ['gym_manager'] } as const;
  const prefs = { params: idParams, response: { 200: managerEmailPrefs } };

  api.get(
    '/gyms/:id/email-prefs',
    { config, schema: { summary: 'Which invitation e-mails this manager gets', ...prefs } },
    (request) => readEmailPrefs(ctx, actorOf(request).id, request.params.id),
  );

  api.put(
    '/gyms/:id/email-prefs',
    { config, schema: { summary: 'Choose one’s invitation e-mails', body: managerEmailPrefs, ...prefs } },
    (request) => saveEmailPrefs(ctx, actorOf(request).id, request.params.id, request.body),
  );
};

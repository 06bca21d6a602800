import {
  account,
  accountChanges,
  currentPassword,
  device,
  emailChange,
  passwordChange,
  roleInput,
} from '@csm/contract/schemas/accounts';
import { idParams, pageOf, pageQuery } from '@csm/contract/schemas/common';

import { changeEmail } from '../../services/accounts/change-email';
import { changePassword } from '../../services/accounts/change-password';
import { deleteAccount } from '../../services/accounts/delete-account';
import { listDevices, signOutDevice } from '../../services/accounts/devices';
import { endSessions } from '../../services/accounts/end-sessions';
import { takeRole, updateAccount } from '../../services/accounts/update-account';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { refreshCookie } from '../refresh-cookie';

export const accountRoutes: Routes = (api, ctx) => {
  const config = { access: 'account' } as const;
  const response = { 200: account };

  api.get('/me', { config, schema: { summary: 'The signed-in account', response } }, async (request) =>
    actorOf(request),
  );

  api.patch(
    '/me',
    { config, schema: { summary: 'Change the name, language or main role', body: accountChanges, response } },
    (request) => updateAccount(ctx, actorOf(request), request.body),
  );

  api.delete(
    '/me',
    { config, schema: { summary: 'Delete the account', body: currentPassword } },
    async (request, reply) => {
      await deleteAccount(ctx, actorOf(request), request.body.password);
      return refreshCookie(ctx.settings).clear(reply).code(204).send();
    },
  );

  api.post(
    '/me/roles',
    { config, schema: { summary: 'Take a role', body: roleInput, response } },
    (request) => takeRole(ctx, actorOf(request).id, request.body.role),
  );

  api.post(
    '/me/password',
    { config, schema: { summary: 'Change the password and end every other session', body: passwordChange } },
    async (request, reply) => {
      await changePassword(ctx, actorOf(request), request.body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/me/email',
    { config, schema: { summary: 'Mail a confirmation link to a new address', body: emailChange, response } },
    (request) => changeEmail(ctx, actorOf(request), request.body),
  );

  api.get(
    '/me/devices',
    {
      config,
      schema: {
        summary: 'Where the account is signed in',
        querystring: pageQuery,
        response: { 200: pageOf(device) },
      },
    },
    (request) => listDevices(ctx, actorOf(request), request.query),
  );

  api.delete(
    '/me/devices',
    { config, schema: { summary: 'Sign out everywhere else' } },
    async (request, reply) => {
      const { id, sessionId } = actorOf(request);
      await endSessions(ctx, id, { except: sessionId });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me/devices/:id',
    { config, schema: { summary: 'Sign one device out', params: idParams } },
    async (request, reply) => {
      await signOutDevice(ctx, actorOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
};

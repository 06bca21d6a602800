import { cancelEmailChange, changeEmail } from '../../services/accounts/change-email';
import { changePassword } from '../../services/accounts/change-password';
import { deleteAccount } from '../../services/accounts/delete-account';
import { listDevices, signOutDevice, signOutOtherDevices } from '../../services/accounts/devices';
import { removeRole } from '../../services/accounts/remove-role';
import { takeRole, updateAccount } from '../../services/accounts/update-account';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';
import { refreshCookie } from '../refresh-cookie';

export const accountRoutes: Routes = (api, ctx) => {
  route(api, 'GET /me', async (request) => actorOf(request));

  route(api, 'PATCH /me', (request) => updateAccount(ctx, actorOf(request), request.body));

  route(api, 'DELETE /me', async (request, reply) => {
    await deleteAccount(ctx, actorOf(request), request.body.password);
    refreshCookie(ctx.settings).clear(reply);
  });

  route(api, 'POST /me/roles', (request) => takeRole(ctx, actorOf(request).id, request.body.role));

  route(api, 'DELETE /me/roles/:role', (request) => removeRole(ctx, actorOf(request), request.params.role));

  route(api, 'POST /me/password', (request) => changePassword(ctx, actorOf(request), request.body));

  route(api, 'POST /me/email', (request) => changeEmail(ctx, actorOf(request), request.body));

  route(api, 'POST /me/email/cancel', (request) =>
    cancelEmailChange(ctx, actorOf(request), request.body.email),
  );

  route(api, 'GET /me/devices', (request) => listDevices(ctx, actorOf(request), request.query));

  route(api, 'DELETE /me/devices', (request) => signOutOtherDevices(ctx, actorOf(request)));

  route(api, 'DELETE /me/devices/:id', (request) => signOutDevice(ctx, actorOf(request), request.params.id));
};

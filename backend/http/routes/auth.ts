import type { SignedIn } from '@csm/contract/schemas/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { logOut } from '../../services/accounts/devices';
import { logIn } from '../../services/accounts/log-in';
import { describeLink } from '../../services/accounts/mailed-tokens';
import type { Caller } from '../../services/accounts/sign-in';
import { abandonSession, refreshSession } from '../../services/accounts/refresh-session';
import { requestReset, resetPassword } from '../../services/accounts/reset-password';
import { signUp } from '../../services/accounts/sign-up';
import { resendVerification, verifyEmail } from '../../services/accounts/verify-email';
import { actorOf, languageOf, networkAddressOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';
import { refreshCookie } from '../refresh-cookie';

const callerOf = (request: FastifyRequest): Caller => ({
  network: networkAddressOf(request),
  userAgent: request.headers['user-agent'] ?? '',
});

export const authRoutes: Routes = (api, ctx) => {
  const cookie = refreshCookie(ctx.settings);

  async function handOver(
    reply: FastifyReply,
    client: 'web' | undefined,
    signedIn: SignedIn,
  ): Promise<SignedIn> {
    const replaced = client && cookie.read(reply.request);
    if (replaced) await abandonSession(ctx, replaced);
    return cookie.handOver(reply, client, signedIn);
  }

  route(api, 'POST /auth/signup', async (request, reply) => {
    const input = { ...request.body, language: request.body.language ?? languageOf(request) };
    return handOver(reply, input.client, await signUp(ctx, input, callerOf(request)));
  });

  route(api, 'POST /auth/login', async (request, reply) =>
    handOver(reply, request.body.client, await logIn(ctx, request.body, callerOf(request))),
  );

  route(api, 'POST /auth/refresh', async (request, reply) => {
    const { refreshToken, client } = request.body;
    const tokens = await refreshSession(ctx, refreshToken ?? cookie.read(request) ?? '');
    // What came as a cookie leaves as one, or a script could fetch the token by leaving `client` out.
    return cookie.handOver(reply, refreshToken === undefined ? 'web' : client, tokens);
  });

  route(api, 'POST /auth/logout', async (request, reply) => {
    await logOut(ctx, actorOf(request));
    cookie.clear(reply);
  });

  route(api, 'POST /auth/verify', (request) => verifyEmail(ctx, actorOf(request), request.body.token));

  route(api, 'POST /auth/verify/resend', (request) => resendVerification(ctx, actorOf(request)));

  route(api, 'POST /auth/link', (request) => describeLink(ctx, request.body.token));

  route(api, 'POST /auth/reset', (request) => requestReset(ctx, request.body.email));

  route(api, 'POST /auth/reset/confirm', async (request, reply) =>
    handOver(reply, request.body.client, await resetPassword(ctx, request.body, callerOf(request))),
  );
};

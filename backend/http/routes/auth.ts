import {
  account,
  loginInput,
  mailedToken,
  refreshInput,
  resetInput,
  resetRequest,
  signedIn,
  signUpInput,
  tokenPair,
  type SignedIn,
} from '@csm/contract/schemas/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { endSessions } from '../../services/accounts/end-sessions';
import { logIn } from '../../services/accounts/log-in';
import type { Caller } from '../../services/accounts/open-session';
import { abandonSession, refreshSession } from '../../services/accounts/refresh-session';
import { requestReset, resetPassword } from '../../services/accounts/reset-password';
import { signUp } from '../../services/accounts/sign-up';
import { resendVerification, verifyEmail } from '../../services/accounts/verify-email';
import { actorOf, languageOf, networkAddressOf } from '../access';
import type { Routes } from '../api';
import { refreshCookie } from '../refresh-cookie';

const callerOf = (request: FastifyRequest): Caller => ({
  network: networkAddressOf(request),
  userAgent: request.headers['user-agent'] ?? '',
});

export const authRoutes: Routes = (api, ctx) => {
  const cookie = refreshCookie(ctx.settings);
  const open = { access: 'public' } as const;
  const signedInOnly = { access: 'account' } as const;
  const response = { 200: signedIn };

  async function admit(reply: FastifyReply, client: 'web' | undefined, entered: SignedIn): Promise<SignedIn> {
    const replaced = client && cookie.read(reply.request);
    if (replaced) await abandonSession(ctx, replaced);
    return cookie.handOver(reply, client, entered);
  }

  api.post(
    '/auth/signup',
    { config: open, schema: { summary: 'Create a free account and sign in', body: signUpInput, response } },
    async (request, reply) => {
      const input = { ...request.body, language: request.body.language ?? languageOf(request) };
      return admit(reply, input.client, await signUp(ctx, input, callerOf(request)));
    },
  );

  api.post(
    '/auth/login',
    { config: open, schema: { summary: 'Sign in', body: loginInput, response } },
    async (request, reply) =>
      admit(reply, request.body.client, await logIn(ctx, request.body, callerOf(request))),
  );

  api.post(
    '/auth/refresh',
    {
      config: open,
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshInput,
        response: { 200: tokenPair },
      },
    },
    async (request, reply) => {
      const { refreshToken, client } = request.body;
      const tokens = await refreshSession(ctx, refreshToken ?? cookie.read(request) ?? '');
      // What came as a cookie leaves as one, or a script could fetch the token by leaving `client` out.
      return cookie.handOver(reply, refreshToken === undefined ? 'web' : client, tokens);
    },
  );

  api.post(
    '/auth/logout',
    { config: signedInOnly, schema: { summary: 'End this session' } },
    async (request, reply) => {
      const { id, sessionId } = actorOf(request);
      await endSessions(ctx, id, { only: sessionId });
      return cookie.clear(reply).code(204).send();
    },
  );

  api.post(
    '/auth/verify',
    {
      config: signedInOnly,
      schema: {
        summary: 'Confirm an address with its mailed token',
        body: mailedToken,
        response: { 200: account },
      },
    },
    (request) => verifyEmail(ctx, actorOf(request), request.body.token),
  );

  api.post(
    '/auth/verify/resend',
    { config: signedInOnly, schema: { summary: 'Mail the confirmation link again' } },
    async (request, reply) => {
      await resendVerification(ctx, actorOf(request));
      return reply.code(202).send({});
    },
  );

  api.post(
    '/auth/reset',
    {
      config: open,
      schema: { summary: 'Mail a reset link, if the address has an account', body: resetRequest },
    },
    async (request, reply) => {
      await requestReset(ctx, request.body.email);
      return reply.code(202).send({});
    },
  );

  api.post(
    '/auth/reset/confirm',
    { config: open, schema: { summary: 'Choose a new password and sign in', body: resetInput, response } },
    async (request, reply) =>
      admit(reply, request.body.client, await resetPassword(ctx, request.body, callerOf(request))),
  );
};

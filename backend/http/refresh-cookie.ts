import type { TokenPair } from '@csm/contract/schemas/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { REVOCATION_DAYS } from '../services/accounts/end-sessions';
import type { Settings } from '../support/settings';

/** Outlasts the session, whose end the server decides: without its cookie, a revoked browser would keep its tickets. */
const COOKIE_SECONDS = REVOCATION_DAYS * 86_400;

interface RefreshCookie {
  read(request: FastifyRequest): string | undefined;
  /** The reply's body. For the web app, the refresh token moves from it to where no script can read it. */
  handOver<Tokens extends TokenPair>(reply: FastifyReply, client: 'web' | undefined, tokens: Tokens): Tokens;
  clear(reply: FastifyReply): FastifyReply;
}

export function refreshCookie({ publicUrl }: Settings): RefreshCookie {
  const secure = publicUrl.startsWith('https:');
  const name = secure ? '__Secure-refresh' : 'refresh';
  const set = (reply: FastifyReply, value: string, maxAge: number): FastifyReply =>
    reply.header(
      'set-cookie',
      reply.server.serializeCookie(name, value, {
        httpOnly: true,
        sameSite: 'strict',
        path: '/api/auth',
        secure,
        maxAge,
      }),
    );
  return {
    read: (request) => request.server.parseCookie(request.headers.cookie ?? '')[name],
    handOver(reply, client, tokens) {
      if (client !== 'web' || !tokens.refreshToken) return tokens;
      set(reply, tokens.refreshToken, COOKIE_SECONDS);
      return { ...tokens, refreshToken: undefined };
    },
    clear: (reply) => set(reply, '', 0),
  };
}

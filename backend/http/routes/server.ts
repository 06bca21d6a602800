import { healthReader } from '../../services/health';
import { readServerStatus } from '../../services/operations/server-status';
import type { Routes } from '../api';
import { route } from '../route';

export const serverRoutes: Routes = (api, ctx) => {
  const readHealth = healthReader(ctx);

  // No rate limit: a whole hall asks this from one Wi-Fi to learn whether it is online.
  route(
    api,
    'GET /health',
    async (_request, reply) => {
      const state = await readHealth();
      reply.code(state.status === 'ok' ? 200 : 503);
      return state;
    },
    { rateLimit: false },
  );

  route(api, 'GET /operator/server', () => readServerStatus(ctx));

  route(api, 'GET /openapi.json', async () => api.swagger());
};

import type { Health } from '@csm/contract/schemas/server';

import { sharedRead } from '../../database/shared-read';
import { readHealth } from '../../services/health';
import type { Routes } from '../api';
import { route } from '../route';

export const serverRoutes: Routes = (api, ctx) => {
  const sharedHealth = sharedRead<void, Health>(() => readHealth(ctx));

  // No rate limit: a whole hall asks this from one Wi-Fi to learn whether it is online.
  route(
    api,
    'GET /health',
    async (_request, reply) => {
      const state = await sharedHealth();
      reply.code(state.status === 'ok' ? 200 : 503);
      return state;
    },
    { rateLimit: false },
  );

  route(api, 'GET /openapi.json', async () => api.swagger());
};

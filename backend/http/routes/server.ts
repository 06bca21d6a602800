import { health, type Health } from '@csm/contract/schemas/server';

import { sharedRead } from '../../database/shared-read';
import { readHealth } from '../../services/health';
import type { Routes } from '../api';

export const serverRoutes: Routes = (api, ctx) => {
  const sharedHealth = sharedRead<void, Health>(() => readHealth(ctx));

  api.get(
    '/health',
    {
      // A whole hall asks this from one Wi-Fi to learn whether it is online.
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Whether the server is ready, and how much mail waits',
        response: { 200: health, 503: health },
      },
    },
    async (_request, reply) => {
      const state = await sharedHealth();
      return reply.code(state.status === 'ok' ? 200 : 503).send(state);
    },
  );

  api.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, async () =>
    api.swagger(),
  );
};

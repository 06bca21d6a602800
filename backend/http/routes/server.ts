import { health } from '@csm/contract/schemas/server';

import { readHealth } from '../../services/health';
import type { Routes } from '../api';

export const serverRoutes: Routes = (api, ctx) => {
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
      const state = await readHealth(ctx);
      return reply.code(state.status === 'ok' ? 200 : 503).send(state);
    },
  );

  api.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, async () =>
    api.swagger(),
  );
};

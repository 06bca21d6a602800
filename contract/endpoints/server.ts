import { health } from '../schemas/server';
import type { EndpointTable } from './endpoint';

export const serverEndpoints = {
  'GET /health': {
    access: 'public',
    summary: 'Whether the server is ready, with waiting mail, free disk space and the last good backup',
    reply: health,
    statuses: [200, 503],
  },
  'GET /openapi.json': {
    access: 'public',
    summary: 'This document',
    reply: 'file',
  },
} as const satisfies EndpointTable;

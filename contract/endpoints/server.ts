import { health, serverStatus } from '../schemas/server';
import type { EndpointTable } from './endpoint';

export const serverEndpoints = {
  'GET /health': {
    access: 'public',
    summary: 'Whether the server is ready, with waiting mail, free disk space and the last good backup',
    reply: health,
    statuses: [200, 503],
  },
  'GET /operator/server': {
    access: 'operator',
    summary: 'Disk space, backups and mail, and which of them need an operator',
    reply: serverStatus,
  },
  'GET /openapi.json': {
    access: 'public',
    summary: 'This document',
    reply: 'file',
  },
} as const satisfies EndpointTable;

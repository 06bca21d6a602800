import { liveQuery } from '../schemas/boxes';
import { liveHeaders } from '../schemas/notifications';
import type { EndpointTable } from './endpoint';

export const liveEndpoints = {
  'GET /live': {
    access: 'account',
    permission: 'reports.read',
    summary:
      'Server-sent events: `notification`, whose id is its seq, `read` when any device read one, and with `gala` its `boxes`',
    query: liveQuery,
    headers: liveHeaders,
    reply: 'events',
  },
} as const satisfies EndpointTable;

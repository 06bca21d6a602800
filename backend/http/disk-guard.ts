import type { EndpointName } from '@csm/contract/endpoints/types';

import type { Context } from '../context';
import { requireRoomToWrite } from '../services/operations/disk';
import type { Api } from './api';

/** What the reserve is for: a hall is still let in, nobody is signed out, and an operator can sign in to look. */
const ON_THE_RESERVE = new Set<EndpointName | undefined>([
  'POST /door/galas',
  'POST /door/scans',
  'POST /orders/:id/tickets/:ticketId/admit',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
]);

/** Refuses writes while the database still has room to finish those that it has begun. */
export function guardDisk(api: Api, ctx: Context): void {
  api.addHook('preHandler', async ({ method, routeOptions }) => {
    if (method === 'GET' || method === 'HEAD' || ON_THE_RESERVE.has(routeOptions.config.endpoint)) return;
    requireRoomToWrite(ctx.settings);
  });
}

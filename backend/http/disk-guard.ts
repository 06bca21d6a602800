import type { Context } from '../context';
import { requireRoomToWrite } from '../services/operations/disk';
import type { Api } from './api';

/** What the reserve is for: a hall is still let in, nobody is signed out, and an operator can sign in to look. */
const ON_THE_RESERVE = /^\/api\/(door\/|auth\/(login|refresh|logout)|orders\/.*\/admit$)/;

/** Refuses writes while the database still has room to finish those that it has begun. */
export function guardDisk(api: Api, ctx: Context): void {
  api.addHook('preHandler', async ({ method, routeOptions }) => {
    if (method === 'GET' || method === 'HEAD' || ON_THE_RESERVE.test(routeOptions.url ?? '')) return;
    requireRoomToWrite(ctx.settings);
  });
}

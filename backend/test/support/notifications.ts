import type { Subject } from '@csm/contract/schemas/codes';

import type { Context } from '../../context';
import { notify } from '../../notifications/notify';
import { ok, type Client } from './client';

/** Oldest first. */
export const inboxOf = async (caller: Client, subject?: Subject): Promise<any[]> =>
  (await ok(caller.get('/notifications?after=0&limit=200'))).items.filter(
    (item: any) => !subject || item.subject === subject,
  );

export const setSwitches = (caller: Client, subject: Subject, push: boolean, email: boolean) =>
  ok(caller.put(`/me/notification-prefs/${subject}`, { push, email }));

/** Raises messages without an action behind them. Each is known by its link. */
export const raise = (ctx: Context, userId: string, links: string[], subject: Subject = 'fighter_joined') =>
  notify(
    ctx,
    subject,
    links.map((link) => ({ userId, link, message: { kind: 'test' } })),
  );

export const numbered = (count: number, from = 1) =>
  Array.from({ length: count }, (_, at) => `/${from + at}`);

import type { Device } from '@csm/contract/schemas/accounts';
import type { Page, PageQuery } from '@csm/contract/schemas/common';

import type { Context } from '../../context';
import { readPage } from '../../database/paging';
import type { Actor } from '../../policies/actor';
import { notFound } from '../../support/refusal';
import { endSessions } from './end-sessions';
import { idleLimit } from './refresh-session';

export const listDevices = (ctx: Context, actor: Actor, query: PageQuery): Promise<Page<Device>> =>
  readPage(
    ctx.db
      .selectFrom('sessions')
      .select(['id', 'device as name', 'createdAt as signedInAt', 'refreshedAt as lastSeenAt'])
      .select((eb) => eb('id', '=', actor.sessionId).$castTo<boolean>().as('current'))
      .where('userId', '=', actor.id)
      .where('refreshedAt', '>', idleLimit(ctx)),
    { by: ['createdAt', 'id'], direction: 'desc' },
    query,
  );

export async function signOutDevice(ctx: Context, actor: Actor, sessionId: string): Promise<void> {
  if ((await endSessions(ctx, actor.id, { only: sessionId, reason: 'signed_out' })) === 0) throw notFound();
}

export async function signOutOtherDevices(ctx: Context, actor: Actor): Promise<void> {
  await endSessions(ctx, actor.id, { except: actor.sessionId, reason: 'signed_out' });
}

export async function logOut(ctx: Context, actor: Actor): Promise<void> {
  await endSessions(ctx, actor.id, { only: actor.sessionId, reason: null });
}

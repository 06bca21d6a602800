import { startLiveInboxes } from '../../notifications/live-inboxes';
import { ownGala } from '../../policies/galas';
import { startBoxFeed } from '../../services/boxes/box-feed';
import { inboxStateOf } from '../../services/notifications/inbox';
import { actorOf, enforce } from '../access';
import type { Routes } from '../api';
import { route } from '../route';
import { openEventStream } from '../event-stream';

export const liveRoutes: Routes = (api, ctx) => {
  const inboxes = startLiveInboxes(ctx);
  const boxes = startBoxFeed(ctx);
  // A member's removal closes their feeds by a signal, which may have gone unheard.
  const teamChecks = new Set<() => void>();
  ctx.signals.on('resumed', () => teamChecks.forEach((check) => check()));
  api.addHook('preClose', async () => void (await Promise.all([inboxes.stop(), boxes.stop()])));

  route(api, 'GET /live', async (request, reply) => {
    const actor = actorOf(request);
    if (request.query.gala) enforce(request, ['promoter']);
    const gala = request.query.gala && (await ownGala(ctx, actor, request.query.gala));
    const { lastSeq } = await inboxStateOf(ctx, actor.id);
    // A cursor from before a restored backup may lie ahead of the inbox.
    const cursor = Math.min(request.headers['last-event-id'] ?? lastSeq, lastSeq);
    const stream = inboxes.listen(actor, cursor, () => openEventStream(reply));
    if (!gala || stream.closed.aborted) return;
    boxes.watch(gala.id, stream.sendLatest, stream.closed);
    if (gala.actorRole === 'owner') return;
    const check = (): void => void ownGala(ctx, actor, gala.id).catch(stream.close);
    teamChecks.add(check);
    stream.closed.addEventListener('abort', () => teamChecks.delete(check));
    check();
  });
};

import { liveHeaders } from '@csm/contract/schemas/notifications';

import { startLiveInboxes } from '../../notifications/live-inboxes';
import { inboxStateOf } from '../../services/notifications/inbox';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { openEventStream } from '../event-stream';

export const liveRoutes: Routes = (api, ctx) => {
  const inboxes = startLiveInboxes(ctx);
  api.addHook('preClose', async () => inboxes.stop());

  api.get(
    '/live',
    {
      config: { access: 'account' },
      exposeHeadRoute: false,
      schema: {
        summary:
          'Server-sent events: `notification`, whose id is its seq, and `read` when any device read one',
        headers: liveHeaders,
      },
    },
    async (request, reply) => {
      const actor = actorOf(request);
      const { lastSeq } = await inboxStateOf(ctx, actor.id);
      // A cursor from before a restored backup may lie ahead of the inbox.
      const cursor = Math.min(request.headers['last-event-id'] ?? lastSeq, lastSeq);
      inboxes.listen(actor, cursor, () => openEventStream(reply));
    },
  );
};

import { comingReminders } from '../../notifications/reminders';
import { inboxStateOf, markAllRead, markOneRead, readInbox } from '../../services/notifications/inbox';
import { readPrefs, savePref } from '../../services/notifications/prefs';
import { sendTest } from '../../services/notifications/send-test';
import { actorOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

export const notificationRoutes: Routes = (api, ctx) => {
  route(api, 'GET /notifications', (request) => readInbox(ctx, actorOf(request), request.query));

  route(api, 'GET /notifications/unread', (request) => inboxStateOf(ctx, actorOf(request).id));

  route(api, 'POST /notifications/:seq/read', (request) =>
    markOneRead(ctx, actorOf(request), request.params.seq),
  );

  route(api, 'POST /notifications/read', (request) => markAllRead(ctx, actorOf(request), request.body.upTo));

  route(api, 'GET /me/notification-prefs', async (request) => ({
    items: await readPrefs(ctx, actorOf(request).id),
    next: null,
  }));

  route(api, 'PUT /me/notification-prefs/:subject', (request) =>
    savePref(ctx, actorOf(request).id, request.params.subject, request.body),
  );

  route(api, 'POST /me/notification-prefs/:subject/test', (request) =>
    sendTest(ctx, actorOf(request), request.params.subject),
  );

  route(api, 'GET /me/reminders', async (request) => ({
    items: await comingReminders(ctx, actorOf(request)),
    next: null,
  }));
};

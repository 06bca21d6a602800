import { pageOf } from '@csm/contract/schemas/common';
import {
  comingReminder,
  inboxPage,
  inboxState,
  notificationPref,
  notificationsQuery,
  readAllInput,
  seqParams,
  subjectParams,
  switches,
} from '@csm/contract/schemas/notifications';

import { comingReminders } from '../../notifications/reminders';
import { inboxStateOf, markAllRead, markOneRead, readInbox } from '../../services/notifications/inbox';
import { readPrefs, savePref } from '../../services/notifications/prefs';
import { sendTest } from '../../services/notifications/send-test';
import { actorOf } from '../access';
import type { Routes } from '../api';

export const notificationRoutes: Routes = (api, ctx) => {
  const config = { access: 'account' } as const;
  const response = { 200: inboxState };

  api.get(
    '/notifications',
    {
      config,
      schema: {
        summary: 'The inbox, newest first; with `after`, oldest first',
        querystring: notificationsQuery,
        response: { 200: inboxPage },
      },
    },
    (request) => readInbox(ctx, actorOf(request), request.query),
  );

  api.get(
    '/notifications/unread',
    { config, schema: { summary: 'How many are unread', response } },
    (request) => inboxStateOf(ctx, actorOf(request).id),
  );

  api.post(
    '/notifications/:seq/read',
    { config, schema: { summary: 'Mark one as read', params: seqParams, response } },
    (request) => markOneRead(ctx, actorOf(request), request.params.seq),
  );

  api.post(
    '/notifications/read',
    { config, schema: { summary: 'Mark all as read, up to a seq', body: readAllInput, response } },
    (request) => markAllRead(ctx, actorOf(request), request.body.upTo),
  );

  api.get(
    '/me/notification-prefs',
    {
      config,
      schema: { summary: 'The two switches of each subject', response: { 200: pageOf(notificationPref) } },
    },
    async (request) => ({ items: await readPrefs(ctx, actorOf(request).id), next: null }),
  );

  api.put(
    '/me/notification-prefs/:subject',
    {
      config,
      schema: {
        summary: 'Set a subject’s switches',
        params: subjectParams,
        body: switches,
        response: { 200: notificationPref },
      },
    },
    (request) => savePref(ctx, actorOf(request).id, request.params.subject, request.body),
  );

  api.post(
    '/me/notification-prefs/:subject/test',
    {
      config,
      schema: {
        summary: 'Send oneself a test; the answer says by which channels it goes',
        params: subjectParams,
        response: { 200: switches },
      },
    },
    (request) => sendTest(ctx, actorOf(request), request.params.subject),
  );

  api.get(
    '/me/reminders',
    {
      config,
      schema: {
        summary: 'The nearest coming reminders, for a phone to schedule',
        response: { 200: pageOf(comingReminder) },
      },
    },
    async (request) => ({ items: await comingReminders(ctx, actorOf(request)), next: null }),
  );
};

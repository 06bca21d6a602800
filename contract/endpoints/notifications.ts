import { pageOf } from '../schemas/common';
import {
  comingReminder,
  inboxPage,
  inboxState,
  notificationPref,
  notificationsQuery,
  readAllInput,
  seqParams,
  subjectParams,
  switchChanges,
  switches,
  unsubscribeParams,
} from '../schemas/notifications';
import type { EndpointTable } from './endpoint';

export const notificationEndpoints = {
  'GET /notifications': {
    access: 'account',
    summary: 'The inbox, newest first; with `after`, oldest first',
    query: notificationsQuery,
    reply: inboxPage,
  },
  'GET /notifications/unread': {
    access: 'account',
    summary: 'How many are unread',
    reply: inboxState,
  },
  'POST /notifications/:seq/read': {
    access: 'account',
    summary: 'Mark one as read',
    params: seqParams,
    reply: inboxState,
  },
  'POST /notifications/read': {
    access: 'account',
    summary: 'Mark all as read, up to a seq',
    body: readAllInput,
    reply: inboxState,
  },
  'GET /me/notification-prefs': {
    access: 'account',
    summary: 'The two switches of each subject',
    reply: pageOf(notificationPref),
  },
  'PUT /me/notification-prefs/:subject': {
    access: 'account',
    summary: 'Set a subject’s switches',
    params: subjectParams,
    body: switchChanges,
    reply: notificationPref,
  },
  'POST /me/notification-prefs/:subject/test': {
    access: 'account',
    summary: 'Send oneself a test; the answer says by which channels it goes',
    params: subjectParams,
    reply: switches,
  },
  'GET /me/reminders': {
    access: 'account',
    summary: 'The nearest coming reminders, for a phone to schedule',
    reply: pageOf(comingReminder),
  },
  'GET /unsubscribe/:userId/:subject/:signature': {
    access: 'public',
    summary: 'The page that offers to stop a subject’s mail',
    params: unsubscribeParams,
    reply: 'page',
  },
  'POST /unsubscribe/:userId/:subject/:signature': {
    access: 'public',
    summary: 'Stop a subject’s mail in one click (RFC 8058)',
    params: unsubscribeParams,
    // Providers send a form in either encoding, and it says nothing that the address does not.
    uploadBytes: 256 * 1024,
    reply: 'page',
  },
} as const satisfies EndpointTable;

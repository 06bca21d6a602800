import { defaultPref } from '@csm/contract/rules/notification-defaults';
import { subjects } from '@csm/contract/schemas/codes';
import type { ComingReminder, Notification } from '@csm/contract/schemas/notifications';

import { server } from './server';
import { streams } from './streams';

/** Sets the API's replies for an inbox that already holds this many read messages. */
export function serveInbox(earlier = 0) {
  const messages: Notification[] = [];
  const state = () => ({ unread: messages.filter(({ readAt }) => !readAt).length, lastSeq: messages.length });
  const inbox = {
    prefs: subjects.map(defaultPref),
    reminders: [] as ComingReminder[],
    /** Stores a message that the live feed misses. */
    store(changes: Partial<Notification> = {}) {
      const seq = messages.length + 1;
      const message: Notification = {
        seq,
        subject: 'bout_cancelled',
        title: 'Bout cancelled',
        body: `Bout ${seq} is off.`,
        link: `/gym/matches/${seq}`,
        createdAt: new Date().toISOString(),
        readAt: null,
        ...changes,
      };
      messages.push(message);
      server.on(`POST /notifications/${seq}/read`, () => markRead([message]));
      return message;
    },
    send: (changes?: Partial<Notification>) =>
      streams.opened.at(-1)!.send('notification', inbox.store(changes)),
  };

  function markRead(some: Notification[]) {
    for (const message of some) message.readAt = new Date().toISOString();
    return state();
  }

  for (let count = 0; count < earlier; count++) markRead([inbox.store()]);
  server.on('GET /notifications/unread', state);
  server.on('GET /notifications', ({ query: { after, limit = 50 } }) => {
    const items = after === undefined ? [...messages].reverse() : messages.slice(after);
    const next = items.length > limit ? 'more' : null;
    return { items: items.slice(0, limit).map((item) => ({ ...item })), next, ...state() };
  });
  server.on('POST /notifications/read', ({ body }) => markRead(messages.slice(0, body.upTo)));
  server.on('GET /me/reminders', () => ({ items: inbox.reminders, next: null }));
  server.on('GET /me/notification-prefs', () => ({ items: inbox.prefs, next: null }));
  for (const subject of subjects) {
    server.on(`PUT /me/notification-prefs/${subject}`, ({ body }) => {
      inbox.prefs = inbox.prefs.map((pref) => (pref.subject === subject ? { ...pref, ...body } : pref));
    });
  }
  return inbox;
}

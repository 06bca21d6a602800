import { z } from 'zod';

import { subjects } from './codes';
import { id, instant, pageOf, pageQuery, someSwitchesOf } from './common';

export const channels = ['push', 'email'] as const;
export type Channel = (typeof channels)[number];

const subject = z.enum(subjects);
const seq = z.int().min(0).max(2_147_483_647);
const seqAsText = z.coerce.number().pipe(seq);

export const notification = z.object({
  seq,
  subject,
  title: z.string(),
  body: z.string(),
  /** An address in the app. */
  link: z.string(),
  createdAt: instant,
  readAt: instant.nullable(),
  /** On a reminder: the same as on the one that the device scheduled, so that only one of them alerts. */
  tag: z.string().optional(),
});
export type Notification = z.infer<typeof notification>;

export const notificationsQuery = pageQuery.extend({ after: seqAsText.optional() });
export type NotificationsQuery = z.infer<typeof notificationsQuery>;

export const inboxState = z.object({ unread: z.int(), lastSeq: seq });
export type InboxState = z.infer<typeof inboxState>;

export const inboxPage = pageOf(notification).extend(inboxState.shape);
export type InboxPage = z.infer<typeof inboxPage>;

export const seqParams = z.object({ seq: seqAsText });

/** Names the newest message that the reader saw, so that one arriving meanwhile stays unread. */
export const readAllInput = z.object({ upTo: seq });

export const subjectParams = z.object({ subject });
export const switches = z.object({ push: z.boolean(), email: z.boolean() });
export type Switches = z.infer<typeof switches>;

export const switchChanges = someSwitchesOf(switches);

export const notificationPref = switches.extend({ subject });
export type NotificationPref = z.infer<typeof notificationPref>;

export const comingReminder = notification
  .pick({ title: true, body: true, link: true })
  .extend({ tag: z.string(), at: instant });
export type ComingReminder = z.infer<typeof comingReminder>;

export const liveHeaders = z.looseObject({ 'last-event-id': seqAsText.optional() });

export const unsubscribeParams = z.object({ userId: id, subject, signature: z.base64url().length(43) });
export type UnsubscribeParams = z.infer<typeof unsubscribeParams>;

import type { Subject } from '@csm/contract/schemas/codes';
import type { Channel } from '@csm/contract/schemas/notifications';
import type { Generated, Selectable } from 'kysely';

import type { Day, Json, Moment } from './columns';

/** A gala as it stood when the message was raised. */
export interface GalaFacts {
  gala: string;
  startsAt: string;
  timeZone: string;
}

export type BoutKind = 'boutProposed' | 'boutConfirmed' | 'boutCancelled' | 'galaCancelled';
export type OrderKind = 'orderPaid' | 'orderUnpaid' | 'orderFailed' | 'orderRefunded' | 'paymentReversed';

/** The facts of a message. It gets its words when it is read, in the language of that moment. */
export type Message =
  | ({ kind: BoutKind; red: string | null; blue: string | null } & GalaFacts)
  | ({ kind: 'reminder'; eventId: string; venue: string } & GalaFacts)
  | { kind: OrderKind; gala: string; number: string; cents: number; currency: string }
  | { kind: 'sales'; gala: string; count: number; cents: number; currency: string }
  | { kind: 'commissionLowered'; gala: string; gym: string; percent: number; cents: number; currency: string }
  | { kind: 'lastSeatsHeld'; gala: string; type: string; seats: number }
  | { kind: 'statementNeeded'; gala: string; count: number }
  | { kind: 'salesAtGalas'; count: number; galas: number }
  | { kind: 'joinRequested' | 'joinConfirmed'; fighter: string; gym: string }
  | { kind: 'banned' | 'banLifted' | 'ownBan' | 'ownBanLifted'; fighter: string }
  | { kind: 'test' };

interface Addressed {
  userId: string;
  subject: Subject;
  message: Json<Message>;
  link: string;
  createdAt: Moment;
}

export interface NotificationTables {
  outbox: Addressed & { id: Generated<number>; onlyBy: Channel | null };
  notifications: Addressed & { seq: number; readAt: Moment | null };
  notificationPrefs: { userId: string; subject: Subject; push: boolean; email: boolean };
  paymentTallies: { eventId: string; channel: Channel; userId: string; orders: number; cents: number };
  paymentPauses: { userId: string; channel: Channel; endsAt: Moment };
  reminded: { eventId: string; galaDay: Day; userId: string };
}

export type NotificationRow = Selectable<NotificationTables['notifications']>;

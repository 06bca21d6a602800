import type { Subject } from '@csm/contract/schemas/codes';
import type { Page } from '@csm/contract/schemas/common';
import type {
  ComingReminder,
  InboxPage,
  InboxState,
  NotificationPref,
  Switches,
} from '@csm/contract/schemas/notifications';

import { api } from '@/api/http';
import { localChannel } from '@/push/chosen-channel';

export const readInbox = (cursor?: string): Promise<InboxPage> =>
  api.get('/notifications', { params: { cursor } });

export const markRead = (seq: number): Promise<InboxState> => api.post(`/notifications/${seq}/read`);

export const markAllRead = (upTo: number): Promise<InboxState> => api.post('/notifications/read', { upTo });

export const readPrefs = async (): Promise<NotificationPref[]> =>
  localChannel?.prefs() ?? (await api.get<Page<NotificationPref>>('/me/notification-prefs')).items;

export const sendTest = (subject: Subject): Promise<Switches> =>
  api.post(`/me/notification-prefs/${subject}/test`);

export const readComingReminders = async (): Promise<ComingReminder[]> =>
  localChannel ? [] : (await api.get<Page<ComingReminder>>('/me/reminders')).items;

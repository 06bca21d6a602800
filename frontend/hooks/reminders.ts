import type { ComingReminder } from '@csm/contract/schemas/notifications';
import { useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { localChannel } from '@/push/chosen-channel';
import { useAccount } from '@/session';

import { refetchOn } from './shared/refetch-on';

export const remindersKey = ['reminders'] as const;
refetchOn(
  ['new_match', 'registration_confirmed', 'bout_cancelled', 'payment', 'event_reminder'],
  remindersKey,
);

const POLL_MS = 15 * 60_000;

export const readComingReminders = async (): Promise<ComingReminder[]> =>
  localChannel ? [] : (await call('GET /me/reminders')).items;

/** What a phone schedules by itself. The server words them in the account's language. */
export function useComingReminders(enabled: boolean): ComingReminder[] | undefined {
  const account = useAccount();
  return useQuery({
    queryKey: [...remindersKey, account?.id, account?.language],
    queryFn: readComingReminders,
    enabled,
    refetchInterval: POLL_MS,
  }).data;
}

import type { Subject } from '@csm/contract/schemas/codes';
import type { NotificationPref, Switches } from '@csm/contract/schemas/notifications';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { toast } from '@/store/toast';
import { i18n } from '@/i18n/i18n';
import { localChannel, pushChannel } from '@/push/chosen-channel';
import { queryClient } from '@/api/query-cache';
import { call } from '@/api/client';

import { remindersKey } from './reminders';
import { useWrite, type Write } from './shared/use-write';

const prefsKey = ['notification-prefs'] as const;

export const usePrefs = (): UseQueryResult<NotificationPref[]> =>
  useQuery({
    queryKey: prefsKey,
    queryFn: async () => localChannel?.prefs() ?? (await call('GET /me/notification-prefs')).items,
    meta: { stored: true },
  });

const showPref = (pref: NotificationPref): void =>
  void queryClient.setQueryData<NotificationPref[]>(prefsKey, (prefs) =>
    prefs?.map((other) => (other.subject === pref.subject ? pref : other)),
  );

/** A switch moves at once and moves back if the save fails. Saves go one after another, so the last press wins. */
export function useSetPref(): (before: NotificationPref, change: Partial<Switches>) => void {
  const { mutate } = useMutation({
    mutationKey: prefsKey,
    scope: { id: 'notification-prefs' },
    mutationFn: ({ before, change }: { before: NotificationPref; change: Partial<Switches> }) =>
      pushChannel.setPrefs(before.subject, change.push, change.email),
    async onMutate({ before, change }) {
      await queryClient.cancelQueries({ queryKey: prefsKey });
      showPref({ ...before, ...change });
    },
    onError(error, { before }) {
      showPref(before);
      toast(error);
    },
    onSettled() {
      if (queryClient.isMutating({ mutationKey: prefsKey }) > 1) return;
      for (const queryKey of [prefsKey, remindersKey]) void queryClient.invalidateQueries({ queryKey });
    },
  });
  return (before, change) => mutate({ before, change });
}

export const useSendTest = (): Write<Subject, Switches> =>
  useWrite((subject) => call('POST /me/notification-prefs/:subject/test', { params: { subject } }), {
    // A pushed test is its own confirmation.
    onSuccess: ({ push, email }) =>
      push ||
      toast(email ? i18n.t('inbox.test.mailed') : { tone: 'warning', message: i18n.t('inbox.test.nothing') }),
  });

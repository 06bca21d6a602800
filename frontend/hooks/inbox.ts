import { subjects } from '@csm/contract/schemas/codes';
import type { InboxPage, InboxState, Notification } from '@csm/contract/schemas/notifications';
import { useQuery } from '@tanstack/react-query';

import type { Tap } from '@/push/system-alerts';
import { queryClient } from '@/api/query-cache';
import { openLink } from '@/routing/actions';
import { call } from '@/api/client';
import { useAccount, useSession } from '@/session';

import { refetchOn } from './shared/refetch-on';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const inboxKey = ['inbox'] as const;
refetchOn(subjects, inboxKey);

export const refreshInbox = (): Promise<void> => queryClient.invalidateQueries({ queryKey: inboxKey });

/** The server words the messages in the account's language, so that is part of the key. */
export function useInbox(): Paged<Notification, InboxPage> {
  return usePaged(
    [...inboxKey, 'list', useAccount()?.language],
    (cursor) => call('GET /notifications', { query: { cursor } }),
    { meta: { stored: true } },
  );
}

export function useUnread(): number | undefined {
  const signedIn = useAccount() !== null;
  const { data } = useQuery({
    queryKey: [...inboxKey, 'unread'],
    queryFn: () => call('GET /notifications/unread'),
    meta: { stored: true },
    enabled: signedIn,
  });
  return signedIn ? data?.unread : undefined;
}

const markRead = (seq: number): Promise<InboxState> =>
  call('POST /notifications/:seq/read', { params: { seq } });

export const useMarkRead = (): Write<number> => useWrite(markRead, { invalidates: [inboxKey] });

export const useMarkAllRead = (): Write<number> =>
  useWrite((upTo) => call('POST /notifications/read', { body: { upTo } }), { invalidates: [inboxKey] });

/** The screen opens at once, also offline. A message that could not be marked stays unread. */
export function openMessage({ link, seq }: Tap): void {
  openLink(link);
  if (seq !== undefined && useSession.getState().account) markRead(seq).then(refreshInbox, () => undefined);
}

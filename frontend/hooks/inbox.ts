import type { InboxPage, Notification } from '@csm/contract/schemas/notifications';
import { useQuery } from '@tanstack/react-query';

import { readInboxState } from '@/push/server-channel';
import type { Tap } from '@/push/system-alerts';
import { queryClient } from '@/api/query-cache';
import { openLink } from '@/routing/actions';
import { markAllRead, markRead, readInbox } from '@/services/notifications';
import { useAccount, useSession } from '@/store/session';

import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const inboxKey = ['inbox'] as const;

export const refreshInbox = (): Promise<void> => queryClient.invalidateQueries({ queryKey: inboxKey });

/** The server words the messages in the account's language, so that is part of the key. */
export function useInbox(): Paged<Notification, InboxPage> {
  return usePaged([...inboxKey, 'list', useAccount()?.language], readInbox);
}

export function useUnread(): number | undefined {
  const signedIn = useAccount() !== null;
  const { data } = useQuery({
    queryKey: [...inboxKey, 'unread'],
    queryFn: readInboxState,
    enabled: signedIn,
  });
  return signedIn ? data?.unread : undefined;
}

export const useMarkRead = (): Write<number> => useWrite(markRead, { invalidates: [inboxKey] });

export const useMarkAllRead = (): Write<number> => useWrite(markAllRead, { invalidates: [inboxKey] });

/** The screen opens at once, also offline. A message that could not be marked stays unread. */
export function openMessage({ link, seq }: Tap): void {
  openLink(link);
  if (seq !== undefined && useSession.getState().account) markRead(seq).then(refreshInbox, () => undefined);
}

import { subjects } from '@csm/contract/schemas/codes';
import type { InboxPage, InboxState, Notification } from '@csm/contract/schemas/notifications';
import { onlineManager, useQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { isOpenedBy, noteOpened, reportOpened } from '@/push/opened-messages';
import type { Tap } from '@/push/system-alerts';
import { queryClient } from '@/api/query-cache';
import { openLink } from '@/routing/actions';
import { call } from '@/api/client';
import { useAccount, useSession } from '@/session';

import { refetchOn } from './shared/refetch-on';
import { usePaged, type Paged } from './shared/use-paged';
import { useWrite, type Write } from './shared/use-write';

const inboxKey = ['inbox'] as const;
const listKey = [...inboxKey, 'list'];
const unreadKey = [...inboxKey, 'unread'];
refetchOn(subjects, inboxKey);

export const refreshInbox = (): Promise<void> => queryClient.invalidateQueries({ queryKey: inboxKey });

/** The server words the messages in the account's language, so that is part of the key. */
export function useInbox(): Paged<Notification, InboxPage> {
  return usePaged(
    [...listKey, useAccount()?.language],
    (cursor) => call('GET /notifications', { query: { cursor } }),
    { meta: { stored: true } },
  );
}

export function useUnread(): number | undefined {
  const signedIn = useAccount() !== null;
  const { data } = useQuery({
    queryKey: unreadKey,
    queryFn: () => call('GET /notifications/unread'),
    meta: { stored: true },
    enabled: signedIn,
  });
  return signedIn ? data?.unread : undefined;
}

export const useMarkRead = (): Write<number> =>
  useWrite((seq) => call('POST /notifications/:seq/read', { params: { seq } }), { invalidates: [inboxKey] });

export const useMarkAllRead = (): Write<number> =>
  useWrite((upTo) => call('POST /notifications/read', { body: { upTo } }), { invalidates: [inboxKey] });

/** Changes the device's copy, and keeps the moment at which it was last read from the server. */
function editStored<Data>(queryKey: QueryKey, edit: (data: Data) => Data): void {
  for (const { queryKey: key, state } of queryClient.getQueryCache().findAll({ queryKey }))
    queryClient.setQueryData<Data>(key, (data) => data && edit(data), { updatedAt: state.dataUpdatedAt });
}

function showAsRead(tap: Tap): void {
  const isIt = (message: Notification): boolean => !message.readAt && isOpenedBy(tap, message);
  const oneLess = <State extends InboxState>(state: State): State => ({
    ...state,
    unread: Math.max(0, state.unread - 1),
  });
  const lists = queryClient.getQueriesData<InfiniteData<InboxPage>>({ queryKey: listKey });
  if (!lists.some(([, list]) => list?.pages.some(({ items }) => items.some(isIt)))) return;
  const readAt = new Date().toISOString();
  editStored<InboxState>(unreadKey, oneLess);
  editStored<InfiniteData<InboxPage>>(listKey, (list) => ({
    ...list,
    pages: list.pages.map((page) => ({
      ...oneLess(page),
      items: page.items.map((message) => (isIt(message) ? { ...message, readAt } : message)),
    })),
  }));
}

/** Tells the server what was opened here. What it cannot be told now waits for the next call. */
export async function syncOpened(): Promise<void> {
  if (onlineManager.isOnline() && (await reportOpened().catch(() => false))) await refreshInbox();
}

/** The screen opens and the message shows as read at once, also offline. */
export function openMessage(tap: Tap): void {
  openLink(tap.link);
  if ((tap.seq ?? tap.tag) === undefined || !useSession.getState().account) return;
  showAsRead(tap);
  void noteOpened(tap).then(syncOpened);
}

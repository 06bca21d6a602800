import type { InboxPage, InboxState, Notification } from '@csm/contract/schemas/notifications';

import { currentSignIn } from '@/session';
import { call } from '@/api/client';
import { followInbox } from '@/api/live-feed';
import { withAlertLog } from './alert-log';
import { registerDevice } from './permission';
import { sharedSource, type PushChannel } from './push-channel';

export const readInboxState = (): Promise<InboxState> => call('GET /notifications/unread');

/**
 * The messages after a cursor, by default the stored one, and where they start. A new sign-in starts at the end of
 * its inbox, as does a device that is ahead of a restored server.
 */
export async function fetchMissed(cursor?: number): Promise<{ from: number; missed: Notification[] }> {
  const signIn = await currentSignIn();
  const from = cursor ?? (await withAlertLog((log) => log.seq));
  const missed: Notification[] = [];
  const readOn = (after: number): Promise<InboxPage> =>
    call('GET /notifications', { query: { after: missed.at(-1)?.seq ?? after, limit: 200 } });

  let page: InboxPage | undefined;
  while (from !== undefined && page?.next !== null) {
    page = await readOn(from);
    missed.push(...page.items);
  }
  const { lastSeq } = page ?? (await readInboxState());
  if (signIn !== (await currentSignIn())) throw new Error('The account left while its inbox was read');
  if (from !== undefined && from <= lastSeq) return { from, missed };
  await withAlertLog((log) => void (log.seq = lastSeq));
  return { from: lastSeq, missed: [] };
}

/** Push over our own API: the live feed, and the inbox for whatever that missed. */
export const createServerChannel = (): PushChannel => ({
  register: registerDevice,
  setPrefs: async (subject, push, email) =>
    void (await call('PUT /me/notification-prefs/:subject', { params: { subject }, body: { push, email } })),
  onMessage: sharedSource((emit) => {
    let cursor: number | undefined;
    let following = true;
    const listener = (notification: Notification): void => {
      if (!following || notification.seq <= (cursor ?? 0)) return;
      cursor = notification.seq;
      emit(notification);
    };
    const unfollow = followInbox({
      listener,
      async catchUp() {
        const asked = cursor;
        const { from, missed } = await fetchMissed(asked);
        if (cursor === asked) cursor = from;
        missed.forEach(listener);
        return cursor ?? from;
      },
    });
    return () => {
      following = false;
      unfollow();
    };
  }),
});

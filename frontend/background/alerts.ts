import { links } from '@csm/contract/rules/links';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { toast, useShownToast } from '@/store/toast';
import { i18n } from '@/i18n/i18n';
import { useLiveFeed } from '@/api/live-feed';
import { useOnline } from '@/api/use-online';
import { forgetAlertLog, withAlertLog } from '@/push/alert-log';
import { localChannel, pushChannel } from '@/push/chosen-channel';
import { closedApp } from '@/push/closed-app';
import { reportOpened } from '@/push/opened-messages';
import { readPermission } from '@/push/permission';
import type { PushMessage } from '@/push/push-channel';
import { fetchMissed, readInboxState } from '@/push/server-channel';
import { systemAlerts } from '@/push/system-alerts';
import { onSessionEnd, useAccount, useSession } from '@/session';

import { openMessage, refreshInbox, syncOpened, useUnread } from '@/hooks/inbox';
import { usePermission } from '@/hooks/notification-permission';
import { refetchAbout } from '@/hooks/shared/refetch-on';
import { readComingReminders, useComingReminders } from '@/hooks/reminders';

const isSignedIn = (accountId: string): boolean => useSession.getState().account?.id === accountId;

/** Those that no run of the app, no other tab and no other device has told yet. They count as told from here on. */
const claim = (accountId: string, messages: PushMessage[]): Promise<PushMessage[]> =>
  withAlertLog(async (log) => {
    const unshown: PushMessage[] = [];
    for (const message of isSignedIn(accountId) ? messages : []) {
      const { seq, tag, readAt } = message;
      if (seq !== undefined && seq <= (log.seq ?? 0)) continue;
      log.seq = seq ?? log.seq;
      const given = tag !== undefined && (await closedApp?.takeOverReminder(log, tag)) === 'given';
      if (!given && !readAt) unshown.push(message);
    }
    return unshown;
  });

function summarize(messages: PushMessage[]): PushMessage | undefined {
  const newest = messages.at(-1);
  if (!newest || messages.length === 1) return newest;
  return {
    subject: newest.subject,
    title: i18n.t('inbox.several', { count: messages.length }),
    body: [...new Set(messages.map(({ title }) => title))].join(' · '),
    link: links.inbox(),
  };
}

async function showAlert(accountId: string, messages: PushMessage[]): Promise<void> {
  const message = summarize(await claim(accountId, messages));
  const bySystem = AppState.currentState !== 'active' && (await readPermission()) === 'granted';
  if (!message || !isSignedIn(accountId)) return;
  const { subject, title, body } = message;
  const showToast = (): void => toast({ subject, title, message: body, onPress: () => openMessage(message) });
  // Chrome on Android grants the permission and then refuses a page's own notification.
  if (bySystem) await systemAlerts.show(message).catch(showToast);
  else showToast();
}

function alertWhileOpen(accountId: string): () => void {
  const gathered: PushMessage[] = [];
  return pushChannel.onMessage((message) => {
    if (gathered.push(message) > 1) return;
    void systemAlerts.gather().then(() => {
      refetchAbout(gathered.map(({ subject }) => subject));
      return showAlert(accountId, gathered.splice(0));
    });
  });
}

/** The background task's work. */
export async function checkWhileClosed(): Promise<void> {
  const accountId = useSession.getState().account?.id;
  if (!accountId || localChannel) return;
  await showAlert(accountId, (await fetchMissed()).missed);
  await reportOpened();
  const [{ unread }, reminders] = await Promise.all([readInboxState(), readComingReminders()]);
  if ((await readPermission()) !== 'granted' || !isSignedIn(accountId)) return;
  await Promise.all([systemAlerts.setBadge(unread), closedApp?.scheduleReminders(reminders)]);
}

function clearAlerts(): void {
  if (useShownToast.getState().shown?.onPress) useShownToast.setState({ shown: undefined });
  void closedApp?.stopWaking();
  // After the log's turn, so that reminders which are being scheduled go too.
  void forgetAlertLog().then(systemAlerts.clear);
}

// Also when the server ended the sign-in, which the background task may be the first to learn.
onSessionEnd(clearAlerts);

function useClosedAppTasks(): void {
  const account = useAccount();
  const permission = usePermission();
  const allowed = closedApp !== undefined && account !== null && permission === 'granted';
  const accountId = account?.id;
  const reminders = useComingReminders(allowed);
  useEffect(() => {
    if (allowed) void closedApp?.startWaking();
  }, [allowed, accountId]);
  useEffect(() => {
    if (allowed && reminders) void closedApp?.scheduleReminders(reminders);
  }, [allowed, reminders]);
}

/** Brings messages to whoever is signed in, whichever screen is open. It never asks for permission. */
export function useAlerts(): void {
  const accountId = useAccount()?.id;
  const unread = useUnread();
  const online = useOnline();
  useClosedAppTasks();

  // A rise of `unread` may be the reminder that was opened before the server wrote it.
  useEffect(() => void syncOpened(), [accountId, online, unread]);
  useEffect(() => (accountId ? alertWhileOpen(accountId) : undefined), [accountId]);
  useEffect(() => systemAlerts.onTap(openMessage), []);
  useEffect(
    () =>
      useLiveFeed.subscribe((now, before) => now.inboxChanges !== before.inboxChanges && void refreshInbox()),
    [],
  );
  useEffect(() => {
    if (unread !== undefined) void systemAlerts.setBadge(unread);
  }, [unread]);
}

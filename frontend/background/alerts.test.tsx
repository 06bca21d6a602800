import { subjects } from '@csm/contract/schemas/codes';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState, Platform } from 'react-native';

import { Bell } from '@/components/notifications/Bell';
import { useShownToast } from '@/store/toast';
import { usePassport } from '@/hooks/fighter';
import { openMessage, syncOpened } from '@/hooks/inbox';
import { useOwnMatches } from '@/hooks/matches';
import { closedApp } from '@/push/closed-app';
import { readInboxState } from '@/push/server-channel';
import { Inbox } from '@/screens/account/Inbox';
import { queryClient } from '@/api/query-cache';
import { useWaitingLink } from '@/routing/actions';
import { anAccount, signIn } from '@/test/accounts';
import { serveInbox } from '@/test/inbox';
import { phone } from '@/test/phone';
import { renderPart } from '@/test/render';
import { noNetwork, refusal, server } from '@/test/server';
import { streams } from '@/test/streams';

import { checkWhileClosed, useAlerts } from './alerts';
import { restoreSession, signOut } from '@/session';

function Header() {
  useAlerts();
  return <Bell />;
}

async function openApp(openScreen?: ReactNode) {
  const before = streams.opened.length;
  const app = renderPart(
    <>
      <Header />
      {openScreen}
    </>,
  );
  await waitFor(() => expect(streams.opened.length).toBeGreaterThan(before));
  return app;
}

const bodies = () => phone.shown.map(({ content }) => content.body);
const [succeeded, failed] = [[1], [2]];
const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();
const reminder = (tag: string, at = inDays(2)) => ({
  tag,
  at,
  title: 'Event reminder',
  body: `About ${tag}`,
  link: '/orders/1',
});

let inbox: ReturnType<typeof serveInbox>;

beforeEach(async () => {
  AppState.currentState = 'background';
  useShownToast.setState({ shown: undefined });
  useWaitingLink.setState({ path: null });
  closedApp!.whenWoken(checkWhileClosed);
  inbox = serveInbox(3);
  await signIn();
});

describe('with the app open', () => {
  beforeEach(() => void (AppState.currentState = 'active'));

  test('a message shows as a toast and on the bell, and a tap opens it and marks it read', async () => {
    await openApp();
    inbox.send();
    await screen.findByLabelText('Notifications, 1 unread');
    await waitFor(() => expect(phone.badge).toBe(1));
    fireEvent.press(await screen.findByText('Bout 4 is off.'));
    expect(useWaitingLink.getState().path).toBe('/gym/matches/4');
    await screen.findByLabelText('Notifications');
    await waitFor(() => expect(phone.badge).toBe(0));
    expect(phone.shown).toEqual([]);
  });

  test('alerts that arrive together show as one, which opens the inbox', async () => {
    await openApp();
    inbox.send();
    inbox.send();
    inbox.send({ subject: 'suspension', title: 'Suspension' });
    fireEvent.press(await screen.findByText('3 new notifications'));
    expect(useWaitingLink.getState().path).toBe('/inbox');
  });

  test('a message makes the reads of its subject run again, and no others', async () => {
    server.on('GET /fighter/passport', {});
    server.on('GET /fighter/matches', { items: [], next: null });
    function Reads() {
      usePassport();
      useOwnMatches();
      return null;
    }
    const reads = () => ['passport', 'matches'].map((path) => server.callsTo(`GET /fighter/${path}`).length);
    await openApp(<Reads />);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(reads()).toEqual([1, 1]);

    inbox.send({ subject: 'new_match', body: 'A new bout.' });
    await screen.findByText('A new bout.');
    expect(reads()).toEqual([1, 2]);

    inbox.send({ subject: 'fighter_joined', body: 'Welcome.' });
    await screen.findByText('Welcome.');
    expect(reads()).toEqual([2, 2]);
  });

  test('permission is not asked at launch, and the toast needs none', async () => {
    phone.permission.granted = false;
    await openApp();
    inbox.send();
    await screen.findByText('Bout 4 is off.');
    expect([phone.timesAsked, phone.registeredTasks.size]).toEqual([0, 0]);
  });
});

describe('in the background', () => {
  test('a message is a system notification, on Android in the channel of its subject', async () => {
    await openApp();
    inbox.send();
    await waitFor(() => expect(bodies()).toEqual(['Bout 4 is off.']));
    const android = Platform.OS === 'android';
    expect(phone.shown[0]!.trigger).toEqual(android ? { channelId: 'bout_cancelled' } : null);
    expect([...phone.channels.keys()]).toEqual(android ? subjects : []);
  });

  test('one message comes by the live feed and by catch-up, and the app restarts: one alert', async () => {
    const app = await openApp();
    const message = inbox.store();
    streams.opened.at(-1)!.send('notification', message);
    await act(phone.wakeApp);
    app.unmount();
    await openApp();
    streams.opened.at(-1)!.send('notification', message);
    inbox.send();
    await waitFor(() => expect(bodies()).toEqual(['Bout 4 is off.', 'Bout 5 is off.']));
  });
});

describe('with the app closed', () => {
  beforeEach(async () => {
    const app = await openApp();
    await waitFor(() => expect([...phone.registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]));
    app.unmount();
  });

  test('the background task shows what is new and unread, once, and sets the badge', async () => {
    inbox.store({ readAt: inDays(0) });
    inbox.store();
    expect(await phone.wakeApp()).toEqual(succeeded);
    await phone.wakeApp();
    expect([bodies(), phone.badge]).toEqual([['Bout 5 is off.'], 1]);
  });

  test('without a network it fails, and loses nothing', async () => {
    server.on('GET /notifications', noNetwork);
    expect(await phone.wakeApp()).toEqual(failed);
    serveInbox(3).store();
    await phone.wakeApp();
    expect(bodies()).toEqual(['Bout 4 is off.']);
  });

  test('an alert that is tapped with the app killed opens that bout, once', async () => {
    inbox.store();
    await phone.wakeApp();
    const opened: string[] = [];
    const stop = useWaitingLink.subscribe(({ path }) => path && opened.push(path));
    for (let start = 0; start < 2; start++) {
      phone.tap(phone.shown[0]!);
      const app = await openApp();
      await act(async () => phone.tap(phone.shown[0]!));
      app.unmount();
    }
    stop();
    expect(opened).toEqual(['/gym/matches/4']);
    expect(server.callsTo('POST /notifications/4/read')).toHaveLength(1);
  });

  test('reminders are scheduled on the phone, and follow a gala that moves or is cancelled', async () => {
    const [moved, cancelled, nextWeek] = [reminder('a:6'), reminder('b:6'), reminder('a:13', inDays(9))];
    inbox.reminders = [moved, cancelled];
    await phone.wakeApp();
    expect(phone.scheduled.get('a:6')).toMatchObject({
      content: { body: 'About a:6', data: { link: '/orders/1' } },
      trigger: { type: 'date', date: new Date(moved.at), channelId: 'event_reminder' },
    });
    inbox.reminders = [nextWeek];
    await phone.wakeApp();
    expect([...phone.scheduled.keys()]).toEqual(['a:13']);
  });

  test('a phone that was signed out from elsewhere drops its alerts, badge and reminders, and is woken no more', async () => {
    const traces = () => [phone.shown.length, phone.badge, phone.scheduled.size, phone.registeredTasks.size];
    await restoreSession();
    inbox.reminders = [reminder('a:6')];
    inbox.store();
    await phone.wakeApp();
    expect(traces()).toEqual([1, 1, 1, 1]);
    for (const call of ['GET /notifications', 'POST /auth/refresh'])
      server.on(call, refusal(401, 'not_signed_in'));
    await phone.wakeApp();
    await waitFor(() => expect(traces()).toEqual([0, 0, 0, 0]));
  });

  test('a reminder alerts once, whether the phone or the server is first', async () => {
    inbox.reminders = [reminder('phone-first'), reminder('server-first')];
    await phone.wakeApp();
    phone.ring('phone-first');
    for (const { tag, body } of inbox.reminders.splice(0))
      inbox.store({ subject: 'event_reminder', tag, body });
    await phone.wakeApp();
    expect([bodies(), phone.scheduled.size]).toEqual([['About phone-first', 'About server-first'], 0]);
  });
});

describe('a message that is opened', () => {
  const unreadOnServer = async () => (await readInboxState()).unread;
  const connect = (online: boolean) => act(() => onlineManager.setOnline((server.reachable = online)));

  test('offline shows as read at once, and the server is told later, also after a restart', async () => {
    inbox.store();
    const app = await openApp(<Inbox />);
    await screen.findByText('1 unread');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    connect(false);
    fireEvent.press(screen.getByText('Bout 4 is off.'));
    await waitFor(() => expect(screen.queryByText('1 unread')).toBeNull());
    expect(screen.queryByLabelText('Notifications, 1 unread')).toBeNull();
    expect(server.callsTo('POST /notifications/4/read')).toEqual([]);

    app.unmount();
    queryClient.clear();
    connect(true);
    await openApp();
    await waitFor(async () => expect(await unreadOnServer()).toBe(0));
    expect(server.callsTo('POST /notifications/4/read')).toHaveLength(1);
  });

  test.each(['before', 'after'])(
    'through a scheduled reminder, %s the server writes it, becomes read',
    async (when) => {
      const write = () => inbox.send({ subject: 'event_reminder', tag: 'a:6' });
      inbox.store();
      inbox.reminders = [reminder('a:6')];
      await openApp();
      await waitFor(() => expect(phone.scheduled.size).toBe(1));
      phone.ring('a:6');
      if (when === 'after') write();
      await act(async () => phone.tap(phone.shown.find(({ identifier }) => identifier === 'a:6')!));
      await waitFor(() => expect(useWaitingLink.getState().path).toBe('/orders/1'));
      if (when === 'before') write();
      await waitFor(() => expect(server.callsTo('POST /notifications/5/read')).toHaveLength(1));
      expect(await unreadOnServer()).toBe(1);
    },
  );

  test('offline is never marked for the next account', async () => {
    await openApp();
    connect(false);
    await act(async () => openMessage(inbox.store()));
    await act(signOut);
    connect(true);
    await act(() => signIn(anAccount([], { id: 'b' })));
    await act(syncOpened);
    expect(server.callsTo('POST /notifications/:seq/read')).toEqual([]);
  });
});

describe('signing out', () => {
  test('A signs out while offline, B signs in, A is suspended: nothing on this phone', async () => {
    inbox.reminders = [reminder('of-a')];
    await openApp();
    inbox.send();
    await waitFor(() => expect([phone.shown.length, phone.scheduled.size, phone.badge]).toEqual([1, 1, 1]));
    const streamOfA = streams.opened.at(-1)!;

    server.on('POST /auth/logout', noNetwork);
    await act(signOut);
    await waitFor(() =>
      expect([phone.shown, phone.scheduled.size, phone.badge, phone.registeredTasks.size]).toEqual([
        [],
        0,
        0,
        0,
      ]),
    );
    const inboxOfB = serveInbox();
    await act(() => signIn(anAccount([], { id: 'b' })));
    await waitFor(() => expect(streams.opened.at(-1)!.headers['Last-Event-ID']).toBe('0'));

    streamOfA.send('notification', inbox.store({ subject: 'suspension', body: 'A is suspended.' }));
    await act(phone.wakeApp);
    inboxOfB.send({ body: 'For B.' });
    await waitFor(() => expect(bodies()).toEqual(['For B.']));
    expect(streamOfA.closed()).toBe(true);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  });
});

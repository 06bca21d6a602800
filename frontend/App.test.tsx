import { links } from '@csm/contract/rules/links';
import type { MailedLink } from '@csm/contract/schemas/accounts';
import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { serverOrigin } from '@/platform/server-origin';
import { navigationRef } from '@/routing/actions';
import { restoreSession, useSession } from '@/session';
import { anAccount, signIn } from '@/test/accounts';
import { serveInbox } from '@/test/inbox';
import { phone } from '@/test/phone';
import { noNetwork, refusal, server } from '@/test/server';

import { App } from './App';

const PASSWORD = 'gravel otter pylon mango';
const tokens = { accessToken: 'a', refreshToken: 'r' };

/** The whole app with its background work, started by the system with this link or without one. */
async function launch(url: string | null = null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  await restoreSession();
  await renderAsync(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

const mailed = (path: string) => `${serverOrigin}${path}`;
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const expectOpen = (route: object) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));

function linkIs(state: MailedLink['state'], email = 'lotte@example.com') {
  server.on('POST /auth/link', { state, email, changingEmail: false });
  if (state !== 'valid') server.on('POST /auth/verify', refusal(422, 'link_dead'));
}

let inbox: ReturnType<typeof serveInbox>;
beforeEach(() => void (inbox = serveInbox()));

describe('a confirmation link starts the app', () => {
  test('signed out: it asks for the login, keeps its token and then confirms', async () => {
    server.on('POST /auth/login', { user: anAccount([], { emailVerified: false }), ...tokens });
    server.on('POST /auth/verify', anAccount());
    await launch(mailed(links.verify('x_Y-z')));
    await type('E-mail address', 'lotte@example.com');
    await type('Password', PASSWORD);
    await press('Sign in');
    await screen.findByText('Your address is confirmed');
    expect(server.callsTo('POST /auth/verify').map(({ body }) => body)).toEqual([{ token: 'x_Y-z' }]);
  });

  test('a second time: it has done its work', async () => {
    await signIn();
    linkIs('used');
    await launch(mailed(links.verify('t')));
    await screen.findByText('Your address is confirmed');
  });

  test.each([
    ['password_changed', 'The change to new@example.com was cancelled when the password was changed.'],
    ['cancelled', 'The change to new@example.com was cancelled.'],
    ['expired', 'This link has expired.'],
    ['unknown', 'This link is incomplete or too old.'],
  ] as const)('%s: it says so, and claims no success', async (state, reason) => {
    await signIn();
    linkIs(state, 'new@example.com');
    await launch(mailed(links.verify('t')));
    await screen.findByText(`${reason} You sign in with lotte@example.com.`);
    expect(screen.queryByText('Your address is confirmed')).toBeNull();
  });
});

describe('a reset link starts the app', () => {
  test('it takes a new password and signs in', async () => {
    linkIs('valid');
    server.on('POST /auth/reset/confirm', () => {
      linkIs('used');
      return { user: anAccount(['fighter']), ...tokens };
    });
    await launch(`combatsports:/${links.reset('x_Y-z')}`);
    await type('New password', PASSWORD);
    await press('Save and sign in');
    await expectOpen({ name: 'Passport' });
    expect(server.callsTo('POST /auth/reset/confirm')[0]?.body).toEqual({
      token: 'x_Y-z',
      password: PASSWORD,
    });
  });

  test('a used one says so, and asks for no password', async () => {
    linkIs('used');
    await launch(mailed(links.reset('t')));
    await screen.findByText('This link has already been used.');
    expect(screen.queryByLabelText('New password')).toBeNull();
  });

  test('one that cannot be checked still gets its form', async () => {
    server.on('POST /auth/link', noNetwork);
    await launch(mailed(links.reset('t')));
    await screen.findByLabelText('New password');
  });
});

test('an order’s link starts the app: a guest’s secret goes in a header', async () => {
  await launch(mailed(links.order('a1', 'x_Y-z')));
  await waitFor(() => expect(server.callsTo('GET /orders/a1')).not.toEqual([]));
  expect(Object.values(server.callsTo('GET /orders/a1')[0]!.headers)).toContain('x_Y-z');
  await expectOpen({ name: 'Order' });
});

test('an invitation starts the app: it is read, and not accepted unasked', async () => {
  await signIn();
  await launch(mailed(links.invite('x_Y-z')));
  await waitFor(() =>
    expect(server.callsTo('POST /invitations/preview')[0]?.body).toEqual({ token: 'x_Y-z' }),
  );
  expect(server.callsTo('POST /invitations/accept')).toEqual([]);
});

describe('a tap on an alert starts the app', () => {
  const tap = (data: object) =>
    phone.tap({ identifier: 'alert', content: { title: '', body: '', data }, trigger: null });

  test('it opens the bout in its role, marks the message read, and leads back Home', async () => {
    await signIn(anAccount(['promoter', 'gym_manager']));
    const { link, seq } = inbox.store();
    tap({ link, seq });
    await launch();
    await expectOpen({ name: 'GymBout', params: { matchId: '1' } });
    expect(useSession.getState().role).toBe('gym_manager');
    await waitFor(() => expect(server.callsTo('POST /notifications/1/read')).toHaveLength(1));
    expect(navigationRef.canGoBack()).toBe(true);
  });

  test('a scheduled reminder opens its order and marks the server’s copy read', async () => {
    await signIn();
    const { link, tag } = inbox.store({ subject: 'event_reminder', tag: 'reminder:a', link: '/orders/a1' });
    tap({ link, tag });
    await launch();
    await expectOpen({ name: 'Order', params: { orderId: 'a1' } });
    await waitFor(() => expect(server.callsTo('POST /notifications/1/read')).toHaveLength(1));
  });

  test('signed out, it asks for the login and then opens the bout', async () => {
    server.on('POST /auth/login', { user: anAccount(['gym_manager']), ...tokens });
    tap({ link: links.bout('a1', 'gym_manager'), seq: 1 });
    await launch();
    await screen.findByText(/This page needs an account/);
    await type('E-mail address', 'lotte@example.com');
    await type('Password', PASSWORD);
    await press('Sign in');
    await waitFor(() => expect(useSession.getState().status).toBe('signedIn'));
    await expectOpen({ name: 'GymBout', params: { matchId: 'a1' } });
    expect(server.callsTo('POST /notifications/:seq/read')).toEqual([]);
  });
});

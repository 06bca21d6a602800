import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { signIn } from '@/test/accounts';
import { serveInbox } from '@/test/inbox';
import { phone } from '@/test/phone';
import { renderPart } from '@/test/render';
import { refusal, server } from '@/test/server';

import { NotificationSettings } from './NotificationSettings';

const toggle = (name: string) => screen.findByRole('switch', { name });
const switchCount = (count: number) =>
  waitFor(() => expect(screen.getAllByRole('switch')).toHaveLength(count));

let inbox: ReturnType<typeof serveInbox>;

beforeEach(async () => {
  inbox = serveInbox();
  await signIn();
});

test('a switch is saved as it is switched', async () => {
  renderPart(<NotificationSettings />);
  fireEvent.press(await toggle('Payment: Push'));
  await waitFor(() => expect(inbox.prefs).toContainEqual({ subject: 'payment', push: false, email: true }));
  expect(await toggle('Payment: Push')).not.toBeChecked();
});

test('moving push does not switch e-mail on again after an unsubscribe', async () => {
  renderPart(<NotificationSettings />);
  const push = await toggle('Payment: Push');
  inbox.prefs = inbox.prefs.map((pref) => ({ ...pref, email: false }));
  fireEvent.press(push);
  await waitFor(async () => expect(await toggle('Payment: E-mail')).not.toBeChecked());
  expect(inbox.prefs).toContainEqual({ subject: 'payment', push: false, email: false });
});

test('a switch whose save fails moves back, and says why', async () => {
  server.on(
    'PUT /me/notification-prefs/payment',
    refusal(429, 'too_many_requests', 'Try again in a minute.'),
  );
  renderPart(<NotificationSettings />);
  fireEvent.press(await toggle('Payment: Push'));
  await screen.findByText('Try again in a minute.');
  await waitFor(async () => expect(await toggle('Payment: Push')).toBeChecked());
});

test('offline, the switches can be read but not moved', async () => {
  renderPart(<NotificationSettings />);
  await switchCount(14);
  act(() => onlineManager.setOnline(false));
  expect(await toggle('Payment: Push')).toBeDisabled();
});

test('permission is asked on a press; denied, it shows e-mail only and a way to settings, and looks again on return', async () => {
  phone.permission.granted = false;
  phone.agrees = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  renderPart(<NotificationSettings />);
  const allow = await screen.findByRole('button', { name: 'Allow notifications' });
  await switchCount(14);
  expect(phone.timesAsked).toBe(0);

  fireEvent.press(allow);
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getAllByRole('switch', { name: /E-mail$/ })).toHaveLength(7);
  await switchCount(7);

  act(() => focusManager.setFocused(false));
  phone.permission = { granted: true, canAskAgain: true };
  act(() => focusManager.setFocused(true));
  await switchCount(14);
});

test('a test that no channel carries says so', async () => {
  server.on('POST /me/notification-prefs/new_match/test', { push: false, email: false });
  renderPart(<NotificationSettings />);
  fireEvent.press(await screen.findByRole('button', { name: 'Send me a test' }));
  expect(await screen.findByText(/^Nothing was sent/)).toBeOnTheScreen();
});

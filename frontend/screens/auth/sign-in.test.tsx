import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo, DeviceEventEmitter, Platform, ScrollView } from 'react-native';

import { navigationRef } from '@/routing/actions';
import { anAccount } from '@/test/accounts';
import { renderApp } from '@/test/render';
import { refusal, server } from '@/test/server';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const PASSWORD = 'gravel otter pylon mango';
const button = (name: string) => screen.getByRole('button', { name });

function typeCredentials() {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), ' Lotte@Example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
}

test('"Create free account" with an address, a password and a role lands on that role’s Home', async () => {
  server.on('POST /auth/signup', { user: anAccount(['fighter']), accessToken: 'a', refreshToken: 'r' });
  await renderApp('/login');
  fireEvent.press(button('Create free account'));
  typeCredentials();
  fireEvent.press(screen.getByRole('radio', { name: 'Fighter' }));
  fireEvent.press(button('Create account'));
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Passport'));
  expect(server.callsTo('POST /auth/signup').map(({ body }) => body)).toEqual([
    { email: 'lotte@example.com', password: PASSWORD, role: 'fighter', language: 'en' },
  ]);
});

test('advice on a guessable password is announced once, and what was typed stays', async () => {
  server.on('POST /auth/signup', refusal(422, 'password_common', 'Too easy.', { password: 'Too easy.' }));
  await renderApp('/signup');
  typeCredentials();
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  expect(await screen.findAllByText('Too easy.')).toHaveLength(1);
  expect(screen.getByLabelText('Password').props).toMatchObject({
    value: PASSWORD,
    accessibilityHint: 'Too easy.',
  });
});

test('VoiceOver, which has no live regions, is told of a missing field and of a refused login', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  server.on('POST /auth/login', refusal(401, 'wrong_login', 'That does not match.'));
  await renderApp('/login');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'lotte@example.com');
  fireEvent.press(button('Sign in'));
  await screen.findByText('Fill this in.');
  typeCredentials();
  fireEvent.press(button('Sign in'));
  await screen.findByText('That does not match.');
  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios' ? ['Password: Fill this in.', 'That does not match.'] : [],
  );
});

test('the fields tell the password manager what they are', async () => {
  await renderApp('/login');
  expect(screen.getByLabelText('E-mail address').props.autoComplete).toBe('username');
  expect(screen.getByLabelText('Password').props).toMatchObject({
    autoComplete: 'current-password',
    secureTextEntry: true,
  });
  fireEvent.press(button('Create free account'));
  expect(screen.getByLabelText('Password').props.autoComplete).toBe('new-password');
});

test('with the keyboard open, the button leaves the scrolling card to stand above it', async () => {
  await renderApp('/login');
  const inCard = () => within(screen.UNSAFE_getByType(ScrollView)).queryByRole('button', { name: 'Sign in' });
  const keyboard = (event: string) =>
    act(() =>
      DeviceEventEmitter.emit(event, {
        endCoordinates: { screenX: 0, screenY: 400, width: 390, height: 300 },
      }),
    );
  expect(inCard()).not.toBeNull();
  await keyboard('keyboardDidShow');
  expect(inCard()).toBeNull();
  expect(button('Sign in')).toBeEnabled();
  await keyboard('keyboardDidHide');
  expect(inCard()).not.toBeNull();
});

test('a slip in a provider’s name is offered its correction, which one tap takes', async () => {
  await renderApp('/signup');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'lotte@gmial.com');
  fireEvent.press(await screen.findByRole('button', { name: 'Did you mean lotte@gmail.com?' }));
  expect(screen.getByLabelText('E-mail address').props.value).toBe('lotte@gmail.com');
  expect(screen.queryByText(/Did you mean/)).toBeNull();
});

test.each(['/signup', '/settings'])('%s links to the server’s privacy policy', async (path) => {
  const open = jest.mocked(openBrowserAsync).mockClear();
  server.on('GET /health', { status: 'ok', mode: 'serve', privacyUrl: 'https://example.org/privacy' });
  await renderApp(path);
  fireEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }), { preventDefault: jest.fn() });
  expect(open.mock.calls).toEqual([['https://example.org/privacy']]);
});

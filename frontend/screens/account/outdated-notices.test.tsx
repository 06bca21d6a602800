import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { anAccount, signIn } from '@/test/accounts';
import { renderApp } from '@/test/render';
import { noNetwork, refusal, server } from '@/test/server';

afterEach(() => jest.useRealTimers());

test('a form that failed for want of a network stops saying so once it is back', async () => {
  server.on('POST /auth/reset', noNetwork);
  await renderApp('/forgot-password');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'lotte@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send reset link' }));
  await screen.findByRole('button', { name: "Send reset link: You're offline" });
  await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));

  act(() => onlineManager.setOnline(true));
  await screen.findByText('The connection was lost, and is back. Try again.');
  expect(screen.queryByText(/offline/)).toBeNull();
});

test.each([
  ['a list', '/', 'GET /events'],
  ['a record', '/events/harbour', 'GET /events/harbour'],
  ['a mailed link’s page', '/orders/own/confirm#token', 'POST /orders/own/confirm'],
] as const)('%s stops saying "offline" once the network is back', async (_, path, route) => {
  server.reachable = false;
  await renderApp(path);
  await screen.findAllByText(/^You're offline/);

  server.reachable = true;
  server.on(route, refusal(404, 'not_found'));
  act(() => onlineManager.setOnline(true));
  await waitFor(() => expect(screen.queryAllByText(/offline/i)).toEqual([]));
});

test('"being checked" leaves the open screen once the promoter is approved', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const profile = { iban: 'NL91ABNA0417164300', approved: false };
  server.on('GET /promoter', profile);
  server.on('GET /galas', { items: [], next: null });
  await signIn(anAccount(['promoter']));
  await renderApp();
  await screen.findByText(/being checked/);

  server.on('GET /promoter', { ...profile, approved: true });
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await waitFor(() => expect(screen.queryByText(/being checked/)).toBeNull());
  const reads = server.callsTo('GET /promoter').length;
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(server.callsTo('GET /promoter')).toHaveLength(reads);
});

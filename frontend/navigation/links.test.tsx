import { links } from '@csm/contract/rules/links';
import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut, useSession } from '@/session';
import { anAccount, signIn } from '@/test/accounts';
import { renderApp } from '@/test/render';

import { navigationRef, openLink } from '@/routing/actions';
import { linking, stateOf, targetOf } from './linking';

const expectOpen = (route: object) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));

test.each(Object.entries(links))(
  'the mailed link %s leads to a screen',
  (_, link: (...parts: any[]) => string) => {
    expect(targetOf(link('a1', 'b2')).name).not.toBe('NotFound');
  },
);

test("a link's secret reaches its screen, and never a query string", () => {
  const target = targetOf(links.order('a1', 'x_Y-z'));
  expect(target).toMatchObject({ name: 'Order', params: { orderId: 'a1', secret: 'x_Y-z' } });
  expect(linking.getPathFromState!(stateOf(target))).toBe('/orders/a1');
});

test.each(['/nowhere', '/events/%E0%A4%A'])('%s is not found', (path) => {
  expect(targetOf(path).name).toBe('NotFound');
});

test.each([
  [['fighter'], 'Passport'],
  [['gym_manager'], 'GymHome'],
  [['promoter'], 'Galas'],
  [['matchmaker'], 'Boards'],
  [[], 'Home'],
] as const)('signing in with the roles %j lands on %s', async (roles, name) => {
  await renderApp('/login');
  await act(() => signIn(anAccount([...roles])));
  await expectOpen({ name });
});

test('a guarded link asks for sign-in, and after sign-up opens in the role that it needs', async () => {
  await renderApp(links.bout('a1', 'gym_manager'));
  expect(screen.queryByLabelText('Main menu')).toBeNull();
  act(() => navigationRef.navigate('SignUp'));
  await act(() => signIn(anAccount(['fighter', 'gym_manager'])));
  await expectOpen({ name: 'GymBout', params: { matchId: 'a1' } });
  expect(useSession.getState().role).toBe('gym_manager');
});

test('an account that is made on a screen which it may not see lands on its Home', async () => {
  await renderApp(links.bout('a1', 'gym_manager'));
  act(() => navigationRef.navigate('SignUp'));
  await act(() => signIn(anAccount(['fighter'])));
  await expectOpen({ name: 'Passport' });
});

test('an alert is tapped with the app killed: it opens that bout, once', async () => {
  await signIn(anAccount(['promoter', 'fighter']));
  openLink(links.bout('a1', 'fighter'));
  await renderApp();
  await expectOpen({ name: 'FighterBout', params: { matchId: 'a1' } });
  act(() => navigationRef.goBack());
  await expectOpen({ name: 'Galas' });
});

test('a link to a tab closes the screen above it and brings its params', async () => {
  await signIn(anAccount(['gym_manager']));
  await renderApp('/inbox');
  act(() => openLink(links.entries('e5')));
  await expectOpen({ name: 'Entries', params: { eventId: 'e5' } });
});

test('signing out leads to Events, with no way back', async () => {
  await signIn(anAccount(['fighter']));
  await renderApp('/settings/devices');
  await act(signOut);
  await expectOpen({ name: 'Events' });
  expect(navigationRef.canGoBack()).toBe(false);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { anAccount, signIn } from '@/test/accounts';
import { renderApp } from '@/test/render';

import { navigationRef } from '@/routing/actions';

test('the header and the tabs give way to the keyboard', async () => {
  await renderApp('/events');
  const bars = () =>
    [screen.queryByLabelText('Sign in'), screen.queryByLabelText('My tickets')].filter(Boolean);
  const keyboard = { endCoordinates: { screenY: 500, height: 340 } };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
  expect(bars()).toHaveLength(0);
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(bars()).toHaveLength(2);
});

/** Android has a button of its own. An iPhone has the one in the header. */
const goBack = () =>
  act(async () =>
    Platform.OS === 'android'
      ? DeviceEventEmitter.emit('hardwareBackPress')
      : fireEvent.press(screen.getByRole('button', { name: 'Back' })),
  );

test('going back from a screen that a link opened leads to its parent, not out of the app', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await renderApp('/events/harbour');
  expect(navigationRef.getCurrentRoute()?.name).toBe('EventDetail');
  await goBack();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Events');
  expect(exit).not.toHaveBeenCalled();
});

test('going back from a form with typing asks first', async () => {
  await signIn(anAccount(['promoter']));
  await renderApp('/promoter/galas');
  await act(async () => navigationRef.navigate('GalaEdit'));
  const name = await screen.findByLabelText('Gala name');
  await act(async () => fireEvent.changeText(name, 'Harbour Night'));
  for (const [answer, shown] of [
    ['Keep editing', 'GalaEdit'],
    ['Discard', 'Galas'],
  ]) {
    await goBack();
    await act(async () => fireEvent.press(screen.getByRole('button', { name: answer })));
    expect(navigationRef.getCurrentRoute()?.name).toBe(shown);
  }
});

if (Platform.OS === 'android') {
  test('the back button leads up to Home and then out, not through every tab that was opened', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await signIn(anAccount(['promoter']));
    await renderApp('/');
    for (const name of ['Events', 'ScannerCode', 'Events', 'Settings', 'Devices'] as const) {
      await act(async () => navigationRef.navigate(name));
    }
    for (const name of ['Settings', 'More', 'Galas']) {
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      expect(navigationRef.getCurrentRoute()?.name).toBe(name);
    }
    expect(exit).not.toHaveBeenCalled();
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(exit).toHaveBeenCalledTimes(1);
  });
}

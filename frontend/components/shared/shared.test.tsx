import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { Text } from '@/components/common';
import { ApiError } from '@/api/api-error';
import { renderPart } from '@/test/render';

import { confirm, Loaded, Page, Sheet } from '.';
import { toast } from '@/store/toast';

function renderRead(state: object) {
  const query = {
    data: undefined,
    error: null,
    isFetching: false,
    dataUpdatedAt: Date.now(),
    refetch: jest.fn(),
    ...state,
  };
  renderPart(<Loaded query={query}>{(data: string) => <Text>{data}</Text>}</Loaded>);
  return query;
}

test('a read shows a skeleton until it has data', () => {
  renderRead({ isFetching: true });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed read gives its reason and a retry', () => {
  const { refetch } = renderRead({
    error: new ApiError('timeout', { code: 'timeout', message: 'Too slow.' }),
  });
  expect(screen.getByText('Too slow.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(refetch).toHaveBeenCalled();
});

test('offline, the cached data shows with the time of its last update', () => {
  onlineManager.setOnline(false);
  renderRead({ data: 'Cached', dataUpdatedAt: new Date(2026, 2, 6, 19, 30).getTime() });
  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText('Offline — last updated 6 Mar 2026, 19:30')).toBeOnTheScreen();
});

test('a cached record that the server now withholds is not shown', () => {
  renderRead({
    data: 'Cached',
    error: new ApiError('refused', { code: 'not_found', message: 'Gone.' }, 404),
  });
  expect(screen.queryByText('Cached')).toBeNull();
});

test.each([
  ['Remove', true],
  ['Cancel', false],
])('a question asked over a sheet shows once, and %s answers %s', async (button, agreed) => {
  renderPart(
    <Sheet title="Entry" onClose={jest.fn()}>
      <Text>Details</Text>
    </Sheet>,
  );
  let answer: Promise<boolean>;
  act(() => void (answer = confirm({ title: 'Remove it?', confirmLabel: 'Remove' })));
  fireEvent.press(screen.getByRole('button', { name: button }));
  await expect(answer).resolves.toBe(agreed);
  expect(screen.queryByText('Remove it?')).toBeNull();
});

test('on a small phone the header gives way to the keyboard, and the foot bar stays', async () => {
  renderPart(
    <Page title="Checkout" foot={<Text>Total</Text>}>
      <Text>Fields</Text>
    </Page>,
  );
  const keyboard = { endCoordinates: { screenY: 340, height: 300 } };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
  expect(screen.queryByRole('heading')).toBeNull();
  expect(screen.getByText('Total')).toBeOnTheScreen();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(screen.getByRole('heading', { name: 'Checkout' })).toBeOnTheScreen();
});

test('a toast that opens something can be dismissed without opening it', () => {
  renderPart(<Text>Screen</Text>);
  const onPress = jest.fn();
  act(() => toast({ message: 'New match', onPress }));
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(screen.queryByText('New match')).toBeNull();
  expect(onPress).not.toHaveBeenCalled();
});

import { focusManager, onlineManager } from '@tanstack/react-query';

import { signIn } from '@/test/accounts';
import { serveInbox } from '@/test/inbox';
import { noNetwork, server } from '@/test/server';
import { streams } from '@/test/streams';

import { useLiveFeed, watchGala } from './live-feed';
import { createServerChannel } from '@/push/server-channel';

const pass = (ms = 10) => jest.advanceTimersByTimeAsync(ms);
const stream = () => streams.opened.at(-1)!;
const isOpen = () => useLiveFeed.getState().open;

let inbox: ReturnType<typeof serveInbox>;
let heard: (number | undefined)[];
let stop: () => void;

beforeEach(async () => {
  await signIn();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  inbox = serveInbox(10);
  heard = [];
  stop = createServerChannel().onMessage(({ seq }) => heard.push(seq));
  await pass();
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('a new sign-in starts at the end of its inbox, and the feed is open once bytes arrive', async () => {
  expect(stream().headers).toMatchObject({ Authorization: 'Bearer access-1', 'Last-Event-ID': '10' });
  expect(isOpen()).toBe(false);
  stream().write(':\n\n');
  await pass();
  expect([isOpen(), heard]).toEqual([true, []]);
});

test('seen 10, missed 11 and 12, and 13 comes live: 11, 12 and 13, once each', async () => {
  stream().end();
  const [, twelve] = [inbox.store(), inbox.store()];
  await pass(1000);
  expect(stream().headers['Last-Event-ID']).toBe('12');
  stream().send('notification', twelve);
  inbox.send();
  await pass();
  expect(heard).toEqual([11, 12, 13]);
});

test('catching up reads every page', async () => {
  stream().end();
  const missed = Array.from({ length: 450 }, () => inbox.store().seq);
  await pass(1000);
  expect(heard).toEqual(missed);
});

test('when the stream opens but stays silent, polling takes over', async () => {
  for (const seq of [11, 12, 13, 14, 15, 16, 17]) {
    inbox.store();
    await pass(15_000);
    expect([heard.at(-1), isOpen()]).toEqual([seq, false]);
  }
});

test('a stream whose heartbeats stop is given up and opened again', async () => {
  for (let beat = 0; beat < 5; beat++) {
    stream().write(':\n\n');
    await pass(10_000);
  }
  expect([streams.opened.length, isOpen()]).toEqual([1, true]);
  await pass(16_000);
  expect([streams.opened[0]!.closed(), streams.opened.length, isOpen()]).toEqual([true, 2, false]);
});

test('a refused token is refreshed', async () => {
  server.on('POST /auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });
  streams.refusals.push(401);
  stream().end();
  await pass(4000);
  expect(stream().headers.Authorization).toBe('Bearer access-2');
});

test('it tries less often while offline, and at once when the connection is back', async () => {
  server.on('GET /notifications', noNetwork);
  stream().end();
  await pass(120_000);
  expect(server.callsTo('GET /notifications').length).toBeLessThan(30);
  serveInbox(10).store();
  onlineManager.setOnline(true);
  await pass();
  expect(heard).toEqual([11]);
});

test('back from sleep, it does not trust the old connection', async () => {
  stream().write(':\n\n');
  await pass();
  focusManager.setFocused(false);
  jest.setSystemTime(Date.now() + 600_000);
  inbox.store();
  focusManager.setFocused(true);
  await pass();
  expect([heard, streams.opened[0]!.closed()]).toEqual([[11], true]);
});

test('a device that is ahead of a restored server starts again at its end', async () => {
  const restored = serveInbox(4);
  stream().end();
  await pass(1000);
  restored.send();
  await pass();
  expect(heard).toEqual([5]);
});

test('one connection carries the inbox and the watched gala', async () => {
  const onBoxes = jest.fn();
  const unwatch = watchGala('gala-1', onBoxes);
  await pass();
  expect(streams.opened.filter((opened) => !opened.closed()).map(({ url }) => url)).toEqual([
    expect.stringMatching(/\/api\/live\?gala=gala-1$/),
  ]);
  stream().send('boxes', { version: 3 });
  inbox.send();
  await pass();
  expect([onBoxes.mock.calls, heard]).toEqual([[[{ version: 3 }]], [11]]);
  unwatch();
  await pass();
  expect(stream().url).toMatch(/\/api\/live$/);
});

test('a gala that is refused does not cost the notifications', async () => {
  streams.refusals.push(404);
  const unwatch = watchGala('not-mine', jest.fn());
  await pass(1100);
  expect(stream().url).toMatch(/\/api\/live$/);
  unwatch();
});

import { subjects } from '@csm/contract/schemas/codes';

import { signIn } from '@/test/accounts';
import { serveInbox } from '@/test/inbox';
import { phone } from '@/test/phone';

import { createLocalChannel, scriptPauseMs } from './local-channel';
import type { PushMessage } from './push-channel';
import { createServerChannel } from './server-channel';

/** `play` lets each of the seven subjects happen once. */
const channels = {
  'over the API': () => {
    const inbox = serveInbox();
    return {
      channel: createServerChannel(),
      prefs: () => inbox.prefs,
      async play() {
        await jest.advanceTimersByTimeAsync(10);
        for (const { subject, push } of inbox.prefs) if (push) inbox.send({ subject });
        await jest.advanceTimersByTimeAsync(10);
      },
    };
  },
  local: () => {
    const channel = createLocalChannel();
    return { channel, prefs: channel.prefs, play: () => jest.advanceTimersByTimeAsync(7 * scriptPauseMs) };
  },
};

beforeEach(async () => {
  await signIn();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
});
afterEach(() => jest.useRealTimers());

describe.each(Object.entries(channels))('the push channel %s', (_name, setUp) => {
  test('register answers the same token each time, and null when permission is refused', async () => {
    const { channel } = setUp();
    const token = await channel.register();
    expect(token).toMatch(/^[\da-f-]{36}$/);
    expect(await channel.register()).toBe(token);
    phone.agrees = false;
    expect(await channel.register()).toBeNull();
  });

  test('every handler hears the seven subjects in order, each with its words and a link', async () => {
    const { channel, play } = setUp();
    const [first, second]: PushMessage[][] = [[], []];
    const stops = [first!, second!].map((heard) => channel.onMessage((message) => heard.push(message)));
    await play();
    stops.forEach((stop) => stop());
    const words = {
      title: expect.stringMatching(/\w/),
      body: expect.stringMatching(/\w \w/),
      link: expect.stringMatching(/^\//),
    };
    expect(first).toMatchObject(subjects.map((subject) => ({ subject, ...words })));
    expect(second).toEqual(first);
  });

  test('a handler that stopped hears nothing more, and the last one leaves no timer behind', async () => {
    const { channel, play } = setUp();
    const [leaver, stayer] = [jest.fn(), jest.fn()];
    const [leave, stop] = [channel.onMessage(leaver), channel.onMessage(stayer)];
    await play();
    leave();
    await play();
    stop();
    expect([leaver.mock.calls.length, stayer.mock.calls.length]).toEqual([7, 14]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('setPrefs keeps both switches, and push off silences that subject alone', async () => {
    const { channel, prefs, play } = setUp();
    await channel.setPrefs('payment', false, true);
    await channel.setPrefs('suspension', true, false);
    expect(prefs()).toContainEqual({ subject: 'payment', push: false, email: true });
    expect(prefs()).toContainEqual({ subject: 'suspension', push: true, email: false });

    const heard: string[] = [];
    const stop = channel.onMessage(({ subject }) => heard.push(subject));
    await play();
    stop();
    expect(heard).toEqual(subjects.filter((subject) => subject !== 'payment'));
  });
});

test.each([
  ['', false],
  ['local', true],
])('a build with EXPO_PUBLIC_PUSH=%s has the local channel: %s', (setting, local) => {
  process.env.EXPO_PUBLIC_PUSH = setting;
  jest.isolateModules(() => {
    const { pushChannel, localChannel } = jest.requireActual('./chosen-channel');
    expect(pushChannel === localChannel).toBe(local);
  });
  delete process.env.EXPO_PUBLIC_PUSH;
});

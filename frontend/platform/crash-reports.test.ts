function startWith(crashReports: boolean) {
  const firebase = { getCrashlytics: () => 'reporter', recordError: jest.fn(), setUserId: jest.fn() };
  const load = jest.fn(() => firebase);
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashReports } } }));
  jest.doMock('@react-native-firebase/crashlytics', load);
  return { firebase, load, reports: jest.requireActual('./crash-reports').crashReports };
}

test('with the Firebase files, Crashlytics gets the error and the user id, and loses the id at sign-out', () => {
  const { firebase, reports } = startWith(true);
  const error = new Error('uncaught');
  reports.identify('user-1');
  reports.record(error);
  reports.identify(undefined);
  expect(firebase.recordError.mock.calls).toEqual([['reporter', error]]);
  expect(firebase.setUserId.mock.calls).toEqual([
    ['reporter', 'user-1'],
    ['reporter', ''],
  ]);
});

test('without them, Crashlytics is never loaded', () => {
  const { load, reports } = startWith(false);
  reports.identify('user-1');
  reports.record(new Error('uncaught'));
  expect(load).not.toHaveBeenCalled();
});

describe('a promise that is rejected with no handler', () => {
  const enablePromiseRejectionTracker = jest.fn();
  beforeEach(() => {
    enablePromiseRejectionTracker.mockClear();
    Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
  });
  afterEach(() => Object.assign(globalThis, { HermesInternal: undefined, __DEV__: true }));

  test('is reported by a release build, whatever it was rejected with', () => {
    Object.assign(globalThis, { __DEV__: false });
    const { firebase } = startWith(true);
    const [{ allRejections, onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
    const error = new Error('nobody waited');
    onUnhandled(1, error);
    onUnhandled(2, 'a bare text');
    expect(allRejections).toBe(true);
    expect(firebase.recordError.mock.calls).toEqual([
      ['reporter', error],
      ['reporter', new Error('a bare text')],
    ]);
  });

  test("is left to React Native's warning in development", () => {
    startWith(true);
    expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
  });
});

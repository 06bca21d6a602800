import Constants from 'expo-constants';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

interface Hermes {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
}

// A build without the Firebase files lacks the native module, and importing the package would throw.
const firebase = Constants.expoConfig?.extra?.crashReports
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('@react-native-firebase/crashlytics') as Crashlytics)
  : undefined;

// Creating the instance installs its handler for uncaught errors.
const reporter = firebase?.getCrashlytics();

/** Reports carry the error and the signed-in user's id, and nothing else about them. */
export const crashReports = {
  record(error: Error): void {
    if (reporter) firebase?.recordError(reporter, error);
  },
  identify(userId: string | undefined): void {
    if (reporter) void firebase?.setUserId(reporter, userId ?? '');
  },
};

// Crashlytics watches only the `promise` package, which Hermes does not use. Hermes has one tracker, and in development
// that is React Native's, which shows the rejection on screen.
if (reporter && !__DEV__) {
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, reason) =>
      crashReports.record(reason instanceof Error ? reason : new Error(String(reason))),
  });
}

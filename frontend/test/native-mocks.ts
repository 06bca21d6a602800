import 'react-native-gesture-handler/jestSetup';

// What Node has and a phone's Hermes cannot be counted on for, so that using it fails here too.
const notInHermes =
  'Locale PluralRules DisplayNames ListFormat RelativeTimeFormat Segmenter supportedValuesOf';
for (const name of notInHermes.split(' ')) Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Array.prototype, 'toSorted');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `combatsports:/${path}`,
}));
jest.mock('expo-notifications', () => jest.requireActual('./phone').notificationsModule);
jest.mock('expo-background-task', () => jest.requireActual('./phone').backgroundTaskModule);
jest.mock('expo-task-manager', () => jest.requireActual('./phone').taskManagerModule);

// No test reaches a network: every call goes to the replies that the test has set.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  const adapter = (config: unknown) => jest.requireActual('./server').receive(config);
  return { ...axios, create: (defaults: object) => axios.create({ ...defaults, adapter }) };
});
jest.mock('expo/fetch', () => ({ fetch: jest.requireActual('./streams').openStream }));

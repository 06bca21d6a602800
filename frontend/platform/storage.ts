import AsyncStorage from '@react-native-async-storage/async-storage';

import { keychainStorage, type KeyValueStore } from './secure-storage';

/**
 * Whose a stored value is, which decides how long it stays: the device's for good, the account's until the account
 * leaves the device, and the door's until the door is left or an account leaves.
 */
export type Scope = 'device' | 'account' | 'door';

/** Everything that the app stores, but for the tokens. Released devices hold these names, so none may change. */
const scopes = {
  preferences: 'device',
  'push-token': 'device',
  session: 'device',
  'sign-in': 'device',
  'teardown-pending': 'device',
  'alert-log': 'account',
  'chosen-gym': 'account',
  records: 'account',
  'scanner-code': 'account',
  'unanswered-calls': 'account',
  workplace: 'account',
  door: 'door',
} as const satisfies Record<string, Scope>;

export type ScopedKey = keyof typeof scopes;

/** Each order has a key of its own, and names its owner itself. */
export const orderPrefix = 'wallet:';
export type OrderKey = `${typeof orderPrefix}${string}`;

/** These and the door's values hold the scanner code, which admits tickets. */
const secrets: readonly string[] = ['scanner-code'] satisfies ScopedKey[];

const storeFor = (key: string): KeyValueStore =>
  scopes[key as ScopedKey] === 'door' || secrets.includes(key) ? keychainStorage : AsyncStorage;

export const storage: KeyValueStore<ScopedKey | OrderKey> = {
  getItem: (key) => storeFor(key).getItem(key),
  setItem: (key, value) => storeFor(key).setItem(key, value),
  removeItem: (key) => storeFor(key).removeItem(key),
};

export const keysOf = (scope: Scope): ScopedKey[] =>
  (Object.keys(scopes) as ScopedKey[]).filter((key) => scopes[key] === scope);

export const isOrderKey = (key: string): key is OrderKey => key.startsWith(orderPrefix);

export const orderKeys = async (): Promise<OrderKey[]> =>
  (await AsyncStorage.getAllKeys()).filter(isOrderKey);

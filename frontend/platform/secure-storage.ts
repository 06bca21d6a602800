import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import pLimit from 'p-limit';

export interface KeyValueStore<Key extends string = string> {
  getItem: (key: Key) => Promise<string | null>;
  setItem: (key: Key, value: string) => Promise<void>;
  removeItem: (key: Key) => Promise<void>;
}

// The background task runs while the phone is locked.
export const keychainOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Takes a secret's place in plain storage. iOS keeps its keychain after an uninstall, but not this. */
const marker = 'in-keychain';
const inTurn = pLimit(1);

async function write(key: string, value: string): Promise<void> {
  await setItemAsync(key, value, keychainOptions);
  await AsyncStorage.setItem(key, marker);
}

async function remove(key: string): Promise<void> {
  await AsyncStorage.removeItem(key);
  await deleteItemAsync(key, keychainOptions);
}

async function read(key: string): Promise<string | null> {
  const plain = await AsyncStorage.getItem(key);
  if (plain === marker) return getItemAsync(key, keychainOptions);
  // Version 0.1.0 left the value itself there.
  await (plain === null ? remove(key) : write(key, plain));
  return plain;
}

export const keychainStorage: KeyValueStore = {
  getItem: (key) => inTurn(read, key),
  setItem: (key, value) => inTurn(write, key, value),
  removeItem: (key) => inTurn(remove, key),
};

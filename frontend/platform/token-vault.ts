import type { TokenPair } from '@csm/contract/schemas/accounts';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const key = 'tokens';
// The background task fetches notifications while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface TokenVault {
  /** Goes into the body of every call that hands out tokens. */
  client?: 'web';
  read: () => Promise<TokenPair | null>;
  write: (tokens: TokenPair) => Promise<void>;
  clear: () => Promise<void>;
  /** Runs work that uses the refresh token while nothing else on this device does. */
  alone: (work: () => Promise<void>) => Promise<void>;
}

export const vault: TokenVault = {
  read: async () => JSON.parse((await getItemAsync(key, options)) ?? 'null') as TokenPair | null,
  write: (tokens) => setItemAsync(key, JSON.stringify(tokens), options),
  clear: () => deleteItemAsync(key, options),
  alone: (work) => work(),
};

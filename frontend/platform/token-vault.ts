import type { TokenPair } from '@csm/contract/schemas/accounts';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { keychainOptions } from './secure-storage';

const key = 'tokens';

export interface TokenVault {
  /** Goes into the body of every call that hands out tokens. */
  client?: 'web';
  read: () => Promise<TokenPair | null>;
  write: (tokens: TokenPair) => Promise<void>;
  clear: () => Promise<void>;
  /** Runs work that uses the refresh token while nothing else on this device does. */
  withLock: (work: () => Promise<void>) => Promise<void>;
}

export const vault: TokenVault = {
  read: async () => JSON.parse((await getItemAsync(key, keychainOptions)) ?? 'null') as TokenPair | null,
  write: (tokens) => setItemAsync(key, JSON.stringify(tokens), keychainOptions),
  clear: () => deleteItemAsync(key, keychainOptions),
  withLock: (work) => work(),
};

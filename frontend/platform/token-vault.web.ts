import type { TokenVault } from './token-vault';

/** Stores nothing: the refresh token is an HttpOnly cookie, which every tab shares. */
export const vault: TokenVault = {
  client: 'web',
  read: async () => null,
  write: async () => undefined,
  clear: async () => undefined,
  // Plain http and Safari's Lockdown Mode have no locks, and lean on the server's grace for the previous token.
  withLock: async (work) => (navigator.locks ? navigator.locks.request('refresh-token', work) : work()),
};

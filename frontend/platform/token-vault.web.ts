import type { TokenVault } from './token-vault';

/** Stores nothing: the refresh token is an HttpOnly cookie, which every tab shares. */
export const vault: TokenVault = {
  client: 'web',
  read: async () => null,
  write: async () => undefined,
  clear: async () => undefined,
  // A demo on plain http has no locks, and leans on the server's grace for the previous token.
  alone: async (work) => (window.isSecureContext ? navigator.locks.request('refresh-token', work) : work()),
};

import type { Account, Revocation } from '@csm/contract/schemas/accounts';
import type { Role } from '@csm/contract/schemas/codes';

import { persistedStore } from '@/store/persisted';

/** Why the server ended a sign-in: it ran out, or someone ended it on purpose. */
export type EndReason = 'expired' | Revocation;

interface SignedIn {
  status: 'signedIn';
  /** A snapshot, so that the app opens signed in without a network. */
  account: Account;
  /** The role whose tabs are shown. */
  role: Role | null;
  /** The server has not heard yet that this role was chosen. */
  roleUnsent?: boolean;
  /** Whose tickets and records the device holds. */
  holderId: string;
}

interface SignedOut {
  account: null;
  role: null;
  /** Shown until it is dismissed, since the background task may be the one that finds out. */
  notice: EndReason | null;
  /** A language was picked here, which the next account to sign in takes over. */
  languagePicked?: boolean;
}

/** The sign-in ran out. Its tickets and the door stay until the holder is back or someone else signs in. */
interface Expired extends SignedOut {
  status: 'expired';
  holderId: string;
}

/** The device holds nothing of any account. */
interface Guest extends SignedOut {
  status: 'guest';
  holderId: null;
}

export type Session = Guest | SignedIn | Expired;

export const guest = (notice: Revocation | null = null): Guest => ({
  status: 'guest',
  account: null,
  role: null,
  holderId: null,
  notice,
});

export const expired = (holderId: string): Expired => ({
  status: 'expired',
  account: null,
  role: null,
  holderId,
  notice: 'expired',
});

export const signedIn = (account: Account, role: Role | null): SignedIn => ({
  status: 'signedIn',
  account,
  role,
  holderId: account.id,
});

/** Version 0.1.0 stored these three fields and no status. */
function fromFirstRelease(stored: unknown): Session {
  const { account, role, holderId } = stored as Pick<Session, 'account' | 'role' | 'holderId'>;
  if (account) return signedIn(account, role);
  return holderId ? { ...expired(holderId), notice: null } : guest();
}

/** Who is signed in. Only this folder changes it. */
export const useSession = persistedStore<Session>('session', guest(), {
  version: 1,
  migrate: fromFirstRelease,
});

export const useAccount = (): Account | null => useSession((session) => session.account);

export const useRole = (): Role | null => useSession((session) => session.role);

export const useEndNotice = (): EndReason | null =>
  useSession((session) => (session.status === 'signedIn' ? null : session.notice));

export const dismissEndNotice = (): void => useSession.setState({ notice: null });

/** Calls back when a sign-in ends, for whatever reason. */
export const onSessionEnd = (listener: () => void): (() => void) =>
  useSession.subscribe(({ account }, { account: previous }) => {
    if (previous && previous.id !== account?.id) listener();
  });

/** Calls back when an account leaves the device, which a sign-in that merely ran out does not. */
export const onAccountLeft = (listener: (accountId: string) => void): (() => void) =>
  useSession.subscribe(({ holderId }, { holderId: previous }) => {
    if (previous && previous !== holderId) listener(previous);
  });

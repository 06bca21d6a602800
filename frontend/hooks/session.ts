import type { Account, SignedIn } from '@csm/contract/schemas/accounts';
import type { Language, Role } from '@csm/contract/schemas/codes';
import { useQuery } from '@tanstack/react-query';

import { currentSignIn, dropTokens, keepTokens, onSignInExpired } from '@/session/credentials';
import { deviceFiles } from '@/platform/device-files';
import { forgetUnansweredCalls } from '@/api/idempotency';
import { persistOptions, queryClient, wipeCache } from '@/api/query-cache';
import { changeAccount, readAccount } from '@/services/session';
import { leaveDoor } from '@/store/door';
import { usePreferences } from '@/store/preferences';
import { useAccount, useSession } from '@/store/session';

import { eventsKey } from './events';

/** Invalidate this after a call that changes the account and does not answer with it. */
export const accountKey = ['account'] as const;

const becomeGuest = (): void => void useSession.setState({ account: null, role: null });

/** The device may be lost or shared, so the account's records leave it. Tickets are in the wallet, and stay. */
function endExpiredSession(): void {
  becomeGuest();
  // An open checkout would lose what was typed with its event.
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== eventsKey[0] });
  // A background check finds this out with no screen open, when nothing else writes the device's copy.
  void persistOptions.persister.removeClient();
  deviceFiles.forget();
}

/** Brings back who was signed in, without waiting for the network. */
export async function restoreSession(): Promise<void> {
  onSignInExpired(endExpiredSession);
  const [signIn] = await Promise.all([currentSignIn(), useSession.persist.rehydrate()]);
  if (!signIn) becomeGuest();
  else if (!useSession.getState().account) await dropTokens();
}

/** Takes the account from any reply that holds it. */
export function rememberAccount(account: Account): void {
  const { account: known, role } = useSession.getState();
  // An answer can arrive after its sign-in has ended.
  if (known?.id !== account.id) return;
  useSession.setState({ account, role: role && account.roles.includes(role) ? role : account.mainRole });
}

async function wipeRecords(): Promise<void> {
  leaveDoor();
  deviceFiles.forget();
  await Promise.all([wipeCache(), forgetUnansweredCalls()]);
}

/** Call with the reply of a login, sign-up or reset. The sign-in screens then make way by themselves. */
export async function beginSession({ user, ...tokens }: SignedIn): Promise<void> {
  const { holderId } = useSession.getState();
  await keepTokens(tokens);
  if (holderId && holderId !== user.id) await wipeRecords();
  else void queryClient.invalidateQueries();
  useSession.setState({ account: user, role: user.mainRole ?? user.roles[0] ?? null, holderId: user.id });
  usePreferences.setState({ language: user.language });
}

/** Works offline too: the server is told when it can be reached. */
export async function signOut(): Promise<void> {
  useSession.setState({ account: null, role: null, holderId: null });
  await dropTokens();
  await wipeRecords();
}

/** The device follows a choice at once, so a failure to tell the server does not undo it. */
function tellAccount(): void {
  const { account, role } = useSession.getState();
  const { language } = usePreferences.getState();
  if (!account) return;
  changeAccount({ language, mainRole: role ?? undefined }).then(rememberAccount, () => undefined);
}

export function switchRole(role: Role): void {
  if (role === useSession.getState().role) return;
  useSession.setState({ role });
  tellAccount();
}

export function switchLanguage(language: Language): void {
  usePreferences.setState({ language });
  tellAccount();
}

/** Keeps the snapshot fresh: at start, on return to the app and when the connection is back. */
export function useAccountUpkeep(refetchInterval?: number): void {
  const accountId = useAccount()?.id;
  useQuery({
    queryKey: [...accountKey, accountId],
    enabled: accountId !== undefined,
    refetchInterval,
    meta: { stored: false },
    async queryFn() {
      const knownLanguage = useSession.getState().account?.language;
      const account = await readAccount();
      rememberAccount(account);
      // The server words its refusals in the account's language, which must be the one on screen.
      // A choice made on another device is followed; one made here that never arrived is sent again.
      if (account.language !== knownLanguage) usePreferences.setState({ language: account.language });
      else if (account.language !== usePreferences.getState().language) tellAccount();
      return account;
    },
  });
}

import type { LoginInput, SignedIn } from '@csm/contract/schemas/accounts';
import { onlineManager } from '@tanstack/react-query';
import type { StorageValue } from 'zustand/middleware';

import { queryClient } from '@/api/query-cache';
import { onStoredElsewhere } from '@/platform/other-tabs';
import { isOrderKey } from '@/platform/storage';
import { vault } from '@/platform/token-vault';
import { loadStores } from '@/store/persisted';
import { usePreferences } from '@/store/preferences';
import { claimOrders, followStoredOrder, openWallet } from '@/store/wallet';

import { sendChoices } from './account';
import { guest, signedIn, useSession, type Session } from './state';
import { endSession, finishTeardown, tearDown } from './teardown';
import { currentSignIn, dropTokens, keepTokens, logoutSettled, sendPendingLogout } from './tokens';

/** Brings back who was signed in and what the device holds, without waiting for the network. */
export async function restoreSession(): Promise<void> {
  const [credentials] = await Promise.all([currentSignIn(), loadStores(), openWallet()]);
  const { account, holderId } = useSession.getState();
  // The app may have been killed halfway through a sign-in or a teardown.
  if (!credentials) await endSession('expired');
  else if (!account) await dropTokens();
  await finishTeardown(holderId);
  if (account) await claimOrders(account);
}

function isSomeoneElse(json: string | null): boolean {
  const stored = (JSON.parse(json ?? 'null') as StorageValue<Session> | null)?.state ?? guest();
  const { account, holderId } = useSession.getState();
  return stored.account?.id !== account?.id || stored.holderId !== holderId;
}

/** Keeps the session in step with other browser tabs, and the server with a sign-out that was made offline. */
export function watchSession(): void {
  onStoredElsewhere((key, json, reload) => {
    if (key === 'session' && isSomeoneElse(json)) reload();
    if (isOrderKey(key)) followStoredOrder(key, json);
  });
  void sendPendingLogout();
  onlineManager.subscribe((online) => online && void sendPendingLogout());
}

/** Completes the body of a call that hands out tokens: login, sign-up and reset. */
export async function signInBody<Input>(input: Input): Promise<Input & Pick<LoginInput, 'client'>> {
  await logoutSettled();
  return { ...input, client: vault.client };
}

/** Call with the reply of such a call. The sign-in screens then make way by themselves. */
export async function beginSession({ user, ...tokens }: SignedIn): Promise<void> {
  await keepTokens(tokens);
  const previous = useSession.getState();
  const next = signedIn(user, user.mainRole ?? user.roles[0] ?? null);
  const languagePicked = previous.status !== 'signedIn' && previous.languagePicked;
  if (!languagePicked) usePreferences.setState({ language: user.language });
  const claimed = claimOrders(user);
  if (previous.holderId && previous.holderId !== user.id) {
    await tearDown(next);
  } else {
    void queryClient.invalidateQueries();
    useSession.setState(next, true);
  }
  sendChoices();
  await claimed;
}

/** Works offline too: the server is told when it can be reached. */
export async function signOut(): Promise<void> {
  await Promise.all([dropTokens(), tearDown(guest())]);
}

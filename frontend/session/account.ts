import type { Account, AccountChanges } from '@csm/contract/schemas/accounts';
import type { Language, Role } from '@csm/contract/schemas/codes';

import { call } from '@/api/client';
import { usePreferences } from '@/store/preferences';
import { claimOrders } from '@/store/wallet';

import { useSession } from './state';

/** Takes the account from any reply that holds it. */
export function rememberAccount(account: Account): void {
  const session = useSession.getState();
  // An answer can arrive after its sign-in has ended.
  if (session.status !== 'signedIn' || session.account.id !== account.id) return;
  const role = session.role && account.roles.includes(session.role) ? session.role : account.mainRole;
  useSession.setState({ account, role, roleUnsent: session.roleUnsent && role !== account.mainRole });
  // The server words its refusals in the account's language, so a choice made on another device is followed.
  // One that was made here and is still on its way goes first.
  if (usePreferences.getState().language === session.account.language)
    usePreferences.setState({ language: account.language });
  void claimOrders(account);
}

/**
 * Tells the server of a language or role that was chosen here, and of nothing else, which another device may have
 * changed. The device follows a choice at once, so after a failure it is sent again with the next refresh.
 */
export function sendChoices(): void {
  const session = useSession.getState();
  if (session.status !== 'signedIn') return;
  const { language } = usePreferences.getState();
  const body: AccountChanges = {};
  if (language !== session.account.language) body.language = language;
  if (session.roleUnsent && session.role) body.mainRole = session.role;
  if (Object.keys(body).length > 0) send(body);
}

function send(body: AccountChanges): void {
  call('PATCH /me', { body }).then(rememberAccount, () => undefined);
}

export function switchRole(role: Role): void {
  const session = useSession.getState();
  if (session.status !== 'signedIn' || role === session.role) return;
  useSession.setState({ role, roleUnsent: true });
  sendChoices();
}

export function switchLanguage(language: Language): void {
  usePreferences.setState({ language });
  if (useSession.getState().status === 'signedIn') send({ language });
  else useSession.setState({ languagePicked: true });
}

export async function refreshAccount(): Promise<Account> {
  const account = await call('GET /me');
  rememberAccount(account);
  sendChoices();
  return account;
}

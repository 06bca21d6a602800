import { revocations, type TokenPair } from '@csm/contract/schemas/accounts';
import type { AxiosResponse } from 'axios';
import pLimit from 'p-limit';

import type { ApiError } from '@/api/api-error';
import { axiosRequest } from '@/api/client';
import { setAuthenticator } from '@/api/http';
import { createTransport, refusalOf } from '@/api/transport';
import { storage } from '@/platform/storage';
import { vault } from '@/platform/token-vault';
import { useWorkplace } from '@/store/workplace';

import { endSession } from './teardown';

/**
 * Stored apart from the tokens, because iOS keeps its keychain after an uninstall and a page cannot see its cookie.
 * A pending logout is a sign-out that the server has not heard of.
 */
const markers = { active: 'in', pendingLogout: 'leaving' } as const;

/** The tokens of one sign-in. Work that outlives it finds that it is no longer the current one. */
interface Credentials {
  status: keyof typeof markers;
  tokens: TokenPair | null;
  refreshing?: Promise<void>;
}

const transport = createTransport();
const logouts = pLimit(1);
const device: { credentials: Credentials | null; loaded?: Promise<void> } = { credentials: null };

const isActive = (credentials: Credentials | null): credentials is Credentials =>
  credentials === device.credentials && credentials?.status === 'active';

async function load(): Promise<void> {
  const marker = await storage.getItem('sign-in');
  if (marker === null) return vault.clear();
  const status = marker === markers.active ? 'active' : 'pendingLogout';
  device.credentials = { status, tokens: await vault.read() };
}

async function erase(): Promise<void> {
  await storage.removeItem('sign-in');
  await vault.clear();
}

export async function currentSignIn(): Promise<Credentials | null> {
  await (device.loaded ??= load());
  return isActive(device.credentials) ? device.credentials : null;
}

/** Replaces the tokens. When the server no longer knows them, they are dropped and the refusal is returned. */
async function exchange(credentials: Credentials): Promise<ApiError | undefined> {
  const body = { refreshToken: credentials.tokens?.refreshToken, client: vault.client };
  const response = await transport.request<TokenPair>(axiosRequest('POST /auth/refresh', { body }));
  if (response.status >= 300 && response.status !== 401) throw refusalOf(response);
  credentials.tokens = response.status === 401 ? null : response.data;
  return credentials.tokens ? undefined : refusalOf(response);
}

async function refresh(credentials: Credentials): Promise<void> {
  const refusal = await exchange(credentials);
  if (!isActive(credentials)) return;
  if (credentials.tokens) return vault.write(credentials.tokens);
  device.credentials = null;
  const revocation = revocations.find((code) => code === refusal?.code);
  // The session first: if the app is killed in between, the next start must not take this for an expiry.
  await Promise.all([endSession(revocation ?? 'expired'), erase()]);
  // What was waiting must not go on as a guest's call: a scan would still admit its ticket.
  if (revocation) throw refusal;
}

/** However many callers need a new token together, there is one refresh. */
async function accessToken(refused?: string): Promise<string | undefined> {
  const credentials = await currentSignIn();
  if (!credentials) return undefined;
  if (!credentials.tokens || credentials.tokens.accessToken === refused) {
    await (credentials.refreshing ??= vault
      .withLock(() => refresh(credentials))
      .finally(() => delete credentials.refreshing));
  }
  return isActive(credentials) ? credentials.tokens?.accessToken : undefined;
}

setAuthenticator({ currentSignIn, accessToken, promoterId: () => useWorkplace.getState().current?.id });

export async function keepTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
  await currentSignIn();
  const tokens = { accessToken, refreshToken };
  device.credentials = null;
  await vault.write(tokens);
  await storage.setItem('sign-in', markers.active);
  device.credentials = { status: 'active', tokens };
}

const logOut = ({ tokens }: Credentials): Promise<AxiosResponse> | null =>
  tokens &&
  transport.request(
    axiosRequest('POST /auth/logout', { headers: { Authorization: `Bearer ${tokens.accessToken}` } }),
  );

async function revoke(credentials: Credentials): Promise<void> {
  // Another tab may have signed in since, and the cookie is then theirs.
  if ((await storage.getItem('sign-in')) !== markers.pendingLogout) return;
  let response = await logOut(credentials);
  if (!response || response.status === 401) {
    await exchange(credentials);
    response = await logOut(credentials);
  }
  if (response && response.status >= 300) throw refusalOf(response);
  if (device.credentials !== credentials) return;
  device.credentials = null;
  await erase();
}

/** Tells the server of a sign-out that it has not heard of yet. A failure leaves that for the next call. */
export const sendPendingLogout = (): Promise<void> =>
  logouts(async () => {
    await currentSignIn();
    const { credentials } = device;
    if (credentials?.status === 'pendingLogout') await vault.withLock(() => revoke(credentials));
  }).catch(() => undefined);

/** Resolves once no logout is under way, whose answer would clear the cookie of a new sign-in. */
export const logoutSettled = (): Promise<void> => logouts(() => undefined);

/** Stops using the tokens at once, with or without a network. */
export async function dropTokens(): Promise<void> {
  const credentials = await currentSignIn();
  if (!credentials) return;
  credentials.status = 'pendingLogout';
  await storage.setItem('sign-in', markers.pendingLogout);
  void sendPendingLogout();
}

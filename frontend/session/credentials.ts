import type { TokenPair } from '@csm/contract/schemas/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosResponse } from 'axios';

import { vault } from '@/platform/token-vault';
import { createTransport, refusalOf } from '@/api/transport';

/**
 * Kept apart from the tokens, because iOS keeps its keychain after an uninstall and a page cannot see its
 * cookie. It says `in`, or `leaving` after a sign-out that the server has not heard of.
 */
const markerKey = 'sign-in';

/** One stretch of being signed in. Work that outlives it finds that it is no longer the current one. */
interface SignIn {
  tokens: TokenPair | null;
  renewal?: Promise<void>;
}

const transport = createTransport();
const expiryListeners = new Set<() => void>();
let current: SignIn | null = null;
let loading: Promise<void> | undefined;
let leaving: SignIn | null = null;
let farewell: Promise<void> = Promise.resolve();

async function load(): Promise<void> {
  const marker = await AsyncStorage.getItem(markerKey);
  if (marker === null) return vault.clear();
  const signIn = { tokens: await vault.read() };
  if (marker === 'in') current = signIn;
  else leaving = signIn;
}

export async function currentSignIn(): Promise<SignIn | null> {
  await (loading ??= load());
  return current;
}

async function erase(): Promise<void> {
  await AsyncStorage.removeItem(markerKey);
  await vault.clear();
}

/** The next pair of tokens, or null when the server no longer knows this sign-in. */
async function exchange({ tokens }: SignIn): Promise<TokenPair | null> {
  const body = { refreshToken: tokens?.refreshToken, client: vault.client };
  const response = await transport.post<TokenPair>('/auth/refresh', body);
  if (response.status === 401) return null;
  if (response.status >= 300) throw refusalOf(response);
  return response.data;
}

async function rotate(signIn: SignIn): Promise<void> {
  const tokens = await exchange(signIn);
  signIn.tokens = tokens;
  if (signIn !== current) return;
  if (tokens) return vault.write(tokens);
  current = null;
  await erase();
  expiryListeners.forEach((listener) => listener());
}

/**
 * The bearer token, or undefined for a guest. Pass a token that the server refused to get its successor:
 * however many callers do so together, there is one refresh.
 */
export async function accessToken(refused?: string): Promise<string | undefined> {
  const signIn = await currentSignIn();
  if (!signIn) return undefined;
  if (signIn.tokens?.accessToken === refused || !signIn.tokens) {
    signIn.renewal ??= vault.alone(() => rotate(signIn)).finally(() => delete signIn.renewal);
    await signIn.renewal;
  }
  return signIn === current ? signIn.tokens?.accessToken : undefined;
}

export async function keepTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
  await currentSignIn();
  const tokens = { accessToken, refreshToken };
  leaving = null;
  await vault.write(tokens);
  await AsyncStorage.setItem(markerKey, 'in');
  current = { tokens };
}

async function revoke(signIn: SignIn): Promise<void> {
  // Another tab may have signed in since, and the cookie is then theirs.
  if ((await AsyncStorage.getItem(markerKey)) !== 'leaving') return;
  const logOut = (tokens: TokenPair | null): Promise<AxiosResponse> | null =>
    tokens &&
    transport.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${tokens.accessToken}` } });
  let response = await logOut(signIn.tokens);
  if (!response || response.status === 401) {
    signIn.tokens = await exchange(signIn);
    response = await logOut(signIn.tokens);
  }
  if (response && response.status >= 300) throw refusalOf(response);
  if (leaving !== signIn) return;
  leaving = null;
  await erase();
}

/** Tells the server of a sign-out that it has not heard of yet. A failure leaves that for the next call. */
export function reportSignOut(): Promise<void> {
  farewell = farewell
    .then(async () => {
      await currentSignIn();
      const signIn = leaving;
      if (signIn) await vault.alone(() => revoke(signIn));
    })
    .catch(() => undefined);
  return farewell;
}

/** Resolves once no sign-out is under way, whose answer would clear the cookie of a new sign-in. */
export const signOutSettled = (): Promise<void> => farewell;

/** Signs this device out at once, with or without a network. */
export async function dropTokens(): Promise<void> {
  const signIn = await currentSignIn();
  if (!signIn) return;
  current = null;
  leaving = signIn;
  await AsyncStorage.setItem(markerKey, 'leaving');
  void reportSignOut();
}

export function onSignInExpired(listener: () => void): void {
  expiryListeners.add(listener);
}

import { PROMOTER_HEADER } from '@csm/contract/rules/permissions';
import type { ErrorReply } from '@csm/contract/schemas/common';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { createTransport, refusalOf } from './transport';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Which sign-in made the request, so that it is never repeated as someone else. */
    sentBy?: object | null;
    /** The token that the server refused for this request, on its second try. */
    refusedToken?: string;
  }
}

interface Authenticator {
  /** The same object for as long as one sign-in lasts, and null for a guest. */
  currentSignIn: () => Promise<object | null>;
  accessToken: (refused?: string) => Promise<string | undefined>;
  /** The promoter that the account has chosen to work for. */
  promoterId?: () => string | undefined;
}

const auth: Authenticator = { currentSignIn: async () => null, accessToken: async () => undefined };

/** The session module says who is calling. */
export const setAuthenticator = (authenticator: Authenticator): void =>
  void Object.assign(auth, authenticator);

/** Undefined for a guest. Pass a token that the server refused to get its successor. */
export const bearerToken = (refused?: string): Promise<string | undefined> => auth.accessToken(refused);

const client = createTransport();

client.interceptors.request.use(async (request) => {
  // Noted first, since someone else may sign in while the token is awaited.
  request.sentBy = await auth.currentSignIn();
  const token = await bearerToken(request.refusedToken);
  request.headers.set('Authorization', token ? `Bearer ${token}` : false, true);
  request.headers.set(PROMOTER_HEADER, (token && auth.promoterId?.()) || false, true);
  return request;
});

client.interceptors.response.use(async (response: AxiosResponse<Partial<ErrorReply> | null>) => {
  if (response.status < 300) return response;
  const { config } = response;
  // A wrong password or scanner code is a 401 too, and has nothing to do with the token.
  const expired = response.status === 401 && response.data?.code === 'not_signed_in';
  if (!expired || !config.sentBy || config.refusedToken || config.sentBy !== (await auth.currentSignIn())) {
    throw refusalOf(response);
  }
  return client.request({
    ...config,
    refusedToken: String(config.headers.Authorization).slice('Bearer '.length),
  });
});

export const exchange = <Reply>(request: AxiosRequestConfig): Promise<AxiosResponse<Reply>> =>
  client.request<Reply>(request);

export const send = async <Reply>(request: AxiosRequestConfig): Promise<Reply> =>
  (await exchange<Reply>(request)).data;

import type { ErrorReply } from '@csm/contract/schemas/common';
import { AxiosError, create, isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

import { apiAddress } from './api-address';
import { ApiError } from './api-error';
import { noteAnswered, noteUnreachable } from './connection';
import { currentLanguage, i18n } from '@/i18n/i18n';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** When the request's time-out runs out, in milliseconds since 1970. */
    deadline?: number;
  }
}

const gatewayFailures = [502, 503, 504];

export const offlineError = (): ApiError =>
  new ApiError('offline', { code: 'offline', message: i18n.t('common.offline') });

const isErrorReply = (data: unknown): data is ErrorReply =>
  typeof data === 'object' && data !== null && 'code' in data && 'message' in data;

/** The error for an answer that is no success. */
export function refusalOf({ status, data }: AxiosResponse<unknown>): ApiError {
  if (!isErrorReply(data)) {
    return new ApiError('refused', { code: 'unknown', message: i18n.t('common.failure.unknown') }, status);
  }
  const message = data.code === 'role_missing' ? i18n.t('common.failure.role') : data.message;
  return new ApiError('refused', { ...data, message }, status);
}

/** React Native on Android reports a request that ran out of time as a network error, so the clock decides too. */
const timedOut = ({ code, config }: AxiosError): boolean =>
  code === AxiosError.ETIMEDOUT || Date.now() >= (config?.deadline ?? Infinity);

function unreachable(): never {
  noteUnreachable();
  throw offlineError();
}

/** An axios client that resolves with any answer of our API, and throws an `ApiError` when none comes. */
export function createTransport(): AxiosInstance {
  const transport = create({
    baseURL: apiAddress,
    // A full address in a path must never take the bearer token to another host.
    allowAbsoluteUrls: false,
    timeout: 15_000,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });
  transport.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', currentLanguage());
    request.deadline = request.timeout ? Date.now() + request.timeout : undefined;
    return request;
  });
  transport.interceptors.response.use(
    (response: AxiosResponse<unknown>) => {
      // A proxy answers in its own words when the API behind it is down.
      if (gatewayFailures.includes(response.status) && !isErrorReply(response.data)) unreachable();
      noteAnswered();
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
      if (!timedOut(error)) unreachable();
      throw new ApiError('timeout', { code: 'timeout', message: i18n.t('common.failure.timeout') });
    },
  );
  return transport;
}

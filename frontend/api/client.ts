import { addressOf } from '@csm/contract/endpoints/address';
import type { EndpointName, EndpointWith, ReplyOf, RequestOf } from '@csm/contract/endpoints/types';
import type { AxiosRequestConfig } from 'axios';

import { exchange, send } from './http';
import { EarlierTryCounted, versionOf, withIdempotencyKey } from './idempotency';

interface Parts {
  params?: object;
  query?: object;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

interface Options {
  /** Leaves the `Idempotency-Key` out, for a write whose body has an id that makes it count once. */
  keyless?: boolean;
  /** For a change to all orders of a gala, which can take longer than the app usually waits. */
  slow?: boolean;
}

/** The app does not load the endpoint table, so the compiler keeps this equal to it. */
export const takesNoKey: Record<EndpointWith<{ idempotency: 'none' }>, true> = {
  'POST /auth/link': true,
  'POST /auth/login': true,
  'POST /auth/refresh': true,
  'POST /auth/reset/confirm': true,
  'POST /auth/signup': true,
  'POST /door/galas': true,
  'POST /invitations/preview': true,
  'POST /orders/:id/confirm': true,
  'POST /promoter/statements/preview': true,
  'PUT /demo/buyers': true,
  'PUT /demo/faults': true,
};

export type Versioned<Fields> = Fields & { version: number };

/** The API lets a caller leave the version out, but the app always says which one it showed. */
type SeenBy<Name> = Name extends EndpointWith<{ versionOf: string }> ? { body: Versioned<unknown> } : unknown;

const SLOW_TIMEOUT_MS = 5 * 60 * 1000;

/** The request may be left out where the endpoint needs nothing. */
export type Arguments<Name extends EndpointName, Extra = unknown> =
  object extends RequestOf<Name> ? [request?: RequestOf<Name> & Extra] : [request: RequestOf<Name> & Extra];

export function axiosRequest(name: EndpointName, request: object = {}): AxiosRequestConfig {
  const { params, query, headers, body, slow } = request as Parts & Options;
  return {
    ...addressOf(name, params),
    params: query,
    headers,
    data: body,
    ...(slow && { timeout: SLOW_TIMEOUT_MS }),
  };
}

/** Sends a write so that it acts once. `file` tells an upload from another. */
export async function sendOnce<Reply>(config: AxiosRequestConfig<unknown>, file?: unknown): Promise<Reply> {
  const { method = '', url = '', headers, data } = config;
  try {
    return await withIdempotencyKey({ method, url, input: file ?? data, editable: !file }, (key) =>
      exchange<Reply>({ ...config, headers: { ...headers, 'Idempotency-Key': key } as Parts['headers'] }),
    );
  } catch (error) {
    if (!(error instanceof EarlierTryCounted) || (method === 'POST' && !file)) throw error;
    // An edited save replaces its own earlier try, which must not pass for someone else's change.
    const version = versionOf(error.reply);
    const onlyOwnChange = version !== undefined && version - 1 === versionOf(data);
    return sendOnce(onlyOwnChange ? { ...config, data: { ...(data as object), version } } : config, file);
  }
}

/** Calls an endpoint of the contract, and a write acts once. Resolves with its reply or throws an `ApiError`. */
export function call<Name extends EndpointName>(
  name: Name,
  ...[request]: Arguments<Name, Options & SeenBy<Name>>
): Promise<ReplyOf<Name>> {
  const config = axiosRequest(name, request);
  return config.method === 'GET' || name in takesNoKey || request?.keyless ? send(config) : sendOnce(config);
}

import { addressOf } from '@csm/contract/endpoints/address';
import type { EndpointName, ReplyOf, RequestOf } from '@csm/contract/endpoints/types';
import type { AxiosRequestConfig } from 'axios';

import { send } from './http';
import { withIdempotencyKey } from './idempotency';

interface Parts {
  params?: object;
  query?: object;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

interface Options {
  /** Adds an `Idempotency-Key`, so that a retry after a time-out counts once. */
  once?: boolean;
  /** For a change to all orders of a gala, which can take longer than the app usually waits. */
  slow?: boolean;
}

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

/** Calls an endpoint of the contract. Resolves with its reply or throws an `ApiError`. */
export function call<Name extends EndpointName>(
  name: Name,
  ...[request]: Arguments<Name, Options>
): Promise<ReplyOf<Name>> {
  const config = axiosRequest(name, request);
  if (!request?.once) return send(config);
  return withIdempotencyKey(JSON.stringify([config.method, config.url, config.data]), (key) =>
    send(
      axiosRequest(name, { ...request, headers: { ...(request as Parts).headers, 'Idempotency-Key': key } }),
    ),
  );
}

import { matchEndpoint } from '@csm/contract/endpoints/lookup';
import type { EndpointName } from '@csm/contract/endpoints/types';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface Call {
  /** Such as `GET /events/harbour`. */
  route: string;
  /** Such as `GET /events/:id`. */
  endpoint: EndpointName;
  params: Record<string, string>;
  query: any;
  body: any;
  headers: Record<string, any>;
}

class Refusal {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

/** An endpoint of the contract, with or without its params filled in. */
type Route = EndpointName | (string & {});

function endpointOf(route: Route) {
  const endpoint = matchEndpoint(route);
  if (!endpoint) throw new Error(`${route} is not in contract/endpoints.`);
  return endpoint;
}

const handlers = new Map<string, unknown>();

/** Stands in for the API, at the place where axios would use the network. */
export const server = {
  calls: [] as Call[],
  /** While false, no call arrives. */
  reachable: true,
  /** Sets the reply to a route: a body, or a function of the call. Other endpoints answer 404. */
  on(route: Route, reply: object | null | ((call: Call) => unknown)) {
    endpointOf(route);
    handlers.set(route, reply);
  },
  callsTo(route: Route) {
    endpointOf(route);
    return server.calls.filter((call) => call.route === route || call.endpoint === route);
  },
  reset() {
    handlers.clear();
    server.calls = [];
    server.reachable = true;
  },
};

export const refusal = (status: number, code: string, message = code, fields?: Record<string, string>) =>
  new Refusal(status, { code, message, fields });
export const proxyPage = (status: number) => new Refusal(status, '<html>Bad Gateway</html>');
export const noNetwork = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
export const timedOut = new AxiosError('timeout', AxiosError.ETIMEDOUT);

export async function receive(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  if (!server.reachable) throw noNetwork;
  const route = `${config.method?.toUpperCase()} ${config.url}`;
  const { name: endpoint, params } = endpointOf(route);
  const call = {
    route,
    endpoint,
    params,
    query: config.params,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
  };
  server.calls.push(call);
  const served = [route, endpoint].find((key) => handlers.has(key));
  const handler = served ? handlers.get(served) : refusal(404, 'not_found');
  const reply = typeof handler === 'function' ? await handler(call) : handler;
  if (reply instanceof AxiosError) throw reply;
  const { status, data } = reply instanceof Refusal ? reply : { status: 200, data: reply };
  return { status, data, statusText: '', headers: {}, config };
}

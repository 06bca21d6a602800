import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface Call {
  /** Such as `GET /events`. */
  route: string;
  params: any;
  body: any;
  headers: Record<string, any>;
}

class Refusal {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

const handlers = new Map<string, unknown>();

/** Stands in for the API, at the place where axios would use the network. */
export const server = {
  calls: [] as Call[],
  /** Sets the reply to a route: a body, or a function of the call. Other routes answer 404. */
  on: (route: string, reply: object | null | ((call: Call) => unknown)) => void handlers.set(route, reply),
  callsTo: (route: string) => server.calls.filter((call) => call.route === route),
  reset() {
    handlers.clear();
    server.calls = [];
  },
};

export const refusal = (status: number, code: string, message = code, fields?: Record<string, string>) =>
  new Refusal(status, { code, message, fields });
export const proxyPage = (status: number) => new Refusal(status, '<html>Bad Gateway</html>');
export const noNetwork = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
export const timedOut = new AxiosError('timeout', AxiosError.ETIMEDOUT);

export async function receive(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const call = {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
  };
  server.calls.push(call);
  const handler = handlers.has(call.route) ? handlers.get(call.route) : refusal(404, 'not_found');
  const reply = typeof handler === 'function' ? await handler(call) : handler;
  if (reply instanceof AxiosError) throw reply;
  const { status, data } = reply instanceof Refusal ? reply : { status: 200, data: reply };
  return { status, data, statusText: '', headers: {}, config };
}

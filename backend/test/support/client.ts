import { randomInt } from 'node:crypto';

import { matchEndpoint } from '@csm/contract/endpoints/lookup';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, else a Buffer. */
  body: any;
}

type Headed = Record<string, string>;

/** A caller of the API. Each has a network address of its own, so that one's limits do not touch another's. */
export class Client {
  headers: Headed;

  constructor(
    readonly url: string,
    headers: Headed = {},
  ) {
    this.headers = { 'x-forwarded-for': `198.18.${randomInt(256)}.${randomInt(256)}`, ...headers };
  }

  /** Only to an endpoint of the contract, so that a mistyped path never passes for a 404. */
  async send(method: string, path: string, body?: unknown, headers?: Headed): Promise<Answer> {
    if (!matchEndpoint(`${method} ${path}`)) throw new Error(`${method} ${path} is not an endpoint`);
    return this.sendUndeclared(method, path, body, headers);
  }

  /** A Buffer is sent as it is, and anything else as JSON. */
  async sendUndeclared(method: string, path: string, body?: unknown, headers: Headed = {}): Promise<Answer> {
    const json = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: { ...(json && { 'content-type': 'application/json' }), ...this.headers, ...headers },
      body: json ? JSON.stringify(body) : (body as RequestInit['body']),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  get = (path: string, headers?: Headed) => this.send('GET', path, undefined, headers);
  post = (path: string, body?: unknown, headers?: Headed) => this.send('POST', path, body, headers);
  put = (path: string, body?: unknown, headers?: Headed) => this.send('PUT', path, body, headers);
  patch = (path: string, body?: unknown, headers?: Headed) => this.send('PATCH', path, body, headers);
  delete = (path: string, body?: unknown, headers?: Headed) => this.send('DELETE', path, body, headers);
}

/** The body of a call that must succeed. */
export async function ok(call: Promise<Answer>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Status and code of a refusal, such as `409 sold_out`. */
export async function refusal(call: Promise<Answer>) {
  const { status, body } = await call;
  return `${status} ${body?.code}`;
}

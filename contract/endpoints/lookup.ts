import { splitName } from './address';
import { endpoints } from './all';
import type { EndpointName } from './types';

const matchers = (Object.keys(endpoints) as EndpointName[])
  .map((name) => {
    const { method, pattern } = splitName(name);
    return { name, regex: new RegExp(`^${method} ${pattern.replace(/:(\w+)/g, '(?<$1>[^/?]+)')}(\\?|$)`) };
  })
  // As in the server's router, a fixed segment wins over a param.
  .sort((a, b) => a.name.split(':').length - b.name.split(':').length);

/** The endpoint that serves a request such as `GET /orders/7`. For test clients: it loads the whole table. */
export function matchEndpoint(
  request: string,
): { name: EndpointName; params: Record<string, string> } | undefined {
  for (const { name, regex } of matchers) {
    const match = regex.exec(request);
    if (match) return { name, params: { ...match.groups } };
  }
  return undefined;
}

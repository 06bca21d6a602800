import type { Method } from './endpoint';
import type { EndpointName } from './types';

export function splitName(name: EndpointName): { method: Method; pattern: string } {
  const [method, pattern] = name.split(' ') as [Method, string];
  return { method, pattern };
}

/** The method, and the path under `/api` with its params filled in. */
export function addressOf(name: EndpointName, params: object = {}): { method: Method; url: string } {
  const { method, pattern } = splitName(name);
  const values = params as Record<string, string | number>;
  return {
    method,
    url: pattern.replace(/:(\w+)/g, (_whole, key: string) => encodeURIComponent(String(values[key]))),
  };
}

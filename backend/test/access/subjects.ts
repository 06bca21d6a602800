import { readdirSync } from 'node:fs';

import { expect } from 'vitest';

import type { Client } from '../support/client';
import type { Call, Others, Subject } from './table';

export const subjects: [string, Subject][] = await Promise.all(
  readdirSync(new URL('rows', import.meta.url)).map(async (file) => {
    const name = file.replace('.ts', '');
    return [name, (await import(`./rows/${name}.ts`)).default] as [string, Subject];
  }),
);

export async function send(route: string, { params = [], query, body, headers }: Call, caller: Client) {
  const [method, pattern] = route.split(' ') as [string, string];
  const values = [...params];
  const path = pattern.replace(/\{\w+\}/g, () => String(values.shift()));
  const json = body !== undefined && !Buffer.isBuffer(body);
  const response = await fetch(`${caller.url}/api${path}?${new URLSearchParams(query)}`, {
    method,
    headers: { ...(json && { 'content-type': 'application/json' }), ...caller.headers, ...headers },
    body: json ? JSON.stringify(body) : (body as BodyInit | undefined),
  });
  // The live feed never ends by itself.
  const endless = response.headers.get('content-type')?.includes('event-stream');
  return {
    status: response.status,
    headers: response.headers,
    text: endless ? String(await response.body?.cancel()) : await response.text(),
  };
}

export const idsIn = (records: unknown): string[] =>
  JSON.stringify(records).match(/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g) ?? [];

/** Checks the answer to someone who has the role for a call, and no right to the owner's records. */
export function mustBeKeptOut(
  who: string,
  { status, text }: { status: number; text: string },
  others: Others,
  ownersIds: string[],
) {
  if (others !== 'own') expect(status, `${who}: ${text}`).toBe(others);
  else expect(status < 300 || status === 404 || status === 409, `${who}: ${status} ${text}`).toBe(true);
  expect(
    ownersIds.filter((id) => text.includes(id)),
    `ids shown to ${who}`,
  ).toEqual([]);
}

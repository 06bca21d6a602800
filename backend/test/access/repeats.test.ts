import { randomUUID } from 'node:crypto';

import { endpoints } from '@csm/contract/endpoints/all';
import { REPLAYED_HEADER, type Endpoint } from '@csm/contract/endpoints/endpoint';
import type { EndpointName } from '@csm/contract/endpoints/types';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { ok } from '../support/client';
import { useServer } from '../support/server';
import { send, subjects } from './subjects';

const server = useServer();

const endpointOf = (route: string): Endpoint => endpoints[route.replace(/\{(\w+)\}/g, ':$1') as EndpointName];
const takesKey = (route: string) => !route.startsWith('GET ') && endpointOf(route).idempotency !== 'none';

/** These end the sign-in that their repeat would need. */
const SIGNS_OUT = ['POST /auth/logout', 'DELETE /me'];

/** A digest of each table but the one that the nightly backup writes, and the number of mails, once all is quiet. */
async function everything() {
  await server.sweep();
  await server.mailSent();
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'backup_state'`.execute(
    server.ctx.db,
  );
  const digests = tables.map(
    ({ name }) =>
      sql`select ${name}::text as name, md5(string_agg(t::text, '' order by t::text)) from ${sql.table(name)} t`,
  );
  const { rows } = await sql.join(digests, sql` union all `).execute(server.ctx.db);
  return { rows, mails: server.mail.received.length };
}

it('the OpenAPI document gives every write the header, but for those that opt out', async () => {
  const { paths } = await ok(server.guest().get('/openapi.json'));
  for (const [path, methods] of Object.entries<object>(paths)) {
    for (const [method, { parameters = [] }] of Object.entries(methods)) {
      const route = `${method.toUpperCase()} ${path}`;
      const described = parameters.some(({ name }: { name: string }) => name === 'idempotency-key');
      expect(described, route).toBe(takesKey(route));
    }
  }
});

describe.each(subjects)('%s', (_name, { setUp, rows }) => {
  const writes = Object.entries(rows).filter(([route]) => takesKey(route));
  if (writes.length === 0) return void it('only reads', () => expect(Object.keys(rows)).not.toEqual([]));

  it.each(writes)('%s acts once', async (route, [, , callFor]) => {
    // The new gala of each row would be mailed to the gyms of all earlier rows.
    await server.ctx.db
      .updateTable('memberships')
      .set({ mailNewGala: false, mailFightersWanted: false })
      .execute();
    const row = await callFor(await setUp(server), server);
    const call = { ...row, headers: { ...row.headers, 'idempotency-key': randomUUID() } };
    const attempt = () => send(route, call, call.by);

    if (SIGNS_OUT.includes(route)) {
      expect((await attempt()).status).toBe(204);
      expect((await attempt()).status).toBe(401);
      return;
    }

    const racing = await Promise.all([attempt(), attempt()]);
    for (const { status, text } of racing) expect(status, text).toBeLessThan(300);
    expect(
      racing.filter(({ headers }) => headers.has(REPLAYED_HEADER)),
      'one of two is the repeat; if none is, the service changes records outside inTransaction',
    ).toHaveLength(1);

    const before = await everything();
    const late = await attempt();
    expect(late.headers.get(REPLAYED_HEADER), late.text).toBe('true');
    expect(racing.map(({ text }) => text)).toContain(late.text);
    expect(await everything()).toEqual(before);
  });
});

import { endpoints } from '@csm/contract/endpoints/all';
import type { Endpoint } from '@csm/contract/endpoints/endpoint';
import { roles } from '@csm/contract/schemas/codes';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { makeAccount } from '../support/accounts';
import type { Client } from '../support/client';
import type { TestServer } from '../support/server';
import { makeMember } from '../support/team';
import { idsIn, mustBeKeptOut, send } from './subjects';
import type { Call, Subject } from './table';

// These lists are written out, and not read from the table of permissions, so that a change to it shows here.
const OWNER_ONLY = [
  'GET /promoter/team',
  'POST /promoter/team',
  'DELETE /promoter/team/{id}',
  'POST /galas/{id}/cancel',
];
const FOR_CASHIERS = [
  'GET /me/promoters',
  'DELETE /me/promoters/{id}',
  'GET /promoter',
  'GET /galas',
  'GET /galas/{id}/till',
  'POST /galas/{id}/sales',
  'GET /galas/{id}/orders/{number}',
  'GET /orders/{id}',
  'POST /orders/{id}/payments',
  'POST /orders/{id}/tickets/{ticketId}/admit',
];
/** Open to more than promoters, and to a manager as to the promoter. */
const SHARED_WITH_MANAGERS = [
  'GET /orders/{id}',
  'GET /orders/{id}/invoice',
  'GET /orders/{id}/credit-note',
  'GET /orders/{id}/billing',
  'PUT /orders/{id}/billing',
  'DELETE /orders/{id}/billing',
];
/** These span promoters, so someone without the permission gets a list without the owner's records. */
const ACROSS_PROMOTERS = ['GET /boards'];

/** A manager and a cashier of the scene's promoter, and someone who was everything there and has been revoked. */
async function makeMembers(server: TestServer, ids: string[]): Promise<Record<string, Client>> {
  const { db } = server.ctx;
  const among = sql<string>`any(${ids})`;
  const galas = await db.selectFrom('events').select(['id', 'promoterId']).where('id', '=', among).execute();
  const gyms = await db.selectFrom('gyms').select('id').where('id', '=', among).execute();
  const owner = await db.selectFrom('promoters').select('id').where('id', '=', among).executeTakeFirst();
  const promoterId = galas[0]?.promoterId ?? owner?.id;

  const revoked = await makeAccount(server, { roles: [...roles] });
  const places = [
    ...(promoterId ? [{ role: 'manager' as const, promoterId }] : []),
    ...galas.map(({ id }) => ({ role: 'matchmaker' as const, eventId: id })),
    ...gyms.map(({ id }) => ({ role: 'gym_manager' as const, gymId: id })),
  ];
  const ended = { userId: revoked.id, inviteEmail: revoked.email, createdAt: server.clock.now() };
  for (const place of places)
    await db
      .insertInto('memberships')
      .values({ ...place, ...ended, state: 'revoked' })
      .execute();
  if (!promoterId) return { revoked };

  const members = {
    revoked,
    cashier: await makeMember(server, promoterId, 'cashier', [...roles]),
    manager: await makeMember(server, promoterId, 'manager', [...roles]),
  };
  for (const member of Object.values(members)) member.headers['promoter-id'] = promoterId;
  return members;
}

/**
 * Makes a row's call as the members who must be refused, which leaves the scene as it is. Answers the function that
 * makes it as those who may, each in a scene of their own if it is a write.
 */
export async function checkMembers(
  server: TestServer,
  { setUp, rows }: Subject,
  route: string,
  scene: unknown,
  call: Call,
): Promise<() => Promise<void>> {
  const [access, others, callFor] = rows[route]!;
  if (others === 'same') return async () => undefined;
  const { permission } = (endpoints as Record<string, Endpoint>)[route.replace(/\{(\w+)\}/g, ':$1')]!;
  const forPromoters = Array.isArray(access) && access.includes('promoter');
  const allowed: Record<string, boolean> = {
    cashier: FOR_CASHIERS.includes(route),
    manager: (forPromoters && !OWNER_ONLY.includes(route)) || SHARED_WITH_MANAGERS.includes(route),
  };
  if (Array.isArray(access) && access.length === 1 && forPromoters && !route.includes(' /me/'))
    expect(permission, 'the endpoint’s permission').toBeDefined();

  const members = await makeMembers(server, idsIn([scene, call]));
  for (const [who, member] of Object.entries(members).filter(([who]) => !allowed[who])) {
    const answer = await send(route, call, member);
    if (permission && forPromoters && !ACROSS_PROMOTERS.includes(route))
      expect(who === 'revoked' ? [404] : [403, 404], `the ${who}: ${answer.text}`).toContain(answer.status);
    else mustBeKeptOut(`the ${who}`, answer, others, idsIn(scene));
  }

  async function afresh() {
    const next = await setUp(server);
    const nextCall = await callFor(next, server);
    return { call: nextCall, members: await makeMembers(server, idsIn([next, nextCall])) };
  }
  return async () => {
    for (const who of Object.keys(members).filter((name) => allowed[name])) {
      const staged = route.startsWith('GET') ? { call, members } : await afresh();
      const { status, text } = await send(route, staged.call, staged.members[who]!);
      expect(status, `the ${who}: ${text}`).toBeLessThan(300);
    }
  };
}

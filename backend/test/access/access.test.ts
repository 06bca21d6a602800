import { endpoints } from '@csm/contract/endpoints/all';
import { roles } from '@csm/contract/schemas/codes';
import { describe, expect, it } from 'vitest';

import { makeAccount } from '../support/accounts';
import { makeEntry, makeMatchmaker } from '../support/board';
import { ok, type Client } from '../support/client';
import { makeGala, makePromoter } from '../support/galas';
import { useServer } from '../support/server';
import { checkMembers } from './members';
import { idsIn, mustBeKeptOut, send, subjects } from './subjects';

const server = useServer();

/** People with every role, and with a gala, gym, profile or board of their own. */
async function makeRivals() {
  const promoter = await makePromoter(server);
  const gala = await makeGala(server, promoter);
  const { gym, fighter } = await makeEntry(server, gala);
  const rivals = { promoter, gym, fighter, matchmaker: await makeMatchmaker(server, gala) };
  const ids = Object.values(rivals).map(({ id }) => id);
  await server.ctx.db
    .updateTable('users')
    .set({ roles: [...roles] })
    .where('id', 'in', ids)
    .execute();
  return rivals;
}

/** Shared by the rows that refuse them, and so leave them as they are. */
let refusedRivals: ReturnType<typeof makeRivals> | undefined;

it('every route has one row, which states the access that the route has', async () => {
  const { paths } = await ok(server.guest().get('/openapi.json'));
  const served = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, call]) => `${method.toUpperCase()} ${path}: ${call['x-access']}`),
  );
  const stated = subjects.flatMap(([, { rows }]) =>
    Object.entries(rows).map(([route, [access]]) => `${route}: ${access}`),
  );
  expect(stated.sort()).toEqual(served.sort());
});

it('every endpoint of the contract is served, but for the demo’s', async () => {
  const { paths } = await ok(server.guest().get('/openapi.json'));
  const unserved = Object.keys(endpoints).filter((name) => {
    const [method, path] = name.replace(/:(\w+)/g, '{$1}').split(' ');
    return !paths[path]?.[method.toLowerCase()];
  });
  expect(unserved).toEqual(Object.keys(endpoints).filter((name) => name.includes(' /demo/')));
});

describe.each(subjects)('%s', (_name, subject) => {
  const { setUp, rows } = subject;
  it.each(Object.entries(rows))('%s', async (route, [access, others, callFor]) => {
    // The new gala of each row would be mailed to the gyms of all earlier rows.
    await server.ctx.db
      .updateTable('memberships')
      .set({ mailNewGala: false, mailFightersWanted: false })
      .execute();
    const scene = await setUp(server);
    const call = await callFor(scene, server);
    const statusFor = async (caller: Client) => (await send(route, call, caller)).status;
    const mustSucceed = async (caller: Client, who: string) => {
      const { status, text } = await send(route, call, caller);
      expect(status, `${who}: ${text}`).toBeLessThan(300);
    };

    const open = access === 'public' || access === 'optional';
    if (open && others === 'same') {
      await mustSucceed(server.guest(), 'a guest');
      return;
    }
    expect(await statusFor(server.guest()), 'a guest').toBe(open ? others : 401);

    if (access === 'operator' || typeof access !== 'string') {
      const wrongRoles = roles.filter((role) => access === 'operator' || !access.includes(role));
      expect(await statusFor(await makeAccount(server, { roles: wrongRoles })), 'the wrong role').toBe(403);
    }

    if (others !== 'same') {
      const rivals = await (others === 'own' ? makeRivals() : (refusedRivals ??= makeRivals()));
      for (const [who, rival] of Object.entries(rivals)) {
        mustBeKeptOut(`another ${who}`, await send(route, call, rival), others, idsIn(scene));
      }
    }

    const tryAllowedMembers = await checkMembers(server, subject, route, scene, call);

    // Shows that those refusals were about the caller, not the input, and that they used nothing up.
    await mustSucceed(call.by, 'the owner');
    await tryAllowedMembers();
  });
});

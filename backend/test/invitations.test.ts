import { describe, expect, it } from 'vitest';

import { makeAccount, newAddress } from './support/accounts';
import { ok, refusal, type Client } from './support/client';
import { makeGym } from './support/fighters';
import { editGala, makeGala, makePromoter } from './support/galas';
import { addManager, invitationToken } from './support/invitations';
import { useServer } from './support/server';

const server = useServer();
const accept = (person: Client, token: string) => person.post('/invitations/accept', { token });

const teams = {
  async gym_manager(verified = true) {
    const sender = await makeGym(server, { account: { verified } });
    return {
      sender,
      path: `/gyms/${sender.gymId}/managers`,
      opens: `/gyms/${sender.gymId}/matches`,
      name: 'Dockside Gym',
    };
  },
  async matchmaker(verified = true) {
    const sender = await makePromoter(server, { verified });
    const { id, name } = await makeGala(server, sender, { status: 'draft' });
    return { sender, path: `/galas/${id}/matchmakers`, opens: `/galas/${id}/board`, name };
  },
};

describe.each(['gym_manager', 'matchmaker'] as const)('an invitation as %s', (role) => {
  async function invited(traits: Parameters<typeof makeAccount>[1] = {}) {
    const team = await teams[role]();
    const guest = await makeAccount(server, traits);
    const { membership, token } = await invitationToken(server, team.sender, team.path, guest.email);
    return { ...team, guest, membership, token };
  }

  it('grants the role and opens the records, once', async () => {
    const { sender, path, opens, name, guest, membership, token } = await invited();
    expect((await ok(sender.get(path))).items.at(-1)).toMatchObject({
      inviteEmail: guest.email,
      state: 'invited',
      userId: null,
    });
    expect(await ok(guest.post('/invitations/preview', { token }))).toMatchObject({ role, placeName: name });
    expect((await guest.get(opens)).status).toBe(403);

    const answers = await Promise.all([accept(guest, token), accept(guest, token)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200]);
    expect(await ok(guest.post('/invitations/preview', { token }))).toMatchObject({ accepted: true });
    const stranger = await makeAccount(server);
    expect(await refusal(stranger.post('/invitations/preview', { token }))).toBe('422 link_dead');
    expect(await refusal(accept(stranger, token))).toBe('422 link_dead');
    expect(await ok(guest.get('/me'))).toMatchObject({ roles: [role], mainRole: role });
    await ok(guest.get(opens));
    expect((await ok(sender.get(path))).items.at(-1)).toMatchObject({
      id: membership.id,
      state: 'accepted',
      userId: guest.id,
    });
    expect(await refusal(sender.post(path, { email: guest.email.toUpperCase() }))).toBe('409 already_seated');
  });

  it('works only for the invited address, once that is confirmed', async () => {
    const { guest, token } = await invited({ verified: false });
    expect(await refusal(accept(await makeAccount(server), token))).toBe('422 link_for_other_account');
    expect(await refusal(accept(guest, token))).toBe('403 unverified');
    expect((await ok(guest.get('/me'))).roles).toEqual([]);
  });

  it('needs a sender with a confirmed address', async () => {
    const { sender, path } = await teams[role](false);
    expect(await refusal(sender.post(path, { email: newAddress() }))).toBe('403 unverified');
  });

  it('is sent again for the same membership, in the reader’s language, and the first link still works', async () => {
    const { sender, path, guest, membership, token } = await invited({ language: 'nl' });
    expect((await ok(sender.post(path, { email: guest.email }))).id).toBe(membership.id);
    await server.mailSent();
    expect(server.mail.to(guest.email).map(({ subject }) => subject)).toEqual(
      Array(2).fill(expect.stringContaining('uitgenodigd')),
    );
    await ok(accept(guest, token));
  });

  it('is dead once revoked, also when the address is invited anew', async () => {
    const { sender, path, guest, membership, token } = await invited();
    await ok(sender.delete(`${path}/${membership.id}`));
    const anew = await invitationToken(server, sender, path, guest.email);
    expect(await refusal(accept(guest, token))).toBe('422 link_dead');
    await ok(accept(guest, anew.token));
  });

  it('closes the records again when the membership is revoked', async () => {
    const { sender, path, opens, guest, membership, token } = await invited();
    await ok(accept(guest, token));
    await ok(sender.delete(`${path}/${membership.id}`));
    expect((await guest.get(opens)).status).toBe(404);
    expect(await refusal(accept(guest, token))).toBe('422 link_dead');
    expect((await ok(sender.get(path))).items).not.toContainEqual(
      expect.objectContaining({ id: membership.id }),
    );
  });

  it('cannot be revoked through someone else’s gym or gala', async () => {
    const { membership } = await invited();
    const rival = await teams[role]();
    expect((await rival.sender.delete(`${rival.path}/${membership.id}`)).status).toBe(404);
  });

  it('expires after 14 days', async () => {
    const { guest, token } = await invited();
    server.clock.advance({ days: 14 });
    expect(await refusal(accept(guest, token))).toBe('422 link_dead');
  });

  it('is one of at most 20 a day', async () => {
    const { sender, path } = await teams[role]();
    const answers = await Promise.all(
      Array.from({ length: 22 }, () => sender.post(path, { email: newAddress() })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(20).fill(200), 429, 429]);
  });
});

describe('a gym’s last accepted manager', () => {
  it('cannot be removed, also while another is invited', async () => {
    const { sender, path } = await teams.gym_manager();
    await ok(sender.post(path, { email: newAddress() }));
    const [own] = (await ok(sender.get(path))).items;
    expect(await refusal(sender.delete(`${path}/${own.id}`))).toBe('409 last_manager');
  });

  it('stays when two managers leave at the same moment', async () => {
    for (let round = 0; round < 5; round++) {
      const { sender, path } = await teams.gym_manager();
      const coach = await addManager(server, sender);
      const [first, second] = (await ok(sender.get(path))).items;
      const answers = await Promise.all([
        sender.delete(`${path}/${first.id}`),
        coach.delete(`${path}/${second.id}`),
      ]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    }
  });
});

describe('the mail about a new gala', () => {
  const galaMails = ({ email }: { email: string }) =>
    server.mail.to(email).filter(({ subject }) => subject?.includes('open for entries'));

  it('goes out at the first publication only, to confirmed managers who want it', async () => {
    const manager = await makeGym(server);
    const coach = await addManager(server, manager);
    const unconfirmed = await makeGym(server, { account: { verified: false } });
    const prefs = `/gyms/${manager.gymId}/email-prefs`;
    await ok(coach.put(prefs, { newGala: false, fightersWanted: true }));
    expect(await ok(manager.get(prefs))).toEqual({ newGala: true, fightersWanted: true });

    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter, { status: 'draft' });
    for (const [status, count] of [
      ['draft', 0],
      ['published', 1],
      ['draft', 1],
      ['published', 1],
    ] as const) {
      await ok(editGala(promoter, gala.id, { status }));
      await server.mailSent();
      expect([manager, coach, unconfirmed].map((reader) => galaMails(reader).length)).toEqual([count, 0, 0]);
    }
    expect(galaMails(manager)[0]!.text).toContain(`/gym/entries?eventId=${gala.id}`);
  });
});

it('a cancelled gala sends no invitation and lets none be accepted, but one can still be revoked', async () => {
  const [promoter, guest] = [await makePromoter(server), await makeAccount(server)];
  const gala = await makeGala(server, promoter);
  const path = `/galas/${gala.id}/matchmakers`;
  const { membership, token } = await invitationToken(server, promoter, path, guest.email);
  await ok(promoter.post(`/galas/${gala.id}/cancel`));
  expect(await refusal(promoter.post(path, { email: newAddress() }))).toBe('409 gala_cancelled');
  expect(await refusal(accept(guest, token))).toBe('409 gala_cancelled');
  await ok(promoter.delete(`${path}/${membership.id}`));
});

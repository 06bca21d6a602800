import { describe, expect, it } from 'vitest';

import { newAddress, PASSWORD } from './support/accounts';
import { makeBout, makeEntry } from './support/board';
import { ok, refusal, type Client } from './support/client';
import { makeFighter, makeGym } from './support/fighters';
import { makeGala, makePromoter } from './support/galas';
import { addManager } from './support/invitations';
import { listen } from './support/live';
import { openOrder, paidOrder } from './support/orders';
import { useServer } from './support/server';
import { logIn, signUp } from './support/sign-in';

const server = useServer();
const leave = (person: Client, password = PASSWORD) => person.delete('/me', { password });

describe('deleting an account', () => {
  it('needs the password', async () => {
    const person = await signUp(server);
    expect(await refusal(leave(person, 'wrong'))).toBe('422 wrong_password');
    await ok(person.get('/me'));
  });

  it('holds from the next request, closes the live feed and frees the address', async () => {
    const person = await signUp(server);
    const feed = await listen(person);
    await ok(leave(person));
    await feed.ended;
    expect((await person.get('/me')).status).toBe(401);
    expect((await person.post('/auth/refresh', { refreshToken: person.refreshToken })).status).toBe(401);
    expect((await logIn(server, person.email)).status).toBe(401);
    await server.mail.waitFor(person.email, /was deleted/);
    expect((await signUp(server, { email: person.email })).user.id).not.toBe(person.user.id);
  });

  it('and signing up again, over and over, does not flood an address that was never confirmed', async () => {
    const email = newAddress();
    for (let round = 0; round < 12; round++) await ok(leave(await signUp(server, { email })));
    await server.mailSent();
    expect(server.mail.to(email).filter(({ subject }) => subject?.includes('deleted'))).toHaveLength(5);
  });

  it('withdraws open entries and cancels their bouts', async () => {
    const promoter = await makePromoter(server);
    const { id, red } = await makeBout(server, promoter, await makeGala(server, promoter));
    await ok(leave(red.fighter));
    expect(await ok(red.gym.get(`/registrations/${red.id}`))).toMatchObject({
      state: 'withdrawn',
      name: null,
    });
    expect((await ok(promoter.get(`/matches/${id}`))).status).toBe('cancelled');
  });

  it('is refused, with nothing lost, for the last manager of a gym with fighters', async () => {
    const gym = await makeGym(server, { account: { roles: ['gym_manager', 'fighter'] } });
    const member = await makeFighter(server, { gym });
    await ok(gym.put('/fighter', member.fields));
    const { status, body } = await leave(gym);
    expect([status, body.message]).toEqual([409, expect.stringContaining('Dockside Gym')]);
    expect(await ok(gym.get('/fighter'))).toMatchObject({ firstName: member.fields.firstName });
  });

  it('lets one of two managers go when both try at once', async () => {
    const gym = await makeGym(server);
    await makeFighter(server, { gym });
    const answers = await Promise.all([gym, await addManager(server, gym)].map((manager) => leave(manager)));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('leaves a buyer’s order with the promoter, and their tickets valid', async () => {
    const promoter = await makePromoter(server);
    const buyer = await signUp(server);
    const order = await paidOrder(buyer, promoter, await makeGala(server, promoter));
    await ok(leave(buyer));
    expect((await ok(promoter.get(`/orders/${order.id}`))).status).toBe('paid');
    expect((await ok(openOrder(server, order))).tickets).toMatchObject([{ void: false }, { void: false }]);
  });

  it('lets a promoter go once the gala is over, and leaves its orders to their buyers', async () => {
    const promoter = await makePromoter(server);
    const order = await paidOrder(server, promoter, await makeGala(server, promoter));
    server.clock.advance({ days: 32 });
    await ok(leave(promoter));
    expect((await ok(openOrder(server, order))).status).toBe('paid');
  });

  it('cancels a promoter’s coming galas, which nobody would run', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter);
    const entry = await makeEntry(server, gala);
    await ok(leave(promoter));
    expect(
      (await ok(server.guest().get('/events?limit=200'))).items.map(({ id }: { id: string }) => id),
    ).not.toContain(gala.id);
    expect((await ok(entry.gym.get(`/registrations/${entry.id}`))).state).toBe('cancelled');
  });
});

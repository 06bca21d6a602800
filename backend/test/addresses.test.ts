import { emailAddress } from '@csm/contract/schemas/common';
import { describe, expect, it } from 'vitest';

import { makeAccount, makeOperator, PASSWORD } from './support/accounts';
import { ok, refusal } from './support/client';
import { makeGym } from './support/fighters';
import { makeApplicant, makeGala, makePromoter } from './support/galas';
import { invitationToken } from './support/invitations';
import { placeOrder } from './support/orders';
import { useServer } from './support/server';
import { logIn, mailedToken, signUp } from './support/sign-in';

const server = useServer('serve', { PRIVACY_URL: 'https://example.org/legal#privacy' });

describe.each(['kasse@müller.de', 'r&d@example.com'])('%s', (email) => {
  it('buys, gets the order’s mail, and is found by the promoter', async () => {
    const promoter = await makePromoter(server);
    const order = await placeOrder(server, await makeGala(server, promoter), { buyerEmail: email });
    expect(order.buyerEmail).toBe(email);
    await server.mail.waitFor(email, new RegExp(order.id));
    const { items } = await ok(promoter.get(`/orders?q=${encodeURIComponent(email.toUpperCase())}`));
    expect(items).toMatchObject([{ id: order.id, buyerEmail: email }]);
  });

  it('is invited, signs up, confirms and accepts', async () => {
    const gym = await makeGym(server);
    const { membership, token } = await invitationToken(server, gym, `/gyms/${gym.gymId}/managers`, email);
    const person = await signUp(server, { email });
    expect([membership.inviteEmail, person.email]).toEqual([email, email]);
    await ok(person.post('/auth/verify', { token: await mailedToken(server, email, '/verify') }));
    expect((await ok(person.post('/invitations/accept', { token }))).roles).toEqual(['gym_manager']);
  });
});

it('mails quote a domain as its owner writes it, and the operator also sees its Punycode', async () => {
  const operator = await makeOperator(server);
  const applicant = await makeApplicant(server, { email: 'gala@xn--mller-kva.de' });
  await server.mail.waitFor(operator.email, /gala@müller\.de/);
  expect((await ok(operator.get('/operator/promoters'))).items).toMatchObject([
    { email: 'gala@müller.de', punycodeDomain: 'xn--mller-kva.de' },
  ]);

  await ok(applicant.post('/me/email', { email: 'neu@müller.de', password: PASSWORD }));
  await server.mail.waitFor('gala@müller.de', /neu@müller\.de/);

  const gym = await makeGym(server);
  await server.ctx.db
    .updateTable('users')
    .set({ email: 'coach@xn--mller-kva.de' })
    .where('id', '=', gym.id)
    .execute();
  await ok(gym.post(`/gyms/${gym.gymId}/managers`, { email: 'second@example.org' }));
  await server.mail.waitFor('second@example.org', /coach@müller\.de/);
});

it.each([
  ['capitals', 'Post@BÜCHER.example'],
  ['a combining accent', 'post@bu\u0308cher.example'],
  ['Punycode', 'post@xn--bcher-kva.example'],
  ['a soft hyphen and a wide dot', 'post@bü\u00adcher\u3002example'],
])('a domain written with %s is the same mailbox', async (_, email) => {
  const { id } = await makeAccount(server, { email: 'post@xn--bcher-kva.example' });
  expect((await ok(logIn(server, email))).user).toMatchObject({ id, email: 'post@bücher.example' });
  expect(await refusal(server.guest().post('/auth/signup', { email, password: PASSWORD }))).toBe(
    '409 email_taken',
  );
});

it.each([
  'kasse@müller',
  'kasse@müller.de/x',
  'kasse@mül ler.de',
  'kasse@müller\uff0f.de',
  'jörg@example.com',
  'a..b@example.com',
  '.a@example.com',
  'a@example.com,b@example.com',
  'a@example.com\nbcc: b@example.com',
  '"a"@example.com',
  'a@127.0.0.1',
])('%j is no address', (text) => {
  expect(emailAddress.safeParse(text).error?.issues).toMatchObject([{ format: 'email' }]);
});

it('health names the privacy policy of PRIVACY_URL', async () => {
  expect((await ok(server.guest().get('/health'))).privacyUrl).toBe('https://example.org/legal#privacy');
});

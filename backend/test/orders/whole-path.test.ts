import { expect, it } from 'vitest';

import { ok, refusal } from '../support/client';
import { OPERATOR } from '../support/environment';
import { galaFields, promoterFields } from '../support/galas';
import { openOrder, placeOrder } from '../support/orders';
import { useServer } from '../support/server';
import { mailedToken, signUp } from '../support/sign-in';
import { linkIn } from '../support/smtp-sink';

const server = useServer('serve');

async function signUpAndVerify(fields: object) {
  const person = await signUp(server, fields);
  await ok(person.post('/auth/verify', { token: await mailedToken(server, person.email, '/verify') }));
  return person;
}

it('a promoter signs up and publishes, a guest buys and pays by transfer, and the sale shows in the boxes', async () => {
  const promoter = await signUpAndVerify({ role: 'promoter' });
  const profile = await ok(promoter.put('/promoter', promoterFields));
  const fields = galaFields(server.clock.now());
  expect(await refusal(promoter.post('/galas', fields))).toBe('403 not_approved');
  await ok((await signUpAndVerify({ email: OPERATOR })).post(`/operator/promoters/${profile.id}/approve`));
  const gala = await ok(promoter.post('/galas', fields));
  const boxes = () => ok(promoter.get(`/galas/${gala.id}/boxes`));

  const { items } = await ok(server.guest().get('/events?category=kickboxing'));
  expect(items).toMatchObject([{ id: gala.id, ticketsOnSale: true }]);
  const order = await placeOrder(server, await ok(server.guest().get(`/events/${gala.id}`)));
  const instructions = await server.mail.waitFor(order.buyerEmail, /How to pay/);
  for (const fact of ['NL91 ABNA 0417 1643 00', 'Brandvoort Events', '€60.00', order.payment.reference]) {
    expect(instructions.text).toContain(fact);
  }
  const whileHeld = await boxes();
  expect(whileHeld.boxes[0]).toMatchObject({ sold: 0, held: 2, remaining: 98, revenueCents: 0 });

  const [found] = (await ok(promoter.get(`/orders?q=${order.payment.reference}`))).items;
  await ok(promoter.post(`/orders/${found.id}/payments`, { amountCents: 6000 }));

  const ticketMail = await server.mail.waitFor(order.buyerEmail, /Your tickets/);
  const secret = linkIn(ticketMail, `/orders/${order.id}`).hash.slice(1);
  expect(ticketMail.attachments.map(({ contentType }) => contentType)).toEqual(['image/png', 'image/png']);
  expect(await ok(openOrder(server, { id: order.id, secret }))).toMatchObject({
    status: 'paid',
    tickets: [{ void: false }, { void: false }],
  });
  const oncePaid = await boxes();
  expect(oncePaid.boxes[0]).toMatchObject({ sold: 2, held: 0, remaining: 98, revenueCents: 6000 });
  expect(oncePaid.version).toBeGreaterThan(whileHeld.version);
});

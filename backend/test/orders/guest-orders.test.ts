import { describe, expect, it } from 'vitest';

import { makeAccount, newAddress, PASSWORD, type Person } from '../support/accounts';
import { ok } from '../support/client';
import { placeOrder } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';
import { mailedToken } from '../support/sign-in';

const server = useServer();
const shop = useShop(server);

const ordersOf = async (person: Person) => (await ok(person.get('/me/orders'))).items.map(({ id }) => id);

async function changeAddress(person: Person) {
  const email = newAddress();
  await ok(person.post('/me/email', { email, password: PASSWORD }));
  await ok(person.post('/auth/verify', { token: await mailedToken(server, email, '/verify') }));
}

describe('after a change of address', () => {
  it('guest orders stay with the account, and do not go to the next owner of the old address', async () => {
    const person = await makeAccount(server);
    const order = await shop.place({ buyerEmail: person.email });
    await changeAddress(person);
    await shop.pay(order, order.totalCents);
    expect(await ordersOf(person)).toEqual([order.id]);
    expect(await ok(person.get(`/orders/${order.id}`))).toMatchObject({ mine: true, status: 'paid' });

    const successor = await makeAccount(server, { email: person.email });
    expect(await ordersOf(successor)).toEqual([]);
    expect((await successor.get(`/orders/${order.id}`)).status).toBe(404);
  });

  it('the orders of an address that was never confirmed do not come along', async () => {
    const squatter = await makeAccount(server, { verified: false });
    await shop.sell({ buyerEmail: squatter.email });
    await changeAddress(squatter);
    expect(await ordersOf(squatter)).toEqual([]);
  });

  it('a mistyped order still leaves when the promoter corrects it, and one placed signed in stays', async () => {
    const [person, buyer] = [await makeAccount(server), await makeAccount(server)];
    const mistyped = await shop.sell({ buyerEmail: person.email });
    const own = await placeOrder(person, shop.gala, { buyerEmail: person.email });
    await changeAddress(person);
    await ok(shop.act(mistyped, 'resend', { buyerEmail: buyer.email }));
    await ok(shop.act(own, 'resend', { buyerEmail: newAddress() }));
    expect([await ordersOf(person), await ordersOf(buyer)]).toEqual([[own.id], [mistyped.id]]);
  });
});

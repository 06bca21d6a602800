import { expect, it } from 'vitest';

import { makeAccount } from '../support/accounts';
import { ok } from '../support/client';
import { makeGala } from '../support/galas';
import { placeOrder } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';

const server = useServer();
const shop = useShop(server);

const found = async (query: Record<string, string>) =>
  (await ok(shop.promoter.get(`/orders?${new URLSearchParams(query)}`))).items.map(
    ({ id }: { id: string }) => id,
  );

it('a search finds an order by number, reference, name or address, whatever the case or accents', async () => {
  const order = await shop.place({ buyerName: 'Çağrı O’Müller', buyerEmail: 'c.mueller_77@example.org' });
  await shop.place({ buyerName: 'Иван Lindqvar', buyerEmail: 'ivan@example.org' });
  const { number, paymentRef } = order;
  const queries = [
    number.toLowerCase(),
    `#${number}`,
    paymentRef.replace(/.{4}/g, '$& '),
    'CAGRI',
    "o'muller çağrı",
    'üller',
    'ça',
    'Mueller_77@Example.org',
  ];

  for (const q of queries) expect(await found({ q }), q).toEqual([order.id]);
  expect(await found({ q: 'ivan@example.com' })).toEqual([]);
  expect(await found({ q: 'lindqvist' })).toEqual([]);
  expect(await found({ q: 'ИВАН Lindqvar' })).toHaveLength(1);
});

it('a search takes wildcards as text', async () => {
  await shop.place({ buyerName: 'Anouk Duinhoven' });

  for (const q of ['%', 'an_uk', 'a%k', '\\']) expect(await found({ q }), q).toEqual([]);
});

it('the list narrows by gala and status, and pages from the newest', async () => {
  const [paid, pending] = [await shop.sell(), await shop.place()];
  const elsewhere = await placeOrder(server, await makeGala(server, shop.promoter));

  expect(await found({ q: '', eventId: '', status: '' })).toEqual([elsewhere.id, pending.id, paid.id]);
  expect(await found({ eventId: shop.gala.id, status: 'pending' })).toEqual([pending.id]);
  const { next } = await ok(shop.promoter.get('/orders?limit=2'));
  expect(await found({ cursor: next })).toEqual([paid.id]);
});

it('a promoter without a profile has no orders', async () => {
  await shop.place();

  expect(await ok((await makeAccount(server, { roles: ['promoter'] })).get('/orders'))).toEqual({
    items: [],
    next: null,
  });
});

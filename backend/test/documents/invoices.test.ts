import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { ok, refusal } from '../support/client';
import { pagesOf, textOf } from '../support/documents';
import { blankPicture } from '../support/fighters';
import { editGala, makeGala, makePromoter, promoterFields } from '../support/galas';
import { paidOrder } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';
import { makeAccount, PASSWORD } from '../support/accounts';

const server = useServer();
const shop = useShop(server);

const invoiceOf = async ({ id }, promoter = shop.promoter) =>
  textOf(await ok(promoter.get(`/orders/${id}/invoice`)));
const notesOf = async ({ id }) => pagesOf(await ok(shop.promoter.get(`/orders/${id}/credit-note`)));
const numberOn = (text: string) => Number(/INV-(\d+)/.exec(text)?.[1]);
const asBuyer = ({ id, secret }, language = 'en') =>
  server.guest({ 'order-secret': secret, 'accept-language': language }).get(`/orders/${id}/invoice`);
const saveProfile = (changes: object) =>
  ok(shop.promoter.put('/promoter', { ...promoterFields, ...changes }));

async function fiveAt25(wish = {}) {
  const ticketTypes = [{ name: 'Balcony', priceCents: 2500, capacity: 20 }];
  const gala = await makeGala(server, shop.promoter, { vatPercent: 9, ticketTypes });
  return paidOrder(server, shop.promoter, gala, { qty: 5, ...wish });
}

describe('an invoice', () => {
  it('names the promoter and the buyer, and has €10.32 VAT in 5 × €25.00 at 9%', async () => {
    await saveProfile({ address: 'Kade 4\n1011 AB Amsterdam', vatNumber: 'NL123456789B01' });
    const order = await fiveAt25({ buyerName: 'Şahin Łukasz Иван' });
    const text = await invoiceOf(order);
    expect(text).toContain('Brandvoort Events Kade 4 1011 AB Amsterdam VAT number NL123456789B01');
    expect(text).toContain('Şahin Łukasz Иван');
    expect(text).toContain(
      'Balcony 5 22.9360 114.68 125.00 Excluding VAT €114.68 VAT 9% €10.32 Total including VAT €125.00',
    );
    expect(text).not.toContain(order.tickets[0].shortCode);
  });

  it.each([
    ['nl', 'Factuur', '€ 60,00'],
    ['de', 'Rechnung', '60,00 €'],
    ['fr', 'Facture', '60,00 €'],
    ['it', 'Fattura', '60,00 €'],
  ])('opens with the buyer’s secret, in %s', async (language, title, total) => {
    const { headers, body } = await asBuyer(await shop.sell(), language);
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(await textOf(body)).toContain(`${title} INV-000001`);
    expect(await textOf(body)).toContain(total);
  });

  it('shows yen without decimals, and runs on over pages for 50 ticket types', async () => {
    const ticketTypes = Array.from({ length: 50 }, (_, row) => ({
      name: `Row ${row}`,
      priceCents: 200,
      capacity: 1,
    }));
    const gala = await makeGala(server, shop.promoter, { currency: 'JPY', ticketTypes });
    const lines = gala.ticketTypes.map(({ id }) => ({ ticketTypeId: id, qty: 1 }));
    const sale = await ok(shop.promoter.post(`/galas/${gala.id}/sales`, { lines, method: 'cash' }));
    expect(await invoiceOf(sale)).toMatch(/Page 2 .*Row 49 1 200 200 .*Total including VAT ¥10,000$/);
  });

  it('is refused for an unpaid order, which uses up no number', async () => {
    expect(await refusal(asBuyer(await shop.place()))).toBe('409 no_invoice_yet');
    expect(numberOn(await invoiceOf(await shop.sell()))).toBe(1);
  });

  it('is numbered without gaps per promoter, also when all are asked for twice at once', async () => {
    const orders = await Promise.all(Array.from({ length: 8 }, () => shop.sell()));
    const numbers = (await Promise.all([...orders, ...orders].map((order) => invoiceOf(order)))).map(
      numberOn,
    );
    expect(numbers.slice(8)).toEqual(numbers.slice(0, 8));
    expect(numbers.slice(8).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);

    const other = await makePromoter(server);
    const theirs = await paidOrder(server, other, await makeGala(server, other));
    expect(numberOn(await invoiceOf(theirs, other))).toBe(1);
  });

  it('stays as it was after a refund, a new profile, a new logo and an edit of the gala', async () => {
    const { url } = await ok(shop.promoter.post('/pictures', await blankPicture(60, 30).png().toBuffer()));
    await saveProfile({ address: 'Kade 4', ticketLogoUrl: url });
    const order = await shop.sell();
    const before = await invoiceOf(order);

    await ok(shop.act(order, 'refund', { amountCents: 2000 }));
    await saveProfile({ accountHolder: 'Nieuwland', address: 'Dijk 9', ticketLogoUrl: null });
    await ok(
      editGala(shop.promoter, shop.gala.id, { name: 'Renamed', vatPercent: 21, timeZone: 'Asia/Tokyo' }),
    );
    server.clock.advance({ days: 2 });
    await server.sweep();

    const after = await ok(asBuyer(order));
    expect(await textOf(after)).toBe(before);
    expect(after.includes('/Subtype /Image')).toBe(true);
  });

  it('still names a promoter who has deleted their account', async () => {
    const order = await shop.sell();
    server.clock.advance({ days: 40 });
    await ok(shop.promoter.delete('/me', { password: PASSWORD }));
    expect(await textOf(await ok(asBuyer(order)))).toContain('FROM Brandvoort Events');
  });
});

describe('an invoice’s net prices', () => {
  it('add up to its net total, where rounding each line would not', async () => {
    const ticketTypes = ['A', 'B', 'C'].map((name) => ({ name, priceCents: 2500, capacity: 1 }));
    const gala = await makeGala(server, shop.promoter, { vatPercent: 9, ticketTypes });
    const lines = gala.ticketTypes.map(({ id }) => ({ ticketTypeId: id, qty: 1 }));
    const sale = await ok(shop.promoter.post(`/galas/${gala.id}/sales`, { lines, method: 'cash' }));
    expect(await invoiceOf(sale)).toContain(
      'A 1 22.93 22.93 25.00 B 1 22.94 22.94 25.00 C 1 22.94 22.94 25.00 Excluding VAT €68.81',
    );
  });

  it('are not put on an invoice that was issued without them, or on its credit notes', async () => {
    const order = await fiveAt25();
    await invoiceOf(order);
    await sql`update invoices set facts = facts - 'netPrices' where order_id = ${order.id}`.execute(
      server.ctx.db,
    );
    await ok(shop.act(order, 'refund', { amountCents: 2500 }));
    expect(await invoiceOf(order)).toContain('Price (EUR) Amount (EUR) Balcony 5 25.00 125.00 Excluding VAT');
    expect((await notesOf(order))[0]).toContain('Amount (EUR) Balcony -25.00 Excluding VAT');
  });
});

describe('a company’s details', () => {
  const billing = { company: 'Kadewerk BV', address: 'Maaskade 12\nRotterdam', vatNumber: 'NL000099998B57' };
  const pathOf = ({ id }) => `/orders/${id}/billing`;

  it('go from a guest’s order onto the invoice and its credit notes, and then no longer change', async () => {
    const order = await shop.sell({ billing });
    const party = 'TO Kadewerk BV Anouk Duinhoven Maaskade 12 Rotterdam VAT number NL000099998B57';
    expect(await textOf(await ok(asBuyer(order)))).toContain(party);
    expect(await refusal(shop.promoter.put(pathOf(order), { ...billing, company: 'Other' }))).toBe(
      '409 invoice_issued',
    );
    expect(await refusal(shop.promoter.delete(pathOf(order)))).toBe('409 invoice_issued');
    expect(await ok(shop.promoter.get(pathOf(order)))).toEqual({ details: billing, issued: true });
    await ok(shop.act(order, 'refund', { amountCents: 500 }));
    expect((await notesOf(order))[0]).toContain(party);
  });

  it('can be given, corrected and removed later, by an account that has the order’s link', async () => {
    const [order, buyer] = [await shop.sell(), await makeAccount(server)];
    const link = { 'order-secret': order.secret };
    await ok(buyer.put(pathOf(order), billing, link));
    const corrected = await ok(buyer.put(pathOf(order), { company: 'Dijk BV', address: 'Dijk 9' }, link));
    expect(corrected.details).toEqual({ company: 'Dijk BV', address: 'Dijk 9', vatNumber: '' });
    const tall = await buyer.put(pathOf(order), { ...billing, address: 'a\n'.repeat(9) }, link);
    expect(Object.keys(tall.body.fields)).toEqual(['address']);
    await ok(shop.promoter.delete(pathOf(order)));
    expect(await invoiceOf(order)).toContain('TO Anouk Duinhoven DATE');
  });

  it('are on the invoice if they were accepted while it was being issued', async () => {
    const order = await shop.sell();
    const [saved, text] = await Promise.all([shop.promoter.put(pathOf(order), billing), invoiceOf(order)]);
    expect(saved.status).toBe(text.includes('Kadewerk BV') ? 200 : 409);
  });
});

describe('a credit note', () => {
  it('is refused while nothing is refunded', async () => {
    const { id } = await shop.sell();
    expect(await refusal(shop.promoter.get(`/orders/${id}/credit-note`))).toBe('409 nothing_refunded');
  });

  it('is made for each refund, never changes, and together they give back the invoice’s VAT', async () => {
    const order = await fiveAt25();
    const refund = () => ok(shop.act(order, 'refund', { amountCents: 2500 }));
    await refund();
    const [first] = await notesOf(order);
    expect(first).toMatch(
      /Credit note CN-000001 .*CORRECTS INVOICE INV-000001 .*Balcony -22.94 -25.00 .*-€25.00$/,
    );

    for (let more = 0; more < 3; more++) await refund();
    await ok(shop.act(order, 'cancel'));
    const [notes, same] = await Promise.all([notesOf(order), notesOf(order)]);
    expect(same).toEqual(notes);
    expect(notes[0]).toBe(first);
    expect(notes.map((note) => /CN-0+(\d)/.exec(note)?.[1])).toEqual(['1', '2', '3', '4', '5']);
    expect(notes.map((note) => /VAT 9% -€(\S+)/.exec(note)?.[1])).toEqual([
      '2.06',
      '2.07',
      '2.06',
      '2.07',
      '2.06',
    ]);
  });
});

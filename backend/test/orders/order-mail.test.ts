import { rm } from 'node:fs/promises';
import { basename } from 'node:path';

import { subjects } from '@csm/contract/schemas/codes';
import { addDays } from 'date-fns';
import { sql } from 'kysely';
import { toBuffer } from 'qrcode';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { uploadPath } from '../../services/uploads/store-upload';
import { makeAccount, newAddress } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { eventually } from '../support/eventually';
import { editGala, promoterFields } from '../support/galas';
import { inboxOf, setSwitches } from '../support/notifications';
import { openOrder, orderFields, paidOrder, placeOrder, withKey } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';
import { linkIn } from '../support/smtp-sink';

const server = useServer();
const shop = useShop(server);

const pixelsOf = (png: Buffer) => sharp(png).removeAlpha().greyscale().raw().toBuffer();
const ticketMails = (address: string) =>
  server.mail.to(address).filter(({ subject }) => subject?.startsWith('Your tickets'));
const codesOf = (order: { tickets: { code: string }[] }) => order.tickets.map(({ code }) => code);

describe('the ticket mail', () => {
  it('has a QR code of each ticket, its short code, and the link that opens the order', async () => {
    const order = await shop.sell();
    const mail = await server.mail.waitFor(order.buyerEmail, /Your tickets/);

    expect(linkIn(mail, `/orders/${order.id}`).hash).toBe(`#${order.secret}`);
    expect(mail.attachments).toHaveLength(2);
    for (const [index, { code, shortCode }] of order.tickets.entries()) {
      const expected = await pixelsOf(await toBuffer(code, { scale: 8 }));
      expect((await pixelsOf(mail.attachments[index]!.content)).equals(expected)).toBe(true);
      expect(mail.text).toContain(`Ticket ${index + 1} of 2\nStanding · ${shortCode}`);
    }
  });

  it('carries the promoter’s logo and terms, and still leaves when the logo’s file is gone', async () => {
    const red = await sharp({ create: { width: 900, height: 336, channels: 3, background: '#f00' } })
      .png()
      .toBuffer();
    const { url } = await ok(shop.promoter.post('/pictures', red, { 'content-type': 'image/png' }));
    await ok(
      shop.promoter.put('/promoter', { ...promoterFields, ticketLogoUrl: url, terms: 'Bring your ID.' }),
    );
    const nextMail = async () =>
      server.mail.waitFor((await shop.sell({ qty: 1 })).buyerEmail, /Your tickets/);

    const { text, attachments } = await nextMail();
    expect(text).toContain('Bring your ID.');
    expect(attachments.map(({ filename }) => filename)).toEqual(['logo.jpg', 'ticket-1.png']);
    expect((await sharp(attachments[0]!.content).stats()).dominant).toEqual({ r: 248, g: 8, b: 8 });

    await rm(uploadPath(server.ctx, basename(url)));
    expect((await nextMail()).attachments.map(({ filename }) => filename)).toEqual(['ticket-1.png']);
  });

  it('is in the buyer’s language', async () => {
    const order = await paidOrder(server.guest({ 'accept-language': 'nl-NL' }), shop.promoter, shop.gala);

    expect((await server.mail.waitFor(order.buyerEmail, /Je tickets/)).text).toMatch(
      /2 × Standing: €\s60,00/,
    );
  });

  it('always goes for tickets that were paid for, though the payment instructions used up the hourly limit', async () => {
    const buyerEmail = newAddress();
    for (let count = 0; count < 12; count++) {
      const order = await placeOrder(server, shop.gala, { buyerEmail });
      await server.mailSent();
      await shop.pay(order, 6000);
    }
    await server.mailSent();

    expect(ticketMails(buyerEmail)).toHaveLength(12);
    expect(server.mail.to(buyerEmail)).toHaveLength(12 + 10);
  });

  it('of free tickets waits for the next hour once a recipient has had ten, and is not lost', async () => {
    const buyerEmail = newAddress();
    const sale = { lines: orderFields(shop.gala).lines, method: 'complimentary', buyerEmail };
    for (let count = 0; count < 12; count++)
      await ok(shop.promoter.post(`/galas/${shop.gala.id}/sales`, sale));
    await server.mailSent();
    expect(ticketMails(buyerEmail)).toHaveLength(10);

    // The queue keeps the database's time, which the test's clock does not move.
    server.clock.advance({ hours: 1 });
    await sql`update pgboss.job set start_after = start_after - interval '1 hour' where start_after > now()`.execute(
      server.ctx.db,
    );
    await server.mailSent();
    expect(new Set(ticketMails(buyerEmail).map(({ text }) => text)).size).toBe(12);
  });

  it('leaves right after an outage, whose failed tries do not count against those ten', async () => {
    await server.mailSent();
    server.mail.state.refusing = true;
    const buyerEmail = newAddress();
    const sale = { lines: orderFields(shop.gala).lines, method: 'complimentary', buyerEmail };
    await ok(shop.promoter.post(`/galas/${shop.gala.id}/sales`, sale));
    let tries = 0;
    const retryNow = async () => {
      const { rows } = await sql`
        update pgboss.job set start_after = now() where state = 'retry' and start_after > now() returning id`.execute(
        server.ctx.db,
      );
      tries += rows.length;
    };
    await eventually('twelve failed tries', () => retryNow().then(() => tries >= 12));
    server.mail.state.refusing = false;
    await eventually('the tickets', () => retryNow().then(() => ticketMails(buyerEmail).length));
    expect(ticketMails(buyerEmail)).toHaveLength(1);
  });
});

it('a guest whose paid order is cancelled hears that, and what they get back', async () => {
  const order = await shop.sell();
  await ok(shop.act(order, 'cancel'));

  expect((await server.mail.waitFor(order.buyerEmail, /was cancelled/)).text).toMatch(
    /tickets are no longer valid\.\s+Brandvoort Events will pay you back €60\.00/,
  );
});

it('a buyer with an account hears of a refund once', async () => {
  const buyer = await makeAccount(server);
  const order = await paidOrder(buyer, shop.promoter, shop.gala, { buyerEmail: buyer.email });
  await ok(shop.act(order, 'refund', { amountCents: 1234 }));
  await server.mail.waitFor(buyer.email, /€12\.34/);
  await server.mailSent();

  expect(server.mail.to(buyer.email).filter(({ text }) => text?.includes('€12.34'))).toHaveLength(1);
});

it('a buyer with an account gets one mail about a cancelled gala, and a push about its refund', async () => {
  const buyer = await makeAccount(server);
  await paidOrder(buyer, shop.promoter, shop.gala, { buyerEmail: buyer.email });
  await server.mailSent();
  const before = server.mail.to(buyer.email).length;
  await ok(shop.promoter.post(`/galas/${shop.gala.id}/cancel`));
  await server.mailSent();

  expect(server.mail.to(buyer.email).slice(before)).toMatchObject([
    { subject: `${shop.gala.name} has been cancelled` },
  ]);
  expect((await inboxOf(buyer, 'payment')).at(-1).body).toMatch(/€60\.00.*refund|refund.*€60\.00/i);
});

it('payment instructions, tickets, a new date and a cancellation are mailed with every switch off', async () => {
  const buyer = await makeAccount(server);
  for (const subject of subjects) await setSwitches(buyer, subject, false, false);
  const order = await placeOrder(buyer, shop.gala, { buyerEmail: buyer.email });
  await server.mail.waitFor(buyer.email, /How to pay/);
  await shop.pay(order, 6000);
  await server.mail.waitFor(buyer.email, /Your tickets for/);
  await ok(editGala(shop.promoter, shop.gala.id, { startsAt: addDays(shop.gala.startsAt, 1) }));
  await server.mail.waitFor(buyer.email, /new date/);
  await ok(shop.promoter.post(`/galas/${shop.gala.id}/cancel`));
  await server.mail.waitFor(buyer.email, /has been cancelled/);
  expect(await inboxOf(buyer)).toEqual([]);
});

describe('resending', () => {
  it('mails the same tickets again, five times a day', async () => {
    const order = await shop.sell();
    for (let time = 0; time < 5; time++)
      expect(codesOf(await ok(shop.act(order, 'resend')))).toEqual(codesOf(order));

    expect(await refusal(shop.act(order, 'resend', { buyerEmail: newAddress() }))).toBe(
      '429 resent_too_often',
    );
    await server.mailSent();
    expect(ticketMails(order.buyerEmail)).toHaveLength(6);
  });

  it('to a corrected address replaces the secret and the codes', async () => {
    const [body, key] = [orderFields(shop.gala), withKey()];
    const order = await ok(server.guest().post('/orders', body, key));
    const before = codesOf(await shop.pay(order, 6000));
    const buyerEmail = newAddress();
    const corrected = await ok(shop.act(order, 'resend', { buyerEmail }));
    const secret = linkIn(await server.mail.waitFor(buyerEmail, /Your tickets/), '/orders').hash.slice(1);

    expect(new Set([...before, ...codesOf(corrected)]).size).toBe(4);
    expect(await refusal(openOrder(server, order))).toBe('404 not_found');
    expect(await refusal(server.guest().post('/orders', body, key))).toBe('409 key_reused');
    expect(codesOf(await shop.read({ id: order.id, secret }))).toEqual(codesOf(corrected));
    expect((await ok(shop.promoter.get(`/orders?q=${buyerEmail}`))).items).toMatchObject([{ id: order.id }]);
  });

  it('a box-office sale needs an address, and keeps the tickets that were handed over', async () => {
    const sale = await ok(
      shop.promoter.post(`/galas/${shop.gala.id}/sales`, {
        lines: orderFields(shop.gala).lines,
        method: 'card',
      }),
    );
    const buyerEmail = newAddress();

    expect(await refusal(shop.act(sale, 'resend'))).toBe('422 address_needed');
    expect(codesOf(await ok(shop.act(sale, 'resend', { buyerEmail })))).toEqual(codesOf(sale));
    await server.mail.waitFor(buyerEmail, /Your tickets/);
  });

  it('a pending order mails how to pay, and a cancelled one is refused', async () => {
    const order = await placeOrder(server, shop.gala);
    const buyerEmail = newAddress();
    await ok(shop.act(order, 'resend', { buyerEmail }));

    expect((await server.mail.waitFor(buyerEmail, /How to pay/)).text).toContain(order.paymentRef);
    await ok(shop.act(order, 'cancel'));
    expect(await refusal(shop.act(order, 'resend'))).toBe('409 order_closed');
  });
});

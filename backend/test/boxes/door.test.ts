import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { ok, refusal } from '../support/client';
import { makeGala, makePromoter } from '../support/galas';
import { paidOrder } from '../support/orders';
import { useServer } from '../support/server';

const server = useServer();

async function scene() {
  const promoter = await makePromoter(server);
  const gala = await makeGala(server, promoter);
  const order = await paidOrder(server, promoter, gala, { qty: 2 });
  const door = server.guest();
  const { scannerCode } = promoter;
  const send = (ticketCode: string, changes = {}) =>
    door.post('/door/scans', { scannerCode, eventId: gala.id, ticketCode, scanId: randomUUID(), ...changes });
  const scan = async (ticketCode: string, changes = {}) => (await ok(send(ticketCode, changes))).result;
  const scanned = async () => (await ok(promoter.get(`/galas/${gala.id}/boxes`))).totals.scanned;
  return { promoter, gala, order, ticket: order.tickets[0], door, scannerCode, send, scan, scanned };
}

describe('a scan', () => {
  it('lets a ticket in once when doors scan it together, and answers a retry as before', async () => {
    const { ticket, scan, scanned } = await scene();
    const scanIds = ['a', 'b', 'c', 'd', 'e', 'f'];
    const results = await Promise.all(scanIds.map((scanId) => scan(ticket.code, { scanId })));
    expect(results.toSorted()).toEqual(['ok', 'used', 'used', 'used', 'used', 'used']);
    expect(await Promise.all(scanIds.map((scanId) => scan(ticket.code, { scanId })))).toEqual(results);
    expect(await scanned()).toBe(1);
  });

  it('says when a used ticket came in, on the venue’s clock, and never who bought it', async () => {
    server.clock.set('2031-07-01T18:04:00Z');
    const { ticket, send } = await scene();
    server.clock.set('2031-07-01T18:30:00Z');
    const { scannedAt } = await ok(send(ticket.code));
    server.clock.advance({ hours: 1 });
    const scannedAtLocal = expect.stringMatching(/^2031-07-01T20:30/);
    expect(await ok(send(ticket.code))).toEqual({
      result: 'used',
      typeName: 'Standing',
      scannedAt,
      scannedAtLocal,
    });
  });

  it('takes the short code as it is typed', async () => {
    const { ticket, scan } = await scene();
    expect(await scan(` ${ticket.shortCode.toLowerCase().replace(/.{5}/, '$& - ')} `)).toBe('ok');
    expect(await scan(ticket.code)).toBe('used');
  });

  it('turns away a refunded ticket, one of another gala, and anything else', async () => {
    const { promoter, order, ticket, scan, scanned } = await scene();
    await ok(promoter.post(`/orders/${order.id}/refund`, { amountCents: 3000, ticketIds: [ticket.id] }));
    const elsewhere = await paidOrder(server, promoter, await makeGala(server, promoter), { qty: 1 });
    const { code } = order.tickets[1];
    expect(await scan(ticket.code)).toBe('void');
    expect(await scan(elsewhere.tickets[0].code)).toBe('wrong_event');
    for (const text of [order.number, code.slice(0, -1), `${code}A`, 'https://example.org/menu', '']) {
      expect(await scan(text)).toBe('unknown');
    }
    expect(await scanned()).toBe(0);
  });

  it('works until the gala is finished, and only for the code’s own galas', async () => {
    const { gala, order, send, scan } = await scene();
    const theirs = await scene();
    expect(await refusal(send(theirs.ticket.code, { eventId: theirs.gala.id }))).toBe('404 not_found');
    server.clock.set(addHours(gala.startsAt, 23));
    expect(await scan(order.tickets[0].code)).toBe('ok');
    server.clock.set(addHours(gala.startsAt, 24));
    expect(await refusal(send(order.tickets[1].code))).toBe('409 door_closed');
  });

  it('is counted per scanner code, not per network address', async () => {
    const [ours, theirs] = [await scene(), await scene()];
    const left = async (answer: ReturnType<typeof ours.send>) =>
      Number((await answer).headers.get('x-ratelimit-remaining'));
    expect(await left(ours.send('x'))).toBe(2999);
    expect(
      await left(theirs.send('x', { scannerCode: ours.scannerCode.toLowerCase(), eventId: ours.gala.id })),
    ).toBe(2998);
    expect(await left(theirs.send('x'))).toBe(2999);
  });
});

describe('the scanner code', () => {
  it('lists the promoter’s running and coming galas, nearest first', async () => {
    const { promoter, gala, door, scannerCode } = await scene();
    const inHours = (hours: number, changes = {}) =>
      makeGala(server, promoter, { startsAt: addHours(server.clock.now(), hours).toISOString(), ...changes });
    const [, running] = [await inHours(1), await inHours(30), await inHours(40, { status: 'draft' })];
    server.clock.advance({ hours: 31 });
    const { items } = await ok(
      door.post('/door/galas', { scannerCode: scannerCode.replace(/.{4}/g, '$& ') }),
    );
    expect(items.map(({ id }: any) => id)).toEqual([running.id, gala.id]);
  });

  it('is throttled when it is wrong, while the real doors on that Wi-Fi go on', async () => {
    const { ticket, door, send, scan } = await scene();
    for (let guess = 0; guess < 10; guess++) {
      expect(await refusal(door.post('/door/galas', { scannerCode: `GUESS${guess}` }))).toBe(
        '401 wrong_scanner_code',
      );
    }
    expect(await refusal(send(ticket.code, { scannerCode: 'GUESS' }))).toBe('429 too_many_requests');
    expect(await scan(ticket.code)).toBe('ok');
  });

  it('stops working once it is replaced', async () => {
    const { promoter, ticket, send, scan } = await scene();
    const { scannerCode } = await ok(promoter.post('/promoter/scanner-code'));
    expect(await refusal(send(ticket.code))).toBe('401 wrong_scanner_code');
    expect(await scan(ticket.code, { scannerCode })).toBe('ok');
  });
});

describe('admitting a ticket from its order', () => {
  it('counts as its scan, and is refused for a used, void or foreign ticket', async () => {
    const { promoter, order, scan, scanned } = await scene();
    const [first, second] = order.tickets;
    const admit = ({ id }: { id: string }) => promoter.post(`/orders/${order.id}/tickets/${id}/admit`);
    await ok(admit(first));
    await ok(promoter.post(`/orders/${order.id}/refund`, { amountCents: 3000, ticketIds: [second.id] }));
    expect(await scan(first.code)).toBe('used');
    expect(await refusal(admit(first))).toBe('409 admit_used');
    expect(await refusal(admit(second))).toBe('409 admit_void');
    expect(await refusal(admit((await scene()).ticket))).toBe('404 not_found');
    expect(await scanned()).toBe(1);
  });
});

import { randomUUID } from 'node:crypto';

import { sum, sumOf } from '@csm/contract/rules/split';
import { describe, expect, it } from 'vitest';

import { actingAs } from '../../context';
import { issueCreditNotes } from '../../services/invoices/issue-credit-notes';
import { known } from '../../services/orders/ledger';
import { withOrders } from '../../services/orders/open-ledger';
import { orderById } from '../../services/orders/read-orders';
import { payOrder, receive } from '../../services/orders/record-payments';
import { reversePayment } from '../../services/orders/reverse-payment';
import { makeAccount, PASSWORD } from '../support/accounts';
import { makeEntry } from '../support/board';
import { ok, refusal } from '../support/client';
import { pagesOf, rowsOf, textOf } from '../support/documents';
import { eventually } from '../support/eventually';
import { backdateGala, editGala, makeGala } from '../support/galas';
import { inboxOf, setSwitches } from '../support/notifications';
import { orderFields, paidOrder, placeOrder } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';
import { PAYER_IBAN } from '../support/statements';

const server = useServer();
const shop = useShop(server);

const reverse = (order: any, place = 0, body?: object) =>
  shop.act(order, `payments/${order.payments[place].id}/reverse`, body);
const voidTicket = (order: any, place = 0) => shop.act(order, `tickets/${order.tickets[place].id}/void`);
const markSent = (order: any, amountCents: number) => ok(shop.act(order, 'repayments', { amountCents }));
const undoSent = (order: any, amountCents: number) => shop.act(order, 'repayments/undo', { amountCents });
const owed = async () => (await ok(shop.promoter.get('/promoter/owed'))).items;
const valid = (order: any) => order.tickets.filter((ticket: any) => !ticket.void);
const mailTo = async (order: any, pattern: RegExp) =>
  (await server.mail.waitFor(order.buyerEmail, pattern)).text;
const box = async () => (await ok(shop.promoter.get(`/galas/${shop.gala.id}/boxes`))).boxes[0];

async function scan({ code: ticketCode }: { code: string }) {
  const { scannerCode } = await ok(shop.promoter.get('/promoter'));
  const body = { scannerCode, eventId: shop.gala.id, ticketCode, scanId: randomUUID() };
  return (await ok(server.guest().post('/door/scans', body))).result;
}

const payFrom = (order: any, amountCents: number, payerName: string, payerIban: string) =>
  withOrders(server.ctx, [order], (ledger, orders) =>
    receive(ledger, known(orders, order.id), { amountCents, method: 'transfer', payerName, payerIban }),
  );

describe('reversing a payment', () => {
  it('of €600 typed for €60 clears the debt, holds the seats anew and tells the buyer', async () => {
    const placed = await shop.place();
    const paid = await shop.pay(placed, 60_000);
    await mailTo(placed, /pay you back €540.00/);
    server.clock.advance({ days: 8 });
    const order = await ok(reverse(paid, 0, { reason: 'One zero too many' }));

    expect(order).toMatchObject({
      status: 'pending',
      paidAt: null,
      receivedCents: 0,
      dueCents: 6000,
      owedCents: 0,
    });
    expect(order.payments).toMatchObject([{ id: paid.payments[0].id, reversalReason: 'One zero too many' }]);
    expect(order.history.slice(0, 3)).toEqual(paid.history);
    expect(await owed()).toEqual([]);
    expect(await scan(paid.tickets[0])).toBe('void');
    const mail = await mailTo(placed, /was reversed/);
    expect(mail).toMatch(/tickets that you had are void[^]*€60.00 is still to be paid[^]*IBAN/);
    expect(mail).not.toContain('One zero');

    await ok(editGala(shop.promoter, shop.gala.id, { timeZone: 'Europe/Lisbon' }));
    await server.sweep();
    expect(await box()).toMatchObject({ sold: 0, held: 2, revenueCents: 0 });
    await shop.letOrdersExpire();
    expect(await shop.read(placed)).toMatchObject({ status: 'failed' });
  });

  it('takes only the surplus if the rest covers the order, and keeps the payments in order', async () => {
    const twice = await shop.pay(await shop.sell(), 6000);
    const order = await ok(reverse(twice));

    expect(order).toMatchObject({ status: 'paid', owedCents: 0, tickets: twice.tickets });
    expect(order.payments).toEqual([
      { ...twice.payments[0], reversedAt: expect.any(String) },
      twice.payments[1],
    ]);
    expect(await mailTo(order, /was reversed/)).toMatch(/stay valid[^]*nothing is to be paid back/);
  });

  it('works once, only on its own order, and only on the money that was seen', async () => {
    const [order, other] = [await shop.sell(), await shop.sell()];
    expect(await refusal(reverse({ ...order, payments: other.payments }))).toBe('404 not_found');
    expect(await refusal(reverse(order, 0, { expected: { receivedCents: 1 } }))).toBe('409 paid_meanwhile');
    const answers = await Promise.all([reverse(order), reverse(order), reverse(order)]);
    expect(answers.map(({ body }) => body.code).sort()).toEqual([
      'already_reversed',
      'already_reversed',
      undefined,
    ]);
  });

  it('and paying again issues new tickets, of which the one that came in stays used', async () => {
    let order = await shop.sell({ qty: 3 });
    const first = order.tickets;
    await scan(first[1]);
    await ok(voidTicket(order, 2));
    for (const place of [0, 1]) {
      await ok(reverse(order, place));
      expect(await shop.stock()).toEqual({ sold: 0, held: 2 });
      order = await shop.pay(order, 9000);
    }

    expect(await box()).toMatchObject({ sold: 2, held: 0, scanned: 1, revenueCents: 9000 });
    const results = [];
    for (const ticket of [...first, ...valid(order)]) results.push(await scan(ticket));
    expect(results).toEqual(['void', 'void', 'void', 'used', 'ok']);
    await mailTo(order, /already used/);
  });

  it('and then no money frees the seat of a ticket that came in, as a refund or a void does', async () => {
    const orders = [];
    for (let count = 0; count < 4; count++) orders.push(await shop.sell({ qty: 1 }));
    for (const { tickets } of orders) await scan(tickets[0]);
    const [refunded, voided, cancelled, expired] = orders;
    await ok(shop.act(refunded, 'refund', { amountCents: 3000 }));
    await ok(voidTicket(voided));
    expect(await box()).toMatchObject({ sold: 2, held: 0, scanned: 4 });

    for (const order of [cancelled, expired]) await ok(reverse(order));
    expect(await box()).toMatchObject({ sold: 0, held: 2, scanned: 4 });
    await ok(shop.act(cancelled, 'cancel'));
    await shop.letOrdersExpire();
    expect(await box()).toMatchObject({ sold: 0, held: 0, scanned: 4 });
    expect(await scan(valid(await shop.pay(expired, 3000))[0])).toBe('used');
  });

  it('after the gala leaves time to record the right amount, also for a box-office sale', async () => {
    const sale = { lines: orderFields(shop.gala).lines, method: 'cash' };
    const order = await ok(shop.promoter.post(`/galas/${shop.gala.id}/sales`, sale));
    await backdateGala(server, shop.gala, 48);
    await ok(reverse(order));
    await server.sweep();

    const paid = await ok(shop.act(order, 'payments', { amountCents: 6000, method: 'card' }));
    expect(paid).toMatchObject({ status: 'paid', owedCents: 0 });
  });

  it('on a cancelled order clears what was owed, or shows what was sent back as a shortfall', async () => {
    const [unsent, sent] = [await shop.sell(), await shop.sell()];
    for (const order of [unsent, sent]) await ok(shop.act(order, 'cancel'));
    await markSent(sent, 6000);

    expect(await ok(reverse(unsent))).toMatchObject({ status: 'cancelled', owedCents: 0, shortfallCents: 0 });
    expect(await ok(reverse(sent))).toMatchObject({
      status: 'cancelled',
      owedCents: 0,
      shortfallCents: 6000,
    });
    expect([await owed(), await shop.stock()]).toEqual([[], { sold: 0, held: 0 }]);
    await mailTo(sent, /€60.00 is now missing/);
    const settled = await ok(shop.act(sent, 'payments', { amountCents: 6000, method: 'cash' }));
    expect(settled).toMatchObject({ status: 'cancelled', owedCents: 0, shortfallCents: 0 });
  });

  it('takes revenue and commission with it, also on a partly refunded order', async () => {
    const { linkCode: fighterLinkCode } = await makeEntry(server, shop.gala);
    const report = () => ok(shop.promoter.get(`/galas/${shop.gala.id}/report`));
    const whole = await shop.sell({ fighterLinkCode });
    const placed = await shop.place({ fighterLinkCode });
    await shop.pay(placed, 2000);
    const partial = await shop.pay(placed, 4000);
    await ok(shop.act(partial, 'refund', { amountCents: 1000 }));

    await ok(reverse(whole));
    expect(await report()).toMatchObject({ revenueCents: 5000, gyms: [{ commissionCents: 500 }] });
    expect(await ok(reverse(partial, 1))).toMatchObject({
      status: 'partially_refunded',
      owedCents: 0,
      shortfallCents: 3000,
    });
    expect(await report()).toMatchObject({ revenueCents: 2000, gyms: [{ commissionCents: 200 }] });
    expect(await refusal(shop.act(partial, 'refund', { amountCents: 100 }))).toBe(
      '409 refund_with_shortfall',
    );
    expect(await ok(shop.act(partial, 'cancel'))).toMatchObject({ owedCents: 2000, shortfallCents: 0 });
  });

  it('gives an issued invoice its credit note, and the next payment a new invoice', async () => {
    const [order, uninvoiced] = [await shop.sell(), await shop.sell()];
    const file = (name: string, { id } = order) => shop.promoter.get(`/orders/${id}/${name}`);
    const invoice = await textOf(await ok(file('invoice')));
    expect(await ok(reverse(order))).toMatchObject({ reversedInvoices: [1] });
    await ok(reverse(uninvoiced));
    expect(await refusal(file('credit-note', uninvoiced))).toBe('409 nothing_refunded');
    expect(await refusal(file('invoice?number=1', uninvoiced))).toBe('404 not_found');

    await shop.pay(order, 6000);
    await ok(shop.act(order, 'refund', { amountCents: 1000 }));
    expect(await textOf(await ok(file('invoice')))).toContain('INV-000002');
    expect(await textOf(await ok(file('invoice?number=1')))).toBe(invoice);
    const notes = await pagesOf(await ok(file('credit-note')));
    expect(notes).toEqual([
      expect.stringMatching(/CN-000001.*INV-000001.*-€60.00/),
      expect.stringMatching(/CN-000002.*INV-000002.*-€10.00/),
    ]);
    expect(await pagesOf(await ok(file('credit-note')))).toEqual(notes);
  });

  it('on a partly refunded order keeps the invoice, less its credit notes, equal to the report', async () => {
    await ok(editGala(shop.promoter, shop.gala.id, { vatPercent: 21 }));
    const placed = await shop.place();
    await shop.pay(placed, 2000);
    const order = await shop.pay(placed, 4000);
    const invoice = await textOf(await ok(shop.promoter.get(`/orders/${order.id}/invoice`)));
    expect(invoice).toContain('€10.41');
    async function creditedAmounts() {
      const notes = await issueCreditNotes(server.ctx, await orderById(server.ctx, order.id));
      const amounts = notes.map(({ lines }) => sumOf(lines, 'amountCents'));
      expect(await ok(shop.promoter.get(`/galas/${shop.gala.id}/report`))).toMatchObject({
        revenueCents: 6000 - sum(amounts),
        vatCents: 1041 - sumOf(notes, 'vatCents'),
      });
      return amounts;
    }

    await ok(shop.act(order, 'refund', { amountCents: 1000 }));
    await ok(reverse(order, 1));
    expect([await creditedAmounts(), await creditedAmounts()]).toEqual(Array(2).fill([1000, 3000]));
    await shop.pay(order, 500);
    expect(await creditedAmounts()).toEqual([1000, 3000, -3000, 2500]);
    await ok(shop.act(order, 'cancel'));
    expect(await creditedAmounts()).toEqual([1000, 3000, -3000, 2500, -2500, 5000]);
    const pages = await pagesOf(await ok(shop.promoter.get(`/orders/${order.id}/credit-note`)));
    expect(pages[1]).toMatch(/CN-000002.*INV-000001.*-€24.80.*-€5.20.*-€30.00/);
    expect(pages[2]).toMatch(/CN-000003.*INV-000001.* €24.80.* €5.20.* €30.00/);
  });

  it('in the transaction that recorded it leaves no ticket', async () => {
    const placed = await shop.place();
    await withOrders(server.ctx, [placed], (ledger, orders) => {
      const order = known(orders, placed.id);
      reversePayment(ledger, order, receive(ledger, order, { amountCents: 6000, method: 'transfer' }));
    });
    expect(await shop.read(placed)).toMatchObject({ status: 'pending', tickets: [] });
    expect(valid(await shop.pay(placed, 6000))).toHaveLength(2);
  });
});

describe('undoing "Mark as sent"', () => {
  it('makes the last amount owed again, and its refund unsent', async () => {
    const order = await shop.sell();
    for (const amountCents of [1000, 2000]) {
      await ok(shop.act(order, 'refund', { amountCents }));
      await markSent(order, amountCents);
      server.clock.advance({ minutes: 1 });
    }
    expect(await refusal(undoSent(order, 1000))).toBe('409 no_such_repayment');
    expect(await ok(undoSent(order, 2000))).toMatchObject({
      owedCents: 2000,
      repaidCents: 1000,
      refunds: [{ sentAt: expect.any(String) }, { sentAt: null }],
    });
    expect(await refusal(undoSent(order, 2000))).toBe('409 no_such_repayment');
    expect(await ok(undoSent(order, 1000))).toMatchObject({ owedCents: 3000, repaidCents: 0 });
  });

  it('pays an order that a reversal reopened only because that money seemed gone', async () => {
    const order = await shop.pay(await shop.sell(), 6000);
    await markSent(order, 6000);
    expect(await ok(reverse(order, 1))).toMatchObject({ status: 'pending', dueCents: 6000 });
    expect(await ok(undoSent(order, 6000))).toMatchObject({ status: 'paid', owedCents: 0 });
  });
});

it('one ticket is voided without a refund, also a free one after the start', async () => {
  const order = await shop.sell();
  const sale = { lines: orderFields(shop.gala).lines, method: 'complimentary' };
  const free = await ok(shop.promoter.post(`/galas/${shop.gala.id}/sales`, sale));
  await backdateGala(server, shop.gala);

  expect(await ok(voidTicket(order))).toMatchObject({
    status: 'paid',
    owedCents: 0,
    tickets: [{ void: true }, { void: false }],
  });
  await ok(voidTicket(free));
  expect(await refusal(voidTicket(free))).toBe('409 ticket_void');
  expect(await refusal(voidTicket({ ...free, tickets: order.tickets }, 1))).toBe('404 not_found');
  expect(await refusal(reverse(free))).toBe('409 nothing_to_reverse');
  expect(await scan(free.tickets[0])).toBe('void');
  expect(await box()).toMatchObject({ sold: 2, revenueCents: 6000 });
  await mailTo(order, new RegExp(`voided your ticket ${order.tickets[0].shortCode}`));
});

describe('money owed', () => {
  const OTHER_IBAN = 'DE89370400440532013000';

  it('goes back to each account that paid it, with a code to scan, and downloads as CSV', async () => {
    const order = await shop.place();
    await payFrom(order, 2000, 'Zoë\nBakker', PAYER_IBAN);
    await payFrom(order, 5000, '=Oma', OTHER_IBAN);
    expect(await owed()).toMatchObject([{ payerIban: OTHER_IBAN, payees: [{ amountCents: 1000 }] }]);
    await markSent(order, 1000);
    await ok(shop.act(order, 'cancel'));
    const unknown = await ok(shop.act(await shop.sell(), 'cancel'));

    const { payees } = (await owed()).find(({ id }: any) => id === order.id);
    expect(payees).toMatchObject([
      { iban: OTHER_IBAN, amountCents: 4000 },
      { epcQr: `BCD\n002\n1\nSCT\n\nZoë Bakker\n${PAYER_IBAN}\nEUR20.00\n\n${order.paymentRef}` },
    ]);
    const rows = rowsOf(await ok(shop.promoter.get('/promoter/owed.csv')));
    expect(rows.sort((a, b) => a.Amount!.localeCompare(b.Amount!))).toMatchObject([
      { IBAN: PAYER_IBAN, Amount: '20.00', Currency: 'EUR', Reference: order.paymentRef },
      { IBAN: OTHER_IBAN, Amount: '40.00', 'Account holder': "'=Oma" },
      { IBAN: '', Amount: '60.00', 'E-mail': unknown.buyerEmail },
    ]);
  });

  it('is told to a buyer who paid twice, too late, or in part before the order expired', async () => {
    const buyer = await makeAccount(server);
    await setSwitches(buyer, 'payment', false, false);
    const inPart = await placeOrder(buyer, shop.gala, { buyerEmail: buyer.email });
    const [twice, late] = [await shop.sell(), await shop.place({ type: 1, qty: 10 })];
    await mailTo(twice, /Your tickets/);
    await shop.pay(twice, 6000);
    await shop.pay(inPart, 2500);
    await shop.letOrdersExpire();
    await shop.sell({ type: 1 });
    await shop.pay(late, 75_000);

    await mailTo(twice, /More has arrived[^]*pay you back €60.00/);
    await mailTo(inPart, /has expired[^]*pay you back €25.00/);
    await mailTo(late, /could not buy its tickets[^]*pay you back €750.00/);
  });
});

it('the history names who changed the money, but no deleted account, and not to the buyer', async () => {
  await ok(shop.promoter.patch('/me', { displayName: 'Marit' }));
  const [placed, helper] = [await shop.place(), await makeAccount(server)];
  await payOrder(actingAs(server.ctx, helper), placed, { amountCents: 1000 });
  await ok(helper.delete('/me', { password: PASSWORD }));
  await ok(shop.promoter.post('/orders/payments', { orderIds: [placed.id] }));
  await ok(shop.promoter.post(`/galas/${shop.gala.id}/cancel`));
  const order = await ok(reverse(await markSent(placed, 6000), 0, { reason: 'Never came' }));

  expect(order.history.map(({ step, byName }: any) => [step, byName])).toEqual([
    ['placed', undefined],
    ['payment', null],
    ...['payment', 'paid', 'refund', 'cancelled', 'repaid', 'payment_reversed'].map((step) => [
      step,
      'Marit',
    ]),
  ]);
  expect(JSON.stringify(await shop.read(placed))).not.toMatch(/Marit|Never came/);
});

it('a lower commission rate can be asked about first, and tells the gyms that have earned', async () => {
  const gala = await makeGala(server, shop.promoter);
  const [earner, idle] = [await makeEntry(server, gala), await makeEntry(server, gala)];
  const save = (commissionPercent: number, keepEarnedCommission?: boolean) =>
    editGala(shop.promoter, gala.id, { commissionPercent, keepEarnedCommission });
  await ok(save(8, true));
  await paidOrder(server, shop.promoter, gala, { fighterLinkCode: earner.linkCode });
  await ok(save(10, true));

  expect((await save(2.5, true)).body).toMatchObject({
    code: 'commission_falls',
    message: expect.stringContaining('from €6.00 to €1.50'),
  });
  expect(await ok(save(2.5))).toMatchObject({ commissionPercent: 2.5 });
  await eventually('the gym is told', async () => (await inboxOf(earner.gym, 'payment'))[0]);
  expect(await inboxOf(earner.gym, 'payment')).toMatchObject([
    { body: expect.stringMatching(/lowered to 2.5%.*€1.50/), link: '/gym/commission' },
  ]);
  expect(await inboxOf(idle.gym, 'payment')).toEqual([]);
});

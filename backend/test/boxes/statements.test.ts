import { describe, expect, it } from 'vitest';

import { PASSWORD } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { makeGala, makePromoter, promoterFields } from '../support/galas';
import { paidOrder, placeOrder } from '../support/orders';
import { useServer } from '../support/server';
import { camt, PAYER_IBAN, uploadStatement } from '../support/statements';

const server = useServer();

async function scene(changes = {}) {
  const promoter = await makePromoter(server);
  const gala = await makeGala(server, promoter, changes);
  const order = await placeOrder(server, gala, { qty: 1 });
  return {
    promoter,
    gala,
    order,
    reference: order.payment.reference as string,
    upload: (...file: Parameters<typeof camt>) => ok(uploadStatement(promoter, camt(...file))),
    read: (id = order.id) => ok(promoter.get(`/orders/${id}`)),
    toReview: async () => (await ok(promoter.get('/promoter/credits'))).items,
  };
}

describe('a bank statement', () => {
  it('pays the order that a credit names, and mails its tickets', async () => {
    const { reference, upload, read, toReview, order } = await scene();
    expect(await upload([{ reference }])).toMatchObject({
      matched: 1,
      unmatched: 0,
      repeated: 0,
      ordersPaid: 1,
    });
    const paid = await read();
    expect(paid).toMatchObject({
      status: 'paid',
      payments: [{ amountCents: 3000, payerName: 'Zoë & Co', payerIban: PAYER_IBAN }],
    });
    expect(await toReview()).toEqual([]);
    await server.mail.waitFor(order.buyerEmail, new RegExp(paid.tickets[0].shortCode.slice(0, 4)));
  });

  it('makes two payments of two identical transfers, and none when it is uploaded again', async () => {
    const { reference, upload, read } = await scene();
    const twice = [{ reference }, { reference }];
    expect(await upload(twice)).toMatchObject({ matched: 2, repeated: 0 });
    expect(await upload(twice)).toMatchObject({ matched: 0, unmatched: 0, repeated: 2 });
    expect(await read()).toMatchObject({ status: 'paid', receivedCents: 6000, owedCents: 3000 });
  });

  it('counts once when it is uploaded several times at once', async () => {
    const { reference, upload, read } = await scene();
    const outcomes = await Promise.all([1, 2, 3, 4].map(() => upload([{ reference }])));
    expect(outcomes.map(({ matched }) => matched).sort()).toEqual([0, 0, 0, 1]);
    expect((await read()).receivedCents).toBe(3000);
  });

  it('adds only what is new in an overlapping download, so that two short payments make a whole', async () => {
    const { reference, upload, read } = await scene();
    const first = { reference, amount: '15.00' };
    await upload([first]);
    expect(await read()).toMatchObject({ status: 'pending', dueCents: 1500 });
    expect(await upload([first, { ...first, day: '2027-03-02' }], { id: 'S2', version: 8 })).toMatchObject({
      matched: 1,
      repeated: 1,
    });
    expect(await read()).toMatchObject({ status: 'paid', owedCents: 0 });
  });

  it('knows a booking again when the bank numbers the entries of each download from one', async () => {
    const { reference, upload, read } = await scene();
    await upload([
      { direction: 'DBIT', entryReference: '1' },
      { reference, entryReference: '2' },
    ]);

    expect(await upload([{ reference, entryReference: '1' }])).toMatchObject({ matched: 0, repeated: 1 });
    expect(await read()).toMatchObject({ status: 'paid', owedCents: 0 });
    expect(await upload([{ reference, entryReference: '7700412' }])).toMatchObject({ matched: 1 });
  });

  it('matches `tickets rf18 5390 0754 7034`, and leaves the same ending in 5 for review', async () => {
    const { order, upload, read, toReview } = await scene();
    await server.ctx.db
      .updateTable('orders')
      .set({ number: '539007547034' })
      .where('id', '=', order.id)
      .execute();
    expect(await upload([{ text: 'tickets rf18 5390 0754 7035' }])).toMatchObject({
      matched: 0,
      unmatched: 1,
    });
    expect(await toReview()).toMatchObject([
      { reason: 'no_reference', orderId: null, description: 'tickets rf18 5390 0754 7035' },
    ]);
    expect(await upload([{ text: 'tickets rf18 5390 0754 7034' }])).toMatchObject({ matched: 1 });
    expect((await read()).status).toBe('paid');
  });

  it.each([
    ['broken over two lines', (reference: string) => [`gala ${reference.slice(0, 7)}`, reference.slice(7)]],
    ['among other words and digits', (reference: string) => [`SURF12 ${reference} 2 tickets`]],
    ['with hyphens', (reference: string) => [reference.replace(/.{4}/g, '$&-')]],
    ['twice', (reference: string) => [reference, reference]],
  ])('finds a reference that is written %s', async (_how, write) => {
    const { reference, upload } = await scene();
    expect(await upload([{ text: write(reference) }])).toMatchObject({ matched: 1 });
  });

  it('pays each order of a batch', async () => {
    const { gala, reference, upload, read } = await scene();
    const other = await placeOrder(server, gala, { qty: 2 });
    const batch = [
      { reference, amount: '30' },
      { reference: other.payment.reference, amount: '60' },
    ];
    expect(await upload([{ amount: '90', batch }])).toMatchObject({ matched: 2 });
    expect([(await read()).status, (await read(other.id)).status]).toEqual(['paid', 'paid']);
  });

  it('leaves for review what it cannot be sure of, and says why', async () => {
    const { gala, reference, upload, read, toReview } = await scene();
    const second = await placeOrder(server, gala, { qty: 1 });
    const strangers = await scene();
    const outcome = await upload([
      { reference, currency: 'CHF' },
      { reference, reversal: true },
      { reference, amount: '31', reversal: true, direction: 'DBIT' },
      { text: [reference, second.payment.reference] },
      { reference: strangers.reference },
      { amount: '50', batch: [{ reference, amount: '30' }, { amount: '30' }] },
    ]);
    expect(outcome).toMatchObject({ matched: 0, unmatched: 5, repeated: 0, takenBack: 1, toReview: 6 });
    expect((await toReview()).map(({ reason }: any) => reason).sort()).toEqual([
      'batch',
      'no_reference',
      'other_currency',
      'returned',
      'several_orders',
      'taken_back',
    ]);
    expect([(await read()).receivedCents, (await strangers.read()).receivedCents]).toEqual([0, 0]);
  });

  it('does not count a transfer again that was marked as paid by hand, but does count a second one', async () => {
    const { promoter, gala, upload, read, toReview } = await scene();
    const { id, paymentRef: reference } = await paidOrder(server, promoter, gala, { qty: 1 });
    await upload([{ reference }]);
    expect(await toReview()).toMatchObject([{ reason: 'marked_paid', orderId: id }]);
    expect((await read(id)).owedCents).toBe(0);
    expect(await upload([{ reference, day: '2027-03-02' }])).toMatchObject({ matched: 1 });
    expect((await read(id)).owedCents).toBe(3000);
  });

  it.each([
    ['in two parts', ['10.00', '20.00']],
    ['rounded up', ['35.00']],
  ])('owes nothing back for money that was marked as paid by hand and came %s', async (_, amounts) => {
    const { promoter, gala, upload, read } = await scene();
    const { id, paymentRef: reference } = await paidOrder(server, promoter, gala, { qty: 1 });
    const outcome = await upload(amounts.map((amount) => ({ reference, amount })));
    expect(outcome).toMatchObject({ matched: 0, unmatched: amounts.length });
    expect((await read(id)).owedCents).toBe(0);
    expect(await upload([{ reference, day: '2027-03-02' }])).toMatchObject({ matched: 1 });
    expect((await read(id)).owedCents).toBe(3000);
  });

  it('pays the rest of an order whose first part was marked by hand', async () => {
    const { promoter, order, reference, upload, read } = await scene();
    await ok(promoter.post(`/orders/${order.id}/payments`, { amountCents: 1000 }));
    const outcome = await upload(['20.00', '10.00'].map((amount) => ({ reference, amount })));
    expect(outcome).toMatchObject({ matched: 1, unmatched: 1 });
    expect(await read()).toMatchObject({ status: 'paid', owedCents: 0 });
  });

  it('pays an order that was due and paid on Monday when it is uploaded on Tuesday', async () => {
    server.clock.set('2031-03-07T10:00:00Z');
    const { order, reference, upload, read } = await scene();
    expect(order.payment.dueAtLocal).toMatch(/^2031-03-10/);
    server.clock.set('2031-03-11T08:00:00Z');
    await server.sweep();
    expect((await read()).status).toBe('pending');
    await upload([{ reference, day: '2031-03-10' }]);
    expect((await read()).status).toBe('paid');
  });

  it('gives no ticket for money that arrives after the last seat went to someone else', async () => {
    const { gala, reference, upload, read } = await scene({
      ticketTypes: [{ name: 'Last', priceCents: 3500, capacity: 1 }],
    });
    server.clock.advance({ days: 10 });
    await server.sweep();
    await placeOrder(server, gala, { qty: 1 });
    await upload([{ reference, amount: '35.00' }]);
    expect(await read()).toMatchObject({ status: 'failed', tickets: [], owedCents: 3500 });
  });

  it('is imported whole when it takes several transactions', async () => {
    const { reference, upload, read } = await scene();
    const entries = Array(300).fill({ reference, amount: '0.10' });
    expect(await upload(entries)).toMatchObject({ matched: 300 });
    expect(await upload(entries)).toMatchObject({ matched: 0, repeated: 300 });
    expect(await read()).toMatchObject({ status: 'paid', owedCents: 0 });
  });

  it('of the promoter’s former account still pays the orders that were made with it', async () => {
    const { promoter, reference, upload } = await scene();
    await ok(promoter.put('/promoter', { ...promoterFields, iban: 'BE68539007547034', password: PASSWORD }));
    expect(await upload([{ reference }])).toMatchObject({ matched: 1 });
  });

  it('changes nothing when it is for another account, has a bad entry or is too large', async () => {
    const { promoter, reference, read } = await scene();
    const send = (xml: string) => refusal(uploadStatement(promoter, xml));
    expect(await send(camt([{ reference }], { iban: PAYER_IBAN }))).toBe('422 statement_other_account');
    expect(await send(camt([{ reference }, { amount: 'ten' }]))).toBe('422 statement_bad_amount');
    expect(await send(camt([{ reference }]).padEnd(20 * 2 ** 20 + 1))).toBe('413 too_large');
    expect((await read()).receivedCents).toBe(0);
  });
});

describe('a credit that waits for review', () => {
  it('pays the order that it is assigned to, once', async () => {
    const { promoter, order, upload, read, toReview } = await scene();
    await upload([{ text: 'for the gala' }]);
    const [{ id }] = await toReview();
    const answers = await Promise.all(
      [1, 2].map(() => promoter.post(`/promoter/credits/${id}/assign`, { orderId: order.id })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await read()).toMatchObject({ status: 'paid', receivedCents: 3000 });
    expect(await toReview()).toEqual([]);
  });

  it('stays away once it is dismissed', async () => {
    const { promoter, upload, toReview } = await scene();
    await upload([{ text: 'sponsor' }]);
    await ok(promoter.post(`/promoter/credits/${(await toReview())[0].id}/dismiss`));
    expect(await upload([{ text: 'sponsor' }])).toMatchObject({ repeated: 1 });
    expect(await toReview()).toEqual([]);
  });

  it.each([
    [{ currency: 'CHF' }, '409 credit_other_currency'],
    [{ direction: 'DBIT', reversal: true }, '409 credit_taken_back'],
  ])('cannot be assigned when it is %o', async (entry, answer) => {
    const { promoter, order, upload, toReview } = await scene();
    await upload([entry]);
    const [{ id }] = await toReview();
    expect(await refusal(promoter.post(`/promoter/credits/${id}/assign`, { orderId: order.id }))).toBe(
      answer,
    );
    expect(await toReview()).toHaveLength(1);
  });

  it('cannot pay another promoter’s order, nor be touched by them', async () => {
    const [ours, theirs] = [await scene(), await scene()];
    await ours.upload([{}]);
    const path = `/promoter/credits/${(await ours.toReview())[0].id}`;
    for (const { promoter } of [ours, theirs]) {
      expect(await refusal(promoter.post(`${path}/assign`, { orderId: theirs.order.id }))).toBe(
        '404 not_found',
      );
    }
    expect(await refusal(theirs.promoter.post(`${path}/dismiss`))).toBe('404 not_found');
    expect(await theirs.toReview()).toEqual([]);
  });
});

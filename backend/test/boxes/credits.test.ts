import { describe, expect, it, vi } from 'vitest';

import { digestOf } from '../../support/secrets';
import { ok, refusal } from '../support/client';
import { IBAN } from '../support/galas';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';
import { camt, PAYER_IBAN, uploadStatement } from '../support/statements';

const server = useServer();
const shop = useShop(server);

type Entries = Parameters<typeof camt>[0];
type Identified = { id: string };

const TAKEN_BACK = { direction: 'DBIT', reversal: true };

const send = (file: string) => ok(uploadStatement(shop.promoter, file));
const upload = (...entries: Entries) => send(camt(entries));
const notification = (entries: Entries, id = 'N1') =>
  camt(entries, { id })
    .replace('camt.053', 'camt.054')
    .replaceAll('BkToCstmrStmt', 'BkToCstmrDbtCdtNtfctn')
    .replace(/(<\/?)Stmt>/g, '$1Ntfctn>');
/** Rows of €30, in a layout that wraps the payer's words and gives no reference. */
const csv = (...rows: { text: string; day?: string; label?: string; direction?: string }[]) =>
  [
    'Datum;Naam / Omschrijving;Rekening;Tegenrekening;Code;Af Bij;Bedrag (EUR);Mutatiesoort;Mededelingen',
    ...rows.map(
      ({ text, day = '20270301', label = 'Kenmerk', direction = 'Bij' }) =>
        `${day};Z. & Co;${IBAN};${PAYER_IBAN};OV;${direction};30,00;Overschrijving;${label}: ${text}`,
    ),
  ].join('\n');

const RENT_BEFORE = { text: 'rent', day: '20270226', direction: 'Af' };
const RENT_AFTER = { ...RENT_BEFORE, day: '20270303' };

const place = (wish = {}) => shop.place({ qty: 1, ...wish });
const read = ({ id }: Identified) => ok(shop.promoter.get(`/orders/${id}`));
const list = async (state = 'open') =>
  (await ok(shop.promoter.get(`/promoter/credits?state=${state}`))).items;
const act = ({ id }: Identified, action: string, body?: object) =>
  shop.promoter.post(`/promoter/credits/${id}/${action}`, body);
const accept = (credit: any, { order, amountCents, marked } = credit.suggestions[0]) =>
  ok(act(credit, 'assign', { orderId: order.id, amountCents, marked }));

describe('a credit pays', () => {
  it.each([
    (number: string) => `Bestellung ${number.toLowerCase()}`,
    (number: string) => `order#${number.slice(0, 4)} ${number.slice(4)}, thanks`,
    (number: string) => `RF00${number}`,
  ])('the order whose bare number it holds: %#', async (write) => {
    const order = await place();
    expect(await upload({ text: write(order.number) })).toMatchObject({ matched: 1, ordersPaid: 1 });
    expect((await read(order)).payments).toMatchObject([{ creditId: (await list('settled'))[0].id }]);
  });

  it('several orders when it is their sum, and otherwise offers each its share', async () => {
    const orders = [await place(), await place({ qty: 2 }), await place(), await place()];
    const [a, b, c, d] = orders.map(({ number }) => number);
    const outcome = await upload(
      { amount: '90', text: `${a} ${b}` },
      { amount: '70', text: `${c} and ${d}` },
    );
    expect(outcome).toMatchObject({ matched: 1, ordersPaid: 2, toReview: 1, owed: [] });
    const [credit] = await list();
    expect(credit).toMatchObject({
      reason: 'several_orders',
      suggestions: [{ amountCents: 3000 }, { amountCents: 3000 }],
    });
    await accept(credit);
    expect(await accept((await list())[0])).toMatchObject({ state: 'open', reason: 'rest', leftCents: 1000 });
    expect(await refusal(act(credit, 'assign', { orderId: orders[0].id, amountCents: 1001 }))).toBe(
      '409 credit_too_small',
    );
    expect(await Promise.all(orders.map(read))).toMatchObject(
      Array(4).fill({ status: 'paid', owedCents: 0 }),
    );
  });

  it('many orders while their mail gives way, which then catches up', async () => {
    const orders = [];
    for (let count = 0; count < 8; count++) orders.push(await place());
    const onRush = vi.fn();
    server.ctx.signals.once('rush', onRush);
    await upload(...orders.map(({ paymentRef }) => ({ reference: paymentRef })));
    expect(onRush).toHaveBeenCalled();
    for (const { buyerEmail } of orders) await server.mail.waitFor(buyerEmail, /Your tickets/);
  });

  it('and the result says what became of the orders', async () => {
    const [whole, inTwo, short, over, cancelled] = await Promise.all([1, 2, 3, 4, 5].map(() => place()));
    await ok(shop.act(cancelled, 'cancel'));
    const pay = ({ paymentRef }: any, amount: string) => ({ reference: paymentRef, amount });
    const entries = [
      pay(whole, '30'),
      pay(inTwo, '10'),
      pay(inTwo, '20'),
      pay(short, '5'),
      pay(over, '32'),
      pay(cancelled, '30'),
    ];
    expect(await upload(...entries, { text: 'sponsor' })).toEqual({
      ...{ matched: 6, unmatched: 1, repeated: 0, takenBack: 0, toReview: 1 },
      ...{
        ordersPaid: 3,
        ordersPartlyPaid: 1,
        ordersReversed: 0,
        owed: [{ currency: 'EUR', amountCents: 3200 }],
      },
    });
  });
});

describe('a credit that names no order', () => {
  const suggested = async (entry: Entries[0]) => {
    await upload(entry);
    return (await list())[0].suggestions.map(({ order, clues }: any) => [order.id, ...clues]);
  };

  it('suggests one by a near miss, a name or its amount, also an expired one', async () => {
    const [typo, named, dear] = [
      await place(),
      await place({ buyerName: 'Jörg Müller' }),
      await place({ qty: 3 }),
    ];
    await shop.letOrdersExpire();
    const { number } = typo;
    for (const miss of [
      number.slice(1),
      `${number.slice(0, 3)}0${number.slice(4)}`,
      `RF12${number.slice(0, 7)}O`,
    ]) {
      expect(await suggested({ text: `order ${miss}` })).toEqual([[typo.id, 'near_number', 'amount']]);
    }
    expect(await suggested({ text: 'Karten J. MULLER' })).toEqual([[named.id, 'name', 'amount']]);
    expect(await suggested({ text: 'sponsor', amount: '500' })).toEqual([]);
    expect(await suggested({ text: 'tickets', amount: '90' })).toEqual([[dear.id, 'amount']]);
    await accept((await list())[0]);
    expect((await read(dear)).status).toBe('paid');
  });

  it('is not booked on an order that was paid since it was suggested', async () => {
    const order = await place();
    await upload({ text: 'tickets' });
    const [credit] = await list();
    await shop.pay(order, 3000);
    const stale = act(credit, 'assign', { orderId: order.id, expected: { receivedCents: 0 } });
    expect(await refusal(stale)).toBe('409 paid_meanwhile');
  });

  it('can be the money that was marked by hand, which then knows its payer until that is undone', async () => {
    const order = await shop.sell({ qty: 1, buyerName: 'Jörg Müller' });
    await upload({ text: 'Müller' });
    const [credit] = await list();
    expect(await accept(credit)).toMatchObject({ state: 'recorded', reason: 'marked_paid' });
    expect(await read(order)).toMatchObject({
      owedCents: 0,
      payments: [{ creditId: credit.id, payerIban: PAYER_IBAN }],
    });
    await ok(act(credit, 'reopen'));
    expect(await read(order)).toMatchObject({
      status: 'paid',
      payments: [{ creditId: null, payerIban: null }],
    });
  });
});

describe('money that was marked by hand', () => {
  it('gets its payer from the statement, and counts again only if the promoter says so', async () => {
    const order = await shop.sell({ qty: 1 });
    await upload({ reference: order.paymentRef });
    expect((await read(order)).payments).toMatchObject([{ payerIban: PAYER_IBAN }]);
    const [credit] = await list();
    await ok(act(credit, 'assign', { orderId: order.id }));
    expect(await read(order)).toMatchObject({
      owedCents: 3000,
      payments: [{ creditId: null }, { creditId: credit.id }],
    });
  });

  it('leaves what came on top of it for review', async () => {
    const order = await shop.sell({ qty: 1 });
    await upload({ reference: order.paymentRef, amount: '35' });
    expect(await accept((await list())[0])).toMatchObject({ reason: 'rest', leftCents: 500 });
    await accept((await list())[0]);
    expect(await read(order)).toMatchObject({ receivedCents: 3500, owedCents: 500 });
  });

  it.each([
    [['30'], 0],
    [['10', '20'], 2000],
  ])('that came as %o is reversed as far as the bank takes it back', async (amounts, receivedCents) => {
    const { id, paymentRef: reference } = await shop.sell({ qty: 1 });
    await upload(...amounts.map((amount) => ({ reference, amount })));
    await upload({ reference, amount: amounts[0], ...TAKEN_BACK });
    expect(await read({ id })).toMatchObject({ status: 'pending', receivedCents });
  });

  it.each([
    [['30'], { status: 'pending', receivedCents: 0 }],
    [['10', '20'], { status: 'pending', receivedCents: 2000 }],
    [['30', '30'], { status: 'paid', receivedCents: 3000, tickets: [{ void: false }] }],
  ])('that came as %o is also reversed if one file has the credit and its debit', async (amounts, after) => {
    const { id, paymentRef: reference } = await shop.sell({ qty: 1 });
    const credits = amounts.map((amount) => ({ reference, amount }));
    await upload(...credits, { ...credits[0], ...TAKEN_BACK });
    expect(await read({ id })).toMatchObject({ ...after, owedCents: 0 });
  });

  it('on several orders is reversed with the one transfer that names them', async () => {
    const orders = [await shop.sell({ qty: 1 }), await shop.sell({ qty: 1 })];
    const entry = { amount: '60', text: orders.map(({ number }) => number) };
    await upload(entry);
    expect(await list()).toMatchObject([{ reason: 'marked_paid' }]);
    expect(await upload({ ...entry, ...TAKEN_BACK })).toMatchObject({ ordersReversed: 2, toReview: 0 });
    expect(await list()).toEqual([]);
  });

  it('keeps its tickets if what the bank left of it still covers them', async () => {
    const { id, paymentRef: reference } = await shop.pay(await place(), 6000);
    await upload({ reference }, { reference });
    await upload({ reference, ...TAKEN_BACK });
    expect(await read({ id })).toMatchObject({ status: 'paid', owedCents: 0, tickets: [{ void: false }] });
  });

  it('as €300 for €30 gives its credit back for review when it is reversed', async () => {
    const order = await shop.pay(await place(), 30_000);
    await upload({ reference: order.paymentRef });
    await accept((await list())[0]);
    await ok(shop.act(order, `payments/${order.payments[0].id}/reverse`));
    const [credit] = await list();
    expect(credit).toMatchObject({ reason: 'reversed', leftCents: 3000 });
    await accept(credit);
    expect(await read(order)).toMatchObject({ status: 'paid', receivedCents: 3000, owedCents: 0 });
  });

  it('for a credit that was then dismissed is not forgotten when the bank takes that back', async () => {
    await shop.sell({ qty: 1 });
    await upload({ text: 'tickets' });
    const [credit] = await list();
    await ok(act(credit, 'dismiss'));
    expect(await upload({ text: 'tickets', ...TAKEN_BACK })).toMatchObject({ toReview: 1 });
    expect(await list()).toMatchObject([{ debit: true, originals: [{ id: credit.id }] }]);
  });
});

describe('a credit that the bank took back', () => {
  it('reverses its payment once, in whichever format it comes again, so that cancelling owes nothing', async () => {
    const order = await place();
    const entries = [
      { reference: order.paymentRef },
      { reference: order.paymentRef, day: '2027-03-04', ...TAKEN_BACK },
    ];
    await upload(entries[0]!);
    expect(await upload(...entries)).toMatchObject({
      repeated: 1,
      takenBack: 1,
      ordersReversed: 1,
      toReview: 0,
    });
    await upload({ reference: order.paymentRef, amount: '30', day: '2027-03-02', bankReference: 'B2' });
    expect(await send(notification(entries))).toMatchObject({ takenBack: 0, toReview: 0 });
    const { payments } = await read(order);
    expect(payments).toMatchObject([{ reversedAt: expect.any(String) }, { reversedAt: null }]);
    await ok(shop.act(order, `payments/${payments[1].id}/reverse`));
    expect(await ok(shop.act(order, 'cancel'))).toMatchObject({ owedCents: 0 });
  });

  it.each(['in one file', 'in an earlier file'])('never pays if the debit is %s', async (where) => {
    const { id, paymentRef: reference } = await place();
    const debit = { reference, day: '2027-03-02', ...TAKEN_BACK };
    if (where === 'in an earlier file') expect(await upload(debit)).toMatchObject({ toReview: 1 });
    expect(await upload(...(where === 'in one file' ? [debit] : []), { reference })).toMatchObject({
      ordersPaid: 0,
      toReview: 0,
    });
    expect(await read({ id })).toMatchObject({ status: 'pending', payments: [] });
    expect(await list()).toEqual([]);
  });

  it('takes the second of a double booking, and the tickets stay valid', async () => {
    const { id, paymentRef: reference } = await place();
    await upload({ reference });
    await upload({ reference }, { reference }, { reference, ...TAKEN_BACK });
    expect(await read({ id })).toMatchObject({ status: 'paid', owedCents: 0, tickets: [{ void: false }] });
  });

  it('reverses every order that it paid', async () => {
    const orders = [await place(), await place()];
    const entry = { amount: '60', text: orders.map(({ number }) => number), bankReference: 'B77' };
    await upload(entry);
    expect(await upload({ ...entry, text: 'recall', ...TAKEN_BACK })).toMatchObject({ ordersReversed: 2 });
  });

  it('is asked for if only its amount and payer fit several, and the answer can be undone', async () => {
    const [kept, lost] = [await place(), await place()];
    await upload({ reference: kept.paymentRef }, { reference: lost.paymentRef });
    expect(await upload({ text: 'recall', ...TAKEN_BACK })).toMatchObject({ ordersReversed: 0, toReview: 1 });
    const [debit] = await list();
    expect(debit.originals).toHaveLength(2);
    expect(await refusal(act(debit, 'take-back', { creditId: debit.id }))).toBe('409 credit_not_original');
    const [original] = debit.originals;
    await ok(act(debit, 'take-back', { creditId: original.id }));
    expect([(await read(kept)).status, (await read(lost)).status]).toEqual(['paid', 'pending']);
    expect(await refusal(act(original, 'reopen'))).toBe('409 credit_taken_back');

    await ok(act(debit, 'reopen'));
    await accept((await list()).find(({ id }: Identified) => id === original.id));
    expect((await read(lost)).status).toBe('paid');
  });
});

describe('undoing', () => {
  it('an assignment reverses its payment, and the credit can pay the right order', async () => {
    const [wrong, right] = [await place(), await place()];
    await upload({ text: 'tickets' });
    const [credit] = await list();
    const { settledAt } = await ok(act(credit, 'assign', { orderId: wrong.id }));
    expect(await ok(act(credit, 'reopen', { settledAt }))).toMatchObject({ state: 'open', leftCents: 3000 });
    expect(await refusal(act(credit, 'reopen'))).toBe('409 credit_open');
    await ok(act(credit, 'assign', { orderId: right.id }));
    expect(await refusal(act(credit, 'reopen', { settledAt }))).toBe('409 credit_changed');
    expect([await read(wrong), await read(right)]).toMatchObject([
      { status: 'pending', receivedCents: 0 },
      { status: 'paid' },
    ]);
  });

  it('a dismissal brings the credit back', async () => {
    await upload({ text: 'sponsor' });
    const [credit] = await list();
    await ok(act(credit, 'dismiss'));
    expect(await list('settled')).toMatchObject([{ state: 'dismissed' }]);
    await ok(act(credit, 'reopen'));
    expect([await list(), await list('settled')]).toEqual([[credit], []]);
  });

  it('one payment of a credit puts that part back under review', async () => {
    const orders = [await place(), await place()];
    await upload({ amount: '60', text: orders.map(({ number }) => number) });
    await ok(shop.act(orders[0], `payments/${(await read(orders[0])).payments[0].id}/reverse`));
    expect(await list()).toMatchObject([
      { reason: 'reversed', leftCents: 3000, payments: [{ orderId: orders[1].id }] },
    ]);
  });
});

describe('one transfer is money once', () => {
  it('in every format, whichever comes first and also at once', async () => {
    const order = await place();
    const entries = [
      { reference: order.paymentRef, bankReference: 'B1' },
      { text: 'sponsor', bankReference: 'B2' },
    ];
    const files = [
      csv({ text: 'sponsor' }, { text: order.paymentRef }),
      camt(entries),
      notification(entries),
    ];
    const outcomes = await Promise.all([...files, ...files].map(send));
    expect(outcomes.map(({ repeated }) => repeated).sort()).toEqual([0, 2, 2, 2, 2, 2]);
    expect((await read(order)).receivedCents).toBe(3000);
    expect(await list()).toHaveLength(1);
  });

  it('and two identical ones stay two', async () => {
    const { id, paymentRef: text } = await place();
    await upload({ text, bankReference: 'B1' });
    expect(await send(csv({ text }, { text }))).toMatchObject({ matched: 1, repeated: 1 });
    expect(await upload({ text, bankReference: 'B2' })).toMatchObject({ repeated: 1 });
    expect(await upload({ text, bankReference: 'B3' })).toMatchObject({ matched: 1 });
    expect(await send(csv({ text, day: '20270302' }, { text }, { text }, { text }))).toMatchObject({
      matched: 1,
      repeated: 3,
    });
    expect((await read({ id })).receivedCents).toBe(12_000);
  });

  it.each([
    [
      'another format gives another day',
      (text: string) => [camt([{ text }]), csv({ text, day: '20270302' })],
    ],
    ['one format words it differently', (text: string) => [csv({ text }), csv({ text, label: 'Reference' })]],
    [
      'two notifications have no reference',
      (text: string) => [notification([{ text }]), notification([{ text }], 'N2')],
    ],
    [
      'one download ends and the next begins with an identical transfer',
      (text: string) => [csv(RENT_BEFORE, { text }), csv({ text }, RENT_AFTER)],
    ],
    [
      'two formats each show a part of its day',
      (text: string) => [csv({ text }), notification([{ text, bankReference: 'B1' }])],
    ],
  ])('and the promoter is asked if %s', async (_when, filesFor) => {
    const order = await place();
    const [first = '', second = ''] = filesFor(order.paymentRef);
    await send(first);
    expect(await send(second)).toMatchObject({ matched: 0, toReview: 1, owed: [] });
    for (const file of [first, second]) expect(await send(file)).toMatchObject({ repeated: 1, toReview: 0 });
    const [credit] = await list();
    expect(credit).toMatchObject({ reason: 'possible_duplicate', related: { amountCents: 3000 } });
    await ok(act(credit, 'dismiss'));
    expect(await send(second)).toMatchObject({ repeated: 1 });
    expect((await read(order)).receivedCents).toBe(3000);

    await ok(act(credit, 'reopen'));
    await ok(act(credit, 'separate'));
    expect(await refusal(act(credit, 'separate'))).toBe('409 credit_settled');
    expect((await read(order)).receivedCents).toBe(6000);
  });

  const [gift, advert] = [{ text: 'gift' }, { text: 'advert' }];

  it.each([
    ['the first holds the whole day', [RENT_BEFORE, gift, RENT_AFTER], [gift], 1],
    ['the second holds the whole day', [gift], [RENT_BEFORE, gift, RENT_AFTER], 1],
    [
      'both began before that day',
      [RENT_BEFORE, gift],
      [RENT_BEFORE, gift, { ...RENT_BEFORE, text: 'fee' }],
      1,
    ],
    ['they share another transfer too', [RENT_BEFORE, gift, advert], [gift, advert, RENT_AFTER], 2],
  ])('and two downloads raise no question if %s', async (_when, first, second, repeated) => {
    await send(csv(...first));
    expect(await send(csv(...second))).toMatchObject({ repeated, toReview: 0 });
  });

  it('and two that the promoter told apart are both known in a later download', async () => {
    const { id, paymentRef: text } = await place();
    await send(csv(RENT_BEFORE, { text }));
    await send(csv({ text }, RENT_AFTER));
    await ok(act((await list())[0], 'separate'));
    const wholeDay = csv(RENT_BEFORE, { text }, { text }, RENT_AFTER);
    expect(await send(wholeDay)).toMatchObject({ repeated: 2, toReview: 0 });
    expect((await read({ id })).receivedCents).toBe(6000);
  });

  it('also if the first release stored it, with or without broken letters', async () => {
    const { id, paymentRef } = await place({ qty: 2 });
    const { promoterId } = shop.promoter;
    const entries = [
      { text: `${paymentRef} first`, bankReference: 'B1' },
      { text: `${paymentRef} Jörg`, bankReference: 'B2' },
    ];
    await upload(...entries);
    for (const { text, bankReference } of entries) {
      const description = text.replace('ö', '\uFFFD');
      const facts = [
        promoterId,
        IBAN,
        '2027-03-01',
        3000,
        'EUR',
        PAYER_IBAN,
        description,
        bankReference,
        'NOTPROVIDED',
        false,
      ];
      await server.ctx.db
        .updateTable('bankCredits')
        .set({
          description,
          fingerprint: `${digestOf(JSON.stringify(facts))} 1`,
          iban: '',
          bankReference: null,
          endToEndId: '',
        })
        .where('description', '=', text)
        .execute();
    }
    expect(await upload(...entries)).toMatchObject({ repeated: 2 });
    expect(await send(csv(...entries))).toMatchObject({ repeated: 2 });
    expect((await read({ id })).receivedCents).toBe(6000);
  });
});

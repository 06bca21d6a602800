import { addDays, addHours } from 'date-fns';
import { sql } from 'kysely';
import { afterEach, describe, expect, it } from 'vitest';

import { inTransaction } from '../../context';
import { callOffGala } from '../../services/galas/cancel-gala';
import { lockGala } from '../../services/galas/stock';
import { expireOrders } from '../../services/orders/fail-orders';
import { known } from '../../services/orders/ledger';
import { openOrder, priceLines } from '../../services/orders/new-order';
import { inLedger } from '../../services/orders/open-ledger';
import { receive } from '../../services/orders/record-payments';
import { sliceSize } from '../../services/slices';
import { newAddress } from '../support/accounts';
import { ok, refusal } from '../support/client';
import { eventually } from '../support/eventually';
import { editGala } from '../support/galas';
import { orderFields } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';
import { camt, uploadStatement } from '../support/statements';

const server = useServer();
const shop = useShop(server);

/** A slice's worth of newer orders, which have no address and so cost no mail. */
async function fillASlice() {
  const [standing, ringside] = shop.gala.ticketTypes;
  await ok(
    editGala(shop.promoter, shop.gala.id, { ticketTypes: [{ ...standing, capacity: 1000 }, ringside] }),
  );
  await inLedger(server.ctx, [shop.gala.id], (ledger) => {
    const nobody = { userId: null, buyerName: '', buyerEmail: '', language: 'en', network: null } as const;
    const terms = { iban: null, accountHolder: '', dueAt: ledger.now, expiresAt: ledger.now };
    const sale = { ...nobody, ...terms, channel: 'box_office', fighterLinkId: null, gymId: null } as const;
    for (let count = 0; count < sliceSize(server.ctx); count++) {
      const lines = priceLines(ledger, [{ ticketTypeId: standing.id, qty: 1 }], 'box_office');
      const order = openOrder(ledger, known(ledger.galas, shop.gala.id), { ...sale, lines });
      receive(ledger, order, { amountCents: order.totalCents, method: 'cash' });
    }
  });
}

/** Fails each transaction that makes this update to a gala, which leaves the database as a kill would. */
const breakUpdatesOf = (column: string, when = 'true') =>
  sql
    .raw(
      `create or replace function broken() returns trigger language plpgsql as $$ begin raise 'killed'; end $$;
       create trigger broken before update of ${column} on events for each row when (${when}) execute function broken()`,
    )
    .execute(server.ctx.db);
const breakLaterSlices = () =>
  breakUpdatesOf('follow_up', `old.follow_up ->> 'lastOrderId' is not null and new.follow_up is null`);
const repair = () => sql`drop trigger if exists broken on events`.execute(server.ctx.db);
afterEach(repair);

const stored = ({ id }: { id: string }) =>
  server.ctx.db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

async function followedUp() {
  const gala = server.ctx.db.selectFrom('events').select('followUp').where('id', '=', shop.gala.id);
  await eventually('the last slice', async () => !(await gala.executeTakeFirstOrThrow()).followUp);
  await server.mailSent();
}

const mailsTo = ({ buyerEmail }: { buyerEmail: string }, about: string) =>
  server.mail.to(buyerEmail).filter(({ subject }) => subject?.includes(about));

it('a gala with more orders than a slice is cancelled whole, and each address hears once', async () => {
  const buyerEmail = newAddress();
  const [oldest, gone] = [await shop.sell({ buyerEmail }), await shop.place()];
  await ok(shop.act(gone, 'cancel'));
  await fillASlice();
  await shop.sell({ buyerEmail, type: 1 });
  await ok(shop.promoter.post(`/galas/${shop.gala.id}/cancel`));
  await followedUp();

  expect(await stored(oldest)).toMatchObject({ status: 'cancelled', owedCents: 6000 });
  expect(await shop.revenues()).toEqual([0, 0]);
  expect(mailsTo(oldest, `${shop.gala.name} has been cancelled`)).toMatchObject([
    { text: expect.stringContaining('pay you back €210.00') },
  ]);
  expect(mailsTo(gone, `${shop.gala.name} has been cancelled`)).toEqual([]);
});

describe('when a cancellation stops after its first slice', () => {
  it('the gala is closed everywhere, and the next start finishes the rest', async () => {
    const [paid, repaid] = [await shop.sell(), await shop.sell()];
    const [pending, byHand, byStatement] = [await shop.place(), await shop.place(), await shop.place()];
    const split = await shop.sell();
    await fillASlice();
    await shop.sell({ buyerEmail: split.buyerEmail });
    await breakLaterSlices();
    expect((await ok(shop.promoter.post(`/galas/${shop.gala.id}/cancel`))).status).toBe('cancelled');

    expect(await refusal(server.guest().post('/orders', orderFields(shop.gala)))).toBe('409 gala_cancelled');
    const sale = { lines: orderFields(shop.gala).lines, method: 'cash' };
    expect(await refusal(shop.promoter.post(`/galas/${shop.gala.id}/sales`, sale))).toBe(
      '409 gala_cancelled',
    );
    const scan = { eventId: shop.gala.id, ticketCode: paid.tickets[0].code, scanId: crypto.randomUUID() };
    const door = await ok(
      server.guest().post('/door/scans', { ...scan, scannerCode: shop.promoter.scannerCode }),
    );
    expect(door.result).toBe('void');

    const shown = [await shop.read(paid), await shop.read(pending)];
    expect(shown).toMatchObject([
      { status: 'cancelled', owedCents: 6000, tickets: [{ void: true }, { void: true }] },
      { status: 'cancelled', dueCents: 0, payment: { epcQr: null } },
    ]);
    expect((await server.mail.waitFor(split.buyerEmail, /has been cancelled/)).text).toContain('€120.00');

    const owedBack = { status: 'cancelled', owedCents: 6000, tickets: [] };
    const cash = { amountCents: 6000, method: 'cash' };
    expect(await refusal(shop.act(pending, 'payments', cash))).toBe('409 not_payable');
    expect(await shop.pay(byHand, 6000)).toMatchObject(owedBack);
    await ok(uploadStatement(shop.promoter, camt([{ reference: byStatement.paymentRef, amount: '60' }])));
    expect(await shop.read(byStatement)).toMatchObject(owedBack);
    expect(await ok(shop.act(repaid, 'repayments', { amountCents: 6000 }))).toMatchObject({
      owedCents: 0,
      refunds: [{ amountCents: 6000, sentAt: expect.any(String) }],
    });
    expect([(await stored(paid)).status, (await stored(pending)).status]).toEqual(['paid', 'pending']);

    await repair();
    await server.stop();
    await server.start();
    await followedUp();
    expect([await shop.read(paid), await shop.read(pending)]).toEqual(shown);
    expect(await shop.stock()).toEqual({ sold: 0, held: 0 });
    for (const order of [paid, repaid, pending, byHand, byStatement, split])
      expect(mailsTo(order, `${shop.gala.name} has been cancelled`)).toHaveLength(1);
  });

  it('and no request goes on with it, the server does', async () => {
    const order = await shop.sell();
    await fillASlice();
    await inTransaction(server.ctx, async (tx) => callOffGala(tx, await lockGala(tx, shop.gala.id)));
    await followedUp();
    expect((await stored(order)).status).toBe('cancelled');
  });
});

describe('when a move stops after its first slice', () => {
  const move = (changes: object) => ok(editGala(shop.promoter, shop.gala.id, changes));

  it('buyers see the new deadline, and no order expires by the old one', async () => {
    await move({ startsAt: addHours(server.clock.now(), 1).toISOString() });
    const order = await shop.place();
    await fillASlice();
    await breakLaterSlices();
    await move({ startsAt: addDays(server.clock.now(), 30).toISOString() });

    expect((await stored(order)).dueAt).toBe(order.payment.dueAt);
    expect((await shop.read(order)).payment.dueAt).toBe(addHours(order.createdAt, 72).toISOString());
    server.clock.advance({ hours: 26 });
    await expireOrders(server.ctx);
    expect((await stored(order)).status).toBe('pending');

    const newcomer = await shop.place();
    await repair();
    await followedUp();
    expect([order, newcomer].map((buyer) => mailsTo(buyer, 'new date').length)).toEqual([1, 0]);
  });

  it('a new time zone meanwhile loses nobody’s mail', async () => {
    const order = await shop.sell();
    await fillASlice();
    await breakLaterSlices();
    await move({ startsAt: addDays(server.clock.now(), 40).toISOString() });
    await move({ timeZone: 'Asia/Kathmandu', country: 'NP' });
    await repair();
    await followedUp();
    expect(mailsTo(order, 'new date')).toHaveLength(1);
  });
});

it('cancelling all unpaid orders is finished after it stopped, and spares a newer order', async () => {
  const order = await shop.place();
  await breakUpdatesOf('figures_version');
  expect((await shop.promoter.post(`/galas/${shop.gala.id}/cancel-unpaid`)).status).toBe(500);
  await repair();
  const newer = await shop.place();
  server.clock.advance({ minutes: 2 });
  await server.sweep();

  expect([(await stored(order)).status, (await stored(newer)).status]).toEqual(['cancelled', 'pending']);
  expect(await server.ctx.db.selectFrom('releases').select('id').execute()).toEqual([]);
});

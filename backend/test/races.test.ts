import { describe, expect, it } from 'vitest';

import type { Context } from '../context';
import { actorFor } from '../services/accounts/actor';
import { deleteAccount } from '../services/accounts/delete-account';
import { lockAccount } from '../services/accounts/lock-account';
import { signIn } from '../services/accounts/sign-in';
import { enterFighter } from '../services/board/enter-fighter';
import { registrationRow } from '../services/board/move-registrations';
import { withdrawEntry } from '../services/board/take-off-board';
import { createGala } from '../services/galas/save-gala';
import { payInFull, payOrder } from '../services/orders/record-payments';
import { resendOrder } from '../services/orders/resend-order';
import { importStatement } from '../services/statements/import-statement';
import { newAddress, PASSWORD } from './support/accounts';
import { makeEntry } from './support/board';
import { ok, refusal } from './support/client';
import { makeFighter, makeGym } from './support/fighters';
import { galaFields, makePromoter, promoterFields } from './support/galas';
import { overlapping } from './support/races';
import { useServer } from './support/server';
import { useShop } from './support/shop';
import { camt, uploadStatement } from './support/statements';

const server = useServer();
const shop = useShop(server);

async function actorOf(tx: Context, { id }: { id: string }) {
  const { accessToken } = await signIn(tx, await lockAccount(tx, id), {
    network: '127.0.0.1',
    userAgent: '',
  });
  return (await actorFor(tx, accessToken))!;
}
async function leaving(person: { id: string }) {
  const actor = await actorOf(server.ctx, person);
  return (tx: Context) => deleteAccount(tx, actor, PASSWORD);
}

describe('a transfer counts once', () => {
  const threeOrders = () => Promise.all([1, 2, 3].map(() => shop.place({ qty: 1 })));
  const statementOf = (orders: { paymentRef: string }[]) =>
    camt(orders.map(({ paymentRef }) => ({ reference: paymentRef })));
  const paidOnce = Array(3).fill({ status: 'paid', receivedCents: 3000, owedCents: 0 });

  it.each([
    ['in bulk', (tx: Context, orders) => payInFull(tx, orders, 'transfer')],
    [
      'one by one',
      async (tx: Context, orders) => {
        for (const order of orders) await payOrder(tx, order, { amountCents: 3000 });
      },
    ],
  ])('when its statement arrives while orders are marked paid %s', async (_how, mark) => {
    const orders = await threeOrders();
    const outcome = await overlapping(
      server.ctx,
      (tx) => mark(tx, orders),
      () => ok(uploadStatement(shop.promoter, statementOf(orders))),
    );

    expect(outcome).toMatchObject({ matched: 0, unmatched: 3 });
    expect(await Promise.all(orders.map(shop.read))).toMatchObject(paidOnce);
  });

  it('when orders are marked paid while their statement is imported', async () => {
    const orders = await threeOrders();
    const outcome = await overlapping(
      server.ctx,
      (tx) => importStatement(tx, shop.promoter.promoterId, Buffer.from(statementOf(orders))),
      () => ok(shop.promoter.post('/orders/payments', { orderIds: orders.map(({ id }) => id) })),
    );

    expect(outcome).toEqual({ changed: 0, skipped: 3 });
    expect(await Promise.all(orders.map(shop.read))).toMatchObject(paidOnce);
  });
});

it('a guest is admitted by hand while their address is corrected', async () => {
  const order = await shop.sell();
  const outcome = await overlapping(
    server.ctx,
    (tx) => resendOrder(tx, order, { buyerEmail: newAddress() }),
    () => ok(shop.act(order, `tickets/${order.tickets[0].id}/admit`)),
  );
  expect(outcome.result).toBe('ok');
});

it('a gym cannot withdraw the entry that another gym made after its right was checked', async () => {
  const { id, gym, fighter, body } = await makeEntry(server, shop.gala);
  const seen = await registrationRow(server.ctx, { id });
  await withdrawEntry(server.ctx, seen);
  const other = await makeGym(server);
  await ok(fighter.put('/fighter', { ...fighter.fields, gymId: other.gymId }));
  await ok(other.post(`/gyms/${other.gymId}/roster/${fighter.fighterId}/confirm`));
  await ok(other.post('/registrations', { ...body, gymId: other.gymId }));

  expect(seen.gymId).toBe(gym.gymId);
  await expect(withdrawEntry(server.ctx, seen)).rejects.toMatchObject({ code: 'entry_withdrawn' });
  expect((await ok(other.get('/registrations'))).items).toMatchObject([{ state: 'entered' }]);
});

describe('an account that is being deleted', () => {
  it('cancels a gala that it was just publishing', async () => {
    const promoter = await makePromoter(server);
    const actor = await actorOf(server.ctx, promoter);
    let eventId = '';
    await overlapping(
      server.ctx,
      async (tx) => ({ id: eventId } = await createGala(tx, actor, galaFields(server.clock.now()))),
      () => ok(promoter.delete('/me', { password: PASSWORD })),
    );
    expect((await ok(server.guest().get(`/events/${eventId}`))).status).toBe('cancelled');
  });

  it.each([
    ['publishes no gala', (promoter) => promoter.post('/galas', galaFields(server.clock.now()))],
    ['saves no bank account', (promoter) => promoter.put('/promoter', promoterFields)],
  ])('%s', async (_what, act) => {
    const promoter = await makePromoter(server);
    const answer = await overlapping(server.ctx, await leaving(promoter), () => act(promoter));
    expect(answer.status).toBe(401);
  });

  async function aboutToBeEntered() {
    const gym = await makeGym(server);
    const fighter = await makeFighter(server, { gym });
    const who = { eventId: shop.gala.id, gymId: gym.gymId, fighterId: fighter.fighterId };
    return { gym, fighter, entry: { ...who, category: 'kickboxing', class: 'c', weightKg: 70 } as const };
  }

  it('withdraws an entry that its gym was just making', async () => {
    const { fighter, entry } = await aboutToBeEntered();
    let id = '';
    await overlapping(
      server.ctx,
      async (tx) => (id = await enterFighter(tx, entry)),
      () => ok(fighter.delete('/me', { password: PASSWORD })),
    );
    expect(await registrationRow(server.ctx, { id })).toMatchObject({ state: 'withdrawn', fighterId: null });
  });

  it('is not entered', async () => {
    const { gym, fighter, entry } = await aboutToBeEntered();
    const enter = () => refusal(gym.post('/registrations', entry));
    expect(await overlapping(server.ctx, await leaving(fighter), enter)).toBe('404 not_found');
  });

  it('takes no request to join the gym that closes with it', async () => {
    const [gym, fighter] = [await makeGym(server), await makeFighter(server)];
    const join = () => refusal(fighter.put('/fighter', { ...fighter.fields, gymId: gym.gymId }));
    expect(await overlapping(server.ctx, await leaving(gym), join)).toBe('422 gym_unknown');
  });
});

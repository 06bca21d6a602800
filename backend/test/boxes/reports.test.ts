import { describe, expect, it } from 'vitest';

import { makeEntry } from '../support/board';
import { ok } from '../support/client';
import { editGala, makeGala, makePromoter } from '../support/galas';
import { paidOrder, placeOrder } from '../support/orders';
import { useServer } from '../support/server';

const server = useServer();

async function scene(changes = {}) {
  const promoter = await makePromoter(server);
  const gala = await makeGala(server, promoter, changes);
  return {
    promoter,
    gala,
    sell: (order = {}) => paidOrder(server, promoter, gala, { qty: 1, ...order }),
    refund: ({ id }: { id: string }, amountCents: number) =>
      ok(promoter.post(`/orders/${id}/refund`, { amountCents })),
    report: () => ok(promoter.get(`/galas/${gala.id}/report`)),
  };
}

describe('a gala’s report', () => {
  it('is empty before the first sale', async () => {
    const { gala, report } = await scene();
    await placeOrder(server, gala, { qty: 1 });
    expect(await report()).toMatchObject({
      grossCents: 0,
      revenueCents: 0,
      daily: [],
      fighters: [],
      gyms: [],
    });
  });

  it('puts 22:00Z on 30 October and 22:59Z on 31 October both on the 31st in Amsterdam', async () => {
    server.clock.set('2027-10-30T22:00:00Z');
    const { promoter, gala, sell, report } = await scene();
    await sell();
    server.clock.set('2027-10-31T22:59:00Z');
    await sell();
    expect((await report()).daily).toEqual([{ date: '2027-10-31', tickets: 2, revenueCents: 6000 }]);

    await ok(editGala(promoter, gala.id, { timeZone: 'Europe/London' }));
    expect((await report()).daily).toEqual([
      { date: '2027-10-30', tickets: 1, revenueCents: 3000 },
      { date: '2027-10-31', tickets: 1, revenueCents: 3000 },
    ]);
  });

  it('includes the days without sales, and counts a refund on the day of its sale', async () => {
    server.clock.set('2028-02-27T12:00:00Z');
    const { sell, refund, report } = await scene();
    const first = await sell({ qty: 2 });
    server.clock.set('2028-03-01T12:00:00Z');
    await sell();
    server.clock.set('2028-03-02T12:00:00Z');
    await refund(first, 2000);
    expect(await report()).toMatchObject({
      grossCents: 9000,
      refundedCents: 2000,
      revenueCents: 7000,
      daily: [
        { date: '2028-02-27', tickets: 2, revenueCents: 4000 },
        { date: '2028-02-28', tickets: 0, revenueCents: 0 },
        { date: '2028-02-29', tickets: 0, revenueCents: 0 },
        { date: '2028-03-01', tickets: 1, revenueCents: 3000 },
        { date: '2028-03-02', tickets: 0, revenueCents: 0 },
      ],
    });
    server.clock.set('2029-01-01T12:00:00Z');
    expect((await report()).daily.at(-1).date).toBe('2028-03-28');
  });

  it('gives a gym €4.00 on €60 less €20 at 10%, as the gym sees it too, and agrees with the boxes', async () => {
    const { promoter, gala, sell, refund, report } = await scene();
    const { gym, fighter, linkCode } = await makeEntry(server, gala);
    await refund(await sell({ qty: 2, fighterLinkCode: linkCode }), 2000);
    await placeOrder(server, gala, { qty: 1, fighterLinkCode: linkCode });
    await sell({ type: 1 });

    const credited = { tickets: 2, revenueCents: 4000 };
    expect(await report()).toMatchObject({
      revenueCents: 11_500,
      commissionCents: 400,
      fighters: [{ ...credited, fighterId: fighter.fighterId, name: 'Yara Stolwijk' }],
      gyms: [{ ...credited, gymId: gym.gymId, name: 'Dockside Gym', commissionCents: 400 }],
    });
    expect((await ok(promoter.get(`/galas/${gala.id}/boxes`))).totals.revenueCents).toBe(11_500);
    expect((await ok(gym.get(`/gyms/${gym.gymId}/commission`))).items).toMatchObject([
      { ...credited, eventId: gala.id, currency: 'EUR', commissionPercent: 10, commissionCents: 400 },
    ]);
  });

  it('rounds commission once, over all of a gym’s fighters', async () => {
    const ticketTypes = [{ name: 'Odd', priceCents: 1005, capacity: 10 }];
    const { gala, sell, report } = await scene({ ticketTypes });
    const first = await makeEntry(server, gala);
    const second = await makeEntry(server, gala, { gym: first.gym });
    for (const { linkCode } of [first, second]) await sell({ fighterLinkCode: linkCode });
    expect((await report()).gyms).toMatchObject([{ revenueCents: 2010, commissionCents: 201 }]);
  });
});

describe('a gym’s commission', () => {
  it('lists each gala that it entered in that gala’s currency, latest first and page by page', async () => {
    const euros = await scene();
    server.clock.advance({ days: 1 });
    const yen = await scene({ currency: 'JPY' });
    const { gym, fighter } = await makeEntry(server, euros.gala);
    await yen.sell({ fighterLinkCode: (await makeEntry(server, yen.gala, { gym, fighter })).linkCode });
    await euros.sell({ fighterLinkCode: (await makeEntry(server, euros.gala)).linkCode });

    const first = await ok(gym.get(`/gyms/${gym.gymId}/commission?limit=1`));
    expect(first.items).toMatchObject([{ currency: 'JPY', tickets: 1, commissionCents: 300 }]);
    expect(await ok(gym.get(`/gyms/${gym.gymId}/commission?cursor=${first.next}`))).toMatchObject({
      items: [{ currency: 'EUR', tickets: 0, commissionCents: 0 }],
      next: null,
    });
  });
});

import { describe, expect, it } from 'vitest';

import { PASSWORD } from '../support/accounts';
import { makeEntry } from '../support/board';
import { ok, refusal } from '../support/client';
import { textOf } from '../support/documents';
import { makeGym } from '../support/fighters';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';
import { makeMember } from '../support/team';

const server = useServer();
const shop = useShop(server);

/** A gym that has earned €6.00 on an order of €60.00. */
async function scene() {
  const { gym, linkCode } = await makeEntry(server, shop.gala);
  const sell = () => shop.sell({ fighterLinkCode: linkCode });
  const path = `/galas/${shop.gala.id}/commission/${gym.gymId}`;
  return {
    gym,
    path,
    sell,
    order: await sell(),
    mark: (amountCents: number, by = shop.promoter) => by.post(`${path}/payouts`, { amountCents }),
    undo: ({ id }) => shop.promoter.post(`${path}/payouts/${id}/undo`),
    seenByGym: async () => (await ok(gym.get(`/gyms/${gym.gymId}/commission`))).items[0],
    seenByPromoter: async () => (await ok(shop.promoter.get(`/galas/${shop.gala.id}/report`))).gyms[0],
  };
}

describe('a commission’s paid mark', () => {
  it('shows to the gym, and tells only the promoter who made it and who undid it', async () => {
    const { mark, undo, seenByGym, seenByPromoter } = await scene();
    const manager = await makeMember(server, (await ok(shop.promoter.get('/promoter'))).id, 'manager');
    await ok(manager.patch('/me', { displayName: 'Mo' }));
    await ok(shop.promoter.patch('/me', { displayName: 'Sanne' }));
    expect(await seenByGym()).toMatchObject({ paidCents: 0, outstandingCents: 600, payouts: [] });

    const [payout] = (await ok(mark(600, manager))).payouts;
    const { payouts, ...balance } = await seenByGym();
    expect(balance).toMatchObject({ paidCents: 600, outstandingCents: 0 });
    expect(payouts).toEqual([
      { id: payout.id, amountCents: 600, createdAt: payout.createdAt, undoneAt: null },
    ]);

    await ok(undo(payout));
    expect(await refusal(undo(payout))).toBe('409 payout_undone');
    expect(await seenByGym()).toMatchObject({ paidCents: 0, outstandingCents: 600 });
    expect((await seenByPromoter()).payouts).toMatchObject([{ recordedByName: 'Mo', undoneByName: 'Sanne' }]);

    await ok(manager.delete('/me', { password: PASSWORD }));
    expect((await seenByPromoter()).payouts).toMatchObject([{ amountCents: 600, recordedByName: null }]);
  });

  it('keeps its amount when the commission rises or falls, and the difference can be settled', async () => {
    const { order, sell, mark, seenByGym } = await scene();
    await ok(mark(600));
    await sell();
    expect(await seenByGym()).toMatchObject({ commissionCents: 1200, paidCents: 600, outstandingCents: 600 });
    await ok(mark(600));
    await ok(shop.act(order, 'refund', { amountCents: 2000 }));
    expect(await seenByGym()).toMatchObject({
      commissionCents: 1000,
      paidCents: 1200,
      outstandingCents: -200,
    });
    expect(await ok(mark(-200))).toMatchObject({ paidCents: 1000, outstandingCents: 0 });
  });

  it('is refused for an amount that is no longer outstanding, and counts once when two make it together', async () => {
    const { sell, mark, seenByGym } = await scene();
    await sell();
    const stale = await mark(600);
    expect(stale.body).toMatchObject({
      code: 'commission_differs',
      message: expect.stringContaining('€12.00'),
    });
    const both = await Promise.all([mark(1200), mark(1200)]);
    expect(both.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await seenByGym()).paidCents).toBe(1200);
    expect(await refusal(mark(0))).toBe('409 commission_settled');
  });
});

describe('a commission statement', () => {
  it('is the same for gym and promoter, with each fighter’s sales and every mark, and without buyers', async () => {
    const { gym, path, order, sell, mark, undo } = await scene();
    await ok(undo((await ok(mark(600))).payouts[0]));
    await ok(mark(600));
    await sell();
    await shop.sell({ fighterLinkCode: (await makeEntry(server, shop.gala)).linkCode });

    const text = await textOf(await ok(gym.get(`/gyms/${gym.gymId}/commission/${shop.gala.id}/statement`)));
    expect(await textOf(await ok(shop.promoter.get(`${path}/statement`)))).toBe(text);
    expect(text).toContain(
      'Yara Stolwijk 4 120.00 Revenue after refunds €120.00 Commission 10% €12.00 Paid €6.00 Still to pay €6.00',
    );
    expect(text).toMatch(/Marked as paid 6.00 .* Mark undone -6.00 .* Marked as paid 6.00$/);
    for (const detail of [order.buyerName, order.buyerEmail, order.number])
      expect(text).not.toContain(detail);
  });

  it('does not exist for a gym that has nothing to do with the gala', async () => {
    const gym = await makeGym(server);
    const path = `/galas/${shop.gala.id}/commission/${gym.gymId}`;
    expect((await gym.get(`/gyms/${gym.gymId}/commission/${shop.gala.id}/statement`)).status).toBe(404);
    expect((await shop.promoter.get(`${path}/statement`)).status).toBe(404);
    expect((await shop.promoter.post(`${path}/payouts`, { amountCents: 1 })).status).toBe(404);
  });
});

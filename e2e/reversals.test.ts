import { placeOrder } from '../backend/test/support/orders';
import { camt, uploadStatement } from '../backend/test/support/statements';
import { button, expect, expectAccessible, ok, shown, signIn, test } from './support';
import { makeFighter, makeGym } from './support/fighters';
import { group, press, topDialog } from './support/locators';
import { openShop } from './support/shop';

test.use({ mode: 'serve' });

test('€600 typed for €60 and marked as sent is put right on the order’s screen', async ({ page, site }) => {
  const { promoter, gala } = await openShop(site);
  const order = await placeOrder(site, gala);
  await ok(promoter.post(`/orders/${order.id}/payments`, { amountCents: 60_000 }));
  await ok(promoter.post(`/orders/${order.id}/repayments`, { amountCents: 54_000 }));
  await ok(promoter.get(`/orders/${order.id}/invoice`));
  await signIn(page, promoter, `/promoter/orders/${order.id}`);

  await press(page, 'Not sent: €540.00');
  await press(topDialog(page), 'Not sent');
  await expect(button(page, `Mark as sent: ${order.number}`)).toBeVisible();
  await press(page, 'Reverse: €600.00');
  await expect(topDialog(page)).toContainText('The order becomes unpaid again');
  await page.getByRole('textbox', { name: /^Reason/ }).fill('One zero too many');
  await expectAccessible(page);
  await press(topDialog(page), 'Reverse €600.00');
  await expect(shown(page, /One zero too many · by /)).toBeVisible();
  await expect(group(page, order.number)).toContainText('Reversed invoice 1');

  await press(page, 'Mark paid');
  await press(topDialog(page), 'Record payment');
  await page
    .getByRole('button', { name: /^Void ticket: / })
    .first()
    .click();
  await press(topDialog(page), 'Void ticket');
  await expect(page.getByRole('button', { name: /^Void ticket: / })).toHaveCount(1);
  expect(await ok(promoter.get(`/orders/${order.id}`))).toMatchObject({
    status: 'paid',
    receivedCents: 6000,
    owedCents: 0,
  });
});

test('Money owed has a code to pay back with and a file, and a lower commission asks first', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openShop(site);
  const gym = await makeGym(site);
  const { id: fighterId } = await ok((await makeFighter(site, {}, gym)).get('/fighter'));
  await ok(gym.post(`/gyms/${gym.gymId}/roster/${fighterId}/confirm`));
  const terms = { eventId: gala.id, gymId: gym.gymId, category: 'kickboxing', class: 'c', weightKg: 70 };
  const { linkCode } = await ok(gym.post('/registrations', { ...terms, fighterId }));
  const order = await placeOrder(site, gala, { fighterLinkCode: linkCode });
  await ok(uploadStatement(promoter, camt([{ amount: '75.00', reference: order.paymentRef }])));
  await signIn(page, promoter, '/promoter/owed');

  const download = page.waitForEvent('download');
  await press(page, 'Download as CSV');
  expect((await download).suggestedFilename()).toBe('money-owed.csv');
  await press(page, /^Show QR code/);
  await expect(topDialog(page).getByRole('img', { name: 'QR code for a banking app' })).toBeVisible();
  await expect(topDialog(page)).toContainText('€15.00');

  await page.goto(`${site.url}/promoter/galas/edit/${gala.id}`);
  await page.getByRole('textbox', { name: /commission/i }).fill('5');
  await press(page, 'Save');
  await expect(topDialog(page)).toContainText('from €6.00 to €3.00');
  await press(topDialog(page), 'Lower it');
  await expect.poll(async () => (await ok(promoter.get(`/galas/${gala.id}`))).commissionPercent).toBe(5);
});

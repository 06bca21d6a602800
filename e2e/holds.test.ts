import { placeOrder } from '../backend/test/support/orders';
import { button, expect, expectAccessible, ok, shown, signIn, test } from './support';
import { group, press, topDialog } from './support/locators';
import { checkOut, openShop } from './support/shop';

test.use({ mode: 'serve' });

test('a buyer confirms by mail on another device, also when the first answer is lost', async ({
  page,
  site,
  newWindow,
}) => {
  const { promoter, gala } = await openShop(site);
  await ok(promoter.put(`/galas/${gala.id}/holds`, { confirmByMail: true }));
  await page.goto(`/events/${gala.id}/checkout`);
  const email = await checkOut(page);
  await expect(page.getByRole('heading', { name: 'Confirm your order' })).toBeVisible();
  await expect(shown(page, 'Pay by bank transfer')).toHaveCount(0);
  await expectAccessible(page);

  const other = await newWindow();
  await other.route(
    '**/api/orders/*/confirm',
    (route) => route.fetch().then(() => route.fulfill({ status: 500 })),
    {
      times: 1,
    },
  );
  await other.goto(await site.mailedLink(email, '/orders/'));
  await press(other, 'Try again');
  await expect(shown(other, 'Pay by bank transfer')).toBeVisible();
  await expect(shown(page, 'Pay by bank transfer')).toBeVisible({ timeout: 40_000 });
  expect((await ok(promoter.get(`/galas/${gala.id}/boxes`))).totals).toMatchObject({ held: 2 });
});

test('the promoter finds a network’s orders, cancels them, and asks every buyer to confirm', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openShop(site);
  const hoarder = site.guest();
  for (let order = 0; order < 4; order++) await placeOrder(hoarder, gala, { qty: 10 });
  const honest = await placeOrder(site, gala);
  await signIn(page, promoter, `/promoter/galas/${gala.id}/holds`);
  const largest = group(page, /^Network /).first();
  await expect(group(largest, 'Unpaid seats: 30')).toBeVisible();
  await expectAccessible(page);

  await press(largest, /^Show orders/);
  await expect(shown(page, 'Not confirmed')).toHaveCount(1);
  await expect(group(page, honest.number)).toHaveCount(0);
  await press(page, 'Held seats');
  await press(largest, /^Cancel orders/);
  await press(topDialog(page), 'Cancel orders');
  await expect(group(page, /^Network /)).toHaveCount(1);
  await expect(button(page, 'Cancel all unpaid')).toBeVisible();

  await page.getByRole('switch', { name: 'Ask every buyer to confirm by e-mail' }).click();
  await expect(shown(page, 'Saved')).toHaveCount(1);
  expect((await placeOrder(site, gala)).needsConfirmation).toBe(true);
});

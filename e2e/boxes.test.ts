import type { Page } from '@playwright/test';

import { paidOrder, placeOrder } from '../backend/test/support/orders';
import { expect, expectAccessible, ok, shown, signIn, smallPhone, test, wide, type Site } from './support';
import { group, press, topDialog } from './support/locators';
import { openShop } from './support/shop';

const connection = (page: Page) => page.getByRole('status', { name: 'Connection' });
const figure = (page: Page, box: string, text: string) => group(group(page, box), text);

async function watchBoxes(page: Page, site: Site) {
  const shop = await openShop(site);
  await signIn(page, shop.promoter, `/promoter/galas/${shop.gala.id}/boxes`);
  await expect(figure(page, 'Standing', 'Sold: 0 / 100')).toBeVisible();
  return shop;
}

test.describe('under csm serve', () => {
  test.use({ mode: 'serve' });

  test('a new promoter is shown the first steps, and the overview leads to a gala’s boxes', async ({
    page,
    site,
    newWindow,
  }) => {
    await signIn(page, await site.makeAccount({ role: 'promoter' }), '/promoter/galas');
    await expect(shown(page, 'No coming galas')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add payment details' })).toBeVisible();
    await expectAccessible(page);

    const { promoter, gala } = await openShop(site);
    await paidOrder(site, promoter, gala);
    const other = await newWindow({ viewport: wide });
    await signIn(other, promoter, '/promoter/galas');
    await expect(shown(other, '€60.00')).toBeVisible();
    await expectAccessible(other);
    await press(other, /Harbour Fight Night/);
    await expect(figure(other, 'Standing', 'Sold: 2 / 100')).toBeVisible();
    await expectAccessible(other);
    await press(other, 'Orders');
    await expect(other).toHaveURL(new RegExp(`/promoter/orders\\?eventId=${gala.id}`));
  });

  test('the boxes follow an order, its payment, a scan and a refund by the stream alone', async ({
    page,
    site,
  }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    const { promoter, gala } = await watchBoxes(page, site);
    await expect(connection(page)).toContainText('Live');
    // Polls now hang, so only the stream can bring news.
    await page.route('**/api/galas/*/boxes', () => undefined);

    const order = await placeOrder(site, gala, { qty: 9, type: 1, buyerName: 'Şahin Łukasz' });
    await expect(figure(page, 'Ringside', 'Held: 9')).toBeVisible();
    await expect(group(page, 'Ringside')).toContainText('Nearly sold out');
    await expect(group(page, 'Latest orders')).toContainText(/Şahin Łukasz.*Awaiting payment/);

    const { tickets } = await ok(promoter.post(`/orders/${order.id}/payments`, { amountCents: 67_500 }));
    await paidOrder(site, promoter, gala, { qty: 1, type: 1 });
    await ok(promoter.post(`/orders/${order.id}/tickets/${tickets[0].id}/admit`));
    await ok(promoter.post(`/orders/${order.id}/refund`, { amountCents: 1 }));
    for (const text of ['Sold: 10 / 10', 'Held: 0', 'Remaining: 0', 'Scanned: 1', 'Revenue: €749.99']) {
      await expect(figure(page, 'Ringside', text)).toBeVisible();
    }
    await expect(group(page, 'Ringside')).toContainText('Sold out');
    await expect(figure(page, 'All tickets', 'Sold: 10 / 110')).toBeVisible();
    await expect(group(page, 'Last hour: €749.99')).toBeVisible();

    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.setViewportSize(smallPhone);
    await expectAccessible(page);
  });

  test('a laptop shows the totals and four boxes without scrolling', async ({ page, site }) => {
    await page.setViewportSize({ width: 1440, height: 900 });
    const names = ['Standing', 'Grandstand', 'Ringside', 'VIP table seat'];
    const ticketTypes = names.map((name) => ({ name, priceCents: 3950, capacity: 2400 }));
    const { promoter, gala } = await openShop(site, { ticketTypes });
    await signIn(page, promoter, `/promoter/galas/${gala.id}/boxes`);
    for (const name of ['All tickets', ...names])
      await expect(group(page, name)).toBeInViewport({ ratio: 1 });
  });

  test('a type is paused, resumed and given more seats from its box', async ({ page, site }) => {
    const { gala } = await watchBoxes(page, site);
    await placeOrder(site, gala, { qty: 4 });
    await press(page, 'Pause: Standing');
    await expect(group(page, 'Standing')).toContainText('Paused');
    await expect(placeOrder(site, gala)).rejects.toThrow('409');
    await press(page, 'Resume: Standing');
    await expect(group(page, 'Standing')).not.toContainText('Paused');

    await press(page, 'Seats: Standing');
    const capacity = page.getByRole('textbox', { name: 'Capacity' });
    await capacity.fill('3');
    await press(topDialog(page), 'Save');
    await expect(topDialog(page).getByRole('alert').last()).toContainText('4');
    await capacity.fill('100');
    await press(topDialog(page), '+50');
    await press(topDialog(page), 'Save');
    await expect(figure(page, 'Standing', 'Remaining: 146')).toBeVisible();
  });

  test('offline it shows the time of its figures, and catches up afterwards', async ({
    page,
    site,
    context,
  }) => {
    const { promoter, gala } = await watchBoxes(page, site);
    await context.setOffline(true);
    await expect(connection(page)).toContainText('Offline');
    await expect(page.getByRole('button', { name: /^Pause: Standing/ })).toBeDisabled();
    await group(page, 'Latest orders').scrollIntoViewIfNeeded();
    await expect(connection(page)).not.toBeInViewport();
    await expect(shown(page, /^Offline — last updated .*\d\d:\d\d/)).toBeInViewport();
    await paidOrder(site, promoter, gala);
    await context.setOffline(false);
    await expect(connection(page)).toContainText('Live');
    await expect(figure(page, 'Standing', 'Sold: 2 / 100')).toBeVisible();
  });

  test('it keeps its figures through a server restart, and is live again by itself', async ({
    page,
    site,
  }) => {
    const { promoter, gala } = await watchBoxes(page, site);
    await paidOrder(site, promoter, gala);
    await expect(figure(page, 'Standing', 'Sold: 2 / 100')).toBeVisible();
    await site.restart(async () => {
      await expect(shown(page, 'Offline — last updated')).toBeVisible();
      await expect(figure(page, 'Standing', 'Sold: 2 / 100')).toBeVisible();
    });
    await expect(connection(page)).toContainText('Live', { timeout: 60_000 });
    await paidOrder(site, promoter, gala);
    await expect(figure(page, 'Standing', 'Sold: 4 / 100')).toBeVisible();
  });

  test('polling takes over while the stream is silent, and the screen says how old its figures are', async ({
    page,
    site,
  }) => {
    await page.route('**/api/live*', () => undefined);
    const { promoter, gala } = await watchBoxes(page, site);
    await paidOrder(site, promoter, gala);
    await expect(figure(page, 'Standing', 'Sold: 2 / 100')).toBeVisible();
    await expect(connection(page)).toContainText(/Reconnecting.*Last updated \d\d:\d\d/);
    await page.unroute('**/api/live*');
    await expect(connection(page)).toContainText('Live', { timeout: 60_000 });
  });

  test('the stream goes on with a new token when its own has expired', async ({ page, site }) => {
    let refreshes = 0;
    const { promoter, gala } = await watchBoxes(page, site);
    await expect(connection(page)).toContainText('Live');
    page.on('request', (request) => request.url().endsWith('/auth/refresh') && refreshes++);
    await page.route(
      '**/api/live?*',
      (route) => route.fulfill({ status: 401, json: { code: 'not_signed_in' } }),
      { times: 1 },
    );
    await page.context().setOffline(true);
    await expect(connection(page)).toContainText('Offline');
    await page.context().setOffline(false);
    await expect.poll(() => refreshes).toBe(1);
    await expect(connection(page)).toContainText('Live');
    await paidOrder(site, promoter, gala);
    await expect(figure(page, 'Standing', 'Sold: 2 / 100')).toBeVisible();
  });
});

test('in the demo, a switch on the boxes brings simulated buyers', async ({ page, site }) => {
  await watchBoxes(page, site);
  await page.getByRole('tab', { name: 'Trickle' }).click();
  await expect(group(page, 'Latest orders')).toContainText('Paid');
  await page.getByRole('tab', { name: 'Off' }).click();
  await expect(page.getByRole('tab', { name: 'Off' })).toHaveAttribute('aria-selected', 'true');
  expect((await ok(site.guest().get('/demo/buyers'))).pace).toBe('off');
});

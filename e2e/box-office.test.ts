import type { Page } from '@playwright/test';
import { addHours } from 'date-fns';

import { placeOrder } from '../backend/test/support/orders';
import {
  button,
  expect,
  expectAccessible,
  newAddress,
  ok,
  shown,
  signIn,
  smallPhone,
  test,
  wide,
  type Site,
} from './support';
import { press, topDialog } from './support/locators';
import { openShop, ticketCodes } from './support/shop';
import { showToCamera } from './support/camera';

test.use({ mode: 'serve' });

async function openTill(page: Page, site: Site, hoursToGo = 2) {
  const { promoter, gala } = await openShop(site, {
    startsAt: addHours(new Date(), hoursToGo).toISOString(),
  });
  await signIn(page, promoter, `/promoter/galas/${gala.id}/box-office`);
  return { promoter, gala, totals: async () => (await ok(promoter.get(`/galas/${gala.id}/boxes`))).totals };
}

test('a card sale takes three taps, shows its ticket, and resets for the next', async ({ page, site }) => {
  const { totals } = await openTill(page, site);
  await press(page, /^More: Ringside/);
  await page.getByRole('tab', { name: 'Card' }).click();
  await expectAccessible(page);
  await press(page, 'Sell 1 ticket · €75.00');
  await expect(ticketCodes(page)).toHaveCount(1);
  await expectAccessible(page);

  await press(page, 'Admit now');
  await expect(page.getByRole('button', { name: 'Tap a ticket type first' })).toBeDisabled();
  await expect(page.getByRole('tab', { name: 'Cash' })).toHaveAttribute('aria-selected', 'true');
  await expect(shown(page, '9 left')).toBeVisible();
  await expect.poll(totals).toMatchObject({ sold: 1, scanned: 1, revenueCents: 7500 });
});

test('the tickets of a sale stay clear of the status bar', async ({ page, site }) => {
  const insets = { top: 59, bottom: 34 };
  await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(smallPhone);
  await openTill(page, site);
  await button(page, /^More: Standing/).click({ clickCount: 2 });
  await press(page, /^Sell 2/);
  await expect(ticketCodes(page)).toHaveCount(2);
  await expectAccessible(page);
  expect((await button(topDialog(page), 'Close').boundingBox())!.y).toBeGreaterThan(insets.top);
});

test('complimentary tickets cost nothing, and are mailed when an address is given', async ({
  page,
  site,
}) => {
  await page.setViewportSize(wide);
  const { totals } = await openTill(page, site, 48);
  const email = newAddress();
  for (let tap = 0; tap < 3; tap++) await press(page, /^More: Standing/);
  await press(page, 'Fewer: Standing');
  await page.getByRole('tab', { name: 'Complimentary' }).click();
  await press(page, /^Add a name/);
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await expectAccessible(page);
  await press(page, 'Sell 2 tickets · €0.00');
  await expect(ticketCodes(page)).toHaveCount(2);
  await expect(button(page, 'Admit now'), 'two days before the gala').toBeHidden();
  await press(page, 'Next sale');
  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toHaveValue('');
  await site.mail.waitFor(email, /Harbour Fight Night/);
  expect(await totals()).toMatchObject({ sold: 2, revenueCents: 0 });
});

test('a sale whose answer was lost counts once and says so, and a broken admission is finished', async ({
  page,
  site,
}) => {
  const { totals } = await openTill(page, site);
  const fault = { status: 500, json: { code: 'server_fault', message: 'No answer came' } };
  const ringUp = () => button(page, /^More: Standing/).click({ clickCount: 2 });
  await page.route('**/sales', (route) => route.fetch().then(() => route.fulfill(fault)), { times: 1 });
  await ringUp();
  await press(page, /^Sell 2/);
  await expect(shown(page, 'No answer came')).toBeVisible();
  await expect(shown(page, '98 left')).toBeVisible();
  await press(page, /^Sell 2/);
  await expect(shown(page, /already recorded/)).toBeVisible();

  let admissions = 0;
  await page.route('**/admit', (route) => (++admissions === 2 ? route.fulfill(fault) : route.continue()));
  await press(page, 'Admit now');
  await expect(shown(page, /^Scanned/)).toHaveCount(1);
  await press(page, 'Admit now');
  await expect.poll(totals).toMatchObject({ sold: 2, scanned: 2 });

  await ringUp();
  await press(page, /^Sell 2/);
  await expect(ticketCodes(page)).toHaveCount(2);
  await expect(shown(page, /already recorded/)).toBeHidden();
  expect(await totals()).toMatchObject({ sold: 4, revenueCents: 12_000 });
});

test('a pending order is found by its number and paid what is still due, once', async ({ page, site }) => {
  const { promoter, gala } = await openTill(page, site);
  const { id, number } = await placeOrder(site, gala);
  await ok(promoter.post(`/orders/${id}/payments`, { amountCents: 1000 }));
  const find = async (typed: string) => {
    await page.getByRole('textbox', { name: 'Order number' }).fill(typed);
    await press(page, 'Find order');
  };
  await page.getByRole('tab', { name: 'Pay an order' }).click();
  await find('nope');
  await expect(page.getByRole('alert')).toContainText('no order NOPE');
  await find(` ${number.toLowerCase()} `);
  await expect(shown(page, '€50.00')).toBeVisible();
  await press(page, 'Cash');
  await expect(ticketCodes(page)).toHaveCount(2);
  await press(topDialog(page), 'Next sale');

  await find(number);
  await expect(shown(page, 'Take no money for this order.')).toBeVisible();
  expect(await ok(promoter.get(`/orders/${id}`))).toMatchObject({ status: 'paid', receivedCents: 6000 });
});

test('a part payment during the look-up is shown first, and the rest counts once when its answer is lost', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openTill(page, site);
  const { id, number } = await placeOrder(site, gala);
  await page.getByRole('tab', { name: 'Pay an order' }).click();
  await page.getByRole('textbox', { name: 'Order number' }).fill(number);
  await press(page, 'Find order');
  await expect(button(page, 'Cash')).toBeVisible();
  await ok(promoter.post(`/orders/${id}/payments`, { amountCents: 2000 }));
  await press(page, 'Cash');
  await expect(shown(page, /Received so far: €20.00 of €60.00/)).toBeVisible();
  await press(page, 'Continue');

  await page.route('**/payments', (route) => route.fetch().then(() => route.fulfill({ status: 500 })), {
    times: 1,
  });
  await press(page, 'Cash');
  await expect(shown(page, /Keep the money and try again/)).toBeVisible();
  await press(page, 'Try again');
  await expect(topDialog(page).getByText('€40.00', { exact: true })).toBeVisible();
  await expect(topDialog(page)).toContainText('€20.00 of the €60.00 had been paid before');
  expect(await ok(promoter.get(`/orders/${id}`))).toMatchObject({ status: 'paid', receivedCents: 6000 });
});

test('the camera reads a pending order’s QR code, with a decoder from our own server', async ({
  page,
  site,
}) => {
  const { gala } = await openTill(page, site);
  const { number } = await placeOrder(site, gala);
  await page.getByRole('tab', { name: 'Pay an order' }).click();
  await showToCamera(page, number);
  await press(page, 'Scan QR code');
  await expect(page.getByRole('heading', { name: number })).toBeVisible();
  await press(page, 'Card');
  await expect(ticketCodes(page)).toHaveCount(2);
});

test('without a camera, the cashier is told to type the number', async ({ page, site }) => {
  await openTill(page, site);
  await page.getByRole('tab', { name: 'Pay an order' }).click();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await press(page, 'Scan QR code');
  await expect(shown(page, /type the code/i)).toBeVisible();
});

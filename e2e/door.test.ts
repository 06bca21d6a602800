import type { Page } from '@playwright/test';

import { galaFields } from '../backend/test/support/galas';
import { openOrder, paidOrder } from '../backend/test/support/orders';
import { expect, expectAccessible, ok, shown, signIn, test, type Site } from './support';
import { showToCamera } from './support/camera';
import { group, press, topDialog } from './support/locators';
import { openShop } from './support/shop';

test.use({ mode: 'serve' });

const answer = (page: Page) => page.getByRole('status', { name: 'Result of the scan' });

async function type(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Ticket code' }).fill(code);
  await page.keyboard.press('Enter');
}

async function soldOutFront(site: Site) {
  const { promoter, gala } = await openShop(site);
  const ticketsFor = async (event) =>
    (await ok(openOrder(site, await paidOrder(site, promoter, event)))).tickets;
  const { scannerCode } = await ok(promoter.get('/promoter'));
  return { promoter, gala, scannerCode, ticketsFor };
}

test('the door reads a ticket’s QR code through the camera, and the ticket box counts it', async ({
  page,
  site,
  newWindow,
}) => {
  const { promoter, gala, scannerCode, ticketsFor } = await soldOutFront(site);
  const [ticket] = await ticketsFor(gala);
  const office = await newWindow();
  await signIn(office, promoter, `/promoter/galas/${gala.id}/boxes`);
  await expect(group(office, /^Scanned: 0/).first()).toBeVisible();

  await page.goto(`/door#${scannerCode}`);
  await expect(answer(page)).toContainText('Next ticket');
  await showToCamera(page, ticket.code);
  await press(page, 'Start camera');
  await expect(answer(page)).toContainText('Let in');
  await expect(group(office, /^Scanned: 1/).first()).toBeVisible();
  await expect(answer(page)).toContainText('Next ticket');
});

test('the door tells used, void, foreign and unknown tickets apart, and says what to do offline', async ({
  page,
  site,
}) => {
  const { promoter, gala, scannerCode, ticketsFor } = await soldOutFront(site);
  const other = await ok(promoter.post('/galas', galaFields(new Date(), { name: 'Second Night' })));
  const [[good], [foreign]] = [await ticketsFor(gala), await ticketsFor(other)];
  const refunded = await paidOrder(site, promoter, gala);
  const [voided] = (await ok(openOrder(site, refunded))).tickets;
  await ok(promoter.post(`/orders/${refunded.id}/refund`, { amountCents: refunded.totalCents }));

  await page.goto('/door');
  await page
    .getByRole('textbox', { name: 'Scanner code' })
    .fill(scannerCode.toLowerCase().replace(/..../g, '$& '));
  await expectAccessible(page);
  await press(page, 'Open the door');
  await expect(shown(page, 'Second Night')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Harbour Fight Night/);

  await type(page, good.shortCode.toLowerCase());
  await expect(answer(page)).toContainText('Let in');
  await expectAccessible(page);
  await page.reload();
  for (const [code, verdict] of [
    [good.code, /Already used.*Standing\sCame in on .* \d\d:\d\d/],
    [voided.code, /Void/],
    [foreign.code, /Wrong event/],
    ['NOT A TICKET', /Unknown code/],
  ]) {
    await type(page, code);
    await expect(answer(page)).toContainText(verdict);
  }
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(answer(page)).toContainText(/You're offline.*attendance list/);
});

async function loseAnswer(page: Page, site: Site) {
  const { gala, scannerCode, ticketsFor } = await soldOutFront(site);
  const [ticket] = await ticketsFor(gala);
  await page.goto(`/door#${scannerCode}`);
  await page.route(
    '**/door/scans',
    (route) =>
      route
        .fetch()
        .then(() => route.fulfill({ status: 500, json: { code: 'server_fault', message: 'Try again.' } })),
    { times: 1 },
  );
  await type(page, ticket.code);
  await expect(answer(page)).toContainText('Not checked');
  return ticket;
}

test('a scan whose answer was lost still lets that ticket in', async ({ page, site }) => {
  const ticket = await loseAnswer(page, site);
  await type(page, ticket.code);
  await expect(answer(page)).toContainText('Let in');
});

test('a ticket that comes back minutes after its lost answer is already used', async ({ page, site }) => {
  const ticket = await loseAnswer(page, site);
  await page.clock.setSystemTime(Date.now() + 3 * 60_000);
  await type(page, ticket.code);
  await expect(answer(page)).toContainText('Already used');
});

test('the promoter copies and replaces the scanner code, which signs the door out', async ({
  page,
  site,
  newWindow,
}) => {
  const { promoter, scannerCode } = await soldOutFront(site);
  const door = await newWindow();
  await door.goto(`/door#${scannerCode}`);
  await expect(answer(door)).toContainText('Next ticket');

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, promoter, '/promoter/scanner');
  await expect(page.getByRole('img', { name: 'QR code that opens the door screen' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Copy Scanner code');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(scannerCode);

  await press(page, 'Replace code');
  await press(topDialog(page), 'Replace');
  await expect(shown(page, scannerCode.slice(0, 8).replace(/..../, '$& '))).toHaveCount(0);
  await type(door, 'ANYTHING');
  await expect(door.getByRole('textbox', { name: 'Scanner code' })).toBeVisible();

  await press(page, 'Scan on this device');
  await expect(answer(page)).toContainText('Next ticket');
});

test('signing out takes the promoter’s scanner code off the device', async ({ page, site }) => {
  const { promoter } = await soldOutFront(site);
  await signIn(page, promoter, '/promoter/scanner');
  await press(page, 'Scan on this device');
  await expect(answer(page)).toContainText('Next ticket');
  await page.goto('/settings');
  await press(page, 'Sign out');
  await press(topDialog(page), 'Sign out');
  await expect(page).toHaveURL('/events');
  await page.goto('/door');
  await expect(page.getByRole('textbox', { name: 'Scanner code' })).toBeVisible();
});

import type { Page } from '@playwright/test';

import { editGala } from '../backend/test/support/galas';
import { paidOrder, placeOrder } from '../backend/test/support/orders';
import {
  button,
  expect,
  expectAccessible,
  menuLink,
  newAddress,
  ok,
  PASSWORD,
  shown,
  signIn,
  test,
} from './support';
import { openShop, ticketCodes } from './support/shop';
import { expectTitle, sendCredentials } from './support/sign-in';

test.use({ mode: 'serve' });

const linkOf = ({ id, secret }: { id: string; secret: string }) => `/orders/${id}#${secret}`;
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function signUp(page: Page, email: string) {
  await page.goto('/signup');
  await sendCredentials(page, { email, password: PASSWORD });
  await expectTitle(page, 'My account');
}

async function signOut(page: Page, choice = 'Sign out') {
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), choice).click();
  await expect(page).toHaveURL('/events');
}

test('a device that is signed out from another loses its tickets and its door, and says why', async ({
  page,
  site,
  newWindow,
}) => {
  const { promoter, gala } = await openShop(site);
  const order = await paidOrder(promoter, promoter, gala);
  const { scannerCode } = await ok(promoter.get('/promoter'));
  await signIn(page, promoter, `/door#${scannerCode}`);
  await expect(shown(page, 'Next ticket')).toBeVisible();
  await page.goto(linkOf(order));
  await expect(ticketCodes(page)).toHaveCount(2);

  const laptop = await newWindow();
  await signIn(laptop, promoter, '/settings/devices');
  await button(laptop, 'Sign out everywhere else').click();
  await button(laptop.getByRole('dialog'), 'Sign out').click();

  await expect(page.getByRole('alert')).toContainText('This device was signed out from another device.');
  await expect(shown(page, 'This order is private')).toBeVisible();
  await expect(ticketCodes(page)).toHaveCount(0);
  await expectAccessible(page);
  await page.goto('/door');
  await expect(page.getByRole('textbox', { name: 'Scanner code' })).toBeVisible();
  expect(await stored(page)).not.toMatch(new RegExp(`${order.id}|${scannerCode}|${promoter.email}`));
  await button(page.getByRole('alert'), 'Dismiss').click();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a device that was closed while the account was deleted finds out at its next start', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openShop(site);
  const buyer = await site.makeAccount();
  await paidOrder(buyer, promoter, gala);
  await signIn(page, buyer, '/tickets');
  await expect(shown(page, gala.name)).toBeVisible();
  await page.goto('about:blank');
  await ok(buyer.delete('/me', { password: buyer.password }));
  await page.goto('/tickets');
  await expect(page.getByRole('alert')).toContainText('the account was deleted');
  await expect(shown(page, 'No tickets yet')).toBeVisible();
});

test('a sign-in that merely ran out keeps its tickets', async ({ page, context, site }) => {
  const { promoter, gala } = await openShop(site);
  const buyer = await site.makeAccount();
  const order = await paidOrder(buyer, promoter, gala);
  await signIn(page, buyer);
  await expect.poll(() => stored(page)).toContain(order.id);
  await page.goto('about:blank');
  await context.clearCookies();
  await page.goto(`/orders/${order.id}`);
  await expect(page.getByRole('alert')).toContainText('Your sign-in has run out');
  await expect(ticketCodes(page)).toHaveCount(2);
});

test('a guest order leaves with the account that confirmed its address, and sign-out offers to remove the rest', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openShop(site);
  const email = newAddress();
  const orders = [
    await paidOrder(site, promoter, gala, { buyerEmail: email }),
    await paidOrder(site, promoter, gala),
  ];
  for (const order of orders) {
    await page.goto(linkOf(order));
    await expect(ticketCodes(page)).toHaveCount(2);
  }
  await signUp(page, email);
  await page.goto(await site.mailedLink(email, '/verify'));
  await expect(shown(page, 'Your address is confirmed')).toBeVisible();
  await signOut(page);

  await signUp(page, newAddress());
  await menuLink(page, 'My tickets').click();
  await expect(shown(page, gala.name)).toHaveCount(1);
  await expect(shown(page, 'No account')).toBeVisible();
  await expectAccessible(page);
  expect(await stored(page)).not.toContain(orders[0].id);

  await signOut(page, 'Remove it and sign out');
  await menuLink(page, 'My tickets').click();
  await expect(shown(page, 'No tickets yet')).toBeVisible();
  expect(await stored(page)).not.toContain(orders[1].id);
});

test('the login and the sign-up lead Home when someone is signed in, also without Web Locks', async ({
  page,
  site,
}) => {
  // As in Safari's Lockdown Mode.
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'locks'));
  await signIn(page, await site.makeAccount({ role: 'promoter' }));
  for (const path of ['/login', '/signup']) {
    await page.goto(path);
    await expect(page).toHaveURL('/promoter/galas');
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  }
  await page.goto('/settings/devices');
  await expect(shown(page, 'This device')).toBeVisible();
});

test('an account that is made on a screen which it may not see lands on its Home', async ({ page }) => {
  await page.goto('/promoter/galas');
  await button(page, 'Create free account').click();
  await sendCredentials(page, { email: newAddress(), password: PASSWORD });
  await expectTitle(page, 'My account');
});

test('any start fetches tickets that were paid meanwhile, and the new date of a postponed gala', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openShop(site);
  const order = await placeOrder(site, gala);
  await page.goto(linkOf(order));
  await expect.poll(() => stored(page)).toContain(order.id);
  await page.goto('about:blank');

  const { tickets } = await ok(
    promoter.post(`/orders/${order.id}/payments`, { amountCents: order.totalCents }),
  );
  const daysAfterStart = (days: number) => new Date(Date.parse(gala.startsAt) + days * 86_400_000);
  await editGala(promoter, gala.id, { startsAt: daysAfterStart(30).toISOString() });
  const { startsAtLocal } = await ok(site.guest().get(`/events/${gala.id}`));
  expect(startsAtLocal).not.toBe(order.event.startsAtLocal);
  await page.clock.setSystemTime(daysAfterStart(3));
  await page.goto('/events');
  await expect
    .poll(() => page.evaluate((id) => JSON.parse(localStorage[`wallet:${id}`]).order, order.id))
    .toMatchObject({
      event: { startsAtLocal },
      tickets: tickets.map(({ id }) => ({ id, code: expect.any(String) })),
    });
});

test('an open ticket page loses its codes when the gala is cancelled', async ({ page, site }) => {
  const { promoter, gala } = await openShop(site);
  await page.clock.install();
  await page.goto(linkOf(await paidOrder(site, promoter, gala)));
  await expect(ticketCodes(page)).toHaveCount(2);
  await ok(promoter.post(`/galas/${gala.id}/cancel`));
  await page.clock.fastForward(31_000);
  await expect(ticketCodes(page)).toHaveCount(0, { timeout: 45_000 });
});

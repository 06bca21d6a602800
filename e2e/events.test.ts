import type { Page } from '@playwright/test';

import { editGala } from '../backend/test/support/galas';
import { placeOrder } from '../backend/test/support/orders';
import {
  expect,
  expectAccessible,
  expectStored,
  menuLink,
  ok,
  shown,
  smallPhone,
  test,
  wide,
} from './support';
import { checkOut, openShop, ticketCodes } from './support/shop';
import { tabTo } from './support/sign-in';

const card = (page: Page, name: string) => page.getByRole('article', { name, exact: true });

async function pullDown(page: Page) {
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 190, y: 330 }] });
  for (let y = 350; y <= 590; y += 20) {
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 190, y }] });
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Within minutes, so that the gala heads the list whatever other tests have published. */
const soon = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

test.use({ hasTouch: true });

test('acceptance check 1: without signing in, published events are listed and tickets can be bought', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openShop(site, { name: 'Quayside Open', startsAt: soon(20) });
  await ok(promoter.post('/galas', { ...gala, name: 'Still a Draft', status: 'draft', ticketTypes: [] }));

  await page.goto('/');
  await expect(card(page, 'Quayside Open')).toContainText('Tickets on sale');
  await expect(card(page, 'Quayside Open')).toContainText('Dokhal, Amsterdam, Netherlands');
  await expect(card(page, 'Still a Draft')).toHaveCount(0);

  await page.getByRole('button', { name: 'Buy tickets: Quayside Open' }).click();
  await checkOut(page);
  await expect(ticketCodes(page)).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('acceptance check 2: a category chip shows only its events, and pulling down reloads the list', async ({
  page,
  site,
}) => {
  await openShop(site, { name: 'Gloves Only', categories: ['boxing'], startsAt: soon(14) });
  await openShop(site, { name: 'Mat Masters', categories: ['grappling'], startsAt: soon(15) });
  await page.goto('/events');
  await expect(card(page, 'Gloves Only')).toBeVisible();
  await expect(card(page, 'Mat Masters')).toBeVisible();

  await page.getByRole('radio', { name: 'Grappling' }).click();
  await expect(card(page, 'Gloves Only')).toHaveCount(0);
  await expect(card(page, 'Mat Masters')).toBeVisible();
  await expect(page.getByRole('article').filter({ hasNotText: 'Grappling' })).toHaveCount(0);

  await openShop(site, { name: 'Late Addition', categories: ['grappling'], startsAt: soon(13) });
  await expect(card(page, 'Late Addition')).toHaveCount(0);
  await pullDown(page);
  await expect(card(page, 'Late Addition')).toBeVisible();
});

test('an event shows its time at the venue, its place, categories, prices and the seats that are left', async ({
  page,
  site,
}) => {
  const { gala } = await openShop(site, {
    name: 'Far Ahead',
    startsAt: '2041-03-09T19:00:00Z',
    categories: ['mma'],
  });
  await placeOrder(site, gala);
  await page.goto(`/events/${gala.id}`);
  await expect(page.getByRole('main')).toContainText(
    /MMA.*Sat 9 Mar 2041 · 20:00.*Dokhal.*Amsterdam, Netherlands.*Standing.*98 left.*Ringside.*10 left/,
  );
  await expect(page.getByRole('main')).toContainText(/Standing.*€30\.00.*Ringside.*€75\.00/);
});

test('a card is a link that Enter opens', async ({ page, site }) => {
  const { gala } = await openShop(site, { name: 'Keyboard Cup', startsAt: soon(10) });
  await page.goto('/events');
  const link = card(page, gala.name).getByRole('link');
  await expect(link).toHaveAttribute('href', `/events/${gala.id}`);
  await link.press('Enter');
  await expect(page).toHaveURL(`/events/${gala.id}`);
});

test('Tab goes through every card in turn, however long the list', async ({ page, site }) => {
  const [first, ...others] = (await ok(site.guest().get('/events'))).items;
  await page.goto('/events');
  await tabTo(card(page, first.name).getByRole('link'));
  for (const { name } of others) {
    await expect(card(page, name)).toBeAttached();
    await page.keyboard.press('Tab');
    if (await page.locator('button:focus').count()) await page.keyboard.press('Tab');
    await expect(card(page, name).getByRole('link')).toBeFocused();
  }
});

test('coming back to a tab shows what changed meanwhile', async ({ page, site }) => {
  const { promoter, gala } = await openShop(site, { name: 'Working Title', startsAt: soon(8) });
  await page.goto('/events');
  await expect(card(page, 'Working Title')).toBeVisible();
  await menuLink(page, 'My tickets').click();
  await ok(editGala(promoter, gala.id, { name: 'Final Title' }));
  await menuLink(page, 'Events').click();
  await expect(card(page, 'Final Title')).toBeVisible();
});

test('offline, the cached list stays and says how old it is', async ({ page, site }) => {
  const [first] = (await ok(site.guest().get('/events'))).items;
  await page.goto('/events');
  await expectStored(page, first.name);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(shown(page, /^Offline — last updated \d\d:\d\d$/)).toBeVisible();
  await expect(card(page, first.name)).toBeVisible();
});

test("a link's unknown fighter code is named on the gala's page, and at the checkout", async ({
  page,
  site,
}) => {
  const { gala } = await openShop(site);
  await page.goto(`/events/${gala.id}?code=NOSUCH`);
  await expect(page.getByText('No fighter at this gala has the code NOSUCH')).toBeVisible();
  await page.getByRole('button', { name: 'Buy tickets' }).click();
  const code = page.getByRole('textbox', { name: 'Fighter code' });
  await expect(code).toHaveValue('');

  await page.goto(`${page.url()}?code=NOSUCH`);
  await expect(code).toHaveValue('NOSUCH');
  await checkOut(page);
  await expect(code).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Sanne Bakker');
});

for (const [size, viewport] of Object.entries({ smallPhone, wide })) {
  test(`the list, an event and its terms are accessible: ${size}`, async ({ page, site }) => {
    const [first] = (await ok((await site.sample('promoter')).get('/galas?when=coming'))).items;
    await page.setViewportSize(viewport);
    await page.goto('/events');
    await expect(page.getByRole('article').first()).toBeVisible();
    await expectAccessible(page);
    await page.goto(`/events/${first.id}`);
    await expect(page).toHaveTitle(`${first.name} · Combat Sports`);
    await expect(page.getByRole('button', { name: 'Buy tickets' })).toBeInViewport();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Terms' }).click();
    await expect(page.getByRole('dialog', { name: 'Terms' })).toBeVisible();
    await expectAccessible(page);
  });
}

test.describe('on a new server', () => {
  test.use({ mode: 'serve' });

  test('a category without events says so, and leads back to all', async ({ page }) => {
    await page.goto('/events?category=grappling');
    await expect(page.getByRole('heading', { name: 'No upcoming events' })).toBeVisible();
    await page.getByRole('button', { name: 'Show all events' }).click();
    await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
  });
});

test('long words stay inside an event’s card', async ({ page, site }) => {
  const word = 'Kampfsportweltmeisterschaftsqualifikationsturnierhalle';
  await openShop(site, { name: word, venueName: word, city: word, startsAt: soon(4) });
  await page.setViewportSize(smallPhone);
  await page.goto('/');
  const texts = card(page, word).getByText(word);
  await expect(texts).toHaveCount(2);
  const frame = (await card(page, word).boundingBox())!;
  for (const text of await texts.all()) {
    const { x, width } = (await text.boundingBox())!;
    expect(x + width).toBeLessThanOrEqual(frame.x + frame.width);
    expect(await text.evaluate((line) => line.scrollWidth - line.clientWidth)).toBe(0);
  }
});

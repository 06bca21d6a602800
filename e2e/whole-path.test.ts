import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  button,
  expect,
  menuLink,
  newAddress,
  ok,
  PASSWORD,
  pickFile,
  shown,
  signIn,
  type Site,
  test,
} from './support';
import { checkOut, ticketCodes } from './support/shop';
import { field } from './support/sign-in';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).first().click();
const figure = (page: Page, name: string) =>
  page.getByRole('group', { name: 'Standing', exact: true }).getByRole('group', { name });

async function choosePicture(page: Page, name: string) {
  const picture = sharp({ create: { width: 900, height: 1200, channels: 3, background: 'crimson' } });
  const opener = button(page, `Choose picture: ${name}`);
  await pickFile(page, opener, 'picture.jpg', 'image/jpeg', await picture.jpeg().toBuffer());
  await expect(page.getByRole('img', { name })).toBeVisible();
}

async function becomePromoter(page: Page, site: Site, holder: string) {
  const email = newAddress();
  await page.goto('/login');
  await press(page, 'Create free account');
  await expect(page.getByRole('heading', { name: 'Create free account' })).toBeVisible();
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await page.getByRole('radio', { name: 'Promoter' }).click();
  await press(page, 'Create account');
  await expect(page).toHaveURL('/promoter/galas');

  await page.goto(await site.mailedLink(email, '/verify'));
  await press(page, 'Continue');
  await menuLink(page, 'More').click();
  await page
    .getByRole('main')
    .getByText('Promoter profile', { exact: true })
    .filter({ visible: true })
    .click();
  await field(page, 'IBAN').fill('nl91 abna 0417 1643 00');
  await field(page, 'Account holder').fill(holder);
  await field(page, 'Federation').fill('Pacific Ring League');
  await field(page, 'Terms').fill('Bring your ID.');
  await choosePicture(page, 'Ticket logo');
  await press(page, 'Save');
  await expect(page.getByRole('status')).toContainText('Saved');
}

/** Publishes a gala that starts within the hour, and opens its ticket boxes. Answers its id. */
async function publishGala(page: Page, name: string) {
  const start = new Date(Date.now() + 30 * 60_000).toLocaleString('sv', { timeZone: 'Asia/Tokyo' });

  await menuLink(page, 'Galas').click();
  await press(page, 'New gala');
  await field(page, 'Gala name').fill(name);
  await page.getByLabel('Date and time').fill(start.slice(0, 16).replace(' ', 'T'));
  await page.getByRole('checkbox', { name: 'Muay Thai' }).click();
  await field(page, 'Venue name').fill('Minato Hall');
  await field(page, 'City').fill('Osaka');
  await page.getByRole('combobox', { name: 'Country' }).selectOption({ label: 'Japan' });
  await expect(page.getByRole('combobox', { name: 'Time zone' })).toHaveValue('Asia/Tokyo');
  await expect(page.getByRole('combobox', { name: 'Currency' })).toHaveValue('JPY');
  await page.getByRole('combobox', { name: 'Currency' }).selectOption('EUR');

  await choosePicture(page, 'Poster');

  await press(page, 'Add ticket type');
  await field(page, 'Name').fill('Standing');
  await field(page, 'Price').fill('19,99');
  await field(page, 'Capacity').fill('300');
  await page.getByRole('radio', { name: 'Published' }).click();
  await press(page, 'Save');

  await page.getByRole('button', { name }).click();
  await expect(figure(page, 'Sold: 0')).toBeVisible();
  return /galas\/(.+)\/boxes/.exec(page.url())![1];
}

async function buyTwo(guest: Page, gala: string) {
  await guest.goto('/events?category=muay_thai');
  await guest.getByRole('link', { name: gala }).click();
  await expect(
    guest
      .getByRole('img', { name: `Poster of ${gala}` })
      .locator('img')
      .last(),
  ).toHaveJSProperty('naturalHeight', 1200);
  await press(guest, 'Buy tickets');
  await expect(shown(guest, 'Pacific Ring League')).toBeVisible();
  await press(guest, 'Terms');
  await expect(guest.getByRole('dialog')).toContainText('Bring your ID.');
  await press(guest, 'Close');
  return checkOut(guest);
}

test('a new promoter publishes a gala, a guest buys, and the ticket box changes without a reload', async ({
  page,
  site,
  newWindow,
}) => {
  test.slow();
  await becomePromoter(page, site, 'Minato Promotions');
  await publishGala(page, 'Minato Clash');

  const guest = await newWindow();
  const email = await buyTwo(guest, 'Minato Clash');
  await expect(ticketCodes(guest)).toHaveCount(2);
  await expect(figure(page, 'Sold: 2')).toBeVisible();
  await expect(guest.getByRole('article').getByRole('img', { name: 'Minato Promotions' })).toHaveCount(2);
  await expect(figure(page, 'Revenue: €39.98')).toBeVisible();
  await site.mail.waitFor(email, /Minato Clash/);
});

test.describe('on a real server', () => {
  test.use({ mode: 'serve' });

  test('the operator approves the promoter, the guest gets transfer instructions, and the promoter marks the order paid', async ({
    page,
    site,
    newWindow,
  }) => {
    test.slow();
    await becomePromoter(page, site, 'Kansai Ring');
    await expect(shown(page, /waiting for approval/)).toBeVisible();

    const operator = await newWindow();
    await signIn(operator, await site.operator(), '/operator');
    await press(operator, 'Approve: Kansai Ring');
    await operator.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
    await expect(operator.getByRole('heading', { name: 'Kansai Ring', exact: true })).toHaveCount(0);

    const eventId = await publishGala(page, 'Kansai Showdown');
    const guest = await newWindow();
    const email = await buyTwo(guest, 'Kansai Showdown');
    await expect(shown(guest, 'NL91 ABNA 0417 1643 00')).toBeVisible();
    await site.mail.waitFor(email, /NL91 ?ABNA/);
    await expect(figure(page, 'Held: 2')).toBeVisible();

    await page.getByRole('button', { name: 'Sanne Bakker' }).click();
    await press(page, 'Mark paid');
    await press(page, 'Record payment');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await press(page, 'Back');
    await expect(figure(page, 'Sold: 2')).toBeVisible();

    await press(guest, 'Refresh');
    await expect(ticketCodes(guest)).toHaveCount(2);
    expect((await ok(site.guest().get(`/events/${eventId}`))).ticketTypes[0].remaining).toBe(298);
  });
});

import type { Page } from '@playwright/test';

import { editGala } from '../backend/test/support/galas';
import { placeOrder } from '../backend/test/support/orders';
import {
  button,
  expect,
  expectAccessible,
  menuLink,
  ok,
  shown,
  signIn,
  type Site,
  smallPhone,
  test,
} from './support';
import { letGalaBegin, openShop } from './support/shop';
import { field } from './support/sign-in';

const typeField = (page: Page, place: number, name: string) =>
  page.getByRole('group', { name: `Ticket type ${place}` }).getByRole('textbox', { name });

async function openEditor(page: Page, site: Site) {
  const { promoter, gala } = await openShop(site);
  await signIn(page, promoter, `/promoter/galas/edit/${gala.id}`);
  await expect(field(page, 'Gala name')).toHaveValue(gala.name);
  return { promoter, gala, saved: () => ok(promoter.get(`/galas/${gala.id}`)) };
}

test.use({ viewport: smallPhone });

test('leaving with changes asks first, by the back button and by a tab', async ({ page, site }) => {
  const { saved } = await openEditor(page, site);
  await expectAccessible(page);
  await field(page, 'City').fill('Delft');
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await expect(field(page, 'City')).toHaveValue('Delft');

  await menuLink(page, 'Orders').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/promoter/orders');
  expect((await saved()).city).toBe('Amsterdam');
});

test("the browser's own back button and closing its tab ask too", async ({ page, site }) => {
  const { promoter } = await openShop(site);
  await signIn(page, promoter, '/promoter/galas');
  await button(page, 'New gala').click();
  const onSale = page.getByRole('switch', { name: 'Sell tickets online' });
  await onSale.press('Space');
  await expect(onSale).not.toBeChecked();

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(onSale).not.toBeChecked();
  await expect(page).toHaveURL(/galas\/edit/);

  const question = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await question).type()).toBe('beforeunload');
  await (await question).accept();
});

test("a conflicting save loses nobody's typing", async ({ page, site }) => {
  const { promoter, gala, saved } = await openEditor(page, site);
  await field(page, 'Gala name').fill('Harbour Grand Prix');
  await field(page, 'City').fill('Delft');
  await typeField(page, 1, 'Price').fill('32,50');

  const [standing, ringside] = gala.ticketTypes;
  const ticketTypes = [
    { ...standing, capacity: 250 },
    ringside,
    { name: 'Balcony', priceCents: 2000, capacity: 40 },
  ];
  await ok(editGala(promoter, gala.id, { venueName: 'Kadehal', city: 'Leiden', ticketTypes }));

  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: 'Yours: Delft' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Theirs: Leiden' }).click();
  await button(page, 'Back to the form').click();
  await expect(field(page, 'Venue name')).toHaveValue('Kadehal');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await button(page, 'Save').click();
  await expect(page).toHaveURL('/promoter/galas');
  expect(await saved()).toMatchObject({
    name: 'Harbour Grand Prix',
    venueName: 'Kadehal',
    city: 'Leiden',
    ticketTypes: [{ priceCents: 3250, capacity: 250 }, { name: 'Ringside' }, { name: 'Balcony' }],
  });
});

test('a refusal shows under its field, and a new date is asked about', async ({ page, site }) => {
  const { gala, saved } = await openEditor(page, site);
  await placeOrder(site, gala, { qty: 3 });
  await typeField(page, 1, 'Capacity').fill('2');
  await button(page, 'Save').click();
  await expect(typeField(page, 1, 'Capacity')).toHaveAccessibleDescription(/has 3 seats sold or held/);

  const startsAt = `${new Date().getFullYear() + 2}-05-08T20:15`;
  await typeField(page, 1, 'Capacity').fill('3');
  await page.getByLabel('Date and time').fill(startsAt);
  await button(page, 'Save').click();
  await button(page, 'Move gala').click();
  await expect(page).toHaveURL('/promoter/galas');
  expect((await saved()).startsAtLocal).toBe(`${startsAt}:00`);
});

test('a new date for a running gala is asked about too, since its buyers are mailed', async ({
  page,
  site,
}) => {
  const { promoter, gala } = await openShop(site);
  await letGalaBegin(promoter, gala);
  await signIn(page, promoter, `/promoter/galas/edit/${gala.id}`);
  await page.getByLabel('Date and time').fill('2099-03-07T19:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: /^Move the gala to/ })).toBeVisible();
});

test('a new date for a finished gala is asked about too', async ({ page, site }) => {
  const { promoter, gala } = await openShop(site);
  await letGalaBegin(promoter, gala);
  // No gala can be given a date in the past, and it takes hours to finish.
  const finished = { ...(await ok(promoter.get(`/galas/${gala.id}`))), status: 'finished' };
  await page.route(`**/api/galas/${gala.id}`, (route) => route.fulfill({ json: finished }));
  await signIn(page, promoter, `/promoter/galas/edit/${gala.id}`);
  await page.getByLabel('Date and time').fill('2099-03-07T19:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: /^Move the gala to/ })).toBeVisible();
});

test('Save scrolls to a wrong field that takes no typing', async ({ page, site }) => {
  await openEditor(page, site);
  await page.getByRole('checkbox', { name: 'Kickboxing' }).click();
  await page.getByRole('switch', { name: 'Sell tickets online' }).scrollIntoViewIfNeeded();
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose at least 1.')).toBeInViewport();

  await page.getByRole('checkbox', { name: 'MMA' }).click();
  await page.getByRole('combobox', { name: 'Country' }).selectOption('US');
  await page.getByRole('switch', { name: 'Sell tickets online' }).scrollIntoViewIfNeeded();
  await button(page, 'Save').click();
  await expect(page.getByRole('combobox', { name: 'Time zone' })).toBeInViewport();
});

test('ticket types can be reordered and removed', async ({ page, site }) => {
  const { gala, saved } = await openEditor(page, site);
  await button(page, 'Add ticket type').click();
  await typeField(page, 3, 'Name').fill('Balcony');
  await typeField(page, 3, 'Price').fill('20');
  await typeField(page, 3, 'Capacity').fill('40');
  await button(page, 'Move up').last().click();
  await page.getByRole('group', { name: 'Ticket type 1' }).getByRole('button', { name: 'Remove' }).click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/promoter/galas');
  expect((await saved()).ticketTypes).toMatchObject([
    { name: 'Balcony', priceCents: 2000 },
    gala.ticketTypes[1],
  ]);
});

test('cancelling a gala asks first, shows a newer save, and its page then says so', async ({
  page,
  site,
}) => {
  const { promoter, gala, saved } = await openEditor(page, site);
  async function cancel() {
    await button(page, 'Cancel gala').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel gala' }).click();
  }
  await typeField(page, 1, 'Name').fill('Floor');
  await ok(promoter.put(`/galas/${gala.id}`, { ...(await saved()), name: 'Quayside Night' }));
  await cancel();
  await expect(page.getByRole('dialog', { name: 'Changed in the meantime' })).toContainText('Quayside Night');
  await button(page, 'Back to the form').click();
  await expect(typeField(page, 1, 'Name')).toHaveValue('Floor');
  await cancel();
  await expect(page.getByRole('heading', { name: 'This gala has been cancelled' })).toBeVisible();
  await page.goto(`/events/${gala.id}`);
  await expect(shown(page, 'This gala has been cancelled')).toBeVisible();
  await expect(button(page, 'Buy tickets')).toHaveCount(0);
});

test("changing the promoter's IBAN asks for the password", async ({ page, site }) => {
  const { promoter } = await openShop(site);
  await signIn(page, promoter, '/promoter/profile');
  await expect(field(page, 'IBAN')).toHaveValue('NL91 ABNA 0417 1643 00');
  await expect(page.getByLabel('Your password')).toHaveCount(0);
  await field(page, 'IBAN').fill('de89 3704 0044 0532 0130 00');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Your password')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await page.getByLabel('Your password').fill(promoter.password);
  await page.getByLabel('Your password').press('Enter');
  await expect(page.getByLabel('Your password')).toHaveCount(0);
  expect((await ok(promoter.get('/promoter'))).iban).toBe('DE89370400440532013000');
});

import { promoterFields } from '../backend/test/support/galas';
import { button, expect, ok, shown, signIn, test } from './support';
import { stageGala } from './support/board';
import { group } from './support/locators';
import { field } from './support/sign-in';
import { checkOut, openShop, ticketCodes } from './support/shop';

test("tickets bought through a fighter's link are credited to that fighter", async ({
  page,
  site,
  newWindow,
}) => {
  const { enter } = await stageGala(site, 'Fan Link Gala');
  const { id, fighter } = await enter('Mika Roos');
  await signIn(page, fighter, `/fighter/registrations/${id}`);
  await expect(group(page, 'Tickets sold: 0')).toBeVisible();

  const fan = await newWindow();
  await fan.goto(await shown(page, /\?code=/).innerText());
  await button(fan, 'Buy tickets').click();
  await checkOut(fan, { qty: 3 });
  await expect(ticketCodes(fan)).toHaveCount(3);

  await page.reload();
  await expect(group(page, 'Tickets sold: 3')).toBeVisible();
});

test("a link in the promoter's terms opens in a window of its own", async ({ page, site }) => {
  const { promoter, gala } = await openShop(site);
  const address = `${site.url}/api/health`;
  await ok(promoter.put('/promoter', { ...promoterFields, terms: `House rules apply (see ${address}).` }));
  await page.goto(`/events/${gala.id}`);
  await button(page, 'Terms').click();

  const terms = page.getByRole('dialog', { name: 'Terms' });
  const [opened] = await Promise.all([page.waitForEvent('popup'), terms.getByRole('link').press('Enter')]);
  await expect(opened).toHaveURL(address);
  await expect(terms).toBeVisible();
  expect(page.context().pages()).toHaveLength(2);
});

test('the privacy policy opens beside the checkout, which keeps what was typed', async ({ page, site }) => {
  const { gala } = await openShop(site);
  const privacyUrl = `${site.url}/api/openapi.json`;
  await page.route('**/api/health', (route) =>
    route.fulfill({ json: { status: 'ok', mode: 'demo', privacyUrl } }),
  );
  await page.goto(`/events/${gala.id}/checkout`);
  await field(page, 'E-mail address').fill('r&d@example.com');
  const link = page.getByRole('link', { name: 'Privacy policy' });
  const [opened] = await Promise.all([page.waitForEvent('popup'), link.press('Enter')]);
  await expect(opened).toHaveURL(privacyUrl);
  await expect(field(page, 'E-mail address')).toHaveValue('r&d@example.com');
});

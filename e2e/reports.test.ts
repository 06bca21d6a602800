import { formatMoney } from '@csm/contract/rules/money';

import { expect, expectAccessible, ok, shown, signIn, test, wide } from './support';
import { group, press } from './support/locators';
import { openShop } from './support/shop';

const euros = (cents: number) => formatMoney(cents, 'EUR', 'en');

test('the report agrees with the ticket boxes and with the gym’s Commission screen', async ({
  page,
  site,
  newWindow,
}) => {
  const [promoter, coach] = [await site.sample('promoter'), await site.sample('gym')];
  const gala = (await ok(promoter.get('/galas?when=finished'))).items[0];
  const [{ totals }, report] = [
    await ok(promoter.get(`/galas/${gala.id}/boxes`)),
    await ok(promoter.get(`/galas/${gala.id}/report`)),
  ];
  const [gym] = (await ok(coach.get('/me/gyms'))).items;
  const { commissionCents } = report.gyms.find(({ gymId }) => gymId === gym.id);
  expect(commissionCents).toBeGreaterThan(0);

  await signIn(page, promoter, `/promoter/galas/${gala.id}/reports`);
  await expect(group(page, `Revenue: ${euros(totals.revenueCents)}`)).toBeVisible();
  await expect(group(page, `Tickets sold: ${totals.sold}`)).toBeVisible();
  await expect(
    page
      .getByRole('img', { name: /^Line chart/ })
      .locator('path[d*=L]')
      .first(),
  ).toBeVisible();
  await expect(shown(page, report.fighters[0].name)).toBeVisible();
  await expect(shown(page, euros(commissionCents), { exact: true }).last()).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Show each day');
  await expect(shown(page, /\d{4} · \d+ tickets?$/)).toHaveCount(report.daily.length);

  const office = await newWindow({ viewport: wide });
  await signIn(office, coach, '/gym/commission');
  await expect(group(office, `Commission: ${euros(commissionCents)}`)).toBeVisible();
  await expectAccessible(office);
});

test('a gala without sales says when its report begins', async ({ page, site }) => {
  const { promoter, gala } = await openShop(site);
  await signIn(page, promoter, `/promoter/galas/${gala.id}/reports`);
  await expect(shown(page, 'The report starts with the first paid order.')).toBeVisible();
});

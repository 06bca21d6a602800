import { buffer } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { textOf } from '../backend/test/support/documents';
import { paidOrder } from '../backend/test/support/orders';
import { button, expect, expectAccessible, ok, shown, signIn, test } from './support';
import { stageGala } from './support/board';
import { checkOut, openShop } from './support/shop';

async function textOfDownload(page: Page, label: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return textOf(await buffer(await download.createReadStream()));
}

test('a promoter marks a commission as paid, and the gym sees it', async ({ page, site, newWindow }) => {
  const { promoter, coach, gala, enter } = await stageGala(site, 'Quay Cup');
  const { linkCode } = await enter('Ilse Marsman');
  const sell = () => paidOrder(site, promoter, gala, { fighterLinkCode: linkCode });
  const answer = (label: string) => page.getByRole('button', { name: label }).last().click();
  await sell();
  await signIn(page, promoter, `/promoter/galas/${gala.id}/reports`);
  await shown(page, 'Not paid yet').click();
  await button(page, 'Mark as paid').click();
  await expect(shown(page, 'Have you paid Dockside Gym €6.00?')).toBeVisible();
  await sell();
  await answer('Mark as paid');
  await expect(shown(page, '€12.00 is outstanding now').first()).toBeVisible();
  await expect(page.getByRole('dialog').getByText('€12.00', { exact: true })).toBeVisible();
  await button(page, 'Mark as paid').click();
  await expect(shown(page, 'Have you paid Dockside Gym €12.00?')).toBeVisible();
  await answer('Mark as paid');
  await expect(shown(page, '€12.00 marked as paid')).toBeVisible();
  await expectAccessible(page);

  const office = await newWindow();
  await signIn(office, coach, '/gym/commission');
  await expect(shown(office, '€12.00 marked as paid')).toBeVisible();
  expect(await textOfDownload(office, 'Statement PDF: Quay Cup')).toContain('Paid €12.00');

  await button(page, 'Undo mark').click();
  await expect(shown(page, 'Undo this mark?')).toBeVisible();
  await answer('Undo mark');
  await expect(button(page, 'Mark as paid')).toBeVisible();
});

test('a guest names a company at the checkout, and the promoter corrects it before the invoice', async ({
  page,
  site,
  newWindow,
}) => {
  const { promoter, gala } = await openShop(site);
  await page.goto(`/events/${gala.id}/checkout`);
  await page.getByRole('switch', { name: 'Invoice to a company' }).click();
  await page.getByLabel('Company name').fill('Kadewerk BV');
  await page.getByLabel('Company address').fill('Maaskade 12\nRotterdam');
  await checkOut(page);
  await page.waitForURL(/\/orders\//);

  const [{ id }] = (await ok(promoter.get('/orders'))).items;
  await ok(promoter.post(`/orders/${id}/payments`, { amountCents: 6000 }));
  const office = await newWindow();
  await signIn(office, promoter, `/promoter/orders/${id}`);
  await button(office, 'Company details').click();
  await office.getByLabel('VAT number').fill('NL000099998B57');
  await expectAccessible(office);
  await button(office, 'Save').click();
  await expect(shown(office, 'Saved for the invoice')).toBeVisible();
  expect(await textOfDownload(office, 'Invoice PDF')).toContain(
    'Kadewerk BV Sanne Bakker Maaskade 12 Rotterdam VAT number NL000099998B57',
  );
  await button(office, 'Company details').click();
  await expect(shown(office, 'The invoice has been issued')).toBeVisible();
});

import { button, expect, expectAccessible, ok, shown, signIn, test } from './support';
import { press, topDialog } from './support/locators';
import { openShop, ticketCodes } from './support/shop';

test.use({ mode: 'serve' });

test('a promoter invites a manager, and revokes the invitation', async ({ page, site }) => {
  const { promoter } = await openShop(site);
  await signIn(page, promoter, '/promoter/team');
  await page.getByLabel('E-mail').fill('partner@example.org');
  await page.getByRole('tab', { name: 'Manager' }).click();
  await press(page, 'Send invitation');
  await site.mail.waitFor('partner@example.org', /Managers run the galas/);
  await expect(shown(page, 'Invited')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'More: partner@example.org');
  await press(page, 'Revoke');
  await expect(shown(page, 'The link in the invitation stops working.')).toBeVisible();
  await topDialog(page).getByRole('button', { name: 'Revoke' }).click();
  await expect(shown(page, 'Only you so far. Invite someone below.')).toBeVisible();
});

test('a cashier accepts, sells, and is put out when revoked', async ({ page, site }) => {
  const { promoter, gala } = await openShop(site);
  const cashier = await site.makeAccount();
  const { id } = await ok(promoter.post('/promoter/team', { email: cashier.email, role: 'cashier' }));
  const link = new URL(await site.mailedLink(cashier.email, '/invite'));
  await signIn(page, cashier, link.pathname + link.hash);
  await press(page, /^Accept/);
  await expect(button(page, 'Switch promoter')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Orders' })).toHaveCount(0);

  await shown(page, gala.name).click();
  await press(page, /^More: Ringside/);
  await expect(page.getByRole('tab')).toContainText(['Cash', 'Card']);
  await expect(page.getByRole('tab', { name: 'Complimentary' })).toHaveCount(0);
  await press(page, 'Sell 1 ticket · €75.00');
  await expect(ticketCodes(page)).toHaveCount(1);

  await ok(promoter.delete(`/promoter/team/${id}`));
  await expect(shown(page, /no longer in the team/)).toBeVisible();
  await expect(ticketCodes(page)).toHaveCount(0);
});

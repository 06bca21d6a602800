import { gymFields } from '../backend/test/support/fighters';
import { placeOrder } from '../backend/test/support/orders';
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
import { openShop } from './support/shop';
import { expectTitle, field, sendCredentials } from './support/sign-in';

test.use({ mode: 'serve' });

test('Settings keeps the name, theme and language, and the language follows the account', async ({
  page,
  site,
}) => {
  const person = await site.makeAccount();
  await signIn(page, person, '/settings');
  await page.getByRole('button', { name: /^Your name/ }).click();
  await field(page, 'Your name').fill('Lotte Verhaar');
  await button(page, 'Save').click();
  await expect(shown(page, 'Lotte Verhaar')).toBeVisible();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect.poll(async () => (await ok(person.get('/me'))).language).toBe('it');
  await page.reload();
  await expectTitle(page, 'Impostazioni');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('a change of password needs the current one, and signs other devices out', async ({ page, site }) => {
  const person = await site.makeAccount();
  await signIn(page, person, '/settings/password');
  await field(page, 'Current password').fill('not my password');
  await field(page, 'New password').fill('gravel otter pylon mango');
  await button(page, 'Change password').click();
  await expect(field(page, 'Current password')).toHaveAccessibleDescription(
    'This is not your current password.',
  );
  await field(page, 'Current password').fill(person.password);
  await page.keyboard.press('Enter');
  await expectTitle(page, 'Settings');
  expect((await person.get('/me')).status).toBe(401);
});

test('a change of address is confirmed with the link at the new one', async ({ page, site }) => {
  const person = await site.makeAccount();
  const email = newAddress();
  await signIn(page, person, '/settings/email');
  await field(page, 'New e-mail address').fill(email);
  await field(page, 'Current password').fill(person.password);
  await button(page, 'Send confirmation link').click();
  await expect(shown(page, `Confirm ${email} with the link`)).toBeVisible();
  await site.mail.waitFor(person.email, /being changed/);
  await page.goto(await site.mailedLink(email, '/verify'));
  await button(page, 'Continue').click();
  await expect(shown(page, email, { exact: true })).toBeVisible();
});

test('a new password warns that it cancels a change of address, and the link then says so', async ({
  page,
  site,
}) => {
  const person = await site.makeAccount();
  const email = newAddress().replace(/@.*/, '@müller-straße.de');
  await signIn(page, person, '/settings/email');
  await field(page, 'New e-mail address').pressSequentially('lotte@gmial.com');
  await button(page, 'Did you mean lotte@gmail.com?').click();
  await expect(field(page, 'New e-mail address')).toHaveValue('lotte@gmail.com');
  await expect(field(page, 'New e-mail address')).toHaveAttribute('inputmode', 'email');
  await field(page, 'New e-mail address').fill(email);
  await field(page, 'Current password').fill(person.password);
  await button(page, 'Send confirmation link').click();
  const link = await site.mailedLink(email, '/verify');

  await page.goto('/settings/password');
  await expect(shown(page, `A new password cancels the change of address to ${email}.`)).toBeVisible();
  await field(page, 'Current password').fill(person.password);
  await field(page, 'New password').fill('gravel otter pylon mango');
  await button(page, 'Change password').click();
  await expect(shown(page, 'Your new password is saved.')).toBeVisible();
  await page.goto(link);
  await expect(
    shown(page, `The change to ${email} was cancelled when the password was changed.`),
  ).toBeVisible();
});

test('the device list signs out everywhere else', async ({ page, site }) => {
  const person = await site.makeAccount();
  await signIn(page, person, '/settings/devices');
  await expect(button(page, 'Sign out: Unknown device')).toBeVisible();
  await button(page, 'Sign out everywhere else').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign out: Unknown device')).toBeHidden();
  await expect(shown(page, 'This device')).toBeVisible();
  expect((await person.get('/me')).status).toBe(401);
});

test('My tickets shows a guest order once the address is confirmed, and sign-out takes it off the device', async ({
  page,
  site,
}) => {
  const { gala } = await openShop(site, { name: 'Canal Side Clash' });
  const person = await site.makeAccount({ verified: false });
  await placeOrder(site, gala, { buyerEmail: person.email });
  await signIn(page, person, '/tickets');
  await expect(shown(page, 'No tickets yet')).toBeVisible();

  await page.goto(await site.mailedLink(person.email, '/verify'));
  await button(page, 'Continue').click();
  await menuLink(page, 'My tickets').click();
  await expect(shown(page, gala.name)).toBeVisible();

  await menuLink(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await menuLink(page, 'My tickets').click();
  await expect(shown(page, 'No tickets yet')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(person.email);
});

test('deleting the account needs the password and a confirmation', async ({ page, site }) => {
  const person = await site.makeAccount({ role: 'fighter' });
  await signIn(page, person, '/settings/delete');
  await field(page, 'Current password').fill(person.password);
  await button(page, 'Delete account').click();
  await button(page, 'Cancel').click();
  await ok(person.get('/me'));
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page).toHaveURL('/events');
  expect((await person.get('/me')).status).toBe(401);
});

test('an invited coach signs up from the mail, confirms, accepts and can be revoked; the last manager cannot', async ({
  page,
  site,
  newWindow,
}) => {
  const manager = await site.makeAccount({ role: 'gym_manager' });
  const gym = await ok(manager.post('/gyms', gymFields));
  const email = newAddress();
  await signIn(page, manager, '/gym/managers');
  await page.getByRole('switch', { name: 'A new gala is open for entries' }).click();
  await expect
    .poll(() => ok(manager.get(`/gyms/${gym.id}/email-prefs`)))
    .toEqual({ newGala: false, fightersWanted: true });
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send invitation').click();
  await expect(shown(page, 'Invited', { exact: true })).toBeVisible();
  await expect(field(page, 'E-mail address')).toHaveValue('');

  const coach = await newWindow();
  await coach.goto(await site.mailedLink(email, '/invite'));
  await button(coach, 'Create free account').click();
  await sendCredentials(coach, { email, password: PASSWORD });
  await expect(shown(coach, /^First confirm your address/)).toBeVisible();
  await expectAccessible(coach);
  const mailTab = await coach.context().newPage();
  await mailTab.goto(await site.mailedLink(email, '/verify'));
  await expect(shown(mailTab, 'Your address is confirmed')).toBeVisible();
  await button(coach, 'Accept invitation').click();
  await expectTitle(coach, 'Roster');
  await expect(shown(coach, gym.name)).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Accepted', { exact: true })).toHaveCount(2);
  for (const revoked of [email, manager.email]) {
    await button(page, `More: ${revoked}`).click();
    await button(page, 'Revoke').click();
    await expect(shown(page, /access at once/)).toBeVisible();
    await button(page, 'Revoke').click();
    await expect(shown(page, 'Accepted', { exact: true })).toHaveCount(1);
  }
  await expect(shown(page, /^A gym needs a manager/)).toBeVisible();
});

test('an invited matchmaker gets the role and lands on the board', async ({ page, site, newWindow }) => {
  const { promoter, gala } = await openShop(site);
  const invited = await site.makeAccount();
  await signIn(page, promoter, `/promoter/galas/${gala.id}/matchmakers`);
  await field(page, 'E-mail address').fill(invited.email);
  await page.keyboard.press('Enter');
  const link = await site.mailedLink(invited.email, '/invite');
  await expectAccessible(page);

  const matchmaker = await newWindow();
  await signIn(matchmaker, promoter, link);
  await button(matchmaker, 'Use another account').click();
  await sendCredentials(matchmaker, invited);
  await button(matchmaker, 'Accept invitation').click();
  await expect(matchmaker).toHaveURL(`/boards/${gala.id}`);
  await expect(button(matchmaker, 'Switch role: Matchmaker')).toBeVisible();
  await expect(menuLink(matchmaker, 'Boards')).toHaveAttribute('aria-current', 'page');
});

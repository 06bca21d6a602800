import {
  button,
  expect,
  expectAccessible,
  menuLink,
  newAddress,
  PASSWORD,
  shown,
  signIn,
  test,
} from './support';
import { expectTitle, field, sendCredentials } from './support/sign-in';

test.use({ mode: 'serve' });

const NEW_PASSWORD = 'gravel otter pylon mango';

test('acceptance check 3: "Create free account" with an address and a password lands on Home, signed in', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Sign in').click();
  await button(page, 'Create free account').click();
  const email = newAddress();
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expectTitle(page, 'My account');
  await expect(page.getByRole('button', { name: /^My tickets/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add: / })).toHaveCount(4);

  await page.reload();
  await expect(shown(page, email, { exact: true })).toBeVisible();
  await button(page, 'Add: Promoter').click();
  await expect(page).toHaveURL('/promoter/galas');
});

for (const [role, home] of [
  ['Fighter', '/fighter/passport'],
  ['Gym manager', '/gym'],
  ['Promoter', '/promoter/galas'],
  ['Matchmaker', '/boards'],
] as const) {
  test(`signing up as ${role} lands on ${home}, which shows the first step`, async ({ page }) => {
    await page.goto('/signup');
    await page.getByRole('radio', { name: role }).click();
    await sendCredentials(page, { email: newAddress(), password: PASSWORD });
    await expect(page).toHaveURL(home);
    await expect(page.getByRole('main').getByRole('heading', { level: 2 }).first()).toBeVisible();
    await expectAccessible(page);
  });
}

test('errors stand under their field and are announced, and the typed address follows to the login', async ({
  page,
  site,
}) => {
  const person = await site.makeAccount();
  await page.goto('/signup');
  await sendCredentials(page, { email: 'lotte@example', password: 'short' });
  await expect(field(page, 'E-mail address')).toHaveAccessibleDescription(/^Enter an e-mail address/);
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 10 characters.');
  await expect(field(page, 'E-mail address')).toBeFocused();
  await expectAccessible(page);

  await sendCredentials(page, { email: person.email, password: 'password123' });
  await expect(page.getByRole('alert').filter({ hasText: 'easy to guess' })).toHaveCount(1);
  await sendCredentials(page, person);
  await expect(field(page, 'E-mail address')).toHaveAccessibleDescription(
    'This address already has an account.',
  );

  await button(page, 'I already have an account').click();
  await expect(field(page, 'E-mail address')).toHaveValue(person.email);
  await sendCredentials(page, { ...person, password: 'not my password' });
  await expect(page.getByRole('alert')).toContainText('do not match');
  await expect(field(page, 'Password')).toBeFocused();
  await sendCredentials(page, person);
  await expectTitle(page, 'My account');
});

test('the password is masked, can be pasted and revealed, and is named for password managers', async ({
  page,
}) => {
  await page.goto('/login');
  const [email, password] = [field(page, 'E-mail address'), field(page, 'Password')];
  await expect(email).toHaveAttribute('autocomplete', 'username');
  await expect(password).toHaveAttribute('autocomplete', 'current-password');
  await email.fill(PASSWORD);
  for (const keys of ['ControlOrMeta+a', 'ControlOrMeta+x', 'Enter']) await page.keyboard.press(keys);
  await expect(password).toBeFocused();
  await page.keyboard.press('ControlOrMeta+v');
  await expect(password).toHaveValue(PASSWORD);
  await expect(password).toHaveAttribute('type', 'password');
  await button(page, 'Show what you type').click();
  await expect(password).toHaveJSProperty('type', 'text');
});

test('the button stays in view when a keyboard shortens the window', async ({ page }) => {
  await page.goto('/signup');
  await field(page, 'E-mail address').click();
  await page.setViewportSize({ width: 360, height: 330 });
  await expect(field(page, 'E-mail address')).toBeFocused();
  await expect(button(page, 'Create account')).toBeInViewport({ ratio: 1 });
});

test('a field that the browser brings into view does not push the page aside', async ({ page }) => {
  await page.goto('/signup');
  const { x } = (await field(page, 'Password').boundingBox())!;
  await field(page, 'Password').evaluate((input) => input.scrollIntoView({ inline: 'start' }));
  expect(await field(page, 'Password').boundingBox()).toMatchObject({ x });
});

test('a language chosen before sign-in becomes the account’s, and a guest can go back to browsing', async ({
  page,
  site,
}) => {
  await page.goto('/settings/devices');
  await button(page, 'Browse as a guest').click();
  await expect(page).toHaveURL('/events');
  await page.goto('/signup');
  await button(page, 'Language: English').click();
  await button(page, 'Nederlands').click();
  const email = newAddress();
  await field(page, 'E-mailadres').fill(email);
  await field(page, 'Wachtwoord').fill(PASSWORD);
  await button(page, 'Account maken').click();
  expect((await site.mail.waitFor(email)).subject).toBe('Bevestig je e-mailadres');
});

test('the banner sends the link again, and the link confirms the address after a sign-in on another device', async ({
  page,
  site,
  newWindow,
}) => {
  const person = await site.makeAccount({ verified: false });
  await signIn(page, person);
  await button(page, 'Send again').click();
  await expect.poll(() => site.mail.to(person.email)).toHaveLength(2);

  const laptop = await newWindow();
  await signIn(laptop, await site.makeAccount());
  await laptop.goto(await site.mailedLink(person.email, '/verify'));
  await button(laptop, 'Use another account').click();
  await sendCredentials(laptop, person);
  await expect(shown(laptop, 'Your address is confirmed')).toBeVisible();
  await expectAccessible(laptop);
  await expect(button(laptop, 'Send again')).toBeHidden();

  await page.reload();
  await expectTitle(page, 'My account');
  await expect(button(page, 'Send again')).toBeHidden();
});

test('a mail scanner opens the reset link three times before its owner: it works, once, and signs other devices out', async ({
  page,
  site,
  newWindow,
}) => {
  const person = await site.makeAccount({ role: 'promoter' });
  const [oldDevice, scanner] = [await newWindow(), await newWindow()];
  await signIn(oldDevice, person, '/settings/devices');
  await expectTitle(oldDevice, 'Devices');

  await page.goto('/login');
  await field(page, 'E-mail address').fill(person.email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send reset link').click();
  await expectTitle(page, 'Check your mail');
  await expectAccessible(page);

  const link = await site.mailedLink(person.email, '/reset');
  for (let opened = 0; opened < 3; opened++) {
    await scanner.goto('about:blank');
    await scanner.goto(link);
    await expectTitle(scanner, 'Choose a new password');
  }
  await page.goto(link);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save and sign in').click();
  await expect(page).toHaveURL('/promoter/galas');
  // Without a reload: the closed live feed tells it.
  await expectTitle(oldDevice, 'Sign in');

  await field(scanner, 'New password').fill(NEW_PASSWORD);
  await button(scanner, 'Save and sign in').click();
  await expectTitle(scanner, 'This link does not work');
  await button(scanner, 'Ask for a new link').click();
  await expectTitle(scanner, 'Forgot your password?');

  await scanner.goto(link);
  await expect(shown(scanner, 'This link has already been used.')).toBeVisible();
  await expect(field(scanner, 'New password')).toHaveCount(0);
});

test('two tabs stay signed in through each other’s refreshes, with no token that a script can read, and sign out together', async ({
  page,
  context,
  site,
}) => {
  await page.goto('/settings/devices');
  await sendCredentials(page, await site.makeAccount());
  await expectTitle(page, 'Devices');
  const other = await context.newPage();
  for (let round = 0; round < 3; round++) {
    await Promise.all([page, other].map((tab) => tab.goto('/settings/devices')));
    for (const tab of [page, other]) await expect(shown(tab, 'This device')).toBeVisible();
  }
  const [cookie] = await context.cookies();
  expect(cookie).toMatchObject({ name: 'refresh', httpOnly: true, sameSite: 'Strict' });
  expect(
    await page.evaluate(() => document.cookie + JSON.stringify([localStorage, sessionStorage])),
  ).not.toContain(cookie!.value.slice(0, 20));

  await button(page, 'Sign out here').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expectTitle(other, 'Sign in');
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('the Wi-Fi drops during a refresh: offline, not signed out', async ({ page, site }) => {
  await signIn(page, await site.makeAccount());
  await expectTitle(page, 'My account');
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/settings/devices');
  await expect(shown(page, "You're offline")).toBeVisible();
  await page.unrouteAll();
  await expect(shown(page, 'This device')).toBeVisible({ timeout: 60_000 });
  await expect(menuLink(page, 'Account')).toBeVisible();
});

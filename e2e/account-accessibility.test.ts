import type { Page } from '@playwright/test';

import { gymFields } from '../backend/test/support/fighters';
import {
  button,
  expect,
  expectAccessible,
  newAddress,
  ok,
  PASSWORD,
  signIn,
  test,
  wide,
  type Site,
} from './support';
import { expectTitle, field, tabTo } from './support/sign-in';

test.use({ mode: 'serve' });

/** Each screen with a control near its end. */
const guestScreens = {
  '/login': 'Create free account',
  '/signup': 'Create account',
  '/forgot-password': 'Send reset link',
  '/reset': 'Save and sign in',
};
const accountScreens = {
  '/home': 'Add: Matchmaker',
  '/settings': 'Sign out',
  '/settings/devices': 'Sign out everywhere else',
  '/settings/password': 'Change password',
  '/settings/email': 'Send confirmation link',
  '/settings/delete': 'Delete account',
  '/gym/managers': 'Send invitation',
};

/** Does what a phone's largest text setting does, and answers the texts that no longer fit their box. */
function doubleText() {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => !style.fontFamily.includes('MaterialIcons'))
    .map(({ element, style }) => ({
      element,
      size: parseFloat(style.fontSize),
      line: parseFloat(style.lineHeight),
    }));
  for (const { element, size, line } of texts)
    Object.assign(element.style, { fontSize: `${2 * size}px`, lineHeight: `${2 * line}px` });
  return texts
    .map(({ element }) => element)
    .filter(
      (element) =>
        element.closest('main') &&
        (element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight * 1.5),
    )
    .map((element) => element.textContent);
}

async function expectUsable(page: Page, path: string, control: string) {
  await page.goto(path);
  await tabTo(button(page, control));
  await expect(button(page, control)).toBeInViewport();
  await expectAccessible(page);

  expect(await page.evaluate(doubleText), 'texts cut off at 200%').toEqual([]);
  await button(page, control).click({ trial: true });
  await expectAccessible(page);
}

async function workingResetLink(site: Site) {
  const { email } = await site.makeAccount({ verified: false });
  await ok(site.guest().post('/auth/reset', { email }));
  return site.mailedLink(email, '/reset');
}

for (const [path, control] of Object.entries(guestScreens)) {
  test(`${path} passes axe in both themes, by keyboard and at 200% text, narrow and split`, async ({
    page,
    site,
  }) => {
    const address = path === '/reset' ? await workingResetLink(site) : path;
    await expectUsable(page, address, control);
    await page.goto('about:blank');
    await page.setViewportSize(wide);
    await expectUsable(page, address, control);
  });
}

for (const [path, control] of Object.entries(accountScreens)) {
  test(`${path} passes axe in both themes, by keyboard and at 200% text`, async ({ page, site }) => {
    const person = await site.makeAccount({ role: 'gym_manager', verified: false });
    await ok(person.post('/gyms', gymFields));
    await signIn(page, person);
    await expect(button(page, 'Send again')).toBeVisible();
    await expectUsable(page, path, control);
  });
}

test('sign-up, sign-out and login need no pointer', async ({ page }) => {
  const email = newAddress();
  const press = async (name: string) => {
    await tabTo(button(page, name).last());
    await page.keyboard.press('Enter');
  };
  const typeCredentials = async () => {
    await tabTo(field(page, 'E-mail address'));
    await page.keyboard.type(`${email}\n`);
    await expect(field(page, 'Password')).toBeFocused();
    await page.keyboard.type(PASSWORD);
  };

  await page.goto('/login');
  await press('Create free account');
  await expectTitle(page, 'Create free account');
  await typeCredentials();
  await tabTo(page.getByRole('radio', { name: 'Promoter' }));
  await page.keyboard.press('Space');
  await press('Create account');
  await expect(page).toHaveURL('/promoter/galas');

  await page.goto('/settings');
  await press('Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await press('Sign out');
  await press('Sign in');
  await typeCredentials();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/promoter/galas');
});

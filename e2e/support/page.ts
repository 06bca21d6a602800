import { expect, type Locator, type Page } from '@playwright/test';

import { axeViolations } from './axe';

/** Signs this window in without the login form, and opens the path. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  path = '/',
) {
  const response = await page.request.post('/api/auth/login', { data: { email, password, client: 'web' } });
  await expect(response).toBeOK();
  const { user } = await response.json();
  // Any address of the site gives access to its storage, and this one does not start the app.
  await page.goto('/api/health');
  await page.evaluate((account) => {
    const state = { account, role: account.mainRole, holderId: account.id };
    localStorage.setItem('session', JSON.stringify({ state, version: 0 }));
    localStorage.setItem(
      'preferences',
      JSON.stringify({ state: { language: account.language }, version: 0 }),
    );
    localStorage.setItem('sign-in', 'in');
  }, user);
  await page.goto(path);
}

/** Text on the open screen. Screens beneath it stay in the page, hidden, and `getByText` alone finds those too. */
export const shown = (page: Page, text: string | RegExp, options?: { exact: boolean }) =>
  page.getByText(text, options).filter({ visible: true });

export const menuLink = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name, exact: true });

/** Waits until the device's offline copy holds this text, after which it lasts through a reload. */
export const expectStored = (page: Page, text: string) =>
  expect.poll(() => page.evaluate(() => localStorage.getItem('records') ?? '')).toContain(text);

/** Texts and controls that reach past the window's sides, other than in a row that scrolls sideways. */
export function stickingOut() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], input, select, textarea, button, a')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
    })
    .map((element) => element.getAttribute('aria-label') ?? element.textContent);
}

/** Checks the screen as it stands: axe in both themes, and nothing that overflows sideways. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    expect(await axeViolations(page), `axe in the ${colorScheme} theme`).toEqual([]);
  }
  expect(await page.evaluate(stickingOut), 'what overflows sideways').toEqual([]);
}

/** Presses a button that opens the file chooser, and picks this file in it. */
export async function pickFile(page: Page, opener: Locator, name: string, mimeType: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles({ name, mimeType, buffer });
}

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

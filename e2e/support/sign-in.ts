import { expect, type Locator, type Page } from '@playwright/test';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const expectTitle = (page: Page, name: string) =>
  expect(page.getByRole('heading', { level: 1, name, exact: true })).toBeVisible();

/** Fills in the open login or sign-up form, and sends it with Enter. */
export async function sendCredentials(page: Page, { email, password }: { email: string; password: string }) {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

/** Presses Tab until the control has the focus. */
export async function tabTo(control: Locator) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${control}`);
}

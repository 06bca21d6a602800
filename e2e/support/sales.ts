import type { Locator, Page } from '@playwright/test';

export const group = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('group', { name, exact: true });

export const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();

/** The dialog that lies on top. */
export const topDialog = (page: Page) => page.getByRole('dialog').last();

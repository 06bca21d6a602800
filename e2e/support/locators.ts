import type { Locator, Page } from '@playwright/test';

import { button } from './page';

export const group = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('group', { name, exact: true });

export const press = (within: Page | Locator, name: string | RegExp) => button(within, name).click();

/** The dialog that lies on top. */
export const topDialog = (page: Page) => page.getByRole('dialog').last();

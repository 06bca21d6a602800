import type { Page } from '@playwright/test';

import {
  expect,
  expectAccessible,
  expectStored,
  menuLink,
  ok,
  shown,
  signIn,
  test,
  type Site,
} from './support';

const firstGala = async (site: Site): Promise<string> =>
  (await ok(site.guest().get('/events'))).items[0].name;

const retry = (page: Page) => page.getByRole('button', { name: 'Try again' });

/** Picks one of the demo page's chips, and waits until the server has it. */
async function choose(page: Page, chip: string) {
  await page.getByRole('radio', { name: chip, exact: true }).click();
  await expect(page.getByRole('radio', { name: chip, exact: true })).toBeChecked();
}

async function flipOutage(page: Page, to: boolean) {
  await page.getByRole('link', { name: /^Demo:/ }).click();
  await page.getByRole('switch', { name: 'Outage' }).click();
  await expect(page.getByRole('switch', { name: 'Outage' })).toBeChecked({ checked: to });
  await menuLink(page, 'Events').click();
}

test('a sample account signs in with one tap, also in place of another', async ({ page }) => {
  await page.goto('/demo');
  await expect(page.getByRole('heading', { name: 'Mailbox' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign in: promoter@example.com' }).click();
  await expect(page).toHaveURL('/promoter/galas');
  await page.getByRole('link', { name: /^Demo:/ }).click();
  await page.getByRole('button', { name: 'Sign in: fighter@example.com' }).click();
  await expect(page).toHaveURL('/fighter/passport');
  // A new tab has only the cookie, and no request of the old page can be taken for its own.
  const tab = await page.context().newPage();
  const read = tab.waitForResponse((response) => response.url().endsWith('/api/me') && response.ok());
  await tab.goto('/');
  expect(await (await read).json()).toMatchObject({ email: 'fighter@example.com' });
});

test("the mailbox shows a sign-up's mail, whose link opens in the app", async ({ page, site }) => {
  const person = await site.makeAccount({ verified: false });
  await signIn(page, person, '/demo');
  await page.getByRole('button', { name: person.email }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open link: verify' }).click();
  await expect(page).toHaveURL('/verify');
});

test('with a delay, a skeleton shows until the list arrives', async ({ page, site }) => {
  const gala = await firstGala(site);
  await page.goto('/demo');
  await choose(page, '5 s');
  await menuLink(page, 'Events').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(shown(page, gala).first()).toBeVisible();
});

test('after 15 seconds a read times out, and trying again loads it', async ({ page, site }) => {
  const gala = await firstGala(site);
  await page.goto('/demo');
  await choose(page, '20 s');
  await menuLink(page, 'Events').click();
  await expect(shown(page, 'The server took too long to answer.')).toBeVisible({ timeout: 60_000 });
  await site.setFaults({ delayMs: 0 });
  await retry(page).click();
  await expect(shown(page, gala).first()).toBeVisible();
});

test('in an outage the cached list shows its age and writes are off, until the server is back', async ({
  page,
  site,
}) => {
  const gala = await firstGala(site);
  await page.goto('/events');
  await expect(shown(page, gala).first()).toBeVisible();
  await flipOutage(page, true);
  await expect(shown(page, /^Offline — last updated \d/)).toBeVisible();
  await expect(shown(page, gala).first()).toBeVisible();
  await page.getByRole('link', { name: /^Demo:/ }).click();
  await expect(page.getByRole('button', { name: "fighter@example.com: You're offline" })).toBeDisabled();

  await menuLink(page, 'Events').click();
  await expect(shown(page, /^Offline — last updated/)).toBeVisible();
  await site.setFaults({ outage: false });
  await expect(shown(page, /^Offline — last updated/)).toHaveCount(0);
});

test('restarted in an outage, the app is still signed in, shows its cache, and can end the outage', async ({
  page,
  site,
}) => {
  const gala = await firstGala(site);
  await signIn(page, await site.makeAccount(), '/events');
  await expectStored(page, gala);
  await site.setFaults({ outage: true });
  await page.reload();
  await expect(shown(page, /^Offline — last updated \d/)).toBeVisible();
  await expect(shown(page, gala).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'My account' })).toBeVisible();
  await expectAccessible(page);

  await flipOutage(page, false);
  await expect(shown(page, /^Offline — last updated/)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'My account' })).toBeVisible();
});

test('a 401 causes one refresh and then asks for sign-in, at the same address', async ({ page, site }) => {
  const read = page.waitForResponse((response) => response.url().endsWith('/api/me') && response.ok());
  await signIn(page, await site.makeAccount(), '/home');
  await read;
  await menuLink(page, 'Events').click();
  await expect(shown(page, await firstGala(site)).first()).toBeVisible();
  let refreshes = 0;
  page.on('request', (request) => (refreshes += Number(request.url().endsWith('/auth/refresh'))));
  await site.setFaults({ refusal: 401 });
  await page.getByRole('radio', { name: 'Kickboxing' }).click();
  await expect(page.getByRole('banner').getByRole('button', { name: 'Sign in' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Create free account' })).toBeVisible();
  await expect(page).toHaveURL('/home');
  expect(refreshes).toBe(1);
});

for (const chip of ['Wrong role (403)', 'Conflict (409)', 'Bad input (422)']) {
  test(`${chip} is explained for a write and for a read`, async ({ page, site }) => {
    await page.goto('/demo');
    await choose(page, chip);
    const { status, body } = await site.guest().get('/events');
    expect(chip).toContain(String(status));
    const reason = status === 403 ? 'not allowed for your role' : body.message;

    await page.getByRole('button', { name: 'Sign in: fighter@example.com' }).click();
    await expect(page.getByRole('status').getByText(reason)).toBeVisible();
    await menuLink(page, 'Events').click();
    await expect(page.getByRole('main').getByText(reason).filter({ visible: true })).toBeVisible();
    await expect(retry(page)).toBeVisible();
  });
}

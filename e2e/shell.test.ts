import {
  button,
  expect,
  expectAccessible,
  menuLink,
  ok,
  shown,
  signIn,
  smallPhone,
  test,
  wide,
} from './support';

const heading = (page, name: string) => page.getByRole('heading', { level: 1, name });

test('a guest starts on Events, is told that this is a demo, and makes no refresh call', async ({ page }) => {
  const calls: string[] = [];
  page.on('request', (request) => calls.push(request.url()));
  await page.goto('/');
  await expect(page).toHaveURL('/events');
  await expect(menuLink(page, 'Events')).toHaveAttribute('aria-current', 'page');
  await expect(page.getByRole('link', { name: /^Demo:/ })).toBeVisible();
  expect(calls.filter((url) => url.includes('/auth/'))).toEqual([]);
});

test("the browser's back and forward buttons follow the tabs", async ({ page }) => {
  await page.goto('/events');
  await menuLink(page, 'My tickets').click();
  await expect(page).toHaveURL('/tickets');
  await page.getByRole('link', { name: /^Demo:/ }).click();
  await expect(page).toHaveURL('/demo');
  await page.goBack();
  await expect(page).toHaveURL('/tickets');
  await page.goBack();
  await expect(menuLink(page, 'Events')).toHaveAttribute('aria-current', 'page');
  await page.goForward();
  await expect(menuLink(page, 'My tickets')).toHaveAttribute('aria-current', 'page');
});

test('an unknown address says so and leads back', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(heading(page, 'Page not found')).toBeVisible();
  await expect(page).toHaveURL('/no/such/page');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to the start' }).click();
  await expect(page).toHaveURL('/events');
});

test('the role switcher changes the menu, and the next sign-in remembers the role', async ({
  page,
  site,
  newWindow,
}) => {
  const person = await site.makeAccount({ role: 'fighter' });
  await person.post('/me/roles', { role: 'gym_manager' });
  await person.patch('/me', { mainRole: 'fighter' });
  await signIn(page, person);
  await expect(page).toHaveURL('/fighter/passport');
  await page.getByRole('button', { name: 'Switch role: Fighter' }).click();
  await page.getByRole('button', { name: 'Gym manager' }).click();
  await expect(menuLink(page, 'Roster')).toBeVisible();
  await expect.poll(async () => (await person.get('/me')).body.mainRole).toBe('gym_manager');

  const laptop = await newWindow({ viewport: wide });
  await signIn(laptop, person);
  await expect(laptop).toHaveURL('/gym');
  await expect(menuLink(laptop, 'Commission')).toBeVisible();
});

test('a link switches to the role that it needs, and is refused without that role', async ({
  page,
  site,
}) => {
  await signIn(page, await site.sample('all'), '/fighter/records');
  await expect(page.getByRole('button', { name: 'Switch role: Fighter' })).toBeVisible();
  await page.goto('/operator');
  await expect(shown(page, 'not allowed for your role')).toBeVisible();
  await expectAccessible(page);
});

test('a guarded link keeps its secret through a reload and sign-in, and sends it in no address', async ({
  page,
  site,
}) => {
  const person = await site.makeAccount({ verified: false });
  const link = await site.mailedLink(person.email, '/verify');
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url().split('#')[0]));
  await page.goto(link);
  await expect(page.getByRole('button', { name: 'Create free account' })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Create free account' }).click();
  await expect(page).toHaveURL('/signup');
  await page.goBack();
  await page.getByRole('textbox', { name: /e-mail/i }).fill(person.email);
  await page.locator('input[type=password]').filter({ visible: true }).fill(person.password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'My account' })).toBeVisible();
  await expect(page).toHaveURL(link);
  expect(addresses.join()).not.toContain(new URL(link).hash.slice(1));
});

test('what does not fit in five tabs is under More, with a way back', async ({ page, site }) => {
  await signIn(page, await site.sample('gym'));
  await expect(page.getByRole('navigation').getByRole('link')).toHaveCount(5);
  await menuLink(page, 'More').click();
  await expect(heading(page, 'More')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page).toHaveURL('/settings');
  await expect(menuLink(page, 'More')).toHaveAttribute('aria-current', 'page');
});

test('two tabs that start together both stay signed in', async ({ page, context, site }) => {
  await signIn(page, await site.makeAccount());
  const other = await context.newPage();
  for (let round = 0; round < 3; round++) {
    await Promise.all(
      [page, other].map(async (tab) => {
        const read = tab.waitForResponse((response) => response.url().endsWith('/api/me') && response.ok());
        await tab.goto('/home');
        await read;
      }),
    );
  }
  for (const tab of [page, other])
    await expect(tab.getByRole('button', { name: 'My account' })).toBeVisible();
});

for (const language of ['en', 'nl', 'de', 'fr', 'it'] as const) {
  test(`no role's header or tabs are cut off at 360 px in ${language}`, async ({ page, site }) => {
    const person = await site.makeAccount({ role: 'fighter', language });
    for (const role of ['gym_manager', 'promoter', 'matchmaker']) await person.post('/me/roles', { role });
    await page.setViewportSize(smallPhone);
    await signIn(page, person);
    for (const path of ['/fighter/passport', '/gym', '/promoter/galas', '/boards']) {
      await page.goto(path);
      await expect(page.locator(`nav a[href="${path}"]`)).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      const cut = await page
        .locator('header [dir=auto], nav [dir=auto]')
        .evaluateAll((texts) =>
          texts.filter((text) => text.scrollWidth > text.clientWidth).map((text) => text.textContent),
        );
      expect(cut).toEqual([]);
    }
  });
}

test.describe('under csm serve', () => {
  test.use({ mode: 'serve' });

  test('nothing speaks of a demo', async ({ page }) => {
    await page.goto('/demo');
    await expect(heading(page, 'Page not found')).toBeVisible();
    await expect(page.getByRole('link', { name: /^Demo:/ })).toHaveCount(0);
  });
});

test('a tab that was left is out of the keyboard’s reach', async ({ page }) => {
  await page.goto('/events');
  await expect(shown(page, 'Upcoming events')).toBeVisible();
  await menuLink(page, 'Settings').click();
  await expect(shown(page, 'Upcoming events')).toHaveCount(0);
});

test('a language chosen on another device is followed, not undone', async ({ page, site }) => {
  const person = await site.makeAccount();
  await signIn(page, person, '/home');
  await expect(menuLink(page, 'Events')).toBeVisible();
  await ok(person.patch('/me', { language: 'fr' }));
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  expect((await ok(person.get('/me'))).language).toBe('fr');
});

test('offline, a screen and a language that were never downloaded wait for the network', async ({
  page,
  context,
}) => {
  await page.goto('/login');
  await button(page, 'Language: English').click();
  await context.setOffline(true);
  await button(page, 'Nederlands').click();
  await button(page, 'Browse as a guest').click();
  await menuLink(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  await expect(shown(page, "You're offline")).toBeVisible();
  await context.setOffline(false);
  await expect(heading(page, 'Instellingen')).toBeVisible();
});

test('a computer without a network reaches the server that runs on it', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto('/events');
  await expect(page.getByRole('article').first()).toBeVisible();
  await expect(shown(page, /offline/i)).toHaveCount(0);
});

test('signing out does not ask about a form that was left in another tab', async ({ page, site }) => {
  await page.setViewportSize(wide);
  await signIn(page, await site.makeAccount({ role: 'promoter' }), '/promoter/profile');
  await page.getByRole('textbox', { name: 'Federation' }).fill('Lowlands Ring League');
  await menuLink(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/events');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

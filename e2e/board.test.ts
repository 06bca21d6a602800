import type { Page } from '@playwright/test';

import { button, expect, expectAccessible, ok, shown, signIn, test } from './support';
import { stageGala } from './support/board';
import { dayFromNow } from './support/fighters';
import { field } from './support/sign-in';
import { group } from './support/locators';

async function choose(page: Page, fighter: string, action: string) {
  await button(page, `Actions: ${fighter}`).click();
  await button(page, action).click();
}

test('a new matchmaker is told how to get a board, and the demo’s opens one', async ({
  page,
  newWindow,
  site,
}) => {
  const newcomer = await site.makeAccount({ role: 'matchmaker' });
  await signIn(page, newcomer, '/boards');
  await expect(shown(page, `Ask a promoter to invite ${newcomer.email}`)).toBeVisible();

  const other = await newWindow();
  await signIn(other, await site.sample('matchmaker'), '/boards');
  await expect(button(other, /Harbour Fight Night/)).toBeVisible();
  await expectAccessible(other);
  await button(other, /Harbour Fight Night/).click();
  await expect(other.getByRole('heading', { name: 'Kickboxing · Youth' })).toBeVisible();
  await other.getByLabel('Search by fighter or gym').fill('mael');
  await expect(button(other, /^Actions/)).toHaveCount(1);
  await expect(button(other, /^Actions/)).toHaveAccessibleName('Actions: Maël Derouvray');
});

test('acceptance check 8: pairing 70.2 and 71.1 kg has maximum weight on and suggests 70.5 kg', async ({
  page,
  site,
}) => {
  const { promoter, gala, enter } = await stageGala(site, 'Pairing Gala');
  await enter('Timo Vlietstra', 70.2);
  const blue = await enter('Rayan Elbouri', 71.1);
  await signIn(page, promoter, `/boards/${gala.id}`);
  await choose(page, 'Timo Vlietstra', 'Pair');
  await page.getByRole('combobox', { name: 'Blue corner' }).selectOption(blue.id);

  await expect(page.getByRole('switch', { name: 'Maximum weight' })).toBeChecked();
  await expect(field(page, 'Match weight')).toHaveValue('70.5');
  await expect(shown(page, 'Suggested: 70.5 kg')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save and propose').click();

  await expect(shown(page, 'Bout saved')).toBeVisible();
  await expect(shown(page, 'Rayan Elbouri is over the match weight.')).toBeVisible();
  await expect(group(page, 'Timo Vlietstra')).toContainText('vs Rayan Elbouri');
  const { matches } = await ok(promoter.get(`/galas/${gala.id}/board`));
  expect(matches).toMatchObject([{ maxWeightOn: true, matchWeightKg: 70.5, rounds: 3 }]);
});

test('pairing a minor on a board of adults says why there is nobody to choose', async ({ page, site }) => {
  const { promoter, gala, enter } = await stageGala(site, 'Youth Gala');
  await enter('Timo Vlietstra', 45, { birthDate: dayFromNow(-14 * 365), class: 'youth' });
  await enter('Rayan Elbouri');
  await signIn(page, promoter, `/boards/${gala.id}`);
  await choose(page, 'Timo Vlietstra', 'Pair');
  await expect(shown(page, 'Nobody can be paired with Timo Vlietstra yet.')).toBeVisible();
});

test('acceptance check 9: Remove asks first, and cancelling leaves the registration', async ({
  page,
  site,
}) => {
  const { promoter, gala, enter } = await stageGala(site, 'Removal Gala');
  const { id } = await enter('Timo Vlietstra');
  await signIn(page, promoter, `/boards/${gala.id}`);
  await expect(group(page, 'Timo Vlietstra')).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'Timo Vlietstra', 'Remove');
  await expect(shown(page, 'Remove Timo Vlietstra from the board?')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(group(page, 'Timo Vlietstra')).toBeVisible();
  expect((await ok(promoter.get(`/registrations/${id}`))).state).toBe('entered');

  await choose(page, 'Timo Vlietstra', 'Remove');
  await expect(shown(page, 'Remove Timo Vlietstra from the board?')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(shown(page, 'No fighters on the board')).toBeVisible();
});

test('an edited registration moves to its new group', async ({ page, site }) => {
  const { promoter, gala, enter } = await stageGala(site, 'Weigh-in Gala');
  await enter('Timo Vlietstra');
  await signIn(page, promoter, `/boards/${gala.id}`);
  await choose(page, 'Timo Vlietstra', 'Edit');
  await page.getByRole('combobox', { name: 'Category' }).selectOption('mma');
  await field(page, 'Weight').fill('250');
  await button(page, 'Save').click();
  await expect(shown(page, 'The highest allowed is 200.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Weight').fill('72,3');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'MMA · B class' })).toBeVisible();
  await expect(group(page, 'Timo Vlietstra')).toContainText('72.3 kg');
});

test('a bout is edited, confirmed, flagged after a ban and cancelled', async ({ page, site }) => {
  const { promoter, gala, enter, pair, ban } = await stageGala(site, 'Card Gala');
  const red = await enter('Timo Vlietstra');
  await pair(red, await enter('Rayan Elbouri'));
  await signIn(page, promoter, `/boards/${gala.id}`);
  await page.getByRole('tab', { name: 'Bouts' }).click();
  await button(page, 'Edit').click();
  await expect(button(page, /^Confirm bout:/)).toBeVisible();
  await button(page, 'Swap corners').click();
  await expect(button(page, /^Confirm bout:/)).toBeHidden();
  await field(page, 'Rounds').fill('5');
  await page.getByRole('switch', { name: 'Maximum weight' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, '70 kg, no maximum · 5 rounds')).toBeVisible();

  await button(page, 'Confirm bout: Rayan Elbouri vs Timo Vlietstra').click();
  await button(page, 'Confirm bout').click();
  await expect(shown(page, 'Confirmed', { exact: true })).toBeVisible();

  await ban(red.fighter);
  await button(page, 'Refresh').click();
  await expect(group(page, 'Blue corner')).toContainText('Not eligible');
  await expectAccessible(page);
  await button(page, /^Cancel bout:/).click();
  await button(page, 'Cancel bout').click();
  await expect(shown(page, 'No bouts yet')).toBeVisible();
});

test('the second matchmaker to take a fighter is refused, and keeps the form', async ({ page, site }) => {
  const { promoter, gala, enter, pair } = await stageGala(site, 'Race Gala');
  const [red, taken] = [await enter('Timo Vlietstra'), await enter('Rayan Elbouri')];
  const [rival, spare] = [await enter('Olaf Duinker'), await enter('Mats Kroonen', 74)];
  await signIn(page, promoter, `/boards/${gala.id}/match?redRegId=${red.id}`);
  const blueCorner = page.getByRole('combobox', { name: 'Blue corner' });
  await blueCorner.selectOption(taken.id);
  await field(page, 'Match weight').fill('75');
  await pair(rival, taken);
  await button(page, 'Save and propose').click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Rayan Elbouri already has a bout' }).last(),
  ).toBeVisible();

  await blueCorner.selectOption(spare.id);
  await expect(field(page, 'Match weight')).toHaveValue('75');
  await button(page, 'Save and propose').click();
  await expect(group(page, 'Timo Vlietstra')).toContainText('vs Mats Kroonen');
});

test('gyms are asked for fighters by mail, once a week', async ({ page, site }) => {
  const { promoter, coach, gala, enter } = await stageGala(site, 'Mailshot Gala');
  await enter('Timo Vlietstra');
  await signIn(page, promoter, `/boards/${gala.id}`);
  await button(page, 'Ask gyms for fighters').click();
  const reread = page.waitForResponse(`**/api/galas/${gala.id}/board`);
  await button(page, 'Send').click();
  await expect(shown(page, /Invitation sent to \d+ gym manager/)).toBeVisible();
  await site.mail.waitFor(coach.email, /Fighters wanted for Mailshot Gala/);

  await (await reread).finished();
  await button(page, 'Ask gyms for fighters').click();
  await expect(shown(page, /Gyms were asked this week/)).toBeVisible();
});

test('a board of 500 draws only the rows in view, and scrolls to its last fighter', async ({
  page,
  site,
}) => {
  const { promoter, gala, enter } = await stageGala(site, 'Tournament');
  await enter('Timo Vlietstra');
  const board = await ok(promoter.get(`/galas/${gala.id}/board`));
  const [model] = board.registrations;
  const registrations = Array.from({ length: 500 }, (_, n) => ({
    ...model,
    id: `${n}`,
    name: `Fighter ${n + 1}`,
  }));
  await page.route(`**/api/galas/${gala.id}/board`, (route) =>
    route.fulfill({ json: { ...board, registrations } }),
  );
  await signIn(page, promoter, `/boards/${gala.id}`);

  await group(page, 'Fighter 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(group(page, 'Fighter 500')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [50] });
  expect(await button(page, /^Actions/).count()).toBeLessThan(50);
  await choose(page, 'Fighter 500', 'Remove');
  await expect(shown(page, 'Remove Fighter 500 from the board?')).toBeVisible();
});

test('a long board keeps its place after pairing', async ({ page, site }) => {
  const { promoter, gala, enter } = await stageGala(site, 'Long Gala');
  const [red, blue] = [await enter('Timo Vlietstra', 80), await enter('Rayan Elbouri', 81)];
  // The board is padded in the browser, which spares the server a hundred sign-ups.
  await page.route(`**/api/galas/${gala.id}/board`, async (route) => {
    const board = await ok(promoter.get(`/galas/${gala.id}/board`));
    const others = (from: number) =>
      Array.from({ length: 50 }, (_, index) => ({
        ...board.registrations[0],
        ...{ id: `other${from + index}`, name: `Other ${from + index}`, state: 'entered', matchId: null },
      }));
    await route.fulfill({
      json: { ...board, registrations: [...others(0), ...board.registrations, ...others(50)] },
    });
  });
  await signIn(page, promoter, `/boards/${gala.id}`);
  await group(page, 'Other 0').hover();
  const row = group(page, 'Timo Vlietstra');
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(row).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await button(page, 'Actions: Timo Vlietstra').click();
  // The list is still scrolling when the form covers it, as after a flick.
  await page
    .getByText('Timo Vlietstra', { exact: true })
    .first()
    .evaluate((name) => {
      let list = name;
      while (list.scrollTop === 0) list = list.parentElement!;
      const flick = setInterval(() => {
        if (list.clientHeight === 0) clearInterval(flick);
        else list.dispatchEvent(new Event('scroll'));
      }, 10);
    });
  await button(page, 'Pair').click();
  await page.getByRole('combobox', { name: 'Blue corner' }).selectOption(blue.id);
  await button(page, 'Save and propose').click();
  await expect(row).toContainText('vs Rayan Elbouri');
  await expect(row).toBeInViewport();
  expect((await ok(promoter.get(`/registrations/${red.id}`))).state).toBe('matched');
});

import type { Page } from '@playwright/test';

import { silentMp3 } from '../backend/test/support/board';
import { button, expect, expectAccessible, ok, pickFile, shown, signIn, test } from './support';
import { stageGala } from './support/board';
import { dayFromNow } from './support/fighters';
import { group } from './support/locators';

const uploadSong = (page: Page, buffer: Buffer) =>
  pickFile(page, button(page, 'Upload song'), 'song.mp3', 'audio/mpeg', buffer);

test('acceptance check 5: a banned fighter is blocked with the ban message, and the others go through', async ({
  page,
  site,
}) => {
  const { coach, gala, addFighter, ban } = await stageGala(site, 'Ban Check Gala');
  await ban(await addFighter('Bas Roodhart'));
  await addFighter('Timo Vlietstra');
  await signIn(page, coach, '/gym/entries');
  await expect(shown(page, 'No entries yet')).toBeVisible();

  await button(page, 'Register fighters').click();
  await page.getByRole('combobox', { name: 'Event' }).selectOption(gala.id);
  await page.getByRole('checkbox', { name: 'Bas Roodhart' }).click();
  await page.getByRole('checkbox', { name: 'Timo Vlietstra' }).click();
  await group(page, 'Timo Vlietstra').getByRole('textbox', { name: 'Weight' }).fill('68,4');
  await expectAccessible(page);
  await button(page, 'Register 2 fighters').click();

  await expect(group(page, 'Bas Roodhart').getByRole('alert')).toContainText(/Bas Roodhart.*ban/);
  await expect(group(page, 'Timo Vlietstra')).toContainText('Entered');
  const { items } = await ok(coach.get('/registrations'));
  expect(items).toMatchObject([{ name: 'Timo Vlietstra', weightKg: 68.4 }]);
});

test('an imported fighter is entered once their class and weight are filled in', async ({ page, site }) => {
  const { coach, gala, importFighter } = await stageGala(site, 'Import Gala');
  await importFighter('Joep Steenhuis');
  await signIn(page, coach, `/gym/enter?eventId=${gala.id}`);
  await page.getByRole('checkbox', { name: 'Joep Steenhuis' }).click();
  await button(page, 'Register 1 fighter').click();
  await expect(shown(page, 'Fill this in.')).toHaveCount(2);

  await page.getByRole('combobox', { name: 'Class' }).selectOption('n');
  await page.getByRole('textbox', { name: 'Weight' }).fill('81');
  await button(page, 'Register 1 fighter').click();
  await expect(button(page, 'Withdraw: Joep Steenhuis')).toBeVisible();
});

test('choosing another event asks before the selection is dropped', async ({ page, site }) => {
  const { coach, gala, addFighter } = await stageGala(site, 'First Choice Gala');
  const other = await stageGala(site, 'Second Choice Gala');
  await addFighter('Bas Roodhart');
  await signIn(page, coach, `/gym/enter?eventId=${gala.id}`);
  await page.getByRole('checkbox', { name: 'Bas Roodhart' }).click();
  await page.getByRole('combobox', { name: 'Event' }).selectOption(other.gala.id);
  await button(page, 'Keep editing').click();

  await expect(page.getByRole('combobox', { name: 'Event' })).toHaveValue(gala.id);
  await expect(page.getByRole('checkbox', { name: 'Bas Roodhart' })).toBeChecked();
});

test('registering that broke off halfway is finished by a second try', async ({ page, site }) => {
  const { coach, gala, addFighter } = await stageGala(site, 'Retry Gala');
  const names = ['Bas Roodhart', 'Timo Vlietstra'];
  for (const name of names) await addFighter(name);
  await signIn(page, coach, `/gym/enter?eventId=${gala.id}`);
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  let calls = 0;
  await page.route('**/api/registrations', (route) =>
    ++calls === 2
      ? route.fulfill({ status: 500, json: { code: 'server_fault', message: 'Try again.' } })
      : route.fallback(),
  );
  await button(page, 'Register 2 fighters').click();
  await expect(group(page, 'Bas Roodhart')).toContainText('Entered');

  await button(page, 'Register 2 fighters').click();
  await expect(button(page, /^Withdraw:/)).toHaveCount(2);
});

test('acceptance check 6: Withdraw and Restore leave three entries in the history', async ({
  page,
  site,
}) => {
  const { coach, gala, enter } = await stageGala(site, 'Restore Gala');
  await enter('Timo Vlietstra');
  await signIn(page, coach, `/gym/entries?eventId=${gala.id}`);
  const entry = group(page, 'Timo Vlietstra');

  await button(page, 'Withdraw: Timo Vlietstra').click();
  await expect(entry).toContainText('Withdrawn');
  await expectAccessible(page);
  await button(page, 'Restore: Timo Vlietstra').click();
  await expect(entry).toContainText('Entered');

  await button(page, 'Details: Timo Vlietstra').click();
  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([/Entered/, /Withdrawn/, /Entered/]);
  await uploadSong(page, silentMp3());
  await expect(shown(page, 'The promoter has the song.')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 7: two fighters of one gym make one bout with both corners', async ({
  page,
  site,
}) => {
  const { coach, enter, pair } = await stageGala(site, 'Derby Gala');
  await pair(await enter('Timo Vlietstra'), await enter('Rayan Elbouri'));
  await signIn(page, coach, '/gym/matches');

  await expect(group(page, 'Red corner')).toHaveText([/Timo Vlietstra/]);
  await expect(group(page, 'Blue corner')).toHaveText([/Rayan Elbouri/]);
  await expectAccessible(page);
  await button(page, /Derby Gala/).click();
  await expect(shown(page, 'This bout is a proposal until the matchmaker confirms it.')).toBeVisible();
  await expectAccessible(page);
});

test('withdrawing a paired fighter asks first, and the opponent can be entered again', async ({
  page,
  site,
}) => {
  const { coach, enter, pair } = await stageGala(site, 'Second Chance Gala');
  await pair(await enter('Timo Vlietstra'), await enter('Rayan Elbouri', 70, { category: 'mma' }));
  await signIn(page, coach, '/gym/entries');
  await button(page, 'Withdraw: Timo Vlietstra').click();
  await expect(shown(page, /This cancels the bout/)).toBeVisible();
  await button(page, 'Withdraw').click();

  // The roster arrives before the earlier entries do.
  await page.route('**/api/registrations?*', (route) => setTimeout(() => route.fallback(), 1000));
  await button(page, 'Enter again: Rayan Elbouri').click();
  await expect(page.getByRole('checkbox', { name: 'Rayan Elbouri' })).toBeChecked();
  await expect(page.getByRole('combobox', { name: 'Category' })).toHaveValue('mma');
  await button(page, 'Register 1 fighter').click();
  await expect(button(page, 'Withdraw: Rayan Elbouri')).toBeVisible();
});

test('a fighter follows a registration to its bout, adds a song and sees what the link sold', async ({
  page,
  site,
}) => {
  const { promoter, gala, enter, pair } = await stageGala(site, 'Walk-out Gala');
  const entry = await enter('Timo Vlietstra');
  const match = await pair(entry, await enter('Rayan Elbouri'));
  await ok(promoter.post(`/matches/${match.id}/confirm`));
  const lines = [{ ticketTypeId: gala.ticketTypes[0].id, qty: 2 }];
  await ok(
    promoter.post(`/galas/${gala.id}/sales`, { lines, method: 'cash', fighterLinkCode: entry.linkCode }),
  );

  await signIn(page, entry.fighter, '/fighter/registrations');
  await expect(button(page, /Walk-out Gala/)).toContainText('Confirmed');
  await expectAccessible(page);
  await button(page, /Walk-out Gala/).click();
  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([/Entered/, /Matched/, /Confirmed/]);
  await expect(group(page, 'Tickets sold: 2')).toBeVisible();
  await expect(shown(page, `${site.url}/events/${gala.id}?code=${entry.linkCode}`)).toBeVisible();
  await expectAccessible(page);

  await uploadSong(page, Buffer.from('These are the lyrics.'));
  await expect(shown(page, 'This file is not an MP3 or M4A song.')).toBeVisible();
  await uploadSong(page, silentMp3());
  const download = page.waitForEvent('download');
  await button(page, 'Download').click();
  expect((await download).suggestedFilename()).toBe('Timo Vlietstra.mp3');

  await button(page, 'Open bout').click();
  await expect(shown(page, 'This bout is on the card.')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/fighter/matches');
  await expect(button(page, /Walk-out Gala/)).toContainText('Confirmed');
  await expect(button(page, /Walk-out Gala/)).toContainText(
    /Rayan Elbouri.*Kickboxing · B class · Max\. 70 kg/,
  );
  await expectAccessible(page);
});

test('fighters wanted shows no names, and filters by category, class, gender, weight and age', async ({
  page,
  site,
}) => {
  const { gala, enter } = await stageGala(site, 'Wanted Gala');
  await enter('Timo Vlietstra', 70.6);
  await enter('Lina Haverkamp', 58.2, { gender: 'f', class: 'c', category: 'mma' });
  await signIn(page, await site.makeAccount({ role: 'gym_manager' }), `/gym/wanted?eventId=${gala.id}`);
  const rows = page.getByRole('heading', { name: / kg · / });
  await expect(rows).toHaveText([/^58 kg · Female/, /^71 kg · Male/]);
  await expect(page.getByRole('main')).not.toContainText(/Timo|Lina|Dockside/);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'MMA' }).click();
  await expect(rows).toHaveText([/^58 kg/]);
  await page.getByRole('radio', { name: 'All' }).click();

  await button(page, 'Filters').click();
  await page.getByRole('combobox', { name: 'Class' }).selectOption('b');
  await page.getByRole('combobox', { name: 'Gender' }).selectOption('m');
  await page.getByRole('textbox', { name: 'Min. kg' }).fill('71');
  await page.getByRole('textbox', { name: 'Max. age' }).fill('18');
  await expectAccessible(page);
  await button(page, 'Show fighters').click();
  await expect(shown(page, 'No fighters wanted')).toBeVisible();

  await button(page, 'Filters (4)').click();
  await page.getByRole('textbox', { name: 'Max. age' }).fill('');
  await button(page, 'Show fighters').click();
  await expect(rows).toHaveText([/^71 kg/]);
});

test('a coming ban has a badge before the fighter is selected', async ({ page, site }) => {
  const { coach, gala, addFighter, ban } = await stageGala(site, 'Badge Gala');
  await ban(await addFighter('Timo Vlietstra'), dayFromNow(3));
  await ban(await addFighter('Rayan Elbouri'), dayFromNow(300));
  await signIn(page, coach, `/gym/enter?eventId=${gala.id}`);
  await expect(group(page, 'Timo Vlietstra')).toContainText('Banned on the day of the gala');
  await expect(group(page, 'Rayan Elbouri')).toContainText('Coming ban');
});

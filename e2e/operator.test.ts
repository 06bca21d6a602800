import { promoterFields } from '../backend/test/support/galas';
import { button, expect, expectAccessible, ok, pickFile, shown, signIn, test } from './support';
import { dayFromNow, makeFighter, makeGym, newLicence, yara } from './support/fighters';

// The demo approves promoters by itself.
test.use({ mode: 'serve' });

async function lookUp(page, licenceNumber: string) {
  await page.getByRole('tab', { name: 'Registry' }).click();
  await page.getByLabel('Licence number').fill(licenceNumber);
  await button(page, 'Look up').click();
}

test('the operator approves a promoter and certifies a gym', async ({ page, site }) => {
  const [promoter, gym] = [await site.makeAccount({ role: 'promoter' }), await makeGym(site)];
  await ok(promoter.put('/promoter', { ...promoterFields, accountHolder: gym.name }));
  await signIn(page, await site.operator(), '/operator');
  await expect(shown(page, promoter.email)).toBeVisible();
  await expectAccessible(page);
  await button(page, `Approve: ${gym.name}`).click();
  await button(page, 'Approve').click();
  await expect(shown(page, promoter.email)).toBeHidden();
  expect((await ok(promoter.get('/promoter'))).approved).toBe(true);

  await page.getByRole('tab', { name: 'Gyms' }).click();
  await page.getByLabel('Gym name').fill(gym.name);
  const row = page.getByRole('button', { name: gym.name });
  await row.click();
  await page.getByLabel('Certified until').fill(dayFromNow(400));
  await button(page, 'Save').click();
  await expect(row).toContainText('Valid ·');
  await expectAccessible(page);

  await row.click();
  await button(page, 'Remove certification').click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(row).toContainText('Not certified');
});

test('the operator enters a passport, bans it and lifts the ban', async ({ page, site }) => {
  await signIn(page, await site.operator(), '/operator');
  await lookUp(page, newLicence());
  await button(page, 'Add passport').click();
  await page.getByLabel('First name').fill(yara.firstName);
  await page.getByLabel('Last name').fill(yara.lastName);
  await page.getByLabel('Birth date').fill(yara.birthDate);
  await page.getByLabel('Gender').selectOption('f');
  await page.getByLabel('Licence valid until').fill(dayFromNow(300));
  await page.getByLabel('Medical').selectOption('valid');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, 'Add ban').click();
  await page.getByLabel('Reason').fill('Cut above the eye');
  await button(page, 'Save').click();
  await expect(shown(page, /no end date\s+Cut above the eye/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Correct ban').click();
  await page.getByLabel('First day').fill(dayFromNow(5));
  await button(page, 'Save').click();
  await expect(shown(page, 'Coming ban')).toBeVisible();
  await expect(shown(page, 'Active ban')).toBeHidden();
  await button(page, 'Lift ban').click();
  await page.getByLabel('Lift this ban of Yara Stolwijk?').getByRole('button', { name: 'Lift ban' }).click();
  await expect(shown(page, 'Coming ban')).toBeHidden();
});

test('the operator undoes a wrong claim', async ({ page, site }) => {
  const impostor = await makeFighter(site);
  await signIn(page, await site.operator(), '/operator');
  await lookUp(page, impostor.licenceNumber);
  await button(page, 'Undo claim').click();
  await page.getByLabel('Undo this claim?').getByRole('button', { name: 'Undo claim' }).click();
  await expect(shown(page, /No account/)).toBeVisible();
  expect((await ok(impostor.get('/fighter'))).passportLinked).toBe(false);
});

test('the operator uploads the three files, and is told what is wrong with one', async ({ page, site }) => {
  const licence = newLicence();
  const upload = (title: string, text: string) =>
    pickFile(page, button(page, `Upload: ${title}`), 'list.csv', 'text/csv', Buffer.from(text));
  const passports = (lastDay: string) =>
    `\uFEFFLicence number;First name;Last name;Birth date;Gender;Licence valid until;Medical status\r\n${licence};Zoë;Brink;1-12-1999;F;${lastDay};Valid\r\n`;
  await signIn(page, await site.operator(), '/operator');
  await page.getByRole('tab', { name: 'Registry' }).click();

  await upload('Passports', passports('03/04/2031'));
  await expect(page.getByRole('alert')).toContainText(
    'Row 2, column licence_valid_until: the date “03/04/2031” is ambiguous',
  );
  await expectAccessible(page);
  await upload('Passports', passports('3.4.2031'));
  await expect(shown(page, '1 row imported.')).toBeVisible();
  await upload('Bans', `licence_number,from,to,reason\n${licence},2020-01-01,,Doping`);
  await upload(
    'Results',
    `licence_number,date,opponent,event,result,method\n${licence},2019-05-05,Bea Holt,Cup,win,KO`,
  );
  await expect(shown(page, '1 row imported.')).toHaveCount(3);

  await lookUp(page, licence);
  await expect(page.getByRole('group', { name: 'Valid until: 3 Apr 2031' })).toBeVisible();
  await expect(shown(page, /Doping/)).toBeVisible();

  await button(page, 'Edit: Bea Holt, 5 May 2019').click();
  await page.getByLabel('Date', { exact: true }).fill('2062-05-06');
  await button(page, 'Save').click();
  await expect(shown(page, 'This date lies in the future.')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2019-05-06');
  await button(page, 'Save').click();
  await button(page, 'Delete: Bea Holt, 6 May 2019').click();
  await page.getByLabel('Delete this result?').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'Official results')).toBeHidden();
});

test('the operator sees the server’s state, and its problems above every tab', async ({ page, site }) => {
  await signIn(page, await site.operator(), '/operator');
  await page.getByRole('tab', { name: 'Server' }).click();
  await expect(shown(page, 'No problems')).toBeVisible();
  await expect(page.getByText(/^[\d.,]+\s[GM]B$/)).toBeVisible();

  await page.route('**/api/operator/server', (route) =>
    route.fulfill({
      json: {
        problems: ['disk', 'backup', 'mail'],
        disk: { freeBytes: 14e6, full: true },
        backup: { lastGoodAt: null, failure: 'The disk of /backups is full', missingUploads: ['poster.jpg'] },
        mail: { waiting: 12, failed: 12, stuck: 9 },
      },
    }),
  );
  await page.reload();
  for (const text of ['The disk is full', 'The disk of /backups is full', 'poster.jpg', '9 not sent'])
    await expect(page.getByText(text)).toBeVisible();
  await expectAccessible(page);
});

import { blankPicture } from '../backend/test/support/fighters';
import {
  button,
  expect,
  expectAccessible,
  expectStored,
  menuLink,
  ok,
  pickFile,
  shown,
  signIn,
  test,
} from './support';
import { dayFromNow, makeFighter, makeGym, makePassport, yara } from './support/fighters';

test('acceptance check 4: a licence that expires in 10 days shows amber, as expiring, with its date', async ({
  page,
  site,
}) => {
  const lastDay = dayFromNow(10);
  await signIn(page, await makeFighter(site, { licenceValidUntil: lastDay }), '/fighter/passport');
  const written = new Date(lastDay).toLocaleDateString('en-US', { month: 'short', timeZone: 'UTC' });
  const date = `${Number(lastDay.slice(8))} ${written} ${lastDay.slice(0, 4)}`;
  await expect(page.getByRole('group', { name: `Valid until: ${date}` })).toContainText('10 days left');
  await expect(shown(page, 'Expiring', { exact: true })).toHaveCSS('color', 'rgb(146, 64, 14)');
  await expectAccessible(page);
});

test('the passport shows an expired licence, a missing medical and a ban, also offline', async ({
  page,
  site,
}) => {
  const fighter = await makeFighter(site, { licenceValidUntil: dayFromNow(-2), medicalStatus: 'missing' });
  const ban = { licenceNumber: fighter.licenceNumber, from: dayFromNow(-1), reason: 'Rest after a knockout' };
  await ok((await site.operator()).post('/operator/bans', ban));
  await signIn(page, fighter, '/fighter/passport');
  await expect(page.getByRole('alert')).toContainText(/Active ban.*no end date\s+Rest after a knockout/s);
  await expect(shown(page, 'Expired', { exact: true })).toBeVisible();
  await expect(shown(page, 'Missing', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await expectStored(page, 'Rest after a knockout');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(shown(page, /Offline — last updated \d/)).toBeVisible();
  await expect(shown(page, /Rest after a knockout/)).toBeVisible();
});

test('a new fighter fills in a profile, adds a photo, asks a gym and gets their passport', async ({
  page,
  site,
}) => {
  const [gym, licenceNumber] = [await makeGym(site), await makePassport(site)];
  const fighter = await site.makeAccount({ role: 'fighter' });
  await signIn(page, fighter, '/fighter/passport');
  await button(page, 'Open your profile').click();

  await page.getByLabel('First name').fill(yara.firstName);
  await page.getByLabel('Last name').fill(yara.lastName);
  await page.getByLabel('Birth date').fill('1999-04-18');
  await page.getByLabel('Gender').selectOption('f');
  await page.getByLabel('Class').selectOption('b');
  await page.getByLabel('Style').selectOption('muay_thai');
  await page.getByLabel('Licence number').fill(licenceNumber.toLowerCase());
  await page.getByLabel('VA number').fill('VA-5512');
  await page.getByLabel('Weight').fill('29,9');
  await button(page, 'Save').click();
  await expect(shown(page, 'The lowest allowed is 30.')).toBeVisible();
  await page.getByLabel('Weight').fill('70,2');

  await button(page, 'Find a gym').click();
  await page.getByLabel('Gym name').fill(gym.name);
  await expect(page.getByRole('dialog').getByRole('button', { name: /Kade 4/ })).toHaveCount(1);
  await expectAccessible(page);
  await page.getByRole('button', { name: gym.name }).click();
  await expect(shown(page, `Save to ask ${gym.name} to take you on.`)).toBeVisible();

  await pickFile(page, button(page, 'Add photo'), 'me.jpg', 'image/jpeg', Buffer.from('not a picture'));
  await expect(shown(page, /cannot be read as a picture/)).toBeVisible();
  const photo = await blankPicture(300, 200).jpeg().toBuffer();
  await pickFile(page, button(page, 'Add photo'), 'me.jpg', 'image/jpeg', photo);
  const thumbnail = page.getByRole('img', { name: 'Photo 1' }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 200);

  await button(page, 'Save').click();
  await expect(shown(page, /no passport with your number, last name and birth date/)).toBeVisible();
  await expect(shown(page, 'Waiting for the gym')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Birth date').fill(yara.birthDate);
  await button(page, 'Save').click();
  await expect(shown(page, 'Linked', { exact: true })).toBeVisible();
  expect(await ok(fighter.get('/fighter'))).toMatchObject({
    weightKg: 70.2,
    style: 'muay_thai',
    vaNumber: 'VA-5512',
    gymId: gym.gymId,
    photos: [expect.any(String)],
  });

  await menuLink(page, 'Passport').click();
  await expect(page.getByRole('group', { name: /^Valid until/ })).toBeVisible();
});

test('a fighter removes a photo and leaves their gym', async ({ page, site }) => {
  const fighter = await makeFighter(site, {}, await makeGym(site));
  const photo = await blankPicture(40, 40).png().toBuffer();
  const { url } = await ok(fighter.post('/fighter/photos', photo));
  await ok(fighter.put('/fighter', { ...yara, photos: [url] }));
  await signIn(page, fighter, '/fighter/profile');
  await button(page, 'Remove: Photo 1').click();
  await button(page, 'Leave this gym').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'No gym yet' })).toBeVisible();
  expect(await ok(fighter.get('/fighter'))).toMatchObject({ gymId: null, photos: [], passportLinked: true });
});

test('official records are read-only, and own ones are added, changed and deleted', async ({
  page,
  site,
}) => {
  const fighter = await makeFighter(site);
  const results = `licence_number,date,opponent,event,result,method\n${fighter.licenceNumber},2021-06-05,Bea Holt,Spring Cup,loss,Decision`;
  await ok((await site.operator()).post('/operator/registry/results', Buffer.from(results)));
  await signIn(page, fighter, '/fighter/records');
  await expect(shown(page, 'Official', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Bea Holt/ })).toHaveCount(0);

  await button(page, 'Add a fight').click();
  await page.getByLabel('Date').fill('2022-02-02');
  await page.getByLabel('Opponent').fill('Ana Brink');
  await page.getByRole('textbox', { name: 'Event' }).fill('Club night');
  await page.getByRole('dialog').getByText('Win', { exact: true }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Result: Win' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit: Ana Brink').click();
  await page.getByRole('textbox', { name: 'Method' }).fill('KO, round 2');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Method: KO, round 2' })).toBeVisible();

  await button(page, 'Delete: Ana Brink').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Ana Brink' })).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Bea Holt' })).toBeVisible();
});

import { blankPicture } from '../backend/test/support/fighters';
import { button, expect, expectAccessible, menuLink, ok, pickFile, shown, signIn, test } from './support';
import { dayFromNow, makeFighter, makeGym, makePassport, yara } from './support/fighters';

test('a coach creates a gym, edits its profile, adds a second one and switches back', async ({
  page,
  site,
}) => {
  const coach = await site.makeAccount({ role: 'gym_manager' });
  await signIn(page, coach, '/gym');
  async function create(name: string) {
    await page.getByRole('dialog').getByLabel('Gym name').fill(name);
    await page.getByRole('dialog').getByLabel('Address').fill('Kade 4\nZaandam');
    await expectAccessible(page);
    await button(page, 'Create gym').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(shown(page, name)).toBeVisible();
  }
  await button(page, 'Create your gym').click();
  await create('Northwind Boxing');
  await expect(shown(page, 'Not certified')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Gym profile/ }).click();
  await page.getByLabel('Phone').fill('+31 75 123 4567');
  const logo = await blankPicture(60, 40).png().toBuffer();
  await pickFile(page, button(page, 'Choose picture: Logo'), 'logo.png', 'image/png', logo);
  await expect(page.getByRole('img', { name: 'Logo' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved', { exact: true })).toBeVisible();
  expect((await ok(coach.get('/me/gyms'))).items).toMatchObject([
    { contactEmail: coach.email, contactPhone: '+31 75 123 4567', logoUrl: expect.any(String) },
  ]);

  await menuLink(page, 'Gym').click();
  await button(page, 'Add another gym').click();
  await create('Southwind Boxing');
  await button(page, 'Switch gym').click();
  await button(page, 'Northwind Boxing').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Southwind Boxing')).toBeHidden();
  await expect(shown(page, 'Northwind Boxing')).toBeVisible();
});

test('a link opens the roster of the gym that it names, on its tab', async ({ page, site }) => {
  const gym = await makeGym(site);
  const { id } = await ok(
    gym.post('/gyms', { name: 'Zulu Annex', address: 'Kade 6', contactEmail: gym.email }),
  );
  await signIn(page, gym, `/gym/roster?gymId=${id}&tab=pending`);
  await expect(shown(page, 'Zulu Annex')).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Pending/, selected: true })).toBeVisible();
  await menuLink(page, 'Gym').click();
  await expect(shown(page, 'Kade 6')).toBeVisible();
});

test('gym home warns of a certification that ends soon or has ended', async ({ page, site }) => {
  const gym = await makeGym(site, dayFromNow(45));
  await signIn(page, gym, '/gym');
  await expect(shown(page, /certification expires soon/)).toBeVisible();
  await expectAccessible(page);
  await ok(
    (await site.operator()).put(`/operator/gyms/${gym.gymId}/certification`, {
      certifiedUntil: dayFromNow(-2),
    }),
  );
  await button(page, 'Refresh').click();
  await expect(page.getByRole('alert')).toContainText('Your certification has expired');
});

test('a coach confirms one fighter, rejects another, and removes the first after a question', async ({
  page,
  site,
}) => {
  const gym = await makeGym(site);
  for (const firstName of ['Ada', 'Bo']) {
    const fighter = await makeFighter(site, { firstName });
    await ok(fighter.put('/fighter', { ...yara, firstName, gymId: gym.gymId }));
  }
  await signIn(page, gym, '/gym/roster');
  await expect(page.getByRole('tab', { name: 'Pending (2)' })).toHaveAttribute('aria-selected', 'true');
  await button(page, 'Reject: Bo Stolwijk').click();
  await expect(page.getByRole('tab', { name: 'Pending (1)' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm: Ada Stolwijk').click();
  await page.getByRole('tab', { name: 'Active (1)' }).click();

  await button(page, 'Remove: Ada Stolwijk').click();
  await button(page, 'Cancel').click();
  await expectAccessible(page);
  await button(page, 'Remove: Ada Stolwijk').click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('heading', { name: 'No fighters yet' })).toBeVisible();
});

test('a coach imports a fighter by licence number and birth date, and updates the roster', async ({
  page,
  site,
}) => {
  const [gym, licenceNumber, taken] = [
    await makeGym(site, dayFromNow(200)),
    await makePassport(site),
    await makeFighter(site),
  ];
  await signIn(page, gym, '/gym/roster');
  await button(page, 'Import').click();
  await page.getByLabel('Licence number').fill(taken.licenceNumber);
  await button(page, 'Search the registry').click();
  await expect(shown(page, /already has an account or a gym/)).toBeVisible();
  await page.getByLabel('Licence number').fill(licenceNumber);
  await button(page, 'Search the registry').click();
  await page.getByLabel('Birth date').fill('1999-04-18');
  await expect(shown(page, 'Y. S.')).toBeVisible();
  await button(page, 'Add to roster').click();
  await expect(page.getByRole('dialog')).toContainText('This is not the birth date on the passport.');
  await expectAccessible(page);
  await page.getByLabel('Birth date').fill(yara.birthDate);
  await button(page, 'Add to roster').click();
  await expect(shown(page, 'Yara Stolwijk')).toBeVisible();

  await makePassport(site, { licenceNumber, lastName: 'Aalders', medicalStatus: 'expired' });
  await button(page, 'Update from registry').click();
  await expect(shown(page, 'Yara Aalders')).toBeVisible();
  await expect(shown(page, 'No valid medical')).toBeVisible();
});

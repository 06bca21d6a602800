import { blankPicture } from '../backend/test/support/fighters';
import { promoterFields } from '../backend/test/support/galas';
import {
  button,
  expect,
  expectAccessible,
  expectStored,
  ok,
  PASSWORD,
  type Person,
  shown,
  signIn,
  smallPhone,
  test,
} from './support';
import { stageGala } from './support/board';
import { makeGym } from './support/fighters';
import { press, topDialog } from './support/locators';
import { field, sendCredentials } from './support/sign-in';

const CHANGED = 'Changed in the meantime';
const REFUSED = 'This was changed in the meantime';

const saveElsewhere = async (person: Person, path: string, changes: object) =>
  ok(person.put(path, { ...(await ok(person.get(path))), ...changes }));

test.use({ viewport: smallPhone });

test('a gym’s form starts from the server, outlives its sign-in, and keeps a newer logo', async ({
  page,
  context,
  site,
}) => {
  const gym = await makeGym(site);
  const path = `/gyms/${gym.gymId}`;
  await signIn(page, gym, '/gym/profile');
  await expectStored(page, '"one"');
  await saveElsewhere(gym, path, { contactPhone: '020 555 0101' });
  await page.reload();
  await expect(field(page, 'Phone (optional)')).toHaveValue('020 555 0101');

  await field(page, 'Gym name').fill('Quayside Gym');
  await context.clearCookies();
  await page.route(
    `**/api${path}`,
    (route) => route.fulfill({ status: 401, json: { code: 'not_signed_in', message: '' } }),
    { times: 1 },
  );
  await press(page, 'Save');
  await sendCredentials(page, gym);
  await expect(field(page, 'Gym name')).toHaveValue('Quayside Gym');

  const { url: logoUrl } = await ok(gym.post('/pictures', await blankPicture(80, 80).png().toBuffer()));
  await saveElsewhere(gym, path, { name: 'Harbour Gym', logoUrl });
  await press(page, 'Save');
  await expect(page.getByRole('radio', { name: 'Yours: Quayside Gym' })).toBeChecked();
  await expectAccessible(page);
  await press(page, 'Back to the form');
  await press(page, 'Save');
  await expect(shown(page, 'Saved', { exact: true })).toBeVisible();
  expect(await ok(gym.get(path))).toMatchObject({
    name: 'Quayside Gym',
    logoUrl,
    contactPhone: '020 555 0101',
  });
});

test('a bout is neither confirmed nor saved on terms that were not seen, or with terms emptied', async ({
  page,
  site,
}) => {
  const { promoter, gala, enter, pair } = await stageGala(site, 'Changing Terms');
  const { id } = await pair(await enter('Timo Vlietstra'), await enter('Rayan Elbouri'));
  const path = `/matches/${id}`;
  await signIn(page, promoter, `/boards/${gala.id}`);
  await press(page, 'Actions: Timo Vlietstra');
  await press(page, 'Open bout');
  await press(page, /^Confirm.*: Timo/);
  await expect(topDialog(page)).toContainText('3 rounds');
  await saveElsewhere(promoter, path, { rounds: 5 });
  await press(topDialog(page), /^Confirm/);
  await expect(shown(page, REFUSED)).toBeVisible();
  await expect(field(page, 'Rounds')).toHaveValue('5');

  await field(page, 'Rounds').fill('');
  await field(page, 'Match weight').fill('');
  await press(page, 'Save');
  await expect(shown(page, 'Fill this in.')).toHaveCount(2);

  await field(page, 'Rounds').fill('5');
  await field(page, 'Match weight').fill('76');
  const { redRegId, blueRegId } = await ok(promoter.get(path));
  await saveElsewhere(promoter, path, { rounds: 4, redRegId: blueRegId, blueRegId: redRegId });
  await press(page, 'Save');
  await expect(page.getByRole('dialog', { name: CHANGED })).toContainText('Rayan Elbouri');
  await press(page, 'Back to the form');
  await press(page, 'Save');
  await expect(page).toHaveURL(`/boards/${gala.id}`);
  expect(await ok(promoter.get(path))).toMatchObject({
    status: 'proposed',
    rounds: 4,
    matchWeightKg: 76,
    redRegId: blueRegId,
  });
});

test('an older board neither removes a fighter who has a bout now, nor undoes a correction', async ({
  page,
  site,
}) => {
  const { promoter, gala, enter, pair } = await stageGala(site, 'Older Board');
  const [red, blue] = [await enter('Timo Vlietstra'), await enter('Rayan Elbouri')];
  const path = `/registrations/${red.id}`;
  await signIn(page, promoter, `/boards/${gala.id}`);
  await press(page, 'Actions: Timo Vlietstra');
  await press(page, 'Remove');
  await pair(red, blue);
  await press(topDialog(page), 'Remove');
  await expect(shown(page, REFUSED)).toBeVisible();
  await expect(shown(page, 'vs Rayan Elbouri')).toBeVisible();

  await press(page, 'Actions: Timo Vlietstra');
  await press(page, 'Edit');
  await field(page, 'Weight').fill('72');
  await saveElsewhere(promoter, path, { class: 'a' });
  await press(page, 'Save');
  await press(page, 'Back to the form');
  await press(page, 'Save');
  await expect(page).toHaveURL(`/boards/${gala.id}`);
  expect(await ok(promoter.get(path))).toMatchObject({ state: 'matched', class: 'a', weightKg: 72 });
});

test.describe(() => {
  // The demo approves promoters by itself.
  test.use({ mode: 'serve' });

  test('the operator sees a new IBAN first, and refuses; the promoter applies again', async ({
    page,
    newWindow,
    site,
  }) => {
    const promoter = await site.makeAccount({ role: 'promoter' });
    await ok(promoter.put('/promoter', { ...promoterFields, accountHolder: 'Second Thoughts' }));
    await signIn(page, await site.operator(), '/operator');
    await press(page, 'Approve: Second Thoughts');
    await saveElsewhere(promoter, '/promoter', { iban: 'DE89370400440532013000', password: PASSWORD });
    await press(topDialog(page), 'Approve');
    await expect(shown(page, REFUSED)).toBeVisible();
    await expect(shown(page, 'DE89 3704 0044 0532 0130 00')).toBeVisible();

    await press(page, 'Refuse: Second Thoughts');
    await field(page, 'Reason').fill('The account is not in your name.');
    await expectAccessible(page);
    await press(topDialog(page), 'Refuse');
    await expect(shown(page, promoter.email)).toBeHidden();

    const own = await newWindow();
    await signIn(own, promoter, await site.mailedLink(promoter.email, '/promoter/profile'));
    await expect(shown(own, 'The account is not in your name.')).toBeVisible();
    await button(own, 'Save and apply again').click();
    await expect(shown(own, 'Your profile is waiting for approval.')).toBeVisible();
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { anAccount, signIn } from '@/test/accounts';
import { renderPart } from '@/test/render';
import { refusal, server } from '@/test/server';

import { FighterProfile } from './FighterProfile';

jest.mock('expo-image-picker');

const gym = { id: '0d7c2f7e-3b7a-4f0e-8a55-5c1b2a3d4e5f', name: 'Dockside', state: 'pending' };
const profile = {
  ...{
    firstName: 'Yara',
    lastName: 'Stolwijk',
    birthDate: '1999-04-17',
    gender: 'f',
    weightKg: 70.2,
    class: 'b',
  },
  ...{
    style: null,
    licenceNumber: 'NL2401',
    vaNumber: '',
    photos: [],
    version: 1,
    gymId: gym.id,
    gym,
    passportLinked: true,
  },
};

async function open(changes: object = {}) {
  server.on('GET /fighter', { ...profile, ...changes });
  server.on('PUT /fighter', profile);
  await signIn(anAccount(['fighter']));
  renderPart(<FighterProfile />);
  await screen.findByText('Dockside');
}

test('a denied photo permission is explained, and leads to the settings', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockRejectedValue(new Error('refused'));
  jest.mocked(ImagePicker.getMediaLibraryPermissionsAsync).mockResolvedValue({ status: 'denied' } as never);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await open();
  fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

test('a seventh photo is not offered', async () => {
  await open({ photos: [1, 2, 3, 4, 5, 6].map((number) => `/api/photos/${number}.jpg`) });
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Remove: Photo 6' }));
  expect(await screen.findByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
});

/** The server has this newer profile, and refuses a save of any other version. */
function changeElsewhere(changes: object) {
  const newer = { ...profile, ...changes, version: 2 };
  server.on('GET /fighter', newer);
  server.on('PUT /fighter', ({ body }) =>
    body.version === 2 ? { ...newer, ...body, version: 3 } : refusal(409, 'saved_meanwhile'),
  );
}

async function saveOverTheChange() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Back to the form' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Saved');
  return server.callsTo('PUT /fighter').at(-1)!.body;
}

test('a cancelled "Leave this gym" does not ask a gym again that said no in the meantime', async () => {
  await open();
  fireEvent.press(screen.getByRole('button', { name: 'Leave this gym' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  fireEvent.changeText(screen.getByLabelText('Weight'), '71,1');
  changeElsewhere({ gymId: null, gym: null });
  expect(await saveOverTheChange()).toMatchObject({ weightKg: 71.1, gymId: null, version: 2 });
});

test('a photo that was added elsewhere stays, and one that was removed here goes', async () => {
  const [first, second, theirs] = ['1', '2', '3'].map((name) => `/api/photos/${name}.jpg`);
  await open({ photos: [first, second] });
  fireEvent.press(screen.getByRole('button', { name: 'Remove: Photo 1' }));
  changeElsewhere({ photos: [first, second, theirs] });
  expect((await saveOverTheChange()).photos).toEqual([second, theirs]);
});

test('a change that the form does not hold, such as the gym’s yes, does not hold up the save', async () => {
  await open();
  fireEvent.changeText(screen.getByLabelText('Weight'), '71,1');
  changeElsewhere({ gym: { ...gym, state: 'active' } });
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Saved');
  expect(server.callsTo('PUT /fighter').map(({ body }) => body.version)).toEqual([1, 2]);
});

test('a changed licence number is saved only after a warning, and another spelling needs none', async () => {
  await open();
  const saveNumber = (typed: string) => {
    fireEvent.changeText(screen.getByLabelText('Licence number'), typed);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  };
  const saved = () => server.callsTo('PUT /fighter').map(({ body }) => body.licenceNumber);
  saveNumber('NL2410');
  await screen.findByText('Unlink passport NL2401?');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy());
  expect(saved()).toEqual([]);

  saveNumber('nl 2401');
  await screen.findByText('Saved');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy());
  saveNumber('NL2410');
  fireEvent.press(await screen.findByRole('button', { name: 'Unlink and save' }));
  await waitFor(() => expect(saved()).toEqual(['nl 2401', 'NL2410']));
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { renderPart } from '@/test/render';

import { PicturePicker } from './PicturePicker';
import { Select } from './Select';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri: string) => ({ renderAsync: async () => ({ saveAsync: async () => ({ uri }) }) }),
  },
}));

beforeEach(() => jest.clearAllMocks());

async function choosePicture(permission: string) {
  jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValue({ status: permission } as never);
  const onPick = jest.fn();
  renderPart(<PicturePicker label="Logo" uri={null} onPick={onPick} />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Choose picture: Logo' })));
  return onPick;
}

test.each(['undetermined', 'denied'])(
  'a picture is picked without a question when access is %s',
  async (access) => {
    const assets = [{ uri: 'file:///logo.jpg', width: 400, height: 300 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    const onPick = await choosePicture(access);
    expect(onPick).toHaveBeenCalledWith({
      name: 'picture.jpeg',
      type: 'image/jpeg',
      uri: 'file:///logo.jpg',
    });
    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  },
);

test('a picker that the system refuses is explained, with a way to the settings', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Failed to read picked image'));
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const onPick = await choosePicture('denied');
  expect(await screen.findByText('No access to your photos')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(onPick).not.toHaveBeenCalled();
});

test('a picker that fails for another reason does not blame a permission', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Failed to read picked image'));
  await choosePicture('undetermined');
  expect(await screen.findByText(i18n.t('common.picture.unreadable'))).toBeOnTheScreen();
  expect(screen.queryByText('No access to your photos')).toBeNull();
});

test('a screen reader reaches a select, and hears its name and its value', () => {
  renderPart(
    <Select label="Class" options={[{ value: 'a', label: 'A class' }]} value="a" onChange={jest.fn()} />,
  );
  if (Platform.OS === 'ios') {
    expect(screen.getByRole('button', { name: 'Class', value: { text: 'A class' } })).toBeVisible();
  } else {
    expect(screen.getByLabelText('Class: A class')).toBeVisible();
  }
});

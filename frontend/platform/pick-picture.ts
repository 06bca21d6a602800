import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

import type { PickedFile } from './pick-file';

const LONGEST_SIDE = 1600;

/** Looks at the permission without asking for it. */
async function deniedOrThrow(failure: unknown): Promise<'denied'> {
  if ((await getMediaLibraryPermissionsAsync()).status === PermissionStatus.DENIED) return 'denied';
  throw failure;
}

/** A picture from the library, scaled down so that it uploads quickly from a hall's network. */
export async function pickPicture(square: boolean): Promise<PickedFile | 'denied' | undefined> {
  // The system's picker hands over just the one picture, and needs no access to the library.
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: square,
    aspect: [1, 1],
  }).catch(deniedOrThrow);
  if (picked === 'denied') return picked;
  const asset = picked.assets?.[0];
  if (!asset) return undefined;

  const editor = ImageManipulator.manipulate(asset.uri);
  const side = Math.min(asset.width, asset.height);
  const { width, height } = square ? { width: side, height: side } : asset;
  if (square) {
    const [originX, originY] = [Math.floor((asset.width - side) / 2), Math.floor((asset.height - side) / 2)];
    editor.crop({ originX, originY, width, height });
  }
  if (Math.max(width, height) > LONGEST_SIDE) {
    editor.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }

  // A logo keeps its transparency.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await editor.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: 0.9 });
  return { name: `picture.${format}`, type: `image/${format}`, uri };
}

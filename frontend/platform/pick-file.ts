import { getDocumentAsync } from 'expo-document-picker';

import { i18n } from '@/i18n/i18n';

/** A file on this device, ready for `upload`. */
export interface PickedFile {
  name: string;
  type: string;
  uri: string;
}

/** Resolves to nothing when the user backs out. A file over the limit is refused before it is read. */
export async function pickFile(types: string[], maxMegabytes: number): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > maxMegabytes * 2 ** 20) {
    throw new Error(i18n.t('common.fileTooLarge', { limit: maxMegabytes }));
  }
  const { name, uri, mimeType } = asset;
  return { name, uri, type: mimeType || 'application/octet-stream' };
}

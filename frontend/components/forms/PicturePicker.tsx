import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable } from 'react-native';

import { Button, Picture, Row, Stack } from '@/components/common';
import { confirm } from '@/components/shared';
import { toast } from '@/store/toast';
import { i18n } from '@/i18n/i18n';
import type { PickedFile } from '@/platform/pick-file';
import { pickPicture } from '@/platform/pick-picture';

import { FieldNote } from './FieldFrame';

/** Lets the user pick a picture, and explains a refused permission or a file that is no picture. */
export async function choosePicture({ square = false } = {}): Promise<PickedFile | undefined> {
  const picked = await pickPicture(square).catch(() => {
    toast({ tone: 'danger', message: i18n.t('common.picture.unreadable') });
    return undefined;
  });
  if (picked !== 'denied') return picked;
  const toSettings = await confirm({
    icon: 'no-photography',
    title: i18n.t('common.picture.deniedTitle'),
    message: i18n.t('common.picture.denied'),
    confirmLabel: i18n.t('common.openSettings'),
  });
  if (toSettings) await Linking.openSettings();
  return undefined;
}

export interface PicturePickerProps {
  /** What the picture is. The button is named "Choose picture: label". */
  label: string;
  hint?: string;
  uri: string | null | undefined;
  onPick: (picture: PickedFile) => unknown;
  onRemove?: () => unknown;
  /** Crops the picture square. */
  square?: boolean;
  /** Shows the preview across the width in this shape, in place of a thumbnail. */
  aspectRatio?: number;
  busy?: boolean;
}

export function PicturePicker({
  label,
  hint,
  uri,
  onPick,
  onRemove,
  square,
  aspectRatio,
  busy,
}: PicturePickerProps): ReactNode {
  const { t } = useTranslation();
  const choose = t(uri ? 'common.picture.replace' : 'common.picture.choose');
  const pick = async (): Promise<void> => {
    const picture = await choosePicture({ square });
    if (picture) await onPick(picture);
  };
  const Frame = aspectRatio ? Stack : Row;
  return (
    <Frame gap="md">
      {/* The button beside it does the same for keyboards and screen readers. */}
      <Pressable accessible={false} tabIndex={-1} disabled={busy} onPress={() => void pick()}>
        <Picture
          uri={uri}
          label={uri ? label : undefined}
          icon="add-photo-alternate"
          fit={aspectRatio ? 'framed' : 'contain'}
          {...(aspectRatio ? { aspectRatio } : { size: 96 })}
        />
      </Pressable>
      <Stack gap="sm" grow={!aspectRatio}>
        <Row wrap>
          <Button
            small
            writes
            variant="outline"
            icon="photo-library"
            label={choose}
            aria-label={`${choose}: ${label}`}
            busy={busy}
            onPress={pick}
          />
          {!!uri && onRemove && (
            <Button
              small
              writes
              variant="quiet"
              label={t('common.remove')}
              aria-label={`${t('common.remove')}: ${label}`}
              onPress={onRemove}
            />
          )}
        </Row>
        <FieldNote hint={hint} />
      </Stack>
    </Frame>
  );
}

import { MAX_PHOTOS, type FighterInput } from '@csm/contract/schemas/fighters';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row, Stack } from '@/components/common';
import { useListShift } from '@/components/common/list-shift';
import { FieldNote, type FormHandle } from '@/components/forms';
import { choosePicture } from '@/components/forms/PicturePicker';
import { useFailureText } from '@/components/shared/use-failure-text';
import { usePhotoUpload } from '@/hooks/fighter';

import { Photo } from './Photo';

export function PhotosCard({ form }: { form: FormHandle<FighterInput> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const upload = usePhotoUpload();
  const failure = useFailureText(upload.error);
  const photos = field.value ?? [];
  const shifted = useListShift(photos);

  async function add(): Promise<void> {
    const file = await choosePicture({ square: true });
    // Read anew: a photo may have been removed during the upload.
    if (file)
      upload.mutate(file, {
        onSuccess: ({ url }) => field.onChange([...(form.getValues('photos') ?? []), url]),
      });
  }

  return (
    <Card
      icon="photo-camera"
      title={t('fighter.photos.title')}
      subtitle={t('fighter.photos.hint', { limit: MAX_PHOTOS })}
    >
      {photos.length > 0 && (
        <Row wrap align="start">
          {photos.map((url, place) => {
            const label = t('fighter.photos.one', { number: place + 1 });
            return (
              <Stack key={url} gap="none" align="center">
                <Photo url={url} size={100} label={label} />
                <Button
                  small
                  variant="quiet"
                  label={t('common.remove')}
                  aria-label={`${t('common.remove')}: ${label}`}
                  disabled={shifted}
                  onPress={() => field.onChange(photos.filter((other) => other !== url))}
                />
              </Stack>
            );
          })}
        </Row>
      )}
      {photos.length < MAX_PHOTOS && (
        <Row>
          <Button
            small
            writes
            variant="outline"
            icon="add-a-photo"
            label={t('fighter.photos.add')}
            busy={upload.isPending}
            onPress={add}
          />
        </Row>
      )}
      <FieldNote error={failure ?? fieldState.error?.message} />
    </Card>
  );
}

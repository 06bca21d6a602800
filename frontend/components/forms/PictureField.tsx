import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Stack } from '@/components/common';
import { useFailureText } from '@/components/shared/use-failure-text';
import { usePictureUpload } from '@/hooks/pictures';

import { FieldNote } from './FieldFrame';
import { PicturePicker, type PicturePickerProps } from './PicturePicker';
import type { FormBinding } from './use-form';

/** A public picture, such as a poster or a logo. It is uploaded at once, and the form saves its address. */
export function PictureField<Values extends FieldValues, Output>({
  control,
  name,
  ...picker
}: FormBinding<Values, Output> &
  Pick<PicturePickerProps, 'label' | 'hint' | 'square' | 'aspectRatio'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const upload = usePictureUpload();
  const failure = useFailureText(upload.error);
  return (
    <Stack gap="xs">
      <PicturePicker
        {...picker}
        uri={field.value}
        busy={upload.isPending}
        onPick={(file) => upload.mutate(file, { onSuccess: ({ url }) => field.onChange(url) })}
        onRemove={() => field.onChange(null)}
      />
      <FieldNote error={failure ?? fieldState.error?.message} />
    </Stack>
  );
}

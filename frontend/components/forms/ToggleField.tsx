import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Stack, Toggle, type ToggleProps } from '@/components/common';

import { FieldNote } from './FieldFrame';
import type { FormBinding } from './use-form';

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...toggle
}: FormBinding<Values, Output> & Omit<ToggleProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Stack gap="xs">
      <Toggle value={!!field.value} onChange={field.onChange} {...toggle} />
      <FieldNote error={fieldState.error?.message} />
    </Stack>
  );
}

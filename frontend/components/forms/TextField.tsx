import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Stack } from '@/components/common';

import { AddressSuggestion } from './AddressSuggestion';
import { Input, type InputProps } from './Input';
import type { FormBinding } from './use-form';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FormBinding<Values, Output> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const box = (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
  if (input.kind !== 'email') return box;
  return (
    <Stack gap="xs">
      {box}
      {fieldState.isDirty && <AddressSuggestion typed={value ?? ''} onAccept={onChange} />}
    </Stack>
  );
}

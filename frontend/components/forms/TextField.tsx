import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Stack } from '@/components/common';
import { addressInput } from '@/platform/address-input';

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
  const address = input.kind === 'email' ? addressInput : undefined;
  const box = (
    <Input
      ref={(node) => {
        ref(node);
        address?.prepare?.(node);
      }}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...address?.props}
      {...input}
    />
  );
  if (!address) return box;
  return (
    <Stack gap="xs">
      {box}
      {fieldState.isDirty && <AddressSuggestion typed={value ?? ''} onAccept={onChange} />}
    </Stack>
  );
}

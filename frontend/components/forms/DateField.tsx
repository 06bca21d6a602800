import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { DateInput } from './DateInput';
import { FieldAnchor } from './FieldAnchor';
import type { FieldLook } from './FieldFrame';
import type { FormBinding } from './use-form';

/** Holds `2027-03-06`, or with `time` a wall clock without a zone: `2027-03-06T19:30:00`. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...look
}: FormBinding<Values, Output> & FieldLook & { time?: boolean }): ReactNode {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldAnchor ref={ref}>
      <DateInput
        value={field.value ?? ''}
        onChange={field.onChange}
        error={fieldState.error?.message}
        {...look}
      />
    </FieldAnchor>
  );
}

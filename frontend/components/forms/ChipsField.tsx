import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Chip, ChipRow, type Option, Row, Stack, Text } from '@/components/common';

import { FieldAnchor } from './FieldAnchor';
import { FieldNote } from './FieldFrame';
import type { FormBinding } from './use-form';

interface ChipsFieldProps {
  label: string;
  hint?: string;
  options: readonly Option<string>[];
  /** Holds one value in place of a list. */
  single?: boolean;
}

export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  single,
}: FormBinding<Values, Output> & ChipsFieldProps): ReactNode {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const chosen: string[] = field.value ?? [];
  const flip = (flipped: string): void =>
    field.onChange(
      options.map(({ value }) => value).filter((value) => chosen.includes(value) !== (value === flipped)),
    );
  return (
    <FieldAnchor ref={ref}>
      <Stack gap="sm">
        <Text variant="label">{label}</Text>
        {single ? (
          <ChipRow wrap label={label} options={options} value={field.value} onChange={field.onChange} />
        ) : (
          <Row wrap role="group" aria-label={label}>
            {options.map(({ value, ...option }) => (
              <Chip key={value} {...option} selected={chosen.includes(value)} onPress={() => flip(value)} />
            ))}
          </Row>
        )}
        <FieldNote label={label} error={fieldState.error?.message} hint={hint} />
      </Stack>
    </FieldAnchor>
  );
}

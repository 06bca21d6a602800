import { type ReactNode, useId, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Icon, type Option, Text } from '@/components/common';

import { FieldAnchor } from './FieldAnchor';
import { describe, FieldFrame, type FieldLook, useFieldStyles } from './FieldFrame';
import { SelectControl } from './SelectControl';
import type { FormBinding } from './use-form';

interface SelectLook<Value> extends FieldLook {
  options: readonly Option<Value>[];
  /** The label of an extra first option that chooses nothing, such as "Any class". */
  none?: string;
}

interface SelectProps<Value> extends SelectLook<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

/** A choice outside a form, such as a filter. In a form, use `SelectField`. */
export function Select<Value extends string | number>({
  options,
  none,
  value,
  onChange,
  ...look
}: SelectProps<Value>): ReactNode {
  const styles = useFieldStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? none;
  const offered = chosen && none === undefined ? options : [{ value: null, label: none ?? '' }, ...options];
  return (
    <FieldFrame
      {...look}
      noteId={noteId}
      focused={focused}
      raised={!!shown}
      trailing={<Icon name="expand-more" />}
      cover={
        <SelectControl
          {...describe(look, noteId)}
          label={look.label}
          disabled={look.disabled}
          options={offered.map((option) => ({ label: option.label, value: String(option.value ?? '') }))}
          value={String(chosen?.value ?? '')}
          onPick={(place) => onChange(offered[place]?.value ?? null)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      }
    >
      <Text aria-hidden numberOfLines={1} style={styles.value}>
        {shown}
      </Text>
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  onPicked,
  ...look
}: FormBinding<Values, Output> & SelectLook<string | number> & { onPicked?: () => void }): ReactNode {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const pick = (value: unknown): void => {
    field.onChange(value);
    onPicked?.();
  };
  return (
    <FieldAnchor ref={ref}>
      <Select value={field.value} onChange={pick} error={fieldState.error?.message} {...look} />
    </FieldAnchor>
  );
}

import { type ReactNode, useId, useState } from 'react';

import { space, typography, useTheme } from '@/components/theme';

import type { DateInputProps } from './DateInput';
import { describe, FieldFrame } from './FieldFrame';

export function DateInput({ time, value, onChange, ...look }: DateInputProps): ReactNode {
  const { colors, dark } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...look} noteId={noteId} focused={focused} raised>
      <input
        {...describe(look, noteId)}
        type={time ? 'datetime-local' : 'date'}
        // Without a highest year the browser takes six digits for one.
        max={time ? '9999-12-31T23:59' : '9999-12-31'}
        disabled={look.disabled}
        value={value.slice(0, 16)}
        onChange={({ target }) => onChange(time && target.value ? `${target.value}:00` : target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
          color: colors.text,
          colorScheme: dark ? 'dark' : 'light',
          boxSizing: 'border-box',
          width: '100%',
          minHeight: 56,
          padding: `${space.xl}px 0 ${space.sm}px`,
          border: 0,
          outline: 0,
          background: 'none',
        }}
      />
    </FieldFrame>
  );
}

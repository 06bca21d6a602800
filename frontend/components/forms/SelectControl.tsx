import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { typography, useTheme } from '@/components/theme';

export interface SelectControlProps {
  label: string;
  options: readonly { value: string; label: string }[];
  value: string;
  onPick: (place: number) => void;
  onFocus: () => void;
  onBlur: () => void;
  disabled?: boolean;
}

/** The system's own list, lying unseen over the field's box. */
export function SelectControl({
  label,
  options,
  value,
  onPick,
  disabled,
  ...rest
}: SelectControlProps): ReactNode {
  const { colors } = useTheme();
  const android = Platform.OS === 'android';
  const chosen = options.find((option) => option.value === value)?.label;
  // TalkBack skips a view that is wholly transparent.
  const opacity = android ? 0.01 : 0;
  return (
    <Picker
      {...rest}
      // Android's picker drops `aria-label`, and this label is read in place of its value.
      {...(android && { accessibilityLabel: chosen ? `${label}: ${chosen}` : label })}
      prompt={label}
      enabled={!disabled}
      selectedValue={value}
      onValueChange={(_, place) => onPick(place)}
      style={[
        StyleSheet.absoluteFill,
        typography.body,
        { width: '100%', height: '100%', opacity, color: colors.text, backgroundColor: colors.card },
      ]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';

import { useTheme } from '@/components/theme';

import type { SelectControlProps } from './SelectControl';
import { WheelSheet } from './WheelSheet';

export function SelectControl({ label, options, value, onPick, disabled }: SelectControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <WheelSheet
      label={label}
      shown={options.find((option) => option.value === value)?.label}
      disabled={disabled}
    >
      <Picker
        selectedValue={value}
        onValueChange={(_, place) => onPick(place)}
        itemStyle={{ color: colors.text }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </WheelSheet>
  );
}

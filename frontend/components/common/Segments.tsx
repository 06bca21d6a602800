import type { ReactNode } from 'react';

import { radius, space, themed, useTheme } from '@/components/theme';
import { haptics } from '@/platform/haptics';

import type { ChoiceProps } from './Chip';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two to four tabs within one screen. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={label} gap="xs" align="stretch" wrap style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" align="center" color={selected ? colors.onAccent : colors.text}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themed(({ colors }) => ({
  track: { backgroundColor: colors.hairline, borderRadius: radius.card, padding: space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accent },
}));

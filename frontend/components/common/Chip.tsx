import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { radius, space, themed, useTheme } from '@/components/theme';
import { haptics } from '@/platform/haptics';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** One choice out of several, shared by chips, tabs and selects. */
export interface ChoiceProps<Value> {
  /** Names the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, icon, selected, onPress, role = 'checkbox' }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = selected ? colors.onAccent : colors.text;
  const shownIcon = selected && role === 'checkbox' ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
      style={[styles.chip, selected && styles.selected]}
    >
      {shownIcon && <Icon name={shownIcon} size="small" color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Pick one. The row scrolls sideways to the page's edges, or wraps inside a card. */
export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactNode {
  const styles = useStyles();
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = themed(({ colors, dark }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    // On a dark card a hairline does not show that there is a control.
    borderColor: dark ? colors.inputBorder : colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.page },
  scrolled: { paddingHorizontal: space.page, paddingVertical: space.xs },
}));

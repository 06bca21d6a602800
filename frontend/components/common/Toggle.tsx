import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fixedColors, radius, space, themed, useTheme } from '@/components/theme';
import { haptics } from '@/platform/haptics';

import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  /** Keeps the label for screen readers only, in a table whose headings name the control. */
  hideLabel?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function OnOffRow({
  role,
  label,
  hint,
  hideLabel,
  value,
  onChange,
  disabled,
  children,
}: ToggleProps & { role: 'switch' | 'checkbox'; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptics.tick();
        onChange(!value);
      }}
      style={[styles.row, { flexDirection: role === 'switch' ? 'row-reverse' : 'row' }]}
    >
      <View style={disabled && styles.off}>{children}</View>
      {!hideLabel && (
        <Stack gap="none" grow>
          <Text>{label}</Text>
          {!!hint && (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          )}
        </Stack>
      )}
    </Touchable>
  );
}

export function Toggle(props: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <OnOffRow role="switch" {...props}>
      <View style={[styles.track, props.value && styles.trackOn]}>
        <View style={styles.thumb}>
          {props.value && <Icon name="check" size="small" color={fixedColors.ink} />}
        </View>
      </View>
    </OnOffRow>
  );
}

export function Checkbox(props: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <OnOffRow role="checkbox" {...props}>
      <View style={[styles.box, props.value && styles.boxOn]}>
        {props.value && <Icon name="check" color={colors.onAccent} />}
      </View>
    </OnOffRow>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themed(({ colors }) => ({
  row: { ...centred, gap: space.md },
  off: { opacity: 0.4 },
  track: {
    width: 52,
    padding: space.xs,
    borderRadius: radius.pill,
    alignItems: 'flex-start',
    backgroundColor: colors.inputBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { ...centred, width: 22, height: 22, borderRadius: radius.pill, backgroundColor: fixedColors.paper },
  box: {
    ...centred,
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  boxOn: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { radius, sizes, space, type Theme, useTheme } from '@/components/theme';
import { useOnline } from '@/api/use-online';

import { Icon, type IconName } from './Icon';
import { ListShiftContext } from './list-shift';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outline' | 'quiet' | 'danger' | 'dangerFilled';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** The press changes data on the server, so the button is off, and says why, while offline. */
  writes?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
  /** A fuller name for screen readers, where a list repeats one label. */
  'aria-label'?: string;
}

function paint(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  off: boolean,
): { text: string; fill?: string; border?: string } {
  if (off) return { text: colors.muted, fill: variant === 'quiet' ? undefined : colors.hairline };
  return {
    filled: { text: colors.onAccent, fill: colors.accent },
    outline: { text: colors.text, fill: colors.card, border: colors.inputBorder },
    quiet: { text: tones.accent.text },
    danger: { text: tones.danger.text, border: tones.danger.text },
    dangerFilled: { text: colors.onDanger, fill: tones.danger.text },
  }[variant];
}

/** A word cannot wrap, so a button with a long one asks for more of its row, or for a row of its own. */
function leastWidth(label: string, hasIcon: boolean): number {
  const letters = Math.max(...label.split(' ').map((word) => word.length));
  return Math.max(130, 8 * letters + (hasIcon ? 52 : 24));
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  small,
  busy = false,
  disabled = false,
  writes = false,
  grow,
  'aria-label': spokenLabel,
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const online = useOnline();
  const blocked = writes && !online;
  const moved = use(ListShiftContext) && writes;
  const { text, fill, border } = paint(useTheme(), variant, disabled || blocked);
  const name = spokenLabel ?? label;
  return (
    <Touchable
      aria-label={blocked ? `${name}: ${t('common.offline')}` : name}
      aria-busy={busy}
      disabled={disabled || blocked || moved || busy}
      onPress={() => void onPress()}
      style={[
        styles.button,
        small ? styles.small : styles.regular,
        grow && { flexGrow: 1, flexBasis: leastWidth(label, blocked || !!icon) * fontScale },
        { backgroundColor: fill, borderColor: border ?? 'transparent' },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        (blocked || icon) && <Icon name={blocked || !icon ? 'cloud-off' : icon} color={text} />
      )}
      <Text variant={small ? 'label' : 'button'} color={text} align="center">
        {label}
        {blocked && (
          <Text variant="tiny" color={text}>
            {`\n${t('common.offline')}`}
          </Text>
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: space.lg },
  small: { paddingHorizontal: space.md },
});

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, type Space, space, themed, type Tone, useTheme } from '@/components/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Heading, Text } from './Text';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  title?: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Beside the title: a badge or a small button. */
  trailing?: ReactNode;
  gap?: Space;
  /** No padding, for a picture that runs to the edge. */
  flush?: boolean;
  /** Makes the whole card one button, so it must hold no other controls. */
  onPress?: () => void;
}

export function Card({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  gap = 'md',
  flush,
  onPress,
  style,
  children,
  ...rest
}: CardProps): ReactNode {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...rest}
      {...(onPress && { onPress })}
      style={[styles.card, flush ? styles.flush : { padding: space.lg, gap: space[gap] }, style]}
    >
      {title !== undefined && (
        <Row wrap justify="between">
          <Row gap="md" style={styles.title}>
            {icon && <IconTile icon={icon} tone={tone} />}
            <Stack gap="none" grow>
              <Heading variant="card">{title}</Heading>
              {!!subtitle && (
                <Text variant="small" tone="muted">
                  {subtitle}
                </Text>
              )}
            </Stack>
          </Row>
          {trailing}
        </Row>
      )}
      {children}
    </Frame>
  );
}

/** A tinted area inside a card. */
export function Panel({
  tone,
  gap = 'sm',
  style,
  ...rest
}: ViewProps & { tone?: Tone; gap?: Space }): ReactNode {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].wash : colors.inset;
  return (
    <Stack
      gap={gap}
      style={[{ backgroundColor, borderRadius: radius.control, padding: space.md }, style]}
      {...rest}
    />
  );
}

const useStyles = themed(({ colors, shadow }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  flush: { overflow: 'hidden' },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
}));

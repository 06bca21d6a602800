import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, IconTile, Row, Stack, Text, Touchable } from '@/components/common';
import { sizes, space, type Tone } from '@/components/theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In the icon's place: a picture or a checkbox. */
  leading?: ReactNode;
  /** A badge, an amount or a button. It lies outside the part that `onPress` covers. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Under the subtitle, such as badges. */
  children?: ReactNode;
}

/** One line of a list, inside a `Card`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const Main = onPress ? Touchable : View;
  return (
    <Row wrap justify="end">
      <Main {...(onPress && { onPress })} style={styles.main}>
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
        <Stack gap="xs" grow>
          <Stack gap="none">
            <Text variant="card">{title}</Text>
            {!!subtitle && (
              <Text variant="small" tone="muted">
                {subtitle}
              </Text>
            )}
          </Stack>
          {children}
        </Stack>
        {onPress && !trailing && <Icon name="chevron-right" />}
      </Main>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    minHeight: sizes.target,
  },
});

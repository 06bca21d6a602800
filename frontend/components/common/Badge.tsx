import type { ReactNode } from 'react';

import { radius, space, type Tone, useTheme } from '@/components/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** How a state looks. The icon is required so that colour is never the only signal. */
export interface BadgeLook {
  tone: Tone;
  icon: IconName;
}

export function Badge({
  label,
  tone,
  icon,
  large,
}: BadgeLook & { label: string; large?: boolean }): ReactNode {
  const { tones } = useTheme();
  return (
    // The outer row keeps the pill from stretching in a stack.
    <Row style={{ maxWidth: '100%' }}>
      <Row
        gap="xs"
        style={{
          flexShrink: 1,
          backgroundColor: tones[tone].wash,
          borderRadius: radius.pill,
          paddingVertical: space.xs,
          paddingLeft: space.sm,
          paddingRight: space.md,
        }}
      >
        <Icon name={icon} size={large ? 'medium' : 'small'} tone={tone} />
        <Text variant={large ? 'card' : 'tinyLabel'} tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

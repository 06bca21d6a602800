import type { ReactNode } from 'react';

import { Button, type ButtonProps, Icon, type IconName, Row, Stack, Text } from '@/components/common';
import { radius, space, type Tone, useTheme } from '@/components/theme';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  accent: 'check-circle',
  warning: 'warning-amber',
  danger: 'error-outline',
};

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** A washed strip with a stripe. Screen readers announce a `danger` one when it appears. */
export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Row
      wrap
      justify="end"
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'assertive' : undefined}
      style={{
        padding: space.md,
        borderRadius: radius.control,
        borderLeftWidth: 4,
        borderLeftColor: tones[tone].text,
        backgroundColor: tones[tone].wash,
      }}
    >
      <Row align="start" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 220 }}>
        <Icon name={icon ?? toneIcons[tone]} tone={tone} />
        <Stack gap="xs" grow>
          {!!title && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        </Stack>
      </Row>
      {action && <Button small variant="outline" {...action} />}
    </Row>
  );
}

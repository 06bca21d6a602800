import type { ReactNode } from 'react';

import { Button, type ButtonProps, Heading, type IconName, IconTile, Stack, Text } from '@/components/common';
import { space, type Tone } from '@/components/theme';

export interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function Empty({ icon, title, message, tone, action }: EmptyProps): ReactNode {
  return (
    <Stack align="center" gap="lg" style={{ paddingVertical: space.huge, paddingHorizontal: space.page }}>
      <IconTile large icon={icon} tone={tone} />
      <Stack gap="xs" style={{ maxWidth: 400, width: '100%' }}>
        <Heading align="center">{title}</Heading>
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

import type { ReactNode } from 'react';

import { Stack, Text } from '@/components/common';
import type { Tone } from '@/components/theme';

export interface FigureProps {
  caption: string;
  value: string | number;
  hint?: string;
  tone?: Tone;
  size?: 'card' | 'banner' | 'hero';
}

/** A caption in capitals over a value. */
export function Figure({ caption, value, hint, tone, size = 'banner' }: FigureProps): ReactNode {
  return (
    <Stack accessible role="group" aria-label={`${caption}: ${value}`} accessibilityHint={hint} gap="xs">
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
      <Text variant={size} tone={tone}>
        {value}
      </Text>
      {!!hint && (
        <Text variant="tiny" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

import type { ReactNode } from 'react';

import { Stack, Text } from '@/components/common';
import type { Tone } from '@/components/theme';

const wholeSizes = { card: 'small', banner: 'label', hero: 'card', display: 'banner', wall: 'hero' } as const;

export interface FigureProps {
  caption: string;
  value: string | number;
  /** The whole that the value is a part of. */
  outOf?: string;
  hint?: string;
  tone?: Tone;
  size?: keyof typeof wholeSizes;
  /** To be read across a room. */
  far?: boolean;
}

/** A caption in capitals over a value. */
export function Figure({ caption, value, outOf, hint, tone, size = 'banner', far }: FigureProps): ReactNode {
  const whole = outOf ? ` / ${outOf}` : '';
  return (
    <Stack
      accessible
      role="group"
      aria-label={`${caption}: ${value}${whole}`}
      accessibilityHint={hint}
      gap="xs"
    >
      <Text variant={far ? 'farCaption' : 'caption'} tone="muted">
        {caption}
      </Text>
      <Text variant={size} tone={tone} style={{ fontVariant: ['tabular-nums'] }}>
        {value}
        {!!whole && (
          <Text variant={wholeSizes[size]} tone="muted">
            {whole}
          </Text>
        )}
      </Text>
      {!!hint && (
        <Text variant={far ? 'body' : 'tiny'} tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

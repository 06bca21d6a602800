import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { maxScale, type TextVariant, type Tone, typography, useTheme } from '@/components/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone | 'muted';
  /** A colour from the theme, for text on a fill. */
  color?: string;
  align?: 'center' | 'right';
}

/** For users' text in a row, where a browser would let it shrink no further than its longest word. */
export const breakable = { minWidth: 0 } as const;

export function Text({ variant = 'body', tone, color, align, style, ...rest }: TextProps): ReactNode {
  const { colors, tones } = useTheme();
  const toned = tone === 'muted' ? colors.muted : tone && tones[tone].text;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale(variant)}
      style={[
        typography[variant],
        { color: color ?? toned ?? colors.text, textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

const headingVariants = { 1: 'page', 2: 'section', 3: 'card' } as const;

/** A page has one first-level heading, drawn by `Page`, so sections start at the second. */
export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant={headingVariants[level]} {...rest} />;
}

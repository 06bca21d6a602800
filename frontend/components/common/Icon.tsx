import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { ICON_FAMILY, type IconSize, iconSizes, type Tone, useTheme } from '@/components/theme';

/** Write a name out in full: release bundles keep only the icons whose names stand in the source. */
export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: IconSize;
  tone?: Tone;
  color?: string;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ name, size = 'medium', tone = 'neutral', color }: IconProps): ReactNode {
  const { tones } = useTheme();
  const side = iconSizes[size];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        fontFamily: ICON_FAMILY,
        fontSize: side,
        lineHeight: side,
        width: side,
        color: color ?? tones[tone].text,
        userSelect: 'none',
      }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

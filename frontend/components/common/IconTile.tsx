import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, type Tone, useTheme } from '@/components/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconTile({ icon, tone = 'accent', large }: IconTileProps): ReactNode {
  const { tones } = useTheme();
  const side = large ? 64 : 40;
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: large ? radius.dialog : radius.control,
        backgroundColor: tones[tone].wash,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} tone={tone} size={large ? 'huge' : 'medium'} />
    </View>
  );
}

import type { ReactNode } from 'react';

import { radius, type Tone, useTheme } from '@/components/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'washed' | 'card' | 'banner';
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  disabled,
}: IconButtonProps): ReactNode {
  const { colors, tones } = useTheme();
  const fills = {
    plain: undefined,
    washed: tones[tone ?? 'neutral'].wash,
    card: colors.card,
    banner: colors.bannerVeil,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={{
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: fills[variant],
        borderWidth: variant === 'card' ? 1 : 0,
        borderColor: colors.hairline,
        opacity: disabled ? 0.4 : 1,
      }}
    >
      <Icon
        name={icon}
        color={variant === 'banner' ? colors.onBanner : tone ? tones[tone].text : colors.text}
      />
    </Touchable>
  );
}

import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, type Tone, useTheme } from '@/components/theme';
import { useOnline } from '@/api/use-online';

import { Icon, type IconName } from './Icon';
import { ListShiftContext } from './list-shift';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'washed' | 'card' | 'banner';
  tone?: Tone;
  disabled?: boolean;
  /** As on `Button`: off while offline. */
  writes?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  disabled,
  writes = false,
}: IconButtonProps): ReactNode {
  const { colors, tones } = useTheme();
  const { t } = useTranslation();
  const online = useOnline();
  const blocked = writes && !online;
  const moved = use(ListShiftContext) && writes;
  const fills = {
    plain: undefined,
    washed: tones[tone ?? 'neutral'].wash,
    card: colors.card,
    banner: colors.bannerVeil,
  };
  return (
    <Touchable
      aria-label={blocked ? `${label}: ${t('common.offline')}` : label}
      disabled={disabled || blocked || moved}
      onPress={() => void onPress()}
      style={{
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: fills[variant],
        borderWidth: variant === 'card' ? 1 : 0,
        borderColor: colors.hairline,
        opacity: disabled || blocked ? 0.4 : 1,
      }}
    >
      <Icon
        name={icon}
        color={variant === 'banner' ? colors.onBanner : tone ? tones[tone].text : colors.text}
      />
    </Touchable>
  );
}
